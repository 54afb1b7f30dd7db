"""Reads the JSON that the Overpass API answers."""

import json
from pathlib import Path
from typing import Any, Literal

from pydantic import BaseModel, ConfigDict, ValidationError

from rollcall.core.schemas import Latitude, Longitude


class ImportFileError(Exception):
    """The file cannot be imported. The message names the cause."""


class Point(BaseModel):
    lat: Latitude
    lon: Longitude


class Element(BaseModel):
    model_config = ConfigDict(coerce_numbers_to_str=True, allow_inf_nan=False)

    type: Literal["node", "way", "relation", "area", "count"]
    id: int
    lat: Latitude | None = None
    lon: Longitude | None = None
    center: Point | None = None
    tags: dict[str, str] | None = None

    @property
    def source_id(self) -> str:
        return f"{self.type}/{self.id}"

    @property
    def position(self) -> tuple[float, float] | None:
        if self.lat is not None and self.lon is not None:
            return self.lat, self.lon
        return (self.center.lat, self.center.lon) if self.center else None


def read_elements(path: Path) -> list[Element]:
    """Return the elements of a complete Overpass response, or raise ImportFileError."""
    document = _parse_json(path.read_bytes())
    if not isinstance(document, dict) or not isinstance(document.get("elements"), list):
        raise ImportFileError('it has no "elements" array, so it is not an Overpass JSON response')
    # Overpass answers a timeout with status 200, the elements so far, and this field.
    if remark := document.get("remark"):
        raise ImportFileError(f"Overpass did not finish the query: {remark}")
    if not document["elements"]:
        raise ImportFileError('its "elements" array is empty')
    return [_parse_element(value, index) for index, value in enumerate(document["elements"])]


def _parse_json(content: bytes) -> Any:
    if content.lstrip().startswith(b"<"):
        raise ImportFileError("it is XML or an HTML error page; the query needs [out:json]")
    try:
        return json.loads(content)
    except json.JSONDecodeError as error:
        raise ImportFileError(f"it is truncated or is not valid JSON: {error}") from error
    except UnicodeDecodeError as error:
        raise ImportFileError(f"it is truncated or is not UTF-8 text: {error}") from error
    except RecursionError as error:
        raise ImportFileError("its JSON is nested too deeply") from error


def _parse_element(value: object, index: int) -> Element:
    try:
        return Element.model_validate(value)
    except ValidationError as error:
        first_error = error.errors()[0]
        field = "".join(f".{part}" for part in first_error["loc"])
        raise ImportFileError(
            f"elements[{index}]{field} is {first_error['input']!r:.60}: {first_error['msg']}"
        ) from error
