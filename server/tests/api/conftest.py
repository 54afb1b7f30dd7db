from dataclasses import dataclass
from uuid import uuid4

import pytest
from sqlalchemy import select

from rollcall.core.database import db
from rollcall.core.rate_limits import limiter
from rollcall.leaderboards.recompute import recompute_leaderboards
from rollcall.models.accounts import User
from rollcall.models.activity import ActivityItem
from rollcall.models.parks import Park
from tests.factories import ParkFactory, UserFactory, grant_pro, make_friends
from tests.photos.uploads import upload_photo
from tests.sessions.requests import get_days_ago, log_session, start_session


@dataclass(frozen=True)
class Records:
    """A Pro rider with one private record of each kind; `ids` holds them by kind."""

    owner: User
    park: Park
    ids: dict
    secret_text: str = "only the owner reads this"


def post_record(client, path, **body):
    record_id = str(uuid4())
    response = client.post(path, json={"id": record_id, **body})
    assert response.status_code < 300, response.json
    return record_id


def add_public_records(client, parks):
    for index, park in enumerate(parks):
        log_session(client, park, get_days_ago(index + 5))
        client.put(f"/parks/{park.id}/review", json={"stars": 5, "text": "Great lines here."})
        client.put(f"/saved-parks/{park.id}")
        upload_photo(client, parkId=park.id)


@pytest.fixture
def records(sign_in, geo_data):
    owner, friend = grant_pro(UserFactory()), UserFactory()
    make_friends(owner, friend)
    parks = ParkFactory.create_batch(2)
    park, client, secret = parks[0], sign_in(owner), Records.secret_text
    add_public_records(client, parks)
    add_public_records(sign_in(friend), parks)

    session_id = log_session(client, park, get_days_ago(0), notes=secret)["session"]["id"]
    position = {"lat": park.lat, "lng": park.lng, "accuracyMeters": 10}
    conditions = {"crowd": "busy", "vibe": "chill", "surface": "dry", "position": position}
    ids = {
        "user": owner.id,
        "park": park.id,
        "session": session_id,
        "active_session": start_session(client, park, notes=secret),
        "photo": upload_photo(client, sessionId=session_id).json["id"],
        "activity": db.scalar(select(ActivityItem.id).where(ActivityItem.session_id == session_id)),
        "pending_park": post_record(client, "/parks", name=secret, lat=36.0, lng=-117.0),
        "edit": post_record(client, f"/parks/{park.id}/edits", changes={"lit": True}, note=secret),
        "report": post_record(client, f"/parks/{park.id}/conditions", **conditions),
    }
    recompute_leaderboards()
    db.commit()
    return Records(owner, park, ids)


@pytest.fixture
def without_rate_limits(monkeypatch):
    monkeypatch.setattr(limiter, "enabled", False)
