from functools import partial

import pytest

from rollcall.core.database import db
from rollcall.models.reviews import Review
from tests.concurrency import run_concurrently
from tests.contributions import (
    ConditionReportFactory,
    ReviewFactory,
    get_item_ids,
    moderate_target,
)
from tests.factories import PhotoFactory, UserFactory, make_friends

REWRITE = {"stars": 5, "text": "A friendlier text this time."}


@pytest.fixture
def hidden_review(rider, park, moderator_client):
    review = ReviewFactory(park=park, user=rider, stars=1)
    moderate_target(moderator_client, "hide", "review", review)
    return review


@pytest.fixture
def hidden_photo(park, moderator_client):
    photo = PhotoFactory(owner_id=UserFactory().id, park_id=park.id)
    moderate_target(moderator_client, "hide", "photo", photo)
    return photo


def get_rating(client, park):
    return client.get(f"/parks/{park.id}/rating").json


@pytest.mark.usefixtures("hidden_review")
def test_hidden_review_leaves_the_list_and_the_rating(client, park):
    assert get_item_ids(client.get(f"/parks/{park.id}/reviews")) == []
    assert get_rating(client, park)["starCounts"] == [0, 0, 0, 0, 0]


def test_hidden_review_leaves_the_feed(sign_in, client, rider, park, moderator_client):
    friend = UserFactory()
    make_friends(rider, friend)
    review_id = client.put(f"/parks/{park.id}/review", json=REWRITE).json["id"]

    moderate_target(moderator_client, "hide", "review", db.get(Review, review_id))

    assert sign_in(friend).get("/feed").json["items"] == []


@pytest.mark.usefixtures("hidden_review")
def test_editing_does_not_unhide_a_review(client, park):
    assert client.put(f"/parks/{park.id}/review", json=REWRITE).json["hidden"]


@pytest.mark.usefixtures("hidden_review")
def test_deleted_hidden_review_is_gone_for_its_author(client, park):
    client.delete(f"/parks/{park.id}/review")

    assert get_rating(client, park)["ownReview"] is None


@pytest.mark.usefixtures("hidden_review")
def test_deleting_and_rewriting_does_not_unhide_a_review(client, park):
    client.delete(f"/parks/{park.id}/review")

    client.put(f"/parks/{park.id}/review", json=REWRITE)

    rating = get_rating(client, park)
    assert (rating["reviewCount"], rating["ownReview"]["hidden"]) == (0, True)


def test_unhiding_restores_the_rating(client, park, moderator_client, hidden_review):
    moderate_target(moderator_client, "unhide", "review", hidden_review)

    assert get_rating(client, park)["avgRating"] == 1


def test_unhiding_does_not_restore_a_deleted_review(client, park, moderator_client, hidden_review):
    client.delete(f"/parks/{park.id}/review")

    moderate_target(moderator_client, "unhide", "review", hidden_review)

    assert get_item_ids(client.get(f"/parks/{park.id}/reviews")) == []


def test_rating_is_right_after_a_concurrent_hide_deletion_and_review(
    sign_in, client, rider, park, moderator_client
):
    ReviewFactory(park=park, user=rider, stars=2)
    review = ReviewFactory(park=park, stars=1)
    url = f"/parks/{park.id}/review"

    run_concurrently(
        partial(moderate_target, moderator_client, "hide", "review", review),
        partial(client.delete, url),
        partial(sign_in(UserFactory()).put, url, json=REWRITE),
    )

    assert get_rating(client, park)["starCounts"] == [0, 0, 0, 0, 1]


@pytest.mark.usefixtures("hidden_photo")
def test_hidden_photo_leaves_the_gallery_the_count_and_the_cover(client, park):
    detail = client.get(f"/parks/{park.id}").json

    assert get_item_ids(client.get(f"/parks/{park.id}/photos")) == []
    assert (detail["photoCount"], detail["coverPhotoId"]) == (0, None)


def test_hidden_photo_is_not_served(client, hidden_photo):
    assert client.get(f"/photos/{hidden_photo.id}").json["code"] == "not_found"


def test_unhidden_photo_becomes_the_cover_again(client, park, moderator_client, hidden_photo):
    moderate_target(moderator_client, "unhide", "photo", hidden_photo)

    assert client.get(f"/parks/{park.id}").json["coverPhotoId"] == str(hidden_photo.id)


def test_hidden_condition_report_leaves_the_park_and_its_card(client, park, moderator_client):
    moderate_target(moderator_client, "hide", "condition", ConditionReportFactory(park=park))

    assert get_item_ids(client.get(f"/parks/{park.id}/conditions")) == []
    assert client.get("/parks").json["items"][0]["latestCondition"] is None
