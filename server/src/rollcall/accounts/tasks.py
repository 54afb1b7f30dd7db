from datetime import timedelta

from rollcall.accounts import service
from rollcall.core.database import db
from rollcall.core.jobs import schedule_task


@schedule_task(timedelta(hours=6))
def delete_expired_auth_sessions() -> None:
    service.delete_expired_auth_sessions()
    db.commit()
