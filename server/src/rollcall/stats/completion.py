"""The share of each state's approved parks that the viewer has ridden."""

from uuid import UUID

from sqlalchemy import Float, bindparam, cast, func, select

from rollcall.core.database import fetch_rows
from rollcall.models.geo import State
from rollcall.models.parks import IS_LISTED, Park
from rollcall.models.sessions import RideSession
from rollcall.stats.history import IS_VIEWERS_SESSION
from rollcall.stats.schemas import CountryCompletion

_park_counts = (
    select(Park.state_id, func.count().label("count"))
    .where(
        Park.country == bindparam("country"),
        IS_LISTED,
    )
    .group_by(Park.state_id)
)
_all = _park_counts.subquery()
_visited = _park_counts.where(
    Park.id.in_(select(RideSession.park_id).where(IS_VIEWERS_SESSION))
).subquery()
_visited_count = func.coalesce(_visited.c["count"], 0)

SELECT_COMPLETION = (
    select(
        State.id,
        State.name,
        _all.c["count"].label("park_count"),
        _visited_count.label("visited_count"),
    )
    .join(_all, _all.c.state_id == State.id)
    .outerjoin(_visited, _visited.c.state_id == State.id)
    .order_by(
        (cast(_visited_count, Float) / _all.c["count"]).desc(), _all.c["count"].desc(), State.name
    )
)


def get_country_completion(viewer_id: UUID, country: str) -> CountryCompletion:
    rows = fetch_rows(SELECT_COMPLETION, {"viewer_id": viewer_id, "country": country})
    return CountryCompletion.model_validate({"items": rows})
