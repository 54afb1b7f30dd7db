"""Reads of a park's rating and reviews."""

from uuid import UUID

from sqlalchemy import bindparam, select

from rollcall.contributions.columns import select_rider_summary
from rollcall.contributions.parks import fetch_park_row, resolve_park_id, select_park_row
from rollcall.core.sql import build_json_object
from rollcall.core.time_paging import fetch_page, select_page
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.parks import Park
from rollcall.models.reviews import RatingDistribution, Review
from rollcall.reviews.ratings import STAR_VALUES
from rollcall.reviews.schemas import ParkRating, ReviewPage, ReviewsQuery
from rollcall.visibility import build_is_blocked

CONTENT_COLUMNS = (Review.id, Review.stars, Review.text, Review.created_at, Review.updated_at)

SELECT_RATING = select_park_row(
    Park.avg_rating,
    Park.review_count,
    select(RatingDistribution.star_counts)
    .where(RatingDistribution.park_id == Park.id)
    .label("star_counts"),
    select(
        build_json_object(
            **{column.key: column for column in CONTENT_COLUMNS}, hidden=Review.hidden
        )
    )
    .where(Review.park_id == Park.id, Review.user_id == VIEWER_ID, ~Review.is_deleted)
    .label("own_review"),
)

# The author is a subquery, not a join, so that it is read only for the rows of the page.
_reviews = select(*CONTENT_COLUMNS, select_rider_summary(Review.user_id).label("author")).where(
    Review.park_id == bindparam("park_id"),
    ~Review.hidden,
    ~build_is_blocked(Review.user_id),
)
SELECT_REVIEWS = select_page(_reviews, "newest_first")
SELECT_REVIEWS_BY_STARS = select_page(
    _reviews.where(Review.stars == bindparam("stars")), "newest_first"
)


def get_rating(park_id: UUID, viewer: Viewer) -> ParkRating:
    row = fetch_park_row(SELECT_RATING, park_id, viewer)
    star_counts = row["star_counts"] or [0] * len(STAR_VALUES)
    return ParkRating.model_validate(row | {"star_counts": star_counts})


def list_reviews(park_id: UUID, query: ReviewsQuery, viewer: Viewer) -> ReviewPage:
    statement = SELECT_REVIEWS if query.stars is None else SELECT_REVIEWS_BY_STARS
    rows, next_cursor = fetch_page(
        statement, query, park_id=park_id, viewer_id=viewer.id, stars=query.stars
    )
    # Only a public park has reviews, so only an empty page needs the visibility and merge check.
    if not rows and (resolved_id := resolve_park_id(park_id, viewer)) != park_id:
        return list_reviews(resolved_id, query, viewer)
    return ReviewPage(items=rows, next_cursor=next_cursor)
