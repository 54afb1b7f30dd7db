from flask import Response

from rollcall.core.pagination import PageQuery
from rollcall.core.routing import Router
from rollcall.core.schemas import IdPath
from rollcall.core.viewer import get_viewer
from rollcall.models.photos import Photo
from rollcall.photos import files, queries, service
from rollcall.photos.images import MAX_UPLOAD_BYTES
from rollcall.photos.schemas import ParkPhotoPage, PhotoQuery, PhotoUpload, StoredPhoto

router = Router("photos")

MULTIPART_OVERHEAD_BYTES = 16 * 1024
PHOTO_MAX_AGE_SECONDS = 24 * 60 * 60


@router.post(
    "/photos", rate_limit="600/hour", max_body_bytes=MAX_UPLOAD_BYTES + MULTIPART_OVERHEAD_BYTES
)
def upload_photo(form: PhotoUpload) -> StoredPhoto:
    """Store a JPEG or HEIC file of up to 10 MB and 50 megapixels, as JPEG without metadata."""
    return StoredPhoto.model_validate(service.add_photo(get_viewer(), form), from_attributes=True)


@router.get("/photos/<id>", media_type="image/jpeg", max_age_seconds=PHOTO_MAX_AGE_SECONDS)
def get_photo(path: IdPath, query: PhotoQuery) -> Response:
    storage_key = queries.get_visible_storage_key(get_viewer(), path.id)
    return Response(files.read_photo_file(storage_key, query.size), mimetype="image/jpeg")


@router.delete("/photos/<id>")
def delete_photo(path: IdPath) -> None:
    """Delete the viewer's own photo. Any other id changes nothing."""
    service.delete_photos((Photo.id == path.id) & (Photo.owner_id == get_viewer().id))


@router.get("/parks/<id>/photos")
def list_park_photos(path: IdPath, query: PageQuery) -> ParkPhotoPage:
    """The photos on a park's page, oldest first, so that the cover leads."""
    return queries.list_park_photos(get_viewer(), path.id, query)
