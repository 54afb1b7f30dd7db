"""Account deletion. Foreign keys cascade to most rows; this module does what they cannot."""

from uuid import UUID

from sqlalchemy import delete, select, union

from rollcall.core.database import db
from rollcall.leaderboards.service import delete_leaderboard_entries
from rollcall.mail.service import queue_mail
from rollcall.models.accounts import USER_ID, User
from rollcall.models.parks import Park
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review
from rollcall.photos.service import delete_photos
from rollcall.reviews.ratings import refresh_park_ratings

# FOR UPDATE also blocks inserts that refer to the user, so no photo or review is missed.
LOCK_USER = select(User.id).where(User.id == USER_ID).with_for_update()
_affected_park_ids = union(
    select(Photo.park_id).where(Photo.owner_id == USER_ID),
    select(Review.park_id).where(Review.user_id == USER_ID),
    select(Park.id).where(Park.submitted_by_id == USER_ID),
)
# The parks are locked up front and in one order, so that two deletions cannot deadlock.
LOCK_PARKS = (
    select(Park.id)
    .where(Park.id.in_(_affected_park_ids))
    .order_by(Park.id)
    .with_for_update(key_share=True)
)
DELETE_REVIEWS = delete(Review).where(Review.user_id == USER_ID).returning(Review.park_id)
DELETE_USER = delete(User).where(User.id == USER_ID)


def delete_account(user_id: UUID) -> None:
    connection, parameters = db.connection(), {"user_id": user_id}
    if connection.scalar(LOCK_USER, parameters) is None:
        return
    connection.execute(LOCK_PARKS, parameters)

    delete_photos(Photo.owner_id == user_id)
    refresh_park_ratings(connection.scalars(DELETE_REVIEWS, parameters))
    delete_leaderboard_entries(user_id)
    queue_mail(user_id, "account_deleted")
    connection.execute(DELETE_USER, parameters)
