"""The parks that the viewer and the viewer's friends rode. Statements take `viewer_id`."""

from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, exists, select

from rollcall.core.viewer import VIEWER_ID
from rollcall.models.sessions import IS_COMPLETED, RideSession
from rollcall.visibility import IS_FRIENDS_SESSION

SELECT_VISITED_PARK_IDS = select(RideSession.park_id).where(
    RideSession.user_id == VIEWER_ID, IS_COMPLETED
)
SELECT_FRIENDS_PARK_IDS = select(RideSession.park_id).where(IS_FRIENDS_SESSION)


def build_is_visited(park_id: SQLColumnExpression[UUID]) -> Exists:
    return exists(SELECT_VISITED_PARK_IDS.where(RideSession.park_id == park_id))
