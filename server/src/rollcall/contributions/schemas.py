"""Field types and response parts that several kinds of contribution share."""

from typing import Annotated
from uuid import UUID

from pydantic import AfterValidator, Field

from rollcall.core.schemas import ResponseModel
from rollcall.geo.schemas import CityName, StateName
from rollcall.models.parks import Feature, ParkStatus


def _collapse_whitespace(text: str) -> str:
    return " ".join(text.split())


def _replace_blank_with_none(text: str | None) -> str | None:
    return text or None


def _sort_unique_features(features: list[Feature]) -> list[Feature]:
    return [feature for feature in Feature if feature in features]


BLANK_AS_NONE = AfterValidator(_replace_blank_with_none)

ParkName = Annotated[str, Field(min_length=2, max_length=80), AfterValidator(_collapse_whitespace)]
ParkNote = Annotated[str | None, Field(max_length=200), BLANK_AS_NONE]
FeatureList = Annotated[
    list[Feature], Field(max_length=len(Feature)), AfterValidator(_sort_unique_features)
]
# What a rider writes to the moderators, or a moderator to a rider.
ModerationNote = Annotated[str | None, Field(max_length=300), BLANK_AS_NONE]


class ParkReference(ResponseModel):
    """Enough of a park to draw its cover and pin, and to name it."""

    id: UUID
    name: str
    lat: float
    lng: float
    country: str
    state: StateName | None
    city: CityName | None
    features: list[Feature]
    cover_photo_id: UUID | None
    status: ParkStatus
