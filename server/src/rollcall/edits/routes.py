from rollcall.core.pagination import PageQuery
from rollcall.core.routing import Router
from rollcall.core.schemas import IdPath
from rollcall.core.viewer import get_viewer
from rollcall.edits import listing, service
from rollcall.edits.schemas import EditRequest, ParkEditPage

router = Router("edits")


@router.post("/parks/<id>/edits", rate_limit="30/hour")
def suggest_edit(path: IdPath, body: EditRequest) -> None:
    """Suggest changes to a park; a moderator decides on them."""
    service.suggest_edit(path.id, body, get_viewer())


@router.get("/me/edits")
def list_own_edits(query: PageQuery) -> ParkEditPage:
    """The edits that the viewer suggested, newest first."""
    return listing.list_own_edits(query, get_viewer().id)
