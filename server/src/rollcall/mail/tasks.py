from datetime import timedelta

from rollcall.core.jobs import schedule_task
from rollcall.mail import delivery


@schedule_task(timedelta(minutes=1))
def send_due_mail() -> None:
    delivery.delete_expired_mail()
    delivery.send_due_mail()
