from datetime import timedelta
from uuid import UUID

from celery import shared_task

from rollcall.badges.backfill import backfill_new_badges, backfill_park_visitors
from rollcall.core.jobs import schedule_task


@schedule_task(timedelta(hours=1))
def backfill_badges() -> None:
    backfill_new_badges()


@shared_task
def backfill_park_badges(park_id: UUID) -> None:
    """Enqueue it after a change to the place of a park's sessions, which no session's end sees."""
    backfill_park_visitors(park_id)
