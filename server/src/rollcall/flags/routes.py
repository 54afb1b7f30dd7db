from rollcall.core.routing import Router
from rollcall.core.viewer import get_viewer
from rollcall.flags import service
from rollcall.flags.schemas import FlagRequest

router = Router("flags")


@router.post("/flags", rate_limit="30/hour")
def create_flag(body: FlagRequest) -> None:
    """Report a park, review, photo, condition report or profile to the moderators."""
    service.create_flag(body, get_viewer())
