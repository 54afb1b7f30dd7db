from datetime import timedelta
from functools import partial

import pytest

from rollcall.core.database import db
from rollcall.models.parks import ParkStatus
from rollcall.progress.service import recompute_progress
from tests.concurrency import run_concurrently
from tests.contributions import ReviewFactory, get_item_ids, moderate_target
from tests.factories import NOW, ParkFactory, PhotoFactory, RideSessionFactory, UserFactory


@pytest.fixture
def duplicate():
    return ParkFactory()


@pytest.fixture
def survivor():
    return ParkFactory()


def merge_park(moderator_client, duplicate, survivor):
    return moderate_target(
        moderator_client, "merge", "park", duplicate, intoParkId=str(survivor.id)
    )


def test_duplicate_id_resolves_to_the_survivor(client, moderator_client, duplicate, survivor):
    merge_park(moderator_client, duplicate, survivor)

    assert client.get(f"/parks/{duplicate.id}").json["id"] == str(survivor.id)


def test_visits_to_both_parks_count_as_one(client, rider, moderator_client, duplicate, survivor):
    RideSessionFactory(user=rider, park=duplicate, started_at=NOW - timedelta(days=1))
    RideSessionFactory(user=rider, park=survivor)
    recompute_progress(rider.id)
    db.commit()

    merge_park(moderator_client, duplicate, survivor)

    me = client.get("/me").json
    assert (me["parksVisited"], me["totalSessions"]) == (1, 2)


def test_reviews_and_photos_move(client, rider, moderator_client, duplicate, survivor):
    ReviewFactory(park=duplicate, stars=2)
    ReviewFactory(park=survivor, stars=4)
    PhotoFactory(owner_id=rider.id, park_id=duplicate.id)

    merge_park(moderator_client, duplicate, survivor)

    park = client.get(f"/parks/{survivor.id}").json
    assert (park["avgRating"], park["reviewCount"], park["photoCount"]) == (3, 2, 1)


@pytest.mark.parametrize("is_duplicate_newer", [True, False])
def test_newer_of_a_riders_two_reviews_stays(
    client, rider, moderator_client, duplicate, survivor, is_duplicate_newer
):
    older_park, newer_park = (survivor, duplicate) if is_duplicate_newer else (duplicate, survivor)
    ReviewFactory(user=rider, park=older_park, created_at=NOW - timedelta(days=1))
    newer_review = ReviewFactory(user=rider, park=newer_park)

    merge_park(moderator_client, duplicate, survivor)

    assert get_item_ids(client.get(f"/parks/{survivor.id}/reviews")) == [str(newer_review.id)]


def test_saved_duplicate_becomes_the_saved_survivor(client, moderator_client, duplicate, survivor):
    client.put(f"/saved-parks/{duplicate.id}")

    merge_park(moderator_client, duplicate, survivor)

    assert client.get(f"/parks/{survivor.id}").json["saved"]


def test_park_cannot_be_merged_into_itself(moderator_client, duplicate):
    response = merge_park(moderator_client, duplicate, duplicate)

    assert response.json["params"] == {"field": "intoParkId"}


def test_park_cannot_be_merged_into_a_pending_one(moderator_client, duplicate):
    response = merge_park(moderator_client, duplicate, ParkFactory(status=ParkStatus.PENDING))

    assert response.json["params"] == {"field": "intoParkId"}


def test_opposite_concurrent_merges_leave_one_park(
    sign_in, client, moderator_client, duplicate, survivor
):
    run_concurrently(
        partial(merge_park, moderator_client, duplicate, survivor),
        partial(merge_park, sign_in(UserFactory(is_moderator=True)), survivor, duplicate),
    )

    assert len(get_item_ids(client.get("/parks"))) == 1
