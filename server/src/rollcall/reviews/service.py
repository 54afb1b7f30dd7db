"""Writes of a rider's review. The park's row lock serializes them."""

from uuid import UUID, uuid4

from sqlalchemy import case, false, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from rollcall.contributions.parks import lock_public_park
from rollcall.core.clock import get_now
from rollcall.core.database import db, fetch_rows
from rollcall.core.viewer import Viewer
from rollcall.feed.publishing import publish_review
from rollcall.models.reviews import Review
from rollcall.reviews.listing import CONTENT_COLUMNS
from rollcall.reviews.ratings import refresh_park_ratings
from rollcall.reviews.schemas import OwnReview, ReviewRequest

_insert = insert(Review)
_new = _insert.excluded
_is_unchanged = tuple_(Review.stars, Review.text) == tuple_(_new.stars, _new.text)
UPSERT_REVIEW = _insert.on_conflict_do_update(
    index_elements=[Review.user_id, Review.park_id],
    set_={
        "stars": _new.stars,
        "text": _new.text,
        "updated_at": case((_is_unchanged, Review.updated_at), else_=_new.updated_at),
        "is_deleted": false(),
    },
).returning(*CONTENT_COLUMNS, Review.hidden)


def save_review(park_id: UUID, request: ReviewRequest, viewer: Viewer) -> OwnReview:
    park = lock_public_park(park_id, viewer)
    new_id, now = uuid4(), get_now()
    ids = {"id": new_id, "park_id": park.id, "user_id": viewer.id}
    times = {"created_at": now, "updated_at": now}
    [review] = fetch_rows(UPSERT_REVIEW, request.model_dump() | ids | times)
    if review["id"] == new_id:
        publish_review(new_id, viewer.id, now)
    refresh_park_ratings([park.id])
    return OwnReview.model_validate(review)


def delete_review(park_id: UUID, viewer: Viewer) -> None:
    park = lock_public_park(park_id, viewer)
    review = db.scalar(select(Review).filter_by(park_id=park.id, user_id=viewer.id))
    if review is None:
        return
    if review.hidden:
        review.text = ""
        review.is_deleted = True
    else:
        db.delete(review)
        refresh_park_ratings([park.id])
