from datetime import datetime
from typing import Self
from uuid import UUID

from pydantic import Field, model_validator

from rollcall.core.pagination import Page, PageQuery
from rollcall.core.schemas import (
    CityId,
    CountryCode,
    Latitude,
    Longitude,
    RequestModel,
    ResponseModel,
    StateId,
)
from rollcall.geo.schemas import CityName, CitySummary, SearchText, StateName
from rollcall.models.conditions import Crowd, SurfaceCondition
from rollcall.models.parks import Admission, Feature, ParkStatus, Surface


class ParkFilters(RequestModel):
    """A park must have one of the `surface` values and all of the `features`."""

    surface: list[Surface] = Field(default=[], max_length=len(Surface))
    features: list[Feature] = Field(default=[], max_length=len(Feature))
    free_admission: bool = False
    kid_friendly: bool = False
    indoor: bool = False
    lit: bool = False
    not_visited: bool = False
    friends_visited: bool = False
    unknown_only: bool = Field(
        default=False,
        description="Select the parks that could match but have an unknown filtered value.",
    )
    query: SearchText | None = None
    country: CountryCode | None = None
    state_id: StateId | None = None
    city_id: CityId | None = None


class ParksQuery(ParkFilters, PageQuery):
    """With `lat` and `lng` the list is nearest first; without them it is by name."""

    lat: Latitude | None = None
    lng: Longitude | None = None

    @model_validator(mode="after")
    def require_both_coordinates(self) -> Self:
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class PinsQuery(ParkFilters):
    """A box whose `west` is greater than its `east` crosses the antimeridian."""

    west: Longitude
    south: Latitude
    east: Longitude
    north: Latitude

    @model_validator(mode="after")
    def require_ordered_latitudes(self) -> Self:
        if self.south > self.north:
            raise ValueError("south must not be greater than north")
        return self


class StateFacetsQuery(RequestModel):
    country: CountryCode | None = None
    query: SearchText = Field(default="", description="The beginning of the state's name.")


class LatestCondition(ResponseModel):
    crowd: Crowd
    surface: SurfaceCondition
    created_at: datetime


class ParkFacts(ResponseModel):
    """What every rider sees of a park. A null attribute, and empty `features`, are unknown."""

    id: UUID
    name: str
    lat: float
    lng: float
    country: str
    state: StateName | None
    city: CityName | None
    time_zone: str
    features: list[Feature]
    surface: Surface | None
    admission: Admission | None
    kid_friendly: bool | None
    indoor: bool | None
    lit: bool | None
    avg_rating: float | None
    review_count: int
    cover_photo_id: UUID | None


class ParkSummary(ParkFacts):
    visited: bool
    latest_condition: LatestCondition | None


class ParkDetail(ParkSummary):
    status: ParkStatus
    admission_note: str | None
    hours_note: str | None
    photo_count: int
    saved: bool


class ParkPage(Page[ParkSummary]):
    pass


class ParkCount(ResponseModel):
    count: int
    unknown_count: int


class ParkPin(ResponseModel):
    """One park, with its `parkId` and `name`, or the centroid of the parks in one grid cell."""

    lat: float
    lng: float
    park_count: int
    park_id: UUID | None
    name: str | None
    visited: bool


class ParkPinList(ResponseModel):
    items: list[ParkPin]


class Bounds(ResponseModel):
    west: float
    south: float
    east: float
    north: float


class Facet(ResponseModel):
    park_count: int
    bounds: Bounds


class CountryFacet(Facet):
    country: str


class StateFacet(Facet, StateName):
    country: str


class CityFacet(Facet, CitySummary):
    pass


class CountryFacetList(ResponseModel):
    items: list[CountryFacet]


class StateFacetList(ResponseModel):
    items: list[StateFacet]


class CityFacetPage(Page[CityFacet]):
    pass
