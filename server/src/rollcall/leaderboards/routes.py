from rollcall.core.routing import Router
from rollcall.core.viewer import get_viewer
from rollcall.leaderboards import service
from rollcall.leaderboards.schemas import (
    LeaderboardPage,
    LeaderboardPageQuery,
    LeaderboardQuery,
    Standing,
)

router = Router("leaderboards")


@router.get("/leaderboards")
def list_leaderboard(query: LeaderboardPageQuery) -> LeaderboardPage:
    """List a leaderboard in rank order. A free rider gets ranks 1 to 50."""
    return service.list_leaderboard(get_viewer(), query)


@router.get("/leaderboards/me")
def get_standing(query: LeaderboardQuery) -> Standing:
    """Get the viewer's own rank on a leaderboard."""
    return service.get_standing(get_viewer(), query)
