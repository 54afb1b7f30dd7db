"""Reading photos, with the checks of who may see them."""

from datetime import datetime
from uuid import UUID

from sqlalchemy import Boolean, Select, SQLColumnExpression, bindparam, exists, select, tuple_

from rollcall.core.database import fetch_row, fetch_rows
from rollcall.core.errors import NotFoundError
from rollcall.core.pagination import ROW_COUNT, CursorCodec, PageQuery
from rollcall.core.sql import build_constant
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.moderation import Flag
from rollcall.models.parks import Park
from rollcall.models.photos import IS_ON_PARK_PAGE, Photo
from rollcall.models.sessions import RideSession
from rollcall.parks.service import PUBLIC_STATUSES, resolve_park
from rollcall.photos.schemas import ParkPhotoPage
from rollcall.visibility import IS_FRIENDS_SESSION

CURSOR_CODEC = CursorCodec(tuple[datetime, UUID])

IS_PARK_PUBLIC = Park.status.in_([build_constant(status) for status in PUBLIC_STATUSES])
SELECT_PHOTO_ACCESS = (
    select(
        Photo.storage_key,
        (
            (Photo.owner_id == VIEWER_ID)
            | (IS_ON_PARK_PAGE & IS_PARK_PUBLIC)
            | (~Photo.hidden & IS_FRIENDS_SESSION)
        ).label("is_visible"),
        (Photo.is_published | Photo.hidden | exists().where(Flag.photo_id == Photo.id)).label(
            "is_moderated"
        ),
    )
    .join(Park, Park.id == Photo.park_id)
    .outerjoin(RideSession, RideSession.id == Photo.session_id)
    .where(Photo.id == bindparam("photo_id"))
)

SELECT_FIRST_PAGE = (
    select(
        Photo.id,
        Photo.width,
        Photo.height,
        Photo.created_at,
        (Photo.owner_id == VIEWER_ID).label("is_own"),
    )
    .where(
        Photo.park_id == bindparam("park_id"),
        IS_ON_PARK_PAGE,
        exists().where(
            Park.id == bindparam("park_id"),
            IS_PARK_PUBLIC | bindparam("is_park_visible", type_=Boolean),
        ),
    )
    .order_by(Photo.created_at, Photo.id)
    .limit(ROW_COUNT)
)
SELECT_NEXT_PAGE = SELECT_FIRST_PAGE.where(
    tuple_(Photo.created_at, Photo.id) > tuple_(bindparam("after_time"), bindparam("after_id"))
)


def select_session_photo_ids(session_id: SQLColumnExpression[UUID]) -> Select[UUID]:
    return (
        select(Photo.id).where(Photo.session_id == session_id).order_by(Photo.created_at, Photo.id)
    )


def get_visible_storage_key(viewer: Viewer, photo_id: UUID) -> str:
    row = fetch_row(SELECT_PHOTO_ACCESS, {"photo_id": photo_id, "viewer_id": viewer.id})
    if row is None or not (row["is_visible"] or (viewer.is_moderator and row["is_moderated"])):
        raise NotFoundError("photo", photo_id)
    return str(row["storage_key"])


def list_park_photos(viewer: Viewer, park_id: UUID, query: PageQuery) -> ParkPhotoPage:
    parameters: dict[str, object] = {
        "park_id": park_id,
        "is_park_visible": False,
        "viewer_id": viewer.id,
        "row_count": query.limit + 1,
    }
    if query.cursor:
        parameters["after_time"], parameters["after_id"] = CURSOR_CODEC.decode(query.cursor)
    statement = SELECT_NEXT_PAGE if query.cursor else SELECT_FIRST_PAGE
    # A public park with photos takes one query. Any other may be merged, or pending and visible.
    rows = fetch_rows(statement, parameters) or fetch_rows(
        statement,
        {**parameters, "park_id": resolve_park(park_id, viewer).id, "is_park_visible": True},
    )
    items, next_cursor = CURSOR_CODEC.split_page(
        rows, query.limit, lambda row: (row["created_at"], row["id"])
    )
    return ParkPhotoPage(items=items, next_cursor=next_cursor)
