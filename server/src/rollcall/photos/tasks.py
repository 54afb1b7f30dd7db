from datetime import timedelta

from rollcall.core.jobs import schedule_task
from rollcall.photos import files


@schedule_task(timedelta(hours=6))
def delete_orphaned_photo_files() -> None:
    files.delete_orphaned_files()
