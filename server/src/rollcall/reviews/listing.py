"""Reads of a park's rating and reviews."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, bindparam, select, tuple_

from rollcall.accounts.riders import RIDER_SUMMARY
from rollcall.contributions.paging import CREATION_CURSOR, build_page
from rollcall.contributions.parks import fetch_park_row, select_park_row
from rollcall.core.database import fetch_rows
from rollcall.core.sql import build_json_object
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.accounts import User
from rollcall.models.parks import Park
from rollcall.models.reviews import RatingDistribution, Review
from rollcall.parks.service import resolve_park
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


def get_rating(park_id: UUID, viewer: Viewer) -> ParkRating:
    row = fetch_park_row(SELECT_RATING, park_id, viewer)
    star_counts = row["star_counts"] or [0] * len(STAR_VALUES)
    return ParkRating.model_validate(row | {"star_counts": star_counts})


def list_reviews(park_id: UUID, query: ReviewsQuery, viewer: Viewer) -> ReviewPage:
    parameters: dict[str, Any] = {"park_id": park_id, "viewer_id": viewer.id, "stars": query.stars}
    if query.cursor:
        parameters["before_time"], parameters["before_id"] = CREATION_CURSOR.decode(query.cursor)
    statement = _build_page_statement(query.stars is not None, bool(query.cursor), query.limit)
    rows = fetch_rows(statement, parameters)
    # Only a public park has reviews, so only an empty page needs the visibility and merge check.
    if not rows and (park := resolve_park(park_id, viewer)).id != park_id:
        return list_reviews(park.id, query, viewer)
    return ReviewPage.model_validate(build_page(rows, query.limit))


@cache
def _build_page_statement(
    has_star_filter: bool, has_cursor: bool, limit: int
) -> Select[*tuple[Any, ...]]:
    statement = (
        select(*CONTENT_COLUMNS, RIDER_SUMMARY.label("author"))
        .join(User, User.id == Review.user_id)
        .where(
            Review.park_id == bindparam("park_id"),
            ~Review.hidden,
            ~build_is_blocked(Review.user_id),
        )
        .order_by(Review.created_at.desc(), Review.id.desc())
        .limit(limit + 1)
    )
    if has_star_filter:
        statement = statement.where(Review.stars == bindparam("stars"))
    if has_cursor:
        cursor_key = tuple_(
            bindparam("before_time", type_=Review.created_at.type),
            bindparam("before_id", type_=Review.id.type),
        )
        statement = statement.where(tuple_(Review.created_at, Review.id) < cursor_key)
    return statement
