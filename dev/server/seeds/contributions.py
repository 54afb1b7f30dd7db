"""Inserts reviews, condition reports and photos directly."""

from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from dev.server.records import get_or_create_rider
from dev.server.seeds.drawings import draw_photo
from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.models.conditions import ConditionReport
from rollcall.models.parks import Park
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review
from rollcall.photos.files import write_photo_files
from rollcall.photos.images import encode_photo
from rollcall.photos.service import refresh_park_photos


def add_review(park_id: UUID, user_id: UUID, stars: int, text: str, created_at: datetime) -> Review:
    """Call `refresh_park_ratings` after a park's last one."""
    times = {"created_at": created_at, "updated_at": created_at}
    review = Review(id=uuid4(), park_id=park_id, user_id=user_id, stars=stars, text=text, **times)
    db.add(review)
    return review


def add_condition(
    park: Park, handle: str, age_minutes: int, values: str, note: str | None
) -> ConditionReport:
    """`values` holds the crowd, the vibe and the surface, separated by spaces."""
    crowd, vibe, surface = values.split()
    report = ConditionReport(
        id=uuid4(),
        park_id=park.id,
        user_id=get_or_create_rider(handle).id,
        crowd=crowd,
        vibe=vibe,
        surface=surface,
        note=note,
        created_at=get_now() - timedelta(minutes=age_minutes),
    )
    db.add(report)
    return report


def add_photos(random: Random, park: Park, handles: list[str], count: int) -> list[Photo]:
    """Add `count` published photos, whose owners go through `handles` in turn."""
    photos = []
    for index in range(count):
        encoded = encode_photo(draw_photo(random))
        photos.append(
            Photo(
                owner_id=get_or_create_rider(handles[index % len(handles)]).id,
                park_id=park.id,
                storage_key=write_photo_files(encoded),
                width=encoded.width,
                height=encoded.height,
                is_published=True,
                created_at=get_now() - timedelta(days=count - index),
            )
        )
    db.add_all(photos)
    refresh_park_photos(park.id)
    return photos
