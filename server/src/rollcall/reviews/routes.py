from rollcall.core.routing import Router
from rollcall.core.schemas import IdPath
from rollcall.core.viewer import get_viewer
from rollcall.reviews import listing, service
from rollcall.reviews.schemas import OwnReview, ParkRating, ReviewPage, ReviewRequest, ReviewsQuery

router = Router("reviews")


@router.get("/parks/<id>/rating")
def get_rating(path: IdPath) -> ParkRating:
    """The average, the distribution of stars and the viewer's own review."""
    return listing.get_rating(path.id, get_viewer())


@router.get("/parks/<id>/reviews")
def list_reviews(path: IdPath, query: ReviewsQuery) -> ReviewPage:
    """Newest first, without hidden reviews and those of blocked riders."""
    return listing.list_reviews(path.id, query, get_viewer())


@router.put("/parks/<id>/review", rate_limit="60/hour")
def save_review(path: IdPath, body: ReviewRequest) -> OwnReview:
    """Create or replace the viewer's review of the park. A hidden review stays hidden."""
    return service.save_review(path.id, body, get_viewer())


@router.delete("/parks/<id>/review", rate_limit="60/hour")
def delete_review(path: IdPath) -> None:
    service.delete_review(path.id, get_viewer())
