"""Changes to a user's profile and preferences."""

from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.exc import IntegrityError

from rollcall.accounts.schemas import PreferencesRequest, ProfileRequest
from rollcall.core.database import db
from rollcall.core.errors import ApiError, InvalidFieldError
from rollcall.models.accounts import User
from rollcall.models.geo import City, State

RESERVED_HANDLES = {"admin", "deleted", "moderator", "rollcall"}


class HandleTakenError(ApiError):
    def __init__(self, handle: str) -> None:
        super().__init__(409, "handle_taken", f"Handle {handle} is not available", field="handle")


def save_profile(user_id: UUID, profile: ProfileRequest) -> None:
    if profile.handle.lower() in RESERVED_HANDLES:
        raise HandleTakenError(profile.handle)
    home_state_id = _resolve_home_state_id(profile)

    user = db.get_one(User, user_id)
    user.handle = profile.handle
    user.discipline = profile.discipline
    user.home_country = profile.home_country
    user.home_state_id = home_state_id
    user.home_city_id = profile.home_city_id
    try:
        db.flush()
    except IntegrityError as error:
        raise HandleTakenError(profile.handle) from error


def _resolve_home_state_id(profile: ProfileRequest) -> str | None:
    """Check that the profile's city or state lies in its country, and return the state's id."""
    country = profile.home_country
    if profile.home_city_id is not None:
        city = db.get(City, profile.home_city_id)
        if city is None or city.country != country:
            raise InvalidFieldError("homeCityId", f"no such city in {country}")
        return city.state_id
    if profile.home_state_id is not None:
        is_match = exists().where(State.id == profile.home_state_id, State.country == country)
        if not db.scalar(select(is_match)):
            raise InvalidFieldError("homeStateId", f"no such state in {country}")
    return profile.home_state_id


def save_preferences(user_id: UUID, preferences: PreferencesRequest) -> None:
    user = db.get_one(User, user_id)
    if preferences.time_zone is not None:
        user.time_zone = preferences.time_zone
    if preferences.is_on_leaderboards is not None:
        user.is_on_leaderboards = preferences.is_on_leaderboards
    db.flush()
