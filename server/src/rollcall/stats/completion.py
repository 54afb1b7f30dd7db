"""The share of each state's approved parks that the viewer has ridden."""

from uuid import UUID

from sqlalchemy import Float, bindparam, cast, func, select

from rollcall.core.database import fetch_rows
from rollcall.models.geo import State
from rollcall.models.park_totals import StateTotal
from rollcall.models.parks import IS_LISTED, Park
from rollcall.parks.visits import SELECT_VISITED_PARK_IDS
from rollcall.stats.schemas import CountryCompletion

_visits = (
    select(Park.state_id, func.count().label("park_count"))
    .where(IS_LISTED, Park.id.in_(SELECT_VISITED_PARK_IDS))
    .group_by(Park.state_id)
    .subquery()
)
_visited_count = func.coalesce(_visits.c.park_count, 0)
_visited_share = cast(_visited_count, Float) / StateTotal.park_count

SELECT_COMPLETION = (
    select(State.id, State.name, StateTotal.park_count, _visited_count.label("visited_count"))
    .join_from(StateTotal, State, State.id == StateTotal.state_id)
    .outerjoin(_visits, _visits.c.state_id == State.id)
    .where(StateTotal.country == bindparam("country"))
    .order_by(_visited_share.desc(), StateTotal.park_count.desc(), State.name)
)


def get_country_completion(viewer_id: UUID, country: str) -> CountryCompletion:
    rows = fetch_rows(SELECT_COMPLETION, {"viewer_id": viewer_id, "country": country})
    return CountryCompletion(items=rows)
