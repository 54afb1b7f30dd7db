"""Sign-in, sign-out and the signed-in user's record."""

from uuid import UUID

from sqlalchemy import ColumnElement, delete, func, select
from sqlalchemy.dialects.postgresql import insert

from rollcall.accounts.provider import Identity
from rollcall.accounts.schemas import AuthResult, Me
from rollcall.accounts.tokens import create_token
from rollcall.core.clock import NOW
from rollcall.core.database import db, fetch_row
from rollcall.core.errors import ApiError, NotFoundError
from rollcall.geo.columns import build_city_column, build_state_column
from rollcall.models.accounts import USER_ID, AuthSession, User
from rollcall.models.entitlements import EntitlementPeriod, build_is_pro
from rollcall.progress.status import STREAK_STATUS_COLUMNS, get_streak_status

SELECT_ME = select(
    User.id,
    User.handle,
    User.discipline,
    User.home_country,
    build_state_column(User.home_state_id).label("home_state"),
    build_city_column(User.home_city_id).label("home_city"),
    User.language,
    User.is_on_leaderboards,
    build_is_pro(User.id).label("is_pro"),
    select(func.max(EntitlementPeriod.ends_at))
    .where(EntitlementPeriod.user_id == User.id, EntitlementPeriod.ends_at > NOW)
    .label("last_period_end"),
    User.is_moderator,
    User.created_at,
    User.longest_streak,
    User.total_sessions,
    User.parks_visited,
    User.pinned_badge_ids,
    *STREAK_STATUS_COLUMNS,
).where(User.id == USER_ID)


def get_me(user_id: UUID) -> Me:
    row = fetch_row(SELECT_ME, {"user_id": user_id})
    if row is None:
        raise NotFoundError("user", user_id)
    streak = get_streak_status(row)
    return Me(
        **row,
        pro_until=row["last_period_end"] if row["is_pro"] else None,
        current_streak=streak.current_streak,
        freezes_available=streak.freezes_available,
    )


def get_user_by_handle(handle: str) -> User:
    user = db.scalar(select(User).where(User.folded_handle == handle.lower()))
    if user is None:
        raise NotFoundError("rider", handle)
    return user


def sign_in(identity: Identity) -> AuthResult:
    user = db.execute(
        insert(User)
        .values(issuer=identity.issuer, subject=identity.subject, email=identity.verified_email)
        .on_conflict_do_update(
            index_elements=[User.issuer, User.subject], set_={"email": identity.verified_email}
        )
        .returning(User.id, User.suspended_at)
    ).one()
    if user.suspended_at is not None:
        raise ApiError(403, "account_suspended", "The account is suspended")
    return AuthResult(token=create_token(user.id), user=get_me(user.id))


def sign_out(auth_session_id: UUID) -> None:
    _revoke_auth_sessions(AuthSession.id == auth_session_id)


def revoke_user_tokens(user_id: UUID) -> None:
    """Sign `user_id` out on every device, for a suspension or an account deletion."""
    _revoke_auth_sessions(AuthSession.user_id == user_id)


def delete_expired_auth_sessions() -> None:
    _revoke_auth_sessions(AuthSession.expires_at < NOW)


def _revoke_auth_sessions(condition: ColumnElement[bool]) -> None:
    db.execute(delete(AuthSession).where(condition))
