"""A bounded write load. Like the app, it retries each write until the API acknowledges it."""

import time
from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event
from uuid import uuid4

import requests

from rollcall.accounts.tokens import create_token
from rollcall.core.clock import get_now
from rollcall.core.database import db
from tests.factories import UserFactory, make_friends
from tests.photos.uploads import encode_image
from tests.reliability.processes import TIMEOUT_SECONDS, wait_until

RIDER_COUNT = 3
MAX_SESSIONS_PER_RIDER = 600
SESSION_INTERVAL = timedelta(hours=1)
PAUSE_SECONDS = 0.1
PHOTO = encode_image()


def create_client(user):
    client = requests.Session()
    client.headers["Authorization"] = f"Bearer {create_token(user.id)}"
    db.commit()
    return client


class WriteLoad:
    """Friends at one park each check in, end the session and upload a photo, over and over."""

    def __init__(self, api_url, park):
        self.api_url = api_url
        self.park_id = str(park.id)
        self.position = {"lat": park.lat, "lng": park.lng, "accuracyMeters": 10}
        self.users = UserFactory.create_batch(RIDER_COUNT)
        for user in self.users[1:]:
            make_friends(self.users[0], user)
        self.session_ids = []
        self.photo_ids = []
        # The status of each unacknowledged attempt, or None where the connection failed.
        self.failures = []
        self._stop_event = Event()
        self._executor = ThreadPoolExecutor(RIDER_COUNT)
        self._futures = []

    def __enter__(self):
        clients = [create_client(user) for user in self.users]
        self._futures = [self._executor.submit(self._run_rider, client) for client in clients]
        return self

    def __exit__(self, *_exception):
        self._stop_event.set()
        self._executor.shutdown()

    def wait_for_writes(self):
        expected_count = len(self.photo_ids) + 2 * RIDER_COUNT

        def has_progressed():
            self._raise_rider_errors()
            return len(self.photo_ids) >= expected_count

        wait_until(has_progressed, "the API acknowledges more writes")

    def wait_for_failures(self):
        wait_until(lambda: len(self.failures) >= RIDER_COUNT, "writes fail")

    def finish(self):
        """Wait for further writes, then stop once every write in flight is acknowledged."""
        self.wait_for_writes()
        self.__exit__()
        self._raise_rider_errors()

    def _raise_rider_errors(self):
        for future in self._futures:
            if future.done():
                future.result()

    def _run_rider(self, client):
        first_start = get_now() - SESSION_INTERVAL * (MAX_SESSIONS_PER_RIDER + 1)
        for index in range(MAX_SESSIONS_PER_RIDER):
            self._log_session(client, first_start + index * SESSION_INTERVAL)
            if self._stop_event.wait(PAUSE_SECONDS):
                return

    def _log_session(self, client, started_at):
        session_id, photo_id = uuid4(), uuid4()
        check_in = {
            "parkId": self.park_id,
            "startedAt": started_at.isoformat(),
            "position": self.position,
        }
        end = {"endedAt": (started_at + SESSION_INTERVAL / 2).isoformat()}
        upload = {"id": photo_id, "sessionId": session_id}

        self._send(client, "PUT", f"/sessions/{session_id}", json=check_in)
        self._send(client, "POST", f"/sessions/{session_id}/end", json=end)
        self.session_ids.append(session_id)
        self._send(client, "POST", "/photos", data=upload, files={"file": ("a.jpg", PHOTO)})
        self.photo_ids.append(photo_id)

    def _send(self, client, method, path, **options):
        deadline = time.monotonic() + TIMEOUT_SECONDS
        while time.monotonic() < deadline:
            try:
                response = client.request(method, self.api_url + path, timeout=60, **options)
            except requests.RequestException:
                self.failures.append(None)
            else:
                if response.ok:
                    return
                assert response.status_code == 503, f"{method} {path}: {response.text}"
                self.failures.append(response.status_code)
            time.sleep(PAUSE_SECONDS)
        raise TimeoutError(f"{method} {path} was not acknowledged in {TIMEOUT_SECONDS} s")
