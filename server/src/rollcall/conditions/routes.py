from rollcall.conditions import service
from rollcall.conditions.schemas import ConditionRequest, ParkConditions
from rollcall.core.routing import Router
from rollcall.core.schemas import IdPath
from rollcall.core.viewer import get_viewer

router = Router("conditions")


@router.get("/parks/<id>/conditions")
def list_conditions(path: IdPath) -> ParkConditions:
    """The 20 newest reports of the last 6 hours."""
    return service.list_conditions(path.id, get_viewer())


@router.post("/parks/<id>/conditions", rate_limit="30/hour")
def create_report(path: IdPath, body: ConditionRequest) -> None:
    """Needs a position within 1 km, which is not stored, and 30 minutes since the last report."""
    service.create_report(path.id, body, get_viewer())
