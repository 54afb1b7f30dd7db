"""Starts and ends Pro. A store's server notifications would call these two functions."""

from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, func, select, update

from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.models.entitlements import EntitlementPeriod
from rollcall.progress.service import lock_user, store_progress


def grant_pro(user_id: UUID, duration: timedelta) -> datetime:
    """Add `duration` of Pro, from now or from the end of the current period; return its end."""
    user = lock_user(user_id)
    last_end = select(func.max(EntitlementPeriod.ends_at)).filter_by(user_id=user_id)
    starts_at = max(get_now(), db.scalar(last_end) or get_now())
    period = EntitlementPeriod(user_id=user_id, starts_at=starts_at, ends_at=starts_at + duration)
    db.add(period)
    store_progress(user)
    return period.ends_at


def end_pro(user_id: UUID) -> None:
    """End Pro now. Elapsed time stays on record, so dates that a freeze covered stay covered."""
    user = lock_user(user_id)
    now = get_now()
    is_unexpired = (EntitlementPeriod.user_id == user_id) & (EntitlementPeriod.ends_at > now)
    db.execute(delete(EntitlementPeriod).where(is_unexpired, EntitlementPeriod.starts_at >= now))
    db.execute(update(EntitlementPeriod).where(is_unexpired).values(ends_at=now))
    store_progress(user)
