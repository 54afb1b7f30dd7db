"""The parks that the viewer and the viewer's friends rode. Statements take `viewer_id`."""

from uuid import UUID

from sqlalchemy import Exists, SQLColumnExpression, exists, select

from rollcall.core.sql import build_constant
from rollcall.core.viewer import VIEWER_ID
from rollcall.models.parks import ATTRIBUTE_NAMES, IS_LISTED, Park
from rollcall.models.sessions import IS_COMPLETED, RideSession
from rollcall.visibility import IS_FRIENDS_SESSION

SELECT_VISITED_PARK_IDS = select(RideSession.park_id).where(
    RideSession.user_id == VIEWER_ID, IS_COMPLETED
)
SELECT_FRIENDS_PARK_IDS = select(RideSession.park_id).where(IS_FRIENDS_SESSION)

# Materialized, so that a filter on it cannot make PostgreSQL start from all the filtered parks.
VISITED_PARKS = (
    select(*Park.__table__.c["lat", "lng", "country", "state_id", *ATTRIBUTE_NAMES])
    .where(IS_LISTED, Park.id.in_(SELECT_VISITED_PARK_IDS))
    .cte("visited_parks")
    .prefix_with("MATERIALIZED")
)


def build_is_visited(park_id: SQLColumnExpression[UUID]) -> Exists:
    """OFFSET makes it one index probe a park, where PostgreSQL would hash the rider's history."""
    visits = SELECT_VISITED_PARK_IDS.where(RideSession.park_id == park_id)
    return exists(visits.correlate_except(RideSession).offset(build_constant(0)))
