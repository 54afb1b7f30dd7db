"""Locks for an action, in the order of riders' writes: users, then parks, then the target."""

from typing import cast
from uuid import UUID

from sqlalchemy import ColumnElement, select

from rollcall.core.database import db
from rollcall.core.errors import NotFoundError
from rollcall.models.accounts import User
from rollcall.models.moderation import ActionType
from rollcall.models.parks import Park
from rollcall.models.sessions import RideSession
from rollcall.moderation.schemas import ActionRequest
from rollcall.moderation.targets import TARGET_MODELS, Target, get_park_id, get_rider_id


def lock_target(request: ActionRequest, moderator_id: UUID) -> Target:
    target = _load_target(request, is_locked=False)
    # The audit record refers to these two, so a deletion of either must not start midway.
    is_locked_user: ColumnElement[bool] = User.id.in_({moderator_id, get_rider_id(target)} - {None})
    is_merge = request.type is ActionType.MERGE
    if is_merge:
        is_locked_user |= User.id.in_(
            select(RideSession.user_id).where(RideSession.park_id == request.target_id)
        )
    users = select(User.id).where(is_locked_user).order_by(User.id)
    db.execute(users.with_for_update(key_share=True, read=not is_merge))

    db.scalars(
        select(Park)
        .where(Park.id.in_({get_park_id(target), request.into_park_id} - {None}))
        .order_by(Park.id)
        # A merge takes FOR UPDATE, which also excludes the shared lock of check-ins and uploads.
        .with_for_update(key_share=not is_merge)
        .execution_options(populate_existing=True)
    ).all()
    return _load_target(request, is_locked=True)


def _load_target(request: ActionRequest, *, is_locked: bool) -> Target:
    target = db.get(
        TARGET_MODELS[request.target_type],
        request.target_id,
        with_for_update={"key_share": True} if is_locked else None,
        populate_existing=True,
    )
    if target is None:
        raise NotFoundError(request.target_type, request.target_id)
    return cast(Target, target)
