from datetime import datetime

from pydantic import Field

from rollcall.accounts.riders import RiderSummary
from rollcall.core.pagination import Page, PageQuery
from rollcall.core.schemas import MAX_INT32, RequestModel, ResponseModel
from rollcall.models.leaderboards import LeaderboardCategory, LeaderboardScope


class LeaderboardQuery(RequestModel):
    """`local` and `national` mean the viewer's home city and home country."""

    category: LeaderboardCategory = LeaderboardCategory.PARKS
    scope: LeaderboardScope = LeaderboardScope.GLOBAL


class LeaderboardPageQuery(LeaderboardQuery, PageQuery):
    from_rank: int = Field(
        default=1, ge=1, le=MAX_INT32, description="Where the list starts; `cursor` overrides it."
    )


class RankedRider(RiderSummary):
    country: str


class LeaderboardItem(ResponseModel):
    """`rider` is null when the viewer and that rider are separated by a block."""

    rank: int
    value: int
    rider: RankedRider | None


class LeaderboardPage(Page[LeaderboardItem]):
    """`isLimited` is true when the list ends here only because the viewer is a free rider."""

    is_limited: bool


class LeaderboardPosition(ResponseModel):
    rank: int
    value: int


class Standing(ResponseModel):
    """The viewer's own row on one leaderboard."""

    computed_at: datetime | None = Field(description="Null before the first recompute.")
    rider_count: int
    current_value: int = Field(description="Includes sessions since `computedAt`.")
    position: LeaderboardPosition | None = Field(description="Null while the viewer is unranked.")
    top_percent: int | None
    next_position: LeaderboardPosition | None = Field(description="The rider directly ahead.")
