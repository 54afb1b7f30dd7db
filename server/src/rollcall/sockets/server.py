"""The Socket.IO server. Clients connect by WebSocket with `auth: {token}` and only listen."""

import logging
from typing import Literal
from uuid import UUID

from flask import Flask, request
from flask_socketio import SocketIO, disconnect, join_room
from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError
from sqlalchemy import any_, bindparam, select
from sqlalchemy.exc import SQLAlchemyError

from rollcall.accounts.authentication import load_viewer
from rollcall.core.clock import NOW
from rollcall.core.database import db, use_read_only_engine
from rollcall.core.errors import ApiError
from rollcall.models.accounts import AuthSession
from rollcall.realtime.events import get_channel

logger = logging.getLogger(__name__)

REVOCATION_CHECK_INTERVAL_SECONDS = 2
MAX_PACKET_BYTES = 8 * 1024

SELECT_VALID_AUTH_SESSION_IDS = select(AuthSession.id).where(
    AuthSession.id == any_(bindparam("ids")), AuthSession.expires_at > NOW
)


class SocketServer:
    def __init__(self, app: Flask, async_mode: Literal["gevent", "threading"]) -> None:
        redis_url = app.config["SETTINGS"].redis_url
        self._app = app
        self._auth_session_ids: dict[str, UUID] = {}
        self._socketio = SocketIO(  # type: ignore[call-arg]  # The stubs lack `transports`.
            app,
            async_mode=async_mode,
            message_queue=redis_url,
            channel=get_channel(redis_url),
            transports=["websocket"],
            # The handshake carries a token and no cookie, so another origin gains nothing.
            cors_allowed_origins="*",
            max_http_buffer_size=MAX_PACKET_BYTES,
        )
        self._socketio.on_event("connect", self._accept_socket)
        self._socketio.on_event("disconnect", self._forget_socket)

    def start_revocation_checks(self) -> None:
        self._socketio.start_background_task(self._run_revocation_checks)

    def _accept_socket(self, auth: object = None) -> None:
        token = auth.get("token") if isinstance(auth, dict) else None
        try:
            viewer = load_viewer(str(token))
        except ApiError as error:
            raise HandshakeRefusedError(error.code) from error
        join_room(str(viewer.auth_session_id))
        self._auth_session_ids[_get_socket_id()] = viewer.auth_session_id

    def _forget_socket(self, _reason: object = None) -> None:
        self._auth_session_ids.pop(_get_socket_id(), None)

    def _run_revocation_checks(self) -> None:
        while True:
            self._socketio.sleep(REVOCATION_CHECK_INTERVAL_SECONDS)
            try:
                self._disconnect_revoked_sockets()
            except SQLAlchemyError as error:
                logger.error("Revocation check failed: %s", error)

    def _disconnect_revoked_sockets(self) -> None:
        sockets = dict(self._auth_session_ids)
        if not sockets:
            return
        with self._app.app_context():
            use_read_only_engine()
            parameters = {"ids": list(sockets.values())}
            valid_ids = set(db.scalars(SELECT_VALID_AUTH_SESSION_IDS, parameters))
            for socket_id, auth_session_id in sockets.items():
                if auth_session_id not in valid_ids:
                    disconnect(socket_id, "/")


def _get_socket_id() -> str:
    socket_id: str = request.sid  # type: ignore[attr-defined]
    return socket_id


def attach_socket_server(app: Flask, async_mode: Literal["gevent", "threading"]) -> None:
    """Serve `/socket.io` from `app`."""
    SocketServer(app, async_mode).start_revocation_checks()
