"""The rating that is stored on each park: average, count and distribution."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import Uuid, bindparam, func, select, true, update
from sqlalchemy.dialects.postgresql import ARRAY, array, insert

from rollcall.core.database import db
from rollcall.core.sql import build_constant, select_once
from rollcall.models.parks import Park
from rollcall.models.reviews import RatingDistribution, Review

STAR_VALUES = range(1, 6)

_park_ids = select_once(bindparam("park_ids", type_=ARRAY(Uuid())))
_parks = func.unnest(_park_ids).table_valued("park_id").render_derived()
_totals = (
    select(
        func.count().label("review_count"),
        func.avg(Review.stars).label("avg_rating"),
        array(
            [func.count().filter(Review.stars == build_constant(stars)) for stars in STAR_VALUES]
        ).label("star_counts"),
    )
    .where(Review.park_id == _parks.c.park_id, ~Review.hidden)
    .lateral()
)
_ratings = select(_parks.c.park_id, _totals).join_from(_parks, _totals, true()).cte()
_insert_distributions = insert(RatingDistribution).from_select(
    ["park_id", "star_counts"], select(_ratings.c.park_id, _ratings.c.star_counts)
)
UPDATE_RATINGS = (
    update(Park)
    .where(Park.id == _ratings.c.park_id)
    .values(review_count=_ratings.c.review_count, avg_rating=_ratings.c.avg_rating)
    .add_cte(
        _insert_distributions.on_conflict_do_update(
            index_elements=[RatingDistribution.park_id],
            set_={"star_counts": _insert_distributions.excluded.star_counts},
        ).cte()
    )
)


def refresh_park_ratings(park_ids: Iterable[UUID]) -> None:
    """Recount the visible reviews of `park_ids`. Call it after any change to their reviews.

    The caller holds the parks' row locks, so the count sees every earlier writer's review.
    """
    db.flush()
    db.connection().execute(UPDATE_RATINGS, {"park_ids": list(set(park_ids))})
