"""The rating that is stored on each park: average, count and distribution."""

from collections.abc import Iterable
from uuid import UUID

from sqlalchemy import func, select, update
from sqlalchemy.dialects.postgresql import insert

from rollcall.core.database import db
from rollcall.models.parks import Park
from rollcall.models.reviews import RatingDistribution, Review

STAR_VALUES = range(1, 6)


def refresh_park_ratings(park_ids: Iterable[UUID]) -> None:
    """Recount the visible reviews of `park_ids`. Call it after any change to their reviews."""
    # The ids are sorted so that concurrent callers lock the parks in the same order.
    for park_id in sorted(set(park_ids)):
        _refresh_park_rating(park_id)


def _refresh_park_rating(park_id: UUID) -> None:
    # The count starts after the lock is held, so it sees every earlier writer's review.
    db.execute(select(Park.id).where(Park.id == park_id).with_for_update(key_share=True))
    star_counts = list(
        db.execute(
            select(*(func.count().filter(Review.stars == stars) for stars in STAR_VALUES)).where(
                Review.park_id == park_id, ~Review.hidden
            )
        ).one()
    )
    review_count = sum(star_counts)
    total_stars = sum(stars * count for stars, count in zip(STAR_VALUES, star_counts, strict=True))
    avg_rating = total_stars / review_count if review_count else None

    db.execute(
        update(Park)
        .where(Park.id == park_id)
        .values(review_count=review_count, avg_rating=avg_rating)
    )
    db.execute(
        insert(RatingDistribution)
        .values(park_id=park_id, star_counts=star_counts)
        .on_conflict_do_update(
            index_elements=[RatingDistribution.park_id], set_={"star_counts": star_counts}
        )
    )
