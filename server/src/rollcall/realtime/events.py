"""Publishes Socket.IO events to the Redis queue, from the API and from Celery."""

from collections.abc import Sequence
from uuid import UUID

from flask import Flask, current_app
from redis.connection import parse_url
from socketio import RedisManager
from sqlalchemy import Select, Text, cast, select

from rollcall.core.database import db, run_after_commit
from rollcall.core.schemas import ResponseModel
from rollcall.models.accounts import USER_ID, AuthSession
from rollcall.realtime.schemas import RealtimeEvents
from rollcall.visibility import select_friend_ids

REDIS_TIMEOUT_SECONDS = 0.5
EVENT_NAMES = {field.annotation: field.alias for field in RealtimeEvents.model_fields.values()}

# A socket's room is its AuthSession id, so a revoked sign-in receives nothing more.
_SELECT_ROOMS = select(cast(AuthSession.id, Text))
SELECT_USER_ROOMS = _SELECT_ROOMS.where(AuthSession.user_id == USER_ID)
SELECT_FRIEND_ROOMS = _SELECT_ROOMS.where(AuthSession.user_id.in_(select_friend_ids(USER_ID)))


def get_channel(redis_url: str) -> str:
    """Redis publishes across its numbered databases, so the channel carries the number."""
    return f"rollcall-{parse_url(redis_url).get('db', 0)}"  # type: ignore[no-untyped-call]


def init_event_publisher(app: Flask, redis_url: str) -> None:
    app.extensions["event_publisher"] = RedisManager(
        redis_url,
        channel=get_channel(redis_url),
        write_only=True,
        redis_options={
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )


def emit_to_user(user_id: UUID, event: ResponseModel) -> None:
    _emit_after_commit(SELECT_USER_ROOMS, user_id, [event])


def emit_to_friends(user_id: UUID, events: Sequence[ResponseModel]) -> None:
    _emit_after_commit(SELECT_FRIEND_ROOMS, user_id, events)


def _emit_after_commit(
    select_rooms: Select[str], user_id: UUID, events: Sequence[ResponseModel]
) -> None:
    rooms = list(db.connection().scalars(select_rooms, {"user_id": user_id}))
    publisher = current_app.extensions["event_publisher"]

    def emit_events() -> None:
        for event in events:
            data = event.model_dump(mode="json", by_alias=True)
            publisher.emit(EVENT_NAMES[type(event)], data, to=rooms)

    # An empty list of rooms would address every socket.
    if rooms:
        run_after_commit(emit_events)
