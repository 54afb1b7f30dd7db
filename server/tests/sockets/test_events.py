"""A real WebSocket client against the socket server, with events passing through Redis."""

import time
from contextlib import ExitStack
from datetime import timedelta
from queue import Queue

import pytest
import socketio
from redis import Redis

from rollcall.app import create_app
from rollcall.realtime.events import get_channel
from rollcall.sessions.tasks import close_overdue_sessions
from rollcall.sockets.server import attach_socket_server
from tests.factories import UserFactory, make_friends
from tests.loopback import serve_on_loopback
from tests.sessions.requests import end_session, log_session, start_session

TIMEOUT_SECONDS = 20


class Socket:
    def __init__(self, url, token):
        self.client = socketio.Client(reconnection=False, handle_sigint=False)
        self._events = Queue()
        self.client.on("*", lambda name, payload: self._events.put((name, payload)))
        self.client.on("disconnect", lambda reason: self._events.put(("disconnect", reason)))
        self.client.connect(
            url, auth={"token": token}, transports=["websocket"], wait_timeout=TIMEOUT_SECONDS
        )

    def receive(self):
        return self._events.get(timeout=TIMEOUT_SECONDS)


@pytest.fixture(scope="module")
def server_url(app, settings):
    socket_app = create_app(settings)
    app.extensions["celery"].set_default()
    attach_socket_server(socket_app, "threading")
    with serve_on_loopback(socket_app) as url:
        yield url


@pytest.fixture
def connect(server_url, settings):
    def wait_until_subscribed():
        deadline = time.perf_counter() + TIMEOUT_SECONDS
        with Redis.from_url(settings.redis_url) as redis:
            while redis.pubsub_numsub(get_channel(settings.redis_url))[0][1] == 0:
                assert time.perf_counter() < deadline
                time.sleep(0.01)

    def connect_socket(token):
        socket = Socket(server_url, token)
        cleanup.callback(socket.client.disconnect)
        wait_until_subscribed()
        return socket

    with ExitStack() as cleanup:
        yield connect_socket


@pytest.fixture
def friend_client(rider, sign_in):
    friend = UserFactory()
    make_friends(rider, friend)
    return sign_in(friend)


def test_handshake_without_a_valid_token_is_refused(connect):
    with pytest.raises(socketio.exceptions.ConnectionError):
        connect("not-a-token")


def test_friend_request_reaches_its_recipient(connect, client, rider, sign_in):
    socket, sender = connect(client.token), UserFactory()

    sign_in(sender).put(f"/friend-requests/{rider.id}")

    assert socket.receive() == ("friend:request", {"handle": sender.handle, "isAccepted": False})


def test_session_reaches_a_friend(connect, client, friend_client, park):
    socket = connect(client.token)

    log_session(friend_client, park)

    assert socket.receive()[0] == "activity:new"


def test_end_of_an_auto_closed_session_reaches_a_friend(
    connect, client, friend_client, park, clock
):
    session_id = start_session(friend_client, park)
    clock.shift(timedelta(hours=7))
    close_overdue_sessions()
    socket = connect(client.token)

    end_session(friend_client, session_id)

    assert socket.receive()[0] == "activity:new"


def test_cheer_reaches_the_actor_with_its_count(connect, client, friend_client, park):
    log_session(client, park)
    socket = connect(client.token)

    friend_client.put(f"/feed/{friend_client.get('/feed').json['items'][0]['id']}/cheer")

    name, payload = socket.receive()
    assert (name, payload["cheerCount"]) == ("cheer:new", 1)


def test_strangers_and_private_sessions_send_no_event(
    connect, client, rider, friend_client, sign_in, park
):
    socket, stranger = connect(client.token), sign_in(UserFactory())

    log_session(stranger, park)
    log_session(friend_client, park, isPrivate=True)
    stranger.put(f"/friend-requests/{rider.id}")

    assert socket.receive()[0] == "friend:request"


def test_revoked_socket_gets_no_event_and_is_disconnected(connect, client, friend_client, park):
    socket = connect(client.token)

    client.delete("/auth/session")
    log_session(friend_client, park)

    assert socket.receive()[0] == "disconnect"
