"""Resolves a request's bearer token to a Viewer and enforces the route's access level."""

from flask import g, request
from sqlalchemy import bindparam, select

from rollcall.accounts.tokens import UnauthorizedError, decode_auth_session_id
from rollcall.core.database import fetch_row
from rollcall.core.errors import ApiError
from rollcall.core.routing import Access, get_route_access
from rollcall.core.viewer import Viewer
from rollcall.models.accounts import AuthSession, User
from rollcall.models.entitlements import build_is_pro
from rollcall.models.sessions import RideSession

SELECT_VIEWER = (
    select(
        User.id,
        User.handle,
        build_is_pro(User.id).label("is_pro"),
        User.is_moderator,
        User.time_zone,
        User.home_country,
        User.home_city_id,
        select(RideSession.started_at)
        .where(RideSession.user_id == User.id, RideSession.ended_at.is_(None))
        .label("active_session_started_at"),
    )
    .join(AuthSession, AuthSession.user_id == User.id)
    .where(AuthSession.id == bindparam("auth_session_id"), User.suspended_at.is_(None))
)


def load_viewer(token: str) -> Viewer:
    auth_session_id = decode_auth_session_id(token)
    row = fetch_row(SELECT_VIEWER, {"auth_session_id": auth_session_id})
    if row is None:
        raise UnauthorizedError("The token was revoked")
    return Viewer(auth_session_id=auth_session_id, **row)


def authenticate_request() -> None:
    if request.endpoint is None or request.method == "OPTIONS":
        return
    access = get_route_access(request.endpoint)
    if access is Access.PUBLIC:
        return

    scheme, _, token = request.headers.get("Authorization", "").partition(" ")
    if scheme.lower() != "bearer":
        raise UnauthorizedError("The Authorization header must hold a bearer token")
    viewer = g.viewer = load_viewer(token)

    if access is not Access.SIGNED_IN and viewer.handle is None:
        raise ApiError(403, "profile_required", "Create a profile with POST /profile first")
    if access is Access.PRO:
        viewer.require_pro()
    if access is Access.MODERATOR and not viewer.is_moderator:
        raise ApiError(403, "moderator_required", "This route needs the moderator flag")
