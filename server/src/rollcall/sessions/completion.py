"""What follows when a session completes: progress, badges, feed items and the summary."""

from datetime import datetime

from rollcall.badges.awards import award_badges
from rollcall.feed.publishing import publish_session, republish_session
from rollcall.models.accounts import User
from rollcall.models.sessions import RideSession
from rollcall.photos.service import update_session_photo_publication
from rollcall.progress.service import add_session_to_progress
from rollcall.progress.status import get_user_streak_status
from rollcall.sessions.schemas import SessionOutcome


def complete_session(
    locked_user: User, session: RideSession, ended_at: datetime, *, is_pro: bool
) -> None:
    # After midnight, today's streak would count the session's own date as missed.
    previous_status = get_user_streak_status(locked_user, is_pro, session.local_date)
    previous_frozen_dates = set(locked_user.frozen_dates)
    previous_parks_visited = locked_user.parks_visited

    session.ended_at = ended_at
    add_session_to_progress(locked_user, session)
    badge_ids = award_badges(session)
    status = get_user_streak_status(locked_user, is_pro)
    session.outcome = SessionOutcome(
        previous_streak=previous_status.current_streak,
        current_streak=status.current_streak,
        frozen_dates=sorted(set(locked_user.frozen_dates) - previous_frozen_dates),
        freezes_available=status.freezes_available,
        total_sessions=locked_user.total_sessions,
        parks_visited=locked_user.parks_visited,
        is_first_visit=locked_user.parks_visited > previous_parks_visited,
        badge_ids=badge_ids,
    ).model_dump(mode="json")

    publish_session(session, badge_ids)
    if session.shares_photos_with_park:
        update_session_photo_publication(session)


def amend_session(session: RideSession) -> None:
    """Follow a change to a completed session's end, tricks or switches, under the rider's lock."""
    badge_ids = award_badges(session)
    if session.outcome is not None:
        badge_ids = session.outcome["badge_ids"] + badge_ids
        session.outcome = {**session.outcome, "badge_ids": badge_ids}
    republish_session(session, badge_ids)
    update_session_photo_publication(session)
