from datetime import timedelta

from rollcall.conditions import service
from rollcall.core.database import db
from rollcall.core.jobs import schedule_task


@schedule_task(timedelta(hours=6))
def delete_old_reports() -> None:
    service.delete_old_reports()
    db.commit()
