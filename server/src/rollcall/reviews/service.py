"""Writes of a rider's review. The park's row lock serializes them."""

from uuid import UUID

from sqlalchemy import select

from rollcall.contributions.parks import lock_public_park
from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.core.viewer import Viewer
from rollcall.feed.publishing import publish_review
from rollcall.models.reviews import Review
from rollcall.reviews.ratings import refresh_park_ratings
from rollcall.reviews.schemas import OwnReview, ReviewRequest


def save_review(park_id: UUID, request: ReviewRequest, viewer: Viewer) -> OwnReview:
    park = lock_public_park(park_id, viewer)
    review = _find_review(park.id, viewer.id)
    if review is None:
        now = get_now()
        review = Review(
            park_id=park.id,
            user_id=viewer.id,
            stars=request.stars,
            text=request.text,
            created_at=now,
            updated_at=now,
        )
        db.add(review)
        db.flush()
        publish_review(review)
    elif (review.stars, review.text) != (request.stars, request.text):
        review.stars = request.stars
        review.text = request.text
        review.updated_at = get_now()
        review.is_deleted = False
    refresh_park_ratings([park.id])
    return OwnReview.model_validate(review, from_attributes=True)


def delete_review(park_id: UUID, viewer: Viewer) -> None:
    park = lock_public_park(park_id, viewer)
    review = _find_review(park.id, viewer.id)
    if review is None:
        return
    if review.hidden:
        review.text = ""
        review.is_deleted = True
    else:
        db.delete(review)
        refresh_park_ratings([park.id])


def _find_review(park_id: UUID, user_id: UUID) -> Review | None:
    return db.scalar(select(Review).where(Review.park_id == park_id, Review.user_id == user_id))
