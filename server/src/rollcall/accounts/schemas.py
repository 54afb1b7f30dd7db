from datetime import date, datetime
from functools import cache
from typing import Annotated
from uuid import UUID
from zoneinfo import available_timezones

from pydantic import AfterValidator, Field

from rollcall.core.countries import AssignedCountryCode
from rollcall.core.schemas import CityId, RequestModel, ResponseModel, StateId
from rollcall.geo.schemas import CityName, StateName
from rollcall.models.accounts import Discipline, Language

_list_time_zones = cache(available_timezones)


def _validate_time_zone(name: str) -> str:
    if name not in _list_time_zones():
        raise ValueError("not an IANA time zone name")
    return name


TimeZone = Annotated[str, Field(max_length=64), AfterValidator(_validate_time_zone)]
Handle = Annotated[str, Field(min_length=3, max_length=20, pattern=r"^[A-Za-z0-9_]+$")]


class SignInProvider(ResponseModel):
    authorization_endpoint: str
    client_id: str
    scopes: list[str]


class SignInRequest(RequestModel):
    code: str = Field(min_length=1, max_length=4096)
    code_verifier: str = Field(min_length=43, max_length=128)
    nonce: str = Field(min_length=8, max_length=256)
    redirect_uri: str = Field(min_length=1, max_length=512)


class ProfileRequest(RequestModel):
    """The whole profile. A `homeCityId` implies its state."""

    handle: Handle
    discipline: Discipline
    home_country: AssignedCountryCode
    home_state_id: StateId | None = None
    home_city_id: CityId | None = None


class PreferencesRequest(RequestModel):
    """An omitted field keeps its value."""

    time_zone: TimeZone | None = None
    language: Language | None = None
    is_on_leaderboards: bool | None = None


class Me(ResponseModel):
    """The signed-in user. `handle`, `discipline` and `homeCountry` are null until Profile Setup."""

    id: UUID
    handle: str | None
    discipline: Discipline | None
    home_country: str | None
    home_state: StateName | None
    home_city: CityName | None
    time_zone: str
    language: Language
    is_on_leaderboards: bool
    is_pro: bool
    # When the current Pro period ends; null for a free rider.
    pro_until: datetime | None
    is_moderator: bool
    created_at: datetime
    current_streak: int
    longest_streak: int
    last_session_date: date | None
    freezes_available: int
    total_sessions: int
    parks_visited: int
    pinned_badge_ids: list[str]


class AuthResult(ResponseModel):
    token: str
    user: Me
