"""Single parks: following merges, who may see a park, and the detail."""

from uuid import UUID

from sqlalchemy import bindparam, exists, select

from rollcall.core.database import db, fetch_row
from rollcall.core.errors import NotFoundError
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.parks import Park, ParkStatus, SavedPark
from rollcall.parks.schemas import ParkDetail
from rollcall.parks.summaries import NOTE_COLUMNS, SUMMARY_COLUMNS

PUBLIC_STATUSES = (ParkStatus.APPROVED, ParkStatus.CLOSED)

SELECT_DETAIL = select(
    *SUMMARY_COLUMNS,
    *NOTE_COLUMNS,
    Park.status,
    Park.merged_into_id,
    Park.submitted_by_id,
    exists().where(SavedPark.user_id == VIEWER_ID, SavedPark.park_id == Park.id).label("saved"),
).where(Park.id == bindparam("park_id"))


def resolve_park(park_id: UUID, viewer: Viewer) -> Park:
    """Return the park, or the one that it was merged into.

    Raises NotFoundError for a pending or rejected park, unless `viewer` submitted it or moderates.
    """
    park = db.get(Park, park_id)
    if park is not None and park.merged_into_id is not None:
        return resolve_park(park.merged_into_id, viewer)
    if park is None or not is_visible(park.status, park.submitted_by_id, viewer):
        raise NotFoundError("park", park_id)
    return park


def get_park_detail(park_id: UUID, viewer: Viewer) -> ParkDetail:
    row = fetch_row(SELECT_DETAIL, {"park_id": park_id, "viewer_id": viewer.id})
    if row is not None and row["merged_into_id"] is not None:
        return get_park_detail(row["merged_into_id"], viewer)
    if row is None or not is_visible(row["status"], row["submitted_by_id"], viewer):
        raise NotFoundError("park", park_id)
    return ParkDetail.model_validate(row)


def is_visible(status: ParkStatus, submitted_by_id: UUID | None, viewer: Viewer) -> bool:
    return status in PUBLIC_STATUSES or submitted_by_id == viewer.id or viewer.is_moderator
