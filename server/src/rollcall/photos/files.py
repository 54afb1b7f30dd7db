"""Photo files in the object store. Each storage key has a full-size file and a thumbnail."""

from collections.abc import Iterable
from contextlib import suppress
from datetime import timedelta
from uuid import uuid4

from obstore.exceptions import BaseError as StorageError
from sqlalchemy import select

from rollcall.core.clock import get_now
from rollcall.core.database import db, run_after_commit
from rollcall.core.errors import ApiError, NotFoundError
from rollcall.core.storage import get_storage
from rollcall.models.photos import Photo
from rollcall.photos.images import EncodedPhoto
from rollcall.photos.schemas import PhotoSize

KEY_PREFIX = "photos"
# Files are written before their row commits, so a younger file may still get its row.
MIN_ORPHAN_AGE = timedelta(hours=1)


class StorageUnavailableError(ApiError):
    def __init__(self) -> None:
        super().__init__(503, "service_unavailable", "The photo storage is unavailable")


def _get_path(storage_key: str, size: PhotoSize) -> str:
    return f"{storage_key}.{size}.jpg"


def write_photo_files(photo: EncodedPhoto) -> str:
    """Store both sizes under a new storage key, and return it."""
    name = uuid4().hex
    storage_key = f"{KEY_PREFIX}/{name[:2]}/{name}"
    try:
        get_storage().put(_get_path(storage_key, PhotoSize.FULL), photo.full)
        get_storage().put(_get_path(storage_key, PhotoSize.THUMBNAIL), photo.thumbnail)
    except (StorageError, OSError) as error:
        raise StorageUnavailableError from error
    return storage_key


def read_photo_file(storage_key: str, size: PhotoSize) -> bytes:
    try:
        return bytes(get_storage().get(_get_path(storage_key, size)).bytes())
    except FileNotFoundError as error:
        raise NotFoundError("photo", storage_key) from error
    except (StorageError, OSError) as error:
        raise StorageUnavailableError from error


def delete_photo_files_after_commit(storage_keys: Iterable[str]) -> None:
    paths = [_get_path(storage_key, size) for storage_key in storage_keys for size in PhotoSize]
    run_after_commit(lambda: _delete_files(paths))


def delete_orphaned_files() -> None:
    """Delete the files that no photo row names: those of failed uploads and failed deletions."""
    cutoff = get_now() - MIN_ORPHAN_AGE
    for files in get_storage().list(KEY_PREFIX, chunk_size=1000):
        keys = {
            file["path"]: file["path"].partition(".")[0]
            for file in files
            if file["last_modified"] < cutoff
        }
        used_keys = set(
            db.scalars(select(Photo.storage_key).where(Photo.storage_key.in_(keys.values())))
        )
        _delete_files(path for path, storage_key in keys.items() if storage_key not in used_keys)


def _delete_files(paths: Iterable[str]) -> None:
    for path in paths:
        with suppress(FileNotFoundError):
            get_storage().delete(path)
