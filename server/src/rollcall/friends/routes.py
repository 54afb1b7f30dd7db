from rollcall.core.pagination import PageQuery
from rollcall.core.routing import Router
from rollcall.core.schemas import HandlePath, IdPath
from rollcall.core.viewer import get_viewer
from rollcall.friends import park_friends, queries, service
from rollcall.friends.schemas import (
    FriendRequestQuery,
    ParkFriends,
    PublicProfile,
    RelationshipResult,
    RiderPage,
    RiderSearchQuery,
)

router = Router("friends")


@router.get("/riders")
def search_riders(query: RiderSearchQuery) -> RiderPage:
    return queries.search_riders(get_viewer(), query)


@router.get("/riders/<handle>")
def get_public_profile(path: HandlePath) -> PublicProfile:
    return queries.get_public_profile(get_viewer(), path.handle)


@router.get("/friends")
def list_friends(query: PageQuery) -> RiderPage:
    return queries.list_friends(get_viewer(), query)


@router.delete("/friends/<id>")
def remove_friend(path: IdPath) -> RelationshipResult:
    return RelationshipResult(relationship=service.remove_friend(get_viewer(), path.id))


@router.get("/friend-requests")
def list_requests(query: FriendRequestQuery) -> RiderPage:
    return queries.list_requests(get_viewer(), query)


@router.put("/friend-requests/<id>", rate_limit="100/hour")
def send_request(path: IdPath) -> RelationshipResult:
    """In the `/friend-requests` routes, `id` is the other rider's id."""
    return RelationshipResult(relationship=service.send_request(get_viewer(), path.id))


@router.delete("/friend-requests/<id>")
def cancel_request(path: IdPath) -> RelationshipResult:
    return RelationshipResult(relationship=service.cancel_request(get_viewer(), path.id))


@router.post("/friend-requests/<id>/accept")
def accept_request(path: IdPath) -> RelationshipResult:
    return RelationshipResult(relationship=service.accept_request(get_viewer(), path.id))


@router.post("/friend-requests/<id>/decline")
def decline_request(path: IdPath) -> RelationshipResult:
    return RelationshipResult(relationship=service.decline_request(get_viewer(), path.id))


@router.get("/blocks")
def list_blocked_riders(query: PageQuery) -> RiderPage:
    return queries.list_blocked_riders(get_viewer(), query)


@router.put("/blocks/<id>")
def block_rider(path: IdPath) -> None:
    service.block_rider(get_viewer(), path.id)


@router.delete("/blocks/<id>")
def unblock_rider(path: IdPath) -> None:
    service.unblock_rider(get_viewer(), path.id)


@router.get("/parks/<id>/friends")
def list_park_friends(path: IdPath) -> ParkFriends:
    """The viewer's friends who have a shared session at the park."""
    return park_friends.list_park_friends(get_viewer(), path.id)
