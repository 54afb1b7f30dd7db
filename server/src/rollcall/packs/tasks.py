from datetime import timedelta

from celery import shared_task

from rollcall.core.database import db
from rollcall.core.jobs import schedule_task
from rollcall.packs import building

REFRESH_INTERVAL = timedelta(minutes=1)


@schedule_task(REFRESH_INTERVAL)
def refresh_offline_packs() -> None:
    """A build that is still queued at the next refresh expires, and is then queued again."""
    for country in building.list_stale_countries():
        build_offline_pack.apply_async((country,), expires=REFRESH_INTERVAL.total_seconds())


@shared_task
def build_offline_pack(country: str) -> None:
    building.build_pack(country)
    db.commit()
