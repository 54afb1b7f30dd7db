from datetime import timedelta

from rollcall.core.database import db
from tests.concurrency import run_concurrently
from tests.factories import NOW, UserFactory, make_friends


def test_concurrent_cheers_of_one_rider_count_once(sign_in, rider, item_url):
    first, second = sign_in(rider), sign_in(rider)

    run_concurrently(
        lambda: first.put(f"{item_url}/cheer"), lambda: second.put(f"{item_url}/cheer")
    )

    assert first.get(item_url).json["cheerCount"] == 1


def test_cheer_can_be_taken_back(client, item_url):
    client.put(f"{item_url}/cheer")

    assert client.delete(f"{item_url}/cheer").json == {"cheerCount": 0, "isCheeredByViewer": False}


def test_only_the_actor_sees_who_cheered(client, rider, sign_in, friend, item_url):
    client.put(f"{item_url}/cheer")

    assert sign_in(friend).get(item_url).json["cheererHandles"] == [rider.handle]
    assert client.get(item_url).json["cheererHandles"] == []


def test_only_the_actor_lists_the_cheerers(client, rider, sign_in, friend, item_url):
    client.put(f"{item_url}/cheer")

    assert sign_in(friend).get(f"{item_url}/cheers").json["items"][0]["handle"] == rider.handle
    assert client.get(f"{item_url}/cheers").status_code == 404


def test_stranger_cannot_cheer(sign_in, item_url):
    assert sign_in(UserFactory()).put(f"{item_url}/cheer").status_code == 404


def test_block_removes_the_blocked_riders_cheers(client, rider, sign_in, friend, item_url):
    client.put(f"{item_url}/cheer")
    friend_client = sign_in(friend)

    friend_client.put(f"/blocks/{rider.id}")

    assert friend_client.get(item_url).json["cheerCount"] == 0


def test_suspended_riders_cheer_is_not_counted(client, rider, sign_in, friend, item_url):
    client.put(f"{item_url}/cheer")
    rider.suspended_at = NOW
    db.commit()

    assert sign_in(friend).get(item_url).json["cheerCount"] == 0


def test_item_without_cheers_lists_no_cheerers(sign_in, friend, item_url):
    assert sign_in(friend).get(f"{item_url}/cheers").json == {"items": [], "nextCursor": None}


def test_cheerers_are_paged_newest_first(sign_in, friend, item_url, clock):
    cheerers = UserFactory.create_batch(2)
    for cheerer in cheerers:
        make_friends(friend, cheerer)
        clock.shift(timedelta(minutes=1))
        sign_in(cheerer).put(f"{item_url}/cheer")
    actor_client = sign_in(friend)

    first = actor_client.get(f"{item_url}/cheers?limit=1").json
    second = actor_client.get(f"{item_url}/cheers?cursor={first['nextCursor']}").json

    handles = [item["handle"] for item in first["items"] + second["items"]]
    assert handles == [cheerers[1].handle, cheerers[0].handle]
