"""The one source of the current time. SQL takes it as a parameter and never calls now()."""

from datetime import UTC, date, datetime
from functools import cache
from zoneinfo import ZoneInfo

from sqlalchemy import BindParameter, DateTime, bindparam


def get_now() -> datetime:
    return datetime.now(UTC)


@cache
def load_time_zone(name: str) -> ZoneInfo:
    """ZoneInfo itself keeps only eight zones, and reads any other from disk again."""
    return ZoneInfo(name)


def get_local_date(instant: datetime, time_zone: str) -> date:
    return instant.astimezone(load_time_zone(time_zone)).date()


# Evaluated at each execution, so a statement that uses it can be built once.
NOW: BindParameter[datetime] = bindparam("now", callable_=get_now, type_=DateTime(timezone=True))
