"""Changes to a user's profile and preferences."""

from uuid import UUID

from sqlalchemy.exc import IntegrityError

from rollcall.accounts.schemas import PreferencesRequest, ProfileRequest
from rollcall.core.database import db
from rollcall.core.errors import ApiError
from rollcall.geo.service import validate_place
from rollcall.models.accounts import User

RESERVED_HANDLES = {"admin", "deleted", "moderator", "rollcall"}


class HandleTakenError(ApiError):
    def __init__(self, handle: str) -> None:
        super().__init__(409, "handle_taken", f"Handle {handle} is not available", field="handle")


def save_profile(user_id: UUID, profile: ProfileRequest) -> None:
    if profile.handle.lower() in RESERVED_HANDLES:
        raise HandleTakenError(profile.handle)
    home_state_id = validate_place(
        profile.home_country, profile.home_state_id, profile.home_city_id
    )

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


def save_preferences(user_id: UUID, preferences: PreferencesRequest) -> None:
    user = db.get_one(User, user_id)
    if preferences.time_zone is not None:
        user.time_zone = preferences.time_zone
    if preferences.language is not None:
        user.language = preferences.language
    if preferences.is_on_leaderboards is not None:
        user.is_on_leaderboards = preferences.is_on_leaderboards
    db.flush()
