"""Awards the badges that a session earns."""

from sqlalchemy import insert

from rollcall.badges.catalogue import BADGES_BY_ID
from rollcall.badges.unlocks import select_unlocks_and_metrics
from rollcall.core.clock import NOW
from rollcall.core.database import db, fetch_rows
from rollcall.models.badges import UserBadge
from rollcall.models.parks import Park
from rollcall.models.sessions import SESSION_ID, RideSession

SELECT_RAISED_METRICS = (
    select_unlocks_and_metrics(BADGES_BY_ID.values(), only_raised=True)
    .join(RideSession, RideSession.id == SESSION_ID)
    .join(Park, Park.id == RideSession.park_id)
)
INSERT_UNLOCK = insert(UserBadge).values(unlocked_at=NOW)


def award_badges(session: RideSession) -> list[str]:
    """Store the badges that completing or editing `session` earned, and return their ids.

    The rider's row must be locked and their progress stored.
    """
    db.flush()
    parameters = {"user_id": session.user_id, "session_id": session.id}
    [row] = fetch_rows(SELECT_RAISED_METRICS, parameters)
    badge_ids = [
        badge.id
        for badge in BADGES_BY_ID.values()
        if badge.id not in row["unlock_times"]
        and row[badge.criteria.metric] >= badge.criteria.threshold
    ]
    if badge_ids:
        unlocks = [{"user_id": session.user_id, "badge_id": badge_id} for badge_id in badge_ids]
        db.connection().execute(INSERT_UNLOCK, unlocks)
    return badge_ids
