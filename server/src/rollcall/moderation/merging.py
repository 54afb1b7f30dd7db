"""Moves everything that belongs to a duplicate park to the park that survives."""

from uuid import UUID

from sqlalchemy import delete, exists, literal, select, tuple_, update
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from rollcall.badges.tasks import backfill_park_badges
from rollcall.core.database import db
from rollcall.core.jobs import enqueue_after_commit
from rollcall.models.conditions import ConditionReport
from rollcall.models.edits import SuggestedEdit
from rollcall.models.parks import Park, ParkStatus, SavedPark
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review
from rollcall.models.sessions import RideSession
from rollcall.photos.service import refresh_park_photos
from rollcall.progress.service import recompute_progress
from rollcall.reviews.ratings import refresh_park_ratings


def merge_parks(duplicate: Park, survivor: Park) -> None:
    """The caller holds the row locks of both parks and of the visitors of `duplicate`."""
    duplicate.status = ParkStatus.MERGED
    duplicate.merged_into_id = survivor.id
    db.execute(
        update(Park).where(Park.merged_into_id == duplicate.id).values(merged_into_id=survivor.id)
    )

    visitor_ids = set(
        db.scalars(select(RideSession.user_id).where(RideSession.park_id == duplicate.id))
    )
    _delete_older_reviews([duplicate.id, survivor.id])
    for model in (RideSession, Review, Photo, ConditionReport, SuggestedEdit):
        db.execute(update(model).where(model.park_id == duplicate.id).values(park_id=survivor.id))
    _move_saved_parks(duplicate.id, survivor.id)

    refresh_park_ratings([duplicate.id, survivor.id])
    refresh_park_photos(duplicate.id)
    refresh_park_photos(survivor.id)
    for user_id in sorted(visitor_ids):
        recompute_progress(user_id)
    enqueue_after_commit(backfill_park_badges, survivor.id)


def _delete_older_reviews(park_ids: list[UUID]) -> None:
    """Of a rider's two reviews of `park_ids`, keep the newer one that was not deleted."""
    other = aliased(Review)
    has_newer_review = exists().where(
        other.user_id == Review.user_id,
        other.park_id.in_(park_ids),
        tuple_(~other.is_deleted, other.updated_at, other.id)
        > tuple_(~Review.is_deleted, Review.updated_at, Review.id),
    )
    db.execute(delete(Review).where(Review.park_id.in_(park_ids), has_newer_review))


def _move_saved_parks(duplicate_id: UUID, survivor_id: UUID) -> None:
    is_duplicate = SavedPark.park_id == duplicate_id
    db.execute(
        insert(SavedPark)
        .from_select(
            ["user_id", "park_id", "created_at"],
            select(SavedPark.user_id, literal(survivor_id), SavedPark.created_at).where(
                is_duplicate
            ),
        )
        .on_conflict_do_nothing()
    )
    db.execute(delete(SavedPark).where(is_duplicate))
