"""Reading photos, with the checks of who may see them."""

from functools import partial
from uuid import UUID

from sqlalchemy import Boolean, Select, SQLColumnExpression, bindparam, exists, select

from rollcall.core.database import fetch_row
from rollcall.core.errors import NotFoundError
from rollcall.core.pagination import PageQuery
from rollcall.core.sql import build_constant
from rollcall.core.time_paging import fetch_page, select_page
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.moderation import Flag
from rollcall.models.parks import Park
from rollcall.models.photos import IS_ON_PARK_PAGE, Photo
from rollcall.models.sessions import RideSession
from rollcall.parks.service import PUBLIC_STATUSES, resolve_park
from rollcall.photos.schemas import ParkPhotoPage
from rollcall.visibility import IS_FRIENDS_SESSION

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

SELECT_PARK_PHOTOS = select_page(
    select(
        Photo.id,
        Photo.width,
        Photo.height,
        Photo.created_at,
        (Photo.owner_id == VIEWER_ID).label("is_own"),
    ).where(
        Photo.park_id == bindparam("park_id"),
        IS_ON_PARK_PAGE,
        exists().where(
            Park.id == bindparam("park_id"),
            IS_PARK_PUBLIC | bindparam("is_park_visible", type_=Boolean),
        ),
    ),
    "oldest_first",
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
    fetch_photos = partial(fetch_page, SELECT_PARK_PHOTOS, query, viewer_id=viewer.id)
    rows, next_cursor = fetch_photos(park_id=park_id, is_park_visible=False)
    # A public park with photos takes one query. Any other may be merged, or pending and visible.
    if not rows:
        resolved_id = resolve_park(park_id, viewer).id
        rows, next_cursor = fetch_photos(park_id=resolved_id, is_park_visible=True)
    return ParkPhotoPage(items=rows, next_cursor=next_cursor)
