"""The viewer's friends who rode at a park."""

from uuid import UUID

from sqlalchemy import bindparam, func, select, true

from rollcall.contributions.columns import select_rider_summary
from rollcall.contributions.parks import fetch_park_row, select_park_row
from rollcall.core.sql import build_constant, build_json_array
from rollcall.core.viewer import Viewer
from rollcall.friends.schemas import ParkFriends
from rollcall.models.sessions import RideSession
from rollcall.visibility import IS_SESSION_SHARED, select_friend_ids

MAX_LISTED_FRIENDS = 20

_friends = select_friend_ids().subquery()
# One index probe a friend, however many sessions the park has.
_last_visit = (
    select(RideSession.started_at)
    .where(
        RideSession.user_id == _friends.c.from_user_id,
        RideSession.park_id == bindparam("park_id"),
        IS_SESSION_SHARED,
    )
    .order_by(RideSession.started_at.desc())
    .limit(build_constant(1))
    .lateral()
)
_visitors = (
    select(_friends.c.from_user_id.label("id"), _last_visit.c.started_at)
    .join_from(_friends, _last_visit, true())
    .cte()
)
_latest_visitors = (
    select(select_rider_summary(_visitors.c.id))
    .select_from(_visitors)
    .order_by(_visitors.c.started_at.desc(), _visitors.c.id)
    .limit(build_constant(MAX_LISTED_FRIENDS))
)
SELECT_PARK_FRIENDS = select_park_row(
    build_json_array(_latest_visitors).label("items"),
    select(func.count()).select_from(_visitors).label("total_count"),
)


def list_park_friends(viewer: Viewer, park_id: UUID) -> ParkFriends:
    return ParkFriends.model_validate(fetch_park_row(SELECT_PARK_FRIENDS, park_id, viewer))
