from datetime import timedelta

from rollcall.badges.backfill import backfill_new_badges
from rollcall.core.jobs import schedule_task


@schedule_task(timedelta(hours=1))
def backfill_badges() -> None:
    backfill_new_badges()
