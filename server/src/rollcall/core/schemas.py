"""Base classes and field types of the API's pydantic schemas. JSON names are camelCase."""

from datetime import UTC, datetime
from functools import cache
from typing import Annotated, Any
from uuid import UUID

from pydantic import AwareDatetime, BaseModel, ConfigDict, Field, StringConstraints, field_validator
from pydantic.alias_generators import to_camel

MAX_INT32 = 2**31 - 1

Latitude = Annotated[float, Field(ge=-90, le=90)]
Longitude = Annotated[float, Field(ge=-180, le=180)]
CountryCode = Annotated[str, StringConstraints(pattern=r"^[A-Za-z]{2}$", to_upper=True)]
StateId = Annotated[str, Field(min_length=1, max_length=64)]
CityId = Annotated[int, Field(ge=1, le=MAX_INT32)]
Timestamp = Annotated[
    AwareDatetime, Field(ge=datetime(1970, 1, 2, tzinfo=UTC), le=datetime(3000, 1, 1, tzinfo=UTC))
]


class ResponseModel(BaseModel):
    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        json_schema_serialization_defaults_required=True,
    )


class RequestModel(BaseModel):
    """A body, query, path or form. Strings are trimmed; lengths count code points."""

    model_config = ConfigDict(
        alias_generator=to_camel,
        validate_by_name=True,
        str_strip_whitespace=True,
        allow_inf_nan=False,
    )

    @field_validator("*")
    @classmethod
    def reject_nul_characters(cls, value: object) -> object:
        for item in value if isinstance(value, list) else [value]:
            if isinstance(item, str) and "\x00" in item:
                raise ValueError("text must not contain a NUL character")
        return value

    @classmethod
    @cache
    def model_json_schema(cls, *args: Any, **kwargs: Any) -> dict[str, Any]:  # type: ignore[override]
        """Cached, because flask-openapi asks for it on every query and form request."""
        return super().model_json_schema(*args, **kwargs)


class IdPath(RequestModel):
    id: UUID


class HandlePath(RequestModel):
    handle: str = Field(min_length=1, max_length=64)


class Position(RequestModel):
    lat: Latitude
    lng: Longitude
    accuracy_meters: float = Field(ge=0, le=1e8)
