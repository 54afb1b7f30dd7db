"""How contributions read and lock the park that they belong to."""

from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select

from rollcall.core.database import fetch_row
from rollcall.core.errors import ApiError
from rollcall.core.viewer import Viewer
from rollcall.models.parks import Park, ParkStatus
from rollcall.parks.locking import lock_park
from rollcall.parks.service import PUBLIC_STATUSES, resolve_park


def select_park_row(*columns: Any) -> Select[*tuple[Any, ...]]:
    """Build a statement for `fetch_park_row` from `columns`, which may refer to `Park`."""
    return select(Park.status, *columns).where(Park.id == bindparam("park_id"))


SELECT_PARK_ID = select_park_row(Park.id)


def fetch_park_row(
    statement: Select[*tuple[Any, ...]], park_id: UUID, viewer: Viewer
) -> dict[str, Any]:
    """Run `statement` for the park that `resolve_park` gives; a public park takes one query."""
    row = fetch_row(statement, {"park_id": park_id, "viewer_id": viewer.id})
    if row is None or row["status"] not in PUBLIC_STATUSES:
        park = resolve_park(park_id, viewer)
        row = fetch_row(statement, {"park_id": park.id, "viewer_id": viewer.id})
    assert row is not None
    return row


def resolve_park_id(park_id: UUID, viewer: Viewer) -> UUID:
    resolved_id: UUID = fetch_park_row(SELECT_PARK_ID, park_id, viewer)["id"]
    return resolved_id


def lock_public_park(park_id: UUID, viewer: Viewer) -> Park:
    """Like `lock_park`, but refuses a park that is neither approved nor closed."""
    park = lock_park(park_id, viewer)
    if park.status not in PUBLIC_STATUSES:
        raise ApiError(409, "park_not_public", f"Park {park.id} is {park.status}")
    return park


def lock_open_park(park_id: UUID, viewer: Viewer) -> Park:
    """Like `lock_public_park`, but also refuses a closed park."""
    park = lock_public_park(park_id, viewer)
    if park.status is ParkStatus.CLOSED:
        raise ApiError(409, "park_closed", f"Park {park.id} is closed")
    return park
