import pytest

from tests.factories import PhotoFactory, UserFactory
from tests.photos.uploads import upload_photo
from tests.sessions.requests import end_session, start_session


@pytest.fixture
def list_photo_ids(sign_in, park):
    stranger = sign_in(UserFactory())
    return lambda: [item["id"] for item in stranger.get(f"/parks/{park.id}/photos").json["items"]]


def test_session_photo_stays_off_the_park_page_by_default(client, park, list_photo_ids):
    session_id = start_session(client, park)
    upload_photo(client, sessionId=session_id)
    end_session(client, session_id)

    assert list_photo_ids() == []


def test_shared_photo_appears_only_after_the_session_ends(client, park, list_photo_ids):
    session_id = start_session(client, park, sharesPhotosWithPark=True)
    photo_id = upload_photo(client, sessionId=session_id).json["id"]
    ids_while_active = list_photo_ids()

    end_session(client, session_id)

    assert (ids_while_active, list_photo_ids()) == ([], [photo_id])


def test_making_a_session_private_takes_its_photos_off(client, park, list_photo_ids):
    session_id = start_session(client, park, sharesPhotosWithPark=True)
    upload_photo(client, sessionId=session_id)
    end_session(client, session_id)

    client.patch(f"/sessions/{session_id}", json={"isPrivate": True})

    assert list_photo_ids() == []


def test_first_photo_becomes_the_cover(client, park):
    photo_id = upload_photo(client, parkId=park.id).json["id"]

    assert client.get(f"/parks/{park.id}").json["coverPhotoId"] == photo_id


def test_deleting_the_only_photo_clears_the_cover(client, park):
    photo_id = upload_photo(client, parkId=park.id).json["id"]

    client.delete(f"/photos/{photo_id}")

    assert client.get(f"/parks/{park.id}").json["coverPhotoId"] is None


def test_rider_cannot_delete_another_riders_photo(client, park, list_photo_ids):
    photo = PhotoFactory(owner_id=UserFactory().id, park_id=park.id)

    client.delete(f"/photos/{photo.id}")

    assert list_photo_ids() == [str(photo.id)]


def test_paging_through_photos_of_one_instant_repeats_none(client, rider, park):
    expected_ids = sorted(
        str(PhotoFactory(owner_id=rider.id, park_id=park.id).id) for _ in range(3)
    )
    url = f"/parks/{park.id}/photos"

    first_page = client.get(url, query_string={"limit": 2}).json
    second_page = client.get(url, query_string={"cursor": first_page["nextCursor"]}).json

    assert [item["id"] for item in first_page["items"] + second_page["items"]] == expected_ids


def test_photo_is_cached_privately(client, park):
    photo_id = upload_photo(client, parkId=park.id).json["id"]

    assert client.get(f"/photos/{photo_id}").cache_control.private


def test_unchanged_photo_answers_304(client, park):
    url = f"/photos/{upload_photo(client, parkId=park.id).json['id']}"
    etag = client.get(url).headers["ETag"]

    assert client.get(url, headers={"If-None-Match": etag}).status_code == 304
