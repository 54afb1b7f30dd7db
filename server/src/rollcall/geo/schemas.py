from typing import Annotated

from pydantic import Field

from rollcall.core.pagination import Page, PageQuery
from rollcall.core.schemas import (
    CountryCode,
    Latitude,
    Longitude,
    RequestModel,
    ResponseModel,
    StateId,
)

SearchText = Annotated[str, Field(max_length=200)]


class PointQuery(RequestModel):
    lat: Latitude
    lng: Longitude


class StatesQuery(RequestModel):
    country: CountryCode


class CitiesQuery(PageQuery):
    country: CountryCode | None = None
    state_id: StateId | None = None
    query: SearchText | None = None


class StateName(ResponseModel):
    id: str
    name: str


class CityName(ResponseModel):
    id: int
    name: str


class StateList(ResponseModel):
    items: list[StateName]


class CitySummary(CityName):
    country: str
    state: StateName | None
    lat: float
    lng: float


class CityPage(Page[CitySummary]):
    pass


class ReverseGeocodeResult(ResponseModel):
    country: str
    state: StateName | None
    city: CityName | None
    time_zone: str
