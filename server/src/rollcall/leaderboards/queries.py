"""The read statements. They take `viewer_id`, `country` and `city_id` of the viewer."""

from functools import cache

from sqlalchemy import (
    BigInteger,
    Executable,
    FromClause,
    bindparam,
    func,
    select,
    true,
    union_all,
)

from rollcall.core.pagination import ROW_COUNT
from rollcall.core.sql import build_constant, build_json_object
from rollcall.core.viewer import VIEWER_ID
from rollcall.leaderboards.ranking import (
    IS_PUBLICLY_RANKED,
    METRICS,
    select_ranked_users,
)
from rollcall.models.accounts import User
from rollcall.models.entitlements import build_is_pro
from rollcall.models.leaderboards import (
    LeaderboardCategory,
    LeaderboardEntry,
    LeaderboardRun,
    LeaderboardScope,
)
from rollcall.visibility import build_is_blocked, select_friend_ids

COUNTRY = bindparam("country", type_=User.home_country.type)
CITY_ID = bindparam("city_id", type_=User.home_city_id.type)
AFTER_RANK = bindparam("after_rank", type_=BigInteger())
ONE_ROW = build_constant(1)

# For each stored scope: its rank column, its entries, and the users who still belong to it.
STORED_SCOPES = {
    LeaderboardScope.GLOBAL: (LeaderboardEntry.global_rank, true(), true()),
    LeaderboardScope.NATIONAL: (
        LeaderboardEntry.national_rank,
        LeaderboardEntry.country == COUNTRY,
        User.home_country == COUNTRY,
    ),
    LeaderboardScope.LOCAL: (
        LeaderboardEntry.local_rank,
        LeaderboardEntry.city_id == CITY_ID,
        User.home_city_id == CITY_ID,
    ),
}
PROFILE_COLUMNS = (User.handle, User.discipline, User.home_country)


def _build_leaderboard(category: LeaderboardCategory, scope: LeaderboardScope) -> FromClause:
    """The visible rows of one leaderboard: `user_id`, `value`, `rank` and PROFILE_COLUMNS."""
    if scope is LeaderboardScope.FRIENDS:
        is_member = User.id.in_(union_all(select_friend_ids(), select(VIEWER_ID)))
        ranked_users = select_ranked_users(category, is_member)
        return ranked_users.add_columns(*PROFILE_COLUMNS).cte()

    rank, is_entry_in_scope, is_user_in_scope = STORED_SCOPES[scope]
    # With a plain join the planner expects few users to match, and sorts the whole leaderboard.
    profile = (
        select(*PROFILE_COLUMNS)
        .where(User.id == LeaderboardEntry.user_id, is_user_in_scope, IS_PUBLICLY_RANKED)
        .correlate(LeaderboardEntry)
        .limit(ONE_ROW)
        .lateral()
    )
    return (
        select(LeaderboardEntry.user_id, LeaderboardEntry.value, rank.label("rank"), profile)
        .join_from(LeaderboardEntry, profile, true())
        .where(LeaderboardEntry.category == build_constant(category), is_entry_in_scope)
        .subquery()
    )


@cache
def build_page_query(category: LeaderboardCategory, scope: LeaderboardScope) -> Executable:
    """The first `row_count` rows after `after_rank`."""
    leaderboard = _build_leaderboard(category, scope)
    page = (
        select(leaderboard)
        .where(leaderboard.c.rank > AFTER_RANK)
        .order_by(leaderboard.c.rank)
        .limit(ROW_COUNT)
        .subquery()
    )
    return select(
        page.c.rank,
        page.c.value,
        page.c.user_id.label("id"),
        page.c.handle,
        page.c.discipline,
        page.c.home_country.label("country"),
        build_is_pro(page.c.user_id).label("is_pro"),
        build_is_blocked(page.c.user_id).label("is_blocked"),
    ).order_by(page.c.rank)


@cache
def build_standing_query(category: LeaderboardCategory, scope: LeaderboardScope) -> Executable:
    leaderboard = _build_leaderboard(category, scope)
    own, other = leaderboard.alias("own"), leaderboard.alias("other")
    from_last_rank = other.c.rank.desc()

    last_rank = select(other.c.rank).order_by(from_last_rank).limit(ONE_ROW)
    next_position = (
        select(build_json_object(rank=other.c.rank, value=other.c.value))
        .where(other.c.rank < own.c.rank)
        .order_by(from_last_rank)
        .limit(ONE_ROW)
    )
    return (
        select(
            select(LeaderboardRun.computed_at).label("computed_at"),
            func.coalesce(last_rank.scalar_subquery(), build_constant(0)).label("rider_count"),
            METRICS[category].value.label("current_value"),
            own.c.rank,
            own.c.value,
            next_position.label("next_position"),
        )
        .select_from(User)
        .outerjoin(own, own.c.user_id == VIEWER_ID)
        .where(User.id == VIEWER_ID)
    )
