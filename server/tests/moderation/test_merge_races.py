"""Riders' writes that overlap the merge of their park."""

from functools import partial
from uuid import uuid4

import pytest

from rollcall.moderation.schemas import ActionRequest
from rollcall.moderation.service import perform_action
from rollcall.photos.service import refresh_park_photos
from rollcall.progress.service import lock_user
from tests.concurrency import run_against_open_transaction
from tests.contributions import moderate_target
from tests.factories import ParkFactory, RideSessionFactory, UserFactory
from tests.photos.uploads import upload_photo
from tests.sessions.requests import log_session


@pytest.fixture
def survivor():
    return ParkFactory()


@pytest.fixture
def run_during_merge(park, survivor):
    moderator = UserFactory(is_moderator=True)

    def run(function):
        request = ActionRequest(
            type="merge", target_type="park", target_id=park.id, into_park_id=survivor.id
        )
        perform_action(uuid4(), request, moderator.id)
        with run_against_open_transaction(function) as future:
            pass
        return future.result()

    return run


def test_check_in_during_a_merge_counts_at_the_survivor(client, park, survivor, run_during_merge):
    summary = run_during_merge(partial(log_session, client, park))

    assert (summary["session"]["park"]["id"], summary["parksVisited"]) == (str(survivor.id), 1)


def test_photo_during_a_merge_reaches_the_survivor(client, park, survivor, run_during_merge):
    run_during_merge(partial(upload_photo, client, parkId=park.id))

    assert client.get(f"/parks/{survivor.id}").json["photoCount"] == 1


def test_park_saved_during_a_merge_is_the_survivor(client, park, survivor, run_during_merge):
    run_during_merge(partial(client.put, f"/saved-parks/{park.id}"))

    assert client.get(f"/parks/{survivor.id}").json["saved"]


def test_merge_does_not_deadlock_with_a_visitors_write(rider, moderator_client, park, survivor):
    RideSessionFactory(user=rider, park=park)
    merge = partial(
        moderate_target, moderator_client, "merge", "park", park, intoParkId=str(survivor.id)
    )

    lock_user(rider.id)
    with run_against_open_transaction(merge) as future:
        refresh_park_photos(park.id)

    assert future.result().status_code == 204
