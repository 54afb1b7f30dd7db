"""Publishes Socket.IO events to the Redis queue, from the API and from Celery."""

from uuid import UUID

from flask import Flask, current_app
from redis.connection import parse_url
from socketio import RedisManager
from sqlalchemy import Select, select

from rollcall.core.database import db, run_after_commit
from rollcall.core.schemas import ResponseModel
from rollcall.models.accounts import AuthSession
from rollcall.realtime.schemas import RealtimeEvents

REDIS_TIMEOUT_SECONDS = 0.5
EVENT_NAMES = {field.annotation: field.alias for field in RealtimeEvents.model_fields.values()}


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


def emit_after_commit(payload: ResponseModel, user_ids: Select[UUID] | list[UUID]) -> None:
    """Send `payload` to the users' devices.

    A socket's room is its AuthSession id, so a revoked sign-in receives nothing more.
    """
    auth_session_ids = db.scalars(select(AuthSession.id).where(AuthSession.user_id.in_(user_ids)))
    rooms = [str(auth_session_id) for auth_session_id in auth_session_ids]
    if not rooms:
        return
    publisher = current_app.extensions["event_publisher"]
    data = payload.model_dump(mode="json", by_alias=True)
    run_after_commit(lambda: publisher.emit(EVENT_NAMES[type(payload)], data, to=rooms))
