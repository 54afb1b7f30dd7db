from rollcall.badges import comparison, service
from rollcall.badges.schemas import BadgeCollection, BadgeComparison, PinnedBadgesRequest
from rollcall.core.routing import Router
from rollcall.core.schemas import HandlePath
from rollcall.core.viewer import get_viewer

router = Router("badges")


@router.get("/badges")
def list_badges() -> BadgeCollection:
    """Every badge with the viewer's progress, and the viewer's showcase."""
    return service.get_collection(get_viewer())


@router.put("/badges/pins")
def pin_badges(body: PinnedBadgesRequest) -> None:
    """Replace the pinned badges. A locked one answers 409 `badge_locked`."""
    service.pin_badges(get_viewer().id, body.badge_ids)


@router.get("/badges/comparison/<handle>")
def compare_badges(path: HandlePath) -> BadgeComparison:
    """Which badges the viewer and a friend hold. Any other rider answers 404."""
    return comparison.compare_badges(get_viewer(), path.handle)
