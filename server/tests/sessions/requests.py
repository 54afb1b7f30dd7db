"""The requests that the app sends for a session."""

import math
from datetime import timedelta
from uuid import uuid4

from rollcall.core.clock import get_now
from rollcall.core.distance import EARTH_RADIUS_METERS


def check_in(client, park, *, id=None, started_at=None, distance=0, accuracy=10, **fields):
    lat = park.lat + math.degrees(distance / EARTH_RADIUS_METERS)
    body = {
        "parkId": str(park.id),
        "startedAt": (started_at or get_now()).isoformat(),
        "position": {"lat": lat, "lng": park.lng, "accuracyMeters": accuracy},
        **fields,
    }
    return client.put(f"/sessions/{id or uuid4()}", json=body)


def start_session(client, park, **options):
    return check_in(client, park, **options).json["session"]["id"]


def end_session(client, session_id, ended_at=None, **fields):
    body = {"endedAt": (ended_at or get_now()).isoformat(), **fields}
    return client.post(f"/sessions/{session_id}/end", json=body)


def log_session(client, park, started_at=None, **fields):
    """Send a one-hour session that already ended, and return its summary."""
    started_at = started_at or get_now() - timedelta(hours=1)
    ended_at = (started_at + timedelta(hours=1)).isoformat()
    response = check_in(client, park, started_at=started_at, endedAt=ended_at, **fields)
    assert response.status_code == 200, response.json
    return response.json["summary"]


def get_days_ago(day_count):
    return get_now() - timedelta(days=day_count, hours=1)
