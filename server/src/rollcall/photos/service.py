"""Adding, publishing and deleting photos."""

from collections.abc import Sequence
from uuid import UUID, uuid4

from sqlalchemy import ColumnElement, delete, func, select, update

from rollcall.core.database import db
from rollcall.core.errors import ApiError, InvalidFieldError, NotFoundError
from rollcall.core.viewer import Viewer
from rollcall.models.parks import Park
from rollcall.models.photos import IS_ON_PARK_PAGE, Photo
from rollcall.models.sessions import RideSession
from rollcall.parks.locking import lock_park
from rollcall.photos.files import delete_photo_files_after_commit, write_photo_files
from rollcall.photos.images import encode_photo
from rollcall.photos.schemas import PhotoUpload
from rollcall.progress.service import lock_user

MAX_SESSION_PHOTOS = 5


def add_photo(viewer: Viewer, upload: PhotoUpload) -> Photo:
    encoded = encode_photo(upload.file.read())
    lock_user(viewer.id)
    photo_id = upload.id or uuid4()
    if existing_photo := db.get(Photo, photo_id):
        if existing_photo.owner_id != viewer.id:
            raise ApiError(409, "id_conflict", f"Photo id {photo_id} is in use")
        return existing_photo

    if upload.session_id:
        session = _get_session_with_free_slot(viewer, upload.session_id)
        park_id, is_published = session.park_id, _are_photos_published(session)
    elif upload.park_id:
        park_id, is_published = lock_park(upload.park_id, viewer, is_shared=True).id, True
    else:
        raise InvalidFieldError("parkId", "required without a sessionId")

    photo = Photo(
        id=photo_id,
        owner_id=viewer.id,
        park_id=park_id,
        session_id=upload.session_id,
        storage_key=write_photo_files(encoded),
        width=encoded.width,
        height=encoded.height,
        is_published=is_published,
    )
    db.add(photo)
    if is_published:
        refresh_park_photos(park_id)
    return photo


def _get_session_with_free_slot(viewer: Viewer, session_id: UUID) -> RideSession:
    session = db.get(RideSession, session_id)
    if session is None or session.user_id != viewer.id:
        raise NotFoundError("session", session_id)
    photo_count = db.scalar(select(func.count()).where(Photo.session_id == session_id)) or 0
    if photo_count >= MAX_SESSION_PHOTOS:
        message = f"A session holds at most {MAX_SESSION_PHOTOS} photos"
        raise ApiError(409, "too_many_photos", message, max_count=MAX_SESSION_PHOTOS)
    return session


def _are_photos_published(session: RideSession) -> bool:
    is_completed = session.ended_at is not None
    return is_completed and session.shares_photos_with_park and not session.is_private


def update_session_photo_publication(session: RideSession) -> None:
    """Put the session's photos on its park's page, or take them off, as its switches say."""
    is_published = _are_photos_published(session)
    is_changed = (Photo.session_id == session.id) & (Photo.is_published != is_published)
    if _lock_parks_of_photos(is_changed):
        db.execute(update(Photo).where(is_changed).values(is_published=is_published))
        refresh_park_photos(session.park_id)


def delete_photos(condition: ColumnElement[bool]) -> None:
    """Delete the matching photos with their files, and refresh their parks."""
    if not _lock_parks_of_photos(condition):
        return
    photos = db.execute(
        delete(Photo).where(condition).returning(Photo.storage_key, Photo.park_id)
    ).all()
    delete_photo_files_after_commit(photo.storage_key for photo in photos)
    for park_id in sorted({photo.park_id for photo in photos}):
        refresh_park_photos(park_id)


def _lock_parks_of_photos(condition: ColumnElement[bool]) -> Sequence[UUID]:
    """Call it before changing the photos: a moderator's action locks the park, then the photo."""
    parks = select(Park.id).where(Park.id.in_(select(Photo.park_id).where(condition)))
    return db.scalars(parks.order_by(Park.id).with_for_update(key_share=True)).all()


def refresh_park_photos(park_id: UUID) -> None:
    """Recount the photos on the park's page; the first of them becomes its cover."""
    # Locking first makes the count below include every concurrent change.
    db.execute(select(Park.id).where(Park.id == park_id).with_for_update(key_share=True))
    is_shown = (Photo.park_id == park_id) & IS_ON_PARK_PAGE
    first_photo = select(Photo.id).where(is_shown).order_by(Photo.created_at, Photo.id).limit(1)
    db.execute(
        update(Park)
        .where(Park.id == park_id)
        .values(
            photo_count=select(func.count()).where(is_shown).scalar_subquery(),
            cover_photo_id=first_photo.scalar_subquery(),
        )
    )
