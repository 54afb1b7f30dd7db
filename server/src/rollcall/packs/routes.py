from flask import Response

from rollcall.core.routing import Access, Router
from rollcall.core.viewer import get_viewer
from rollcall.packs import service
from rollcall.packs.schemas import PackList, PackManifest, PackPartPath, PackPath, ParkMarks

PART_MEDIA_TYPE = "application/octet-stream"

router = Router("packs")


@router.get("/offline-packs", access=Access.PRO)
def list_packs() -> PackList:
    """The countries that have a pack."""
    return service.list_packs()


@router.get("/offline-packs/<country>", access=Access.PRO)
def get_manifest(path: PackPath) -> PackManifest:
    return service.get_manifest(path.country)


@router.get(
    "/offline-packs/<country>/parts/<checksum>", access=Access.PRO, media_type=PART_MEDIA_TYPE
)
def get_part(path: PackPartPath) -> Response:
    """One part that the manifest lists. A rebuild removes the parts that it replaces."""
    return Response(service.get_part(path.country, path.checksum), mimetype=PART_MEDIA_TYPE)


@router.get("/park-marks", access=Access.PRO)
def get_park_marks() -> ParkMarks:
    """What is personal about parks, which packs leave out because every rider gets the same."""
    return service.get_park_marks(get_viewer().id)
