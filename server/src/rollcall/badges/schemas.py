from datetime import datetime
from enum import StrEnum
from typing import Annotated

from pydantic import Field

from rollcall.accounts.riders import RiderSummary
from rollcall.core.schemas import RequestModel, ResponseModel

MAX_PINNED_BADGES = 3


class BadgeCategory(StrEnum):
    EXPLORER = "explorer"
    STREAK = "streak"
    SESSIONS = "sessions"
    RARE = "rare"


class BadgeRarity(StrEnum):
    COMMON = "common"
    RARE = "rare"
    EPIC = "epic"


class BadgeMetric(StrEnum):
    PARKS = "parks"
    CITIES = "cities"
    STATES = "states"
    COUNTRIES = "countries"
    STREAK_DAYS = "streakDays"
    SESSIONS = "sessions"
    SESSIONS_AT_ONE_PARK = "sessionsAtOnePark"
    RIDE_HOURS = "rideHours"
    TRICKS = "tricks"
    DAWN_SESSIONS = "dawnSessions"
    NIGHT_SESSIONS = "nightSessions"
    LONG_SESSIONS = "longSessions"


class BadgeCriteria(ResponseModel):
    metric: BadgeMetric
    threshold: int


class BadgeDef(ResponseModel):
    id: str
    # In English. The app shows it for an id that it has no translation of.
    name: str
    category: BadgeCategory
    rarity: BadgeRarity
    criteria: BadgeCriteria


class BadgeStatus(ResponseModel):
    badge: BadgeDef
    unlocked_at: datetime | None
    # The metric's value, capped at the threshold.
    progress: int


class BadgeCollection(ResponseModel):
    """The whole catalogue, in display order."""

    items: list[BadgeStatus]
    showcase: list[BadgeDef]


class BadgeComparisonRow(ResponseModel):
    badge: BadgeDef
    viewer_has_badge: bool
    friend_has_badge: bool


class BadgeComparison(ResponseModel):
    friend: RiderSummary
    items: list[BadgeComparisonRow]


class PinnedBadgesRequest(RequestModel):
    badge_ids: list[Annotated[str, Field(max_length=64)]] = Field(max_length=MAX_PINNED_BADGES)
