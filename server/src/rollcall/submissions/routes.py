from rollcall.core.pagination import PageQuery
from rollcall.core.routing import Router
from rollcall.core.viewer import get_viewer
from rollcall.parks.schemas import ParkDetail
from rollcall.parks.service import get_park_detail
from rollcall.submissions import service
from rollcall.submissions.schemas import SubmissionPage, SubmissionRequest

router = Router("submissions")


@router.post("/parks", rate_limit="20/day")
def submit_park(body: SubmissionRequest) -> ParkDetail:
    """Submit a park. Only its submitter and moderators see it until it is approved."""
    viewer = get_viewer()
    service.submit_park(body, viewer.id)
    return get_park_detail(body.id, viewer)


@router.get("/me/submissions")
def list_submissions(query: PageQuery) -> SubmissionPage:
    """The parks that the viewer submitted, newest first."""
    return service.list_submissions(query, get_viewer().id)
