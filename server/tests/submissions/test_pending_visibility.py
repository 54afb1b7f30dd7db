"""A pending or rejected park exists only for its submitter and for moderators."""

import pytest

from rollcall.models.parks import ParkStatus
from tests.contributions import flag_target, moderate_target
from tests.factories import ParkFactory, PhotoFactory, UserFactory

LIST_URLS = [
    "/parks",
    "/parks?lat=33.98&lng=-118.47",
    "/parks?query=dogtown",
    "/parks/pins?west=-119&south=33&east=-118&north=34",
    "/parks/facets/countries",
]
PARK_URLS = ["", "/rating", "/reviews", "/conditions", "/photos"]


@pytest.fixture
def submitter():
    return UserFactory()


@pytest.fixture(params=[ParkStatus.PENDING, ParkStatus.REJECTED])
def unlisted_park(request, submitter):
    return ParkFactory(name="Dogtown Bowl", status=request.param, submitted_by_id=submitter.id)


@pytest.mark.usefixtures("unlisted_park")
@pytest.mark.parametrize("url", LIST_URLS)
def test_park_is_absent_from_lists(client, url):
    assert client.get(url).json["items"] == []


@pytest.mark.usefixtures("unlisted_park")
def test_park_is_not_counted(client):
    assert client.get("/parks/count").json["count"] == 0


@pytest.mark.parametrize("url", LIST_URLS)
def test_park_is_listed_after_approval(sign_in, client, url):
    park = ParkFactory(name="Dogtown Bowl", status=ParkStatus.PENDING)
    client.get(url)

    moderate_target(sign_in(UserFactory(is_moderator=True)), "approve", "park", park)

    assert len(client.get(url).json["items"]) == 1


@pytest.mark.parametrize("suffix", PARK_URLS)
def test_only_the_submitter_and_moderators_read_the_park(sign_in, submitter, unlisted_park, suffix):
    users = [UserFactory(), submitter, UserFactory(is_moderator=True)]

    responses = [sign_in(user).get(f"/parks/{unlisted_park.id}{suffix}") for user in users]

    assert [response.status_code for response in responses] == [404, 200, 200]


def test_stranger_cannot_write_to_the_park(client, unlisted_park):
    url = f"/parks/{unlisted_park.id}"

    responses = [
        client.put(f"{url}/review", json={"stars": 5, "text": "Great transitions."}),
        client.post(f"{url}/edits", json={"changes": {"lit": True}}),
        client.put(f"/saved-parks/{unlisted_park.id}"),
        flag_target(client, "park", unlisted_park),
    ]

    assert {response.status_code for response in responses} == {404}


def test_stranger_cannot_find_the_parks_photo(client, submitter, unlisted_park):
    photo = PhotoFactory(owner_id=submitter.id, park_id=unlisted_park.id)

    assert client.get(f"/photos/{photo.id}").json["code"] == "not_found"
    assert flag_target(client, "photo", photo).status_code == 404
