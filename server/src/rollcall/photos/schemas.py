from datetime import datetime
from enum import StrEnum
from uuid import UUID

from flask_openapi import FileStorage

from rollcall.core.pagination import Page
from rollcall.core.schemas import RequestModel, ResponseModel


class PhotoSize(StrEnum):
    FULL = "full"
    THUMBNAIL = "thumbnail"


class PhotoUpload(RequestModel):
    """A photo of the session `sessionId` or, without one, for the page of the park `parkId`."""

    file: FileStorage
    # Chosen by the client, so that a retried upload stores one photo.
    id: UUID | None = None
    session_id: UUID | None = None
    park_id: UUID | None = None


class PhotoQuery(RequestModel):
    size: PhotoSize = PhotoSize.FULL


class StoredPhoto(ResponseModel):
    id: UUID
    storage_key: str
    width: int
    height: int


class ParkPhoto(ResponseModel):
    """It names no owner, who could otherwise be placed at the park."""

    id: UUID
    width: int
    height: int
    created_at: datetime
    is_own: bool


class ParkPhotoPage(Page[ParkPhoto]):
    pass
