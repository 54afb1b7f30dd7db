"""The usable records of a file, and the park values that the records of one park give."""

import math
from collections.abc import Iterable, Sequence
from dataclasses import dataclass
from statistics import fmean
from typing import Any, TypeVar

from rollcall.geo.reverse import Address, reverse_geocode
from rollcall.geo.states import find_state
from rollcall.models.parks import Feature, Surface
from rollcall.parks.importer import names, tags
from rollcall.parks.importer.overpass import Element
from rollcall.parks.importer.tags import SkipReason, Tags

Value = TypeVar("Value")

MAX_NOTE_LENGTH = 200
COORDINATE_DECIMALS = 6


@dataclass(frozen=True)
class Record:
    source_id: str
    lat: float
    lng: float
    tags: Tags


@dataclass(frozen=True)
class ParkValues:
    """`known` holds only the columns that the records give a value for."""

    known: dict[str, Any]
    fallback_name: str


def read_record(element: Element) -> Record | SkipReason:
    if not element.tags:
        return SkipReason.NO_TAGS
    if reason := tags.find_skip_reason(element.tags):
        return reason
    if element.position is None:
        return SkipReason.NO_POSITION
    if find_state(*element.position) is None:
        return SkipReason.AT_SEA
    return Record(element.source_id, *element.position, element.tags)


def combine_records(records: Sequence[Record]) -> ParkValues:
    """The result does not depend on the order of `records`."""
    records = sorted(records, key=lambda record: record.source_id)
    lat, lng, address = _locate(records)
    all_tags = [record.tags for record in records]
    all_names = _list_texts(all_tags, "name", names.MAX_NAME_LENGTH)
    features = {
        *(feature for piece in all_tags for feature in tags.read_features(piece)),
        *(feature for name in all_names for feature in names.find_features_in_name(name)),
    }
    surfaces = {surface for piece in all_tags for surface in tags.read_surfaces(piece)}
    hours = _list_texts(all_tags, "opening_hours", MAX_NOTE_LENGTH)
    lit_values = {tags.read_lit(piece) for piece in all_tags}
    indoor_values = {tags.read_indoor(piece) for piece in all_tags}
    attributes = {
        "name": _choose_name(all_names),
        "features": [feature.value for feature in Feature if feature in features] or None,
        "surface": Surface.MIXED if len(surfaces) > 1 else _get_agreed_value(surfaces),
        "admission": _get_agreed_value(map(tags.read_admission, all_tags)),
        "admission_note": next(iter(_list_texts(all_tags, "charge", MAX_NOTE_LENGTH)), None),
        "hours_note": next(iter(hours), None),
        # One lit or covered piece is enough to ride at night or in the rain.
        "lit": True in lit_values or _get_agreed_value(lit_values),
        "indoor": True in indoor_values or _get_agreed_value(indoor_values),
    }
    known = {column: value for column, value in attributes.items() if value is not None}
    return ParkValues(
        known={**known, "lat": lat, "lng": lng, **address.park_fields},
        fallback_name=names.build_locality_name((address.locality or address.state).name, features),
    )


def _locate(records: Sequence[Record]) -> tuple[float, float, Address]:
    """Use the piece nearest to the centroid, which lies on the park whatever its shape."""
    mean_lat = fmean(record.lat for record in records)
    mean_lng = fmean(record.lng for record in records)
    center = min(records, key=lambda piece: math.hypot(piece.lat - mean_lat, piece.lng - mean_lng))
    address = reverse_geocode(center.lat, center.lng)
    assert address is not None, "read_record skips the records at sea"
    return round(center.lat, COORDINATE_DECIMALS), round(center.lng, COORDINATE_DECIMALS), address


def _list_texts(all_tags: Iterable[Tags], key: str, max_length: int) -> list[str]:
    texts = (names.clean_text(piece.get(key, ""), max_length) for piece in all_tags)
    return [text for text in texts if text]


def _choose_name(all_names: list[str]) -> str | None:
    """Prefer the skatepark's name to that of the recreation ground around it."""
    specific_names = [name for name in all_names if not names.is_generic_name(name)]
    return max(
        specific_names,
        key=lambda name: ("skat" in name.lower(), specific_names.count(name)),
        default=None,
    )


def _get_agreed_value(values: Iterable[Value | None]) -> Value | None:
    known_values = {value for value in values if value is not None}
    return known_values.pop() if len(known_values) == 1 else None
