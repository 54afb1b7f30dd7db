from datetime import timedelta

import pytest

from tests.contributions import (
    ConditionReportFactory,
    ReviewFactory,
    flag_target,
    get_item_ids,
    moderate_target,
)
from tests.factories import ParkFactory, PhotoFactory, UserFactory


def create_photo(**fields):
    return PhotoFactory(owner_id=UserFactory().id, park_id=ParkFactory().id, **fields)


def list_flagged_targets(moderator_client):
    return moderator_client.get("/moderation/flags").json["items"]


@pytest.mark.parametrize(
    ("target_type", "create_target"),
    [
        ("park", ParkFactory),
        ("review", ReviewFactory),
        ("photo", create_photo),
        ("condition", ConditionReportFactory),
        ("user", UserFactory),
    ],
)
def test_flag_reaches_the_queue(client, moderator_client, target_type, create_target):
    target = create_target()

    flag_target(client, target_type, target)

    [item] = list_flagged_targets(moderator_client)
    assert (item["type"], item["id"]) == (target_type, str(target.id))


def test_queue_shows_the_content_in_context(client, moderator_client):
    review = ReviewFactory(user=UserFactory(handle="remy"), park=ParkFactory(name="Venice"))

    flag_target(client, "review", review)

    content = list_flagged_targets(moderator_client)[0]["content"]
    assert (content["text"], content["author"]["handle"], content["parkName"]) == (
        review.text,
        "remy",
        "Venice",
    )


def test_flags_are_grouped_by_target(sign_in, moderator_client):
    review = ReviewFactory()
    for _ in range(6):
        flag_target(sign_in(UserFactory()), "review", review)

    [item] = list_flagged_targets(moderator_client)

    assert (item["flagCount"], len(item["flags"])) == (6, 5)


def test_queue_pages_from_the_oldest_flag(client, moderator_client, clock):
    parks = ParkFactory.create_batch(2)
    for park in parks:
        flag_target(client, "park", park)
        clock.shift(timedelta(minutes=1))

    first_page = moderator_client.get("/moderation/flags?limit=1")
    query = {"cursor": first_page.json["nextCursor"]}
    last_page = moderator_client.get("/moderation/flags", query_string=query)

    assert get_item_ids(first_page) + get_item_ids(last_page) == [str(park.id) for park in parks]


def test_second_flag_by_one_rider_replaces_the_first(client, moderator_client):
    park = ParkFactory()
    flag_target(client, "park", park, reason="duplicate")
    flag_target(client, "park", park, reason="closed")

    [item] = list_flagged_targets(moderator_client)

    assert [flag["reason"] for flag in item["flags"]] == ["closed"]


def test_dismissed_target_can_be_flagged_again(client, moderator_client):
    review = ReviewFactory()
    flag_target(client, "review", review)
    moderate_target(moderator_client, "dismiss", "review", review)

    flag_target(client, "review", review)

    assert list_flagged_targets(moderator_client)[0]["flagCount"] == 1


def test_deleted_content_leaves_the_queue(client, rider, moderator_client):
    review = ReviewFactory(user=rider)
    flag_target(moderator_client, "review", review)

    client.delete(f"/parks/{review.park_id}/review")

    assert list_flagged_targets(moderator_client) == []


def test_park_reason_is_refused_for_a_review(client):
    response = flag_target(client, "review", ReviewFactory(), reason="closed")

    assert response.json["params"] == {"field": "reason"}


def test_hidden_review_is_not_found(client):
    assert flag_target(client, "review", ReviewFactory(hidden=True)).status_code == 404


def test_unpublished_photo_of_a_stranger_is_not_found(client):
    assert flag_target(client, "photo", create_photo(is_published=False)).status_code == 404
