from rollcall.core.pagination import PageQuery
from rollcall.core.routing import Router
from rollcall.core.schemas import IdPath
from rollcall.core.viewer import get_viewer
from rollcall.feed import cheers, queries
from rollcall.feed.schemas import CheererPage, CheerState, FeedItem, FeedPage

router = Router("feed")


@router.get("/feed")
def list_feed(query: PageQuery) -> FeedPage:
    """Sessions, badges and reviews of the viewer and their friends, newest first."""
    return queries.list_feed(get_viewer(), query)


@router.get("/feed/<id>")
def get_feed_item(path: IdPath) -> FeedItem:
    return queries.get_feed_item(get_viewer(), path.id)


@router.put("/feed/<id>/cheer")
def add_cheer(path: IdPath) -> CheerState:
    return cheers.add_cheer(get_viewer(), path.id)


@router.delete("/feed/<id>/cheer")
def remove_cheer(path: IdPath) -> CheerState:
    return cheers.remove_cheer(get_viewer(), path.id)


@router.get("/feed/<id>/cheers")
def list_cheerers(path: IdPath, query: PageQuery) -> CheererPage:
    """Who cheered one of the viewer's own items."""
    return cheers.list_cheerers(get_viewer(), path.id, query)
