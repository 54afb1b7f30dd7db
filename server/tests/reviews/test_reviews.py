from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from rollcall.models.parks import ParkStatus
from tests.concurrency import run_concurrently
from tests.contributions import ReviewFactory, get_error, get_item_ids
from tests.factories import NOW, ParkFactory, UserFactory, add_block, make_friends

TEXT = "Smooth concrete and a deep bowl."


def save_review(client, park, stars=4, text=TEXT):
    return client.put(f"/parks/{park.id}/review", json={"stars": stars, "text": text})


def get_rating(client, park):
    return client.get(f"/parks/{park.id}/rating").json


def test_review_is_listed_with_its_author(client, rider, park):
    save_review(client, park)

    [review] = client.get(f"/parks/{park.id}/reviews").json["items"]
    assert (review["text"], review["author"]["handle"]) == (TEXT, rider.handle)


def test_second_save_replaces_the_review(client, park):
    save_review(client, park, stars=2)
    save_review(client, park, stars=5)

    rating = get_rating(client, park)
    assert (rating["reviewCount"], rating["ownReview"]["stars"]) == (1, 5)


def test_repeated_save_does_not_count_as_an_edit(client, park, clock):
    first_review = save_review(client, park).json
    clock.shift(timedelta(minutes=1))

    assert save_review(client, park).json == first_review


def test_rating_has_the_average_and_the_distribution(client, park):
    for stars in (5, 5, 2):
        ReviewFactory(park=park, stars=stars)

    assert get_rating(client, park) == {
        "avgRating": 4,
        "reviewCount": 3,
        "starCounts": [0, 1, 0, 0, 2],
        "ownReview": None,
    }


def test_deleting_the_only_review_clears_the_rating(client, park):
    save_review(client, park)

    client.delete(f"/parks/{park.id}/review")

    detail = client.get(f"/parks/{park.id}").json
    assert (detail["avgRating"], detail["reviewCount"]) == (None, 0)


def test_deleting_a_missing_review_succeeds(client, park):
    assert client.delete(f"/parks/{park.id}/review").status_code == 204


@pytest.mark.parametrize(
    ("fields", "expected_field"),
    [
        ({"stars": 0}, "stars"),
        ({"stars": 6}, "stars"),
        ({"stars": 4.5}, "stars"),
        ({"stars": True}, "stars"),
        ({"text": "x" * 9}, "text"),
        ({"text": "x" * 1001}, "text"),
        ({"text": "   short      "}, "text"),
    ],
)
def test_invalid_review_is_refused(client, park, fields, expected_field):
    assert save_review(client, park, **fields).json["params"] == {"field": expected_field}


def test_emoji_counts_as_one_character(client, park):
    assert save_review(client, park, text="🛹" * 1000).status_code == 200


def test_concurrent_reviews_are_all_counted(sign_in, client, park):
    writes = [partial(save_review, sign_in(UserFactory()), park, stars) for stars in range(1, 6)]

    run_concurrently(*writes)

    rating = get_rating(client, park)
    assert (rating["avgRating"], rating["starCounts"]) == (3, [1, 1, 1, 1, 1])


def test_concurrent_saves_by_one_rider_make_one_review(sign_in, client, rider, park):
    responses = run_concurrently(*[partial(save_review, sign_in(rider), park) for _ in range(3)])

    assert {response.status_code for response in responses} == {200}
    assert get_rating(client, park)["reviewCount"] == 1


def test_paging_through_equal_timestamps_repeats_and_skips_nothing(client, park):
    expected_ids = {str(ReviewFactory(park=park).id) for _ in range(5)}
    url = f"/parks/{park.id}/reviews"

    first_page = client.get(url, query_string={"limit": 3})
    last_page = client.get(url, query_string={"cursor": first_page.json["nextCursor"]})

    assert sorted(get_item_ids(first_page) + get_item_ids(last_page)) == sorted(expected_ids)


def test_newest_review_comes_first(client, park):
    old_review = ReviewFactory(park=park, created_at=NOW - timedelta(days=1))
    new_review = ReviewFactory(park=park)

    response = client.get(f"/parks/{park.id}/reviews")

    assert get_item_ids(response) == [str(new_review.id), str(old_review.id)]


def test_reviews_are_filtered_by_stars(client, park):
    ReviewFactory(park=park, stars=5)
    review = ReviewFactory(park=park, stars=1)

    assert get_item_ids(client.get(f"/parks/{park.id}/reviews?stars=1")) == [str(review.id)]


def test_review_by_a_rider_who_blocked_the_viewer_is_not_listed(client, rider, park):
    author = UserFactory()
    ReviewFactory(park=park, user=author)
    add_block(author, rider)

    assert get_item_ids(client.get(f"/parks/{park.id}/reviews")) == []


def test_new_review_reaches_a_friends_feed(sign_in, client, rider, park):
    friend = UserFactory()
    make_friends(rider, friend)

    save_review(client, park)

    assert [item["type"] for item in sign_in(friend).get("/feed").json["items"]] == ["review"]


def test_own_pending_park_cannot_be_reviewed(client, rider):
    park = ParkFactory(status=ParkStatus.PENDING, submitted_by_id=rider.id)

    assert get_error(save_review(client, park)) == (409, "park_not_public")


@pytest.mark.parametrize("resource", ["rating", "reviews"])
def test_unknown_park_is_not_found(client, resource):
    assert client.get(f"/parks/{uuid4()}/{resource}").status_code == 404


def test_reviews_are_rate_limited_per_rider(sign_in, client, park):
    for _ in range(60):
        save_review(client, park)

    assert get_error(save_review(client, park)) == (429, "rate_limited")
    assert save_review(sign_in(UserFactory()), park).status_code == 200
