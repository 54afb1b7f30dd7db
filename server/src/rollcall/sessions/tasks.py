from datetime import timedelta

from rollcall.core.jobs import schedule_task
from rollcall.sessions.auto_close import close_all_overdue_sessions


@schedule_task(timedelta(minutes=5))
def close_overdue_sessions() -> None:
    close_all_overdue_sessions()
