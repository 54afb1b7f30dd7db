import logging
from datetime import timedelta

from rollcall.core.database import db
from rollcall.core.jobs import schedule_task
from rollcall.leaderboards import recompute

logger = logging.getLogger(__name__)


@schedule_task(timedelta(minutes=15))
def recompute_leaderboards() -> None:
    if not recompute.recompute_leaderboards():
        logger.warning("Leaderboard recompute skipped: another run is in progress")
    db.commit()
