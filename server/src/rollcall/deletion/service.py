"""Account deletion. Foreign keys cascade to most rows; this module does what they cannot."""

from uuid import UUID

from sqlalchemy import delete, select, union

from rollcall.accounts.service import revoke_user_tokens
from rollcall.core.database import db
from rollcall.core.mail import queue_mail
from rollcall.leaderboards.service import delete_leaderboard_entries
from rollcall.models.accounts import User
from rollcall.models.parks import Park
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review
from rollcall.photos.service import delete_photos
from rollcall.reviews.ratings import refresh_park_ratings

CONFIRMATION_SUBJECT = "Your Rollcall account has been deleted"
CONFIRMATION_PARAGRAPHS = (
    "We have deleted your Rollcall account, with its sessions, photos, reviews, reports, "
    "badges and friendships.",
    "Parks that you submitted stay in the directory, without your handle.",
    "If you have a Pro subscription, cancel it in the store where you bought it.",
    "Thanks for riding with us.",
)


def delete_account(user_id: UUID) -> None:
    # FOR UPDATE also blocks inserts that refer to the user, so no photo or review is missed.
    user = db.scalar(select(User).where(User.id == user_id).with_for_update())
    if user is None:
        return
    _lock_affected_parks(user_id)

    revoke_user_tokens(user_id)
    delete_photos(Photo.owner_id == user_id)
    reviews = delete(Review).where(Review.user_id == user_id)
    refresh_park_ratings(db.scalars(reviews.returning(Review.park_id)))
    delete_leaderboard_entries(user_id)
    queue_mail(user.email, CONFIRMATION_SUBJECT, CONFIRMATION_PARAGRAPHS)
    db.execute(delete(User).where(User.id == user_id))


def _lock_affected_parks(user_id: UUID) -> None:
    """Lock the parks in one order up front, so that two deletions cannot deadlock."""
    park_ids = union(
        select(Photo.park_id).where(Photo.owner_id == user_id),
        select(Review.park_id).where(Review.user_id == user_id),
        select(Park.id).where(Park.submitted_by_id == user_id),
    )
    parks = select(Park.id).where(Park.id.in_(park_ids)).order_by(Park.id)
    db.execute(parks.with_for_update(key_share=True))
