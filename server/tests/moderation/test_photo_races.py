"""A rider's changes to a photo while a moderator hides it."""

from uuid import uuid4

import pytest
from sqlalchemy import select

from rollcall.core.database import db
from rollcall.models.parks import Park
from rollcall.moderation.schemas import ActionRequest
from rollcall.moderation.service import perform_action
from tests.concurrency import run_against_open_transaction
from tests.factories import PhotoFactory, RideSessionFactory, UserFactory


@pytest.fixture
def photo(rider, park):
    session = RideSessionFactory(user=rider, park=park, shares_photos_with_park=True)
    return PhotoFactory(owner_id=rider.id, park_id=park.id, session_id=session.id)


def run_during_hide(photo, function):
    """Start `function` once the hide holds the park's lock, then let the hide go on."""
    moderator = UserFactory(is_moderator=True)
    request = ActionRequest(type="hide", target_type="photo", target_id=photo.id)
    db.execute(select(Park.id).where(Park.id == photo.park_id).with_for_update(key_share=True))
    with run_against_open_transaction(function) as future:
        perform_action(uuid4(), request, moderator.id)
    return future.result()


def test_deleting_the_photo_does_not_deadlock(client, photo):
    path = f"/photos/{photo.id}"

    assert run_during_hide(photo, lambda: client.delete(path)).status_code == 204


def test_making_its_session_private_does_not_deadlock(client, photo):
    path = f"/sessions/{photo.session_id}"

    response = run_during_hide(photo, lambda: client.patch(path, json={"isPrivate": True}))

    assert response.status_code == 200
