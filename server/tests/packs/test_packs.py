import hashlib
from datetime import timedelta

import pytest

from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.models.parks import ParkStatus
from rollcall.packs.building import list_stale_countries
from tests.factories import (
    CityFactory,
    ParkFactory,
    RideSessionFactory,
    UserFactory,
    grant_pro,
    make_friends,
)


@pytest.mark.parametrize(
    "path",
    ["/offline-packs", "/offline-packs/US", f"/offline-packs/US/parts/{'0' * 64}", "/park-marks"],
)
def test_free_rider_is_refused(client, path):
    response = client.get(path)

    assert (response.status_code, response.json["code"]) == (403, "pro_required")


def test_lapse_ends_access_and_renewal_restores_it(client, rider, clock):
    grant_pro(rider, ends_at=get_now() + timedelta(days=1))
    clock.shift(timedelta(days=2))
    lapsed_status = client.get("/offline-packs").status_code

    grant_pro(rider, starts_at=get_now())

    assert (lapsed_status, client.get("/offline-packs").status_code) == (403, 200)


def test_list_gives_each_country_its_park_count(packs, refresh_packs):
    ParkFactory.create_batch(2)
    ParkFactory(country="MX")
    refresh_packs()

    items = packs.client.get("/offline-packs").json["items"]

    assert [(item["country"], item["parkCount"]) for item in items] == [("MX", 1), ("US", 2)]


def test_pack_holds_only_the_approved_parks_of_its_country(packs, refresh_packs):
    park = ParkFactory()
    ParkFactory(country="MX")
    ParkFactory(status=ParkStatus.PENDING)
    ParkFactory(status=ParkStatus.CLOSED)
    refresh_packs()

    assert [packed["id"] for packed in packs.list_parks()] == [str(park.id)]


def test_packed_park_has_the_values_of_its_detail(packs, refresh_packs):
    city = CityFactory()
    park = ParkFactory(city_id=city.id, state_id=city.state_id, hours_note="Dawn to dusk")
    refresh_packs()

    (packed,) = packs.list_parks()

    detail = packs.client.get(f"/parks/{park.id}").json
    assert packed.items() <= detail.items()
    assert detail.keys() - packed.keys() == {"visited", "saved", "status", "latestCondition"}


def test_manifest_describes_the_parts(packs, refresh_packs):
    ParkFactory()
    refresh_packs()

    manifest = packs.get_manifest()

    contents = [packs.get_part(part).data for part in manifest["parts"]]
    checksums = [hashlib.sha256(content).hexdigest() for content in contents]
    assert [part["checksum"] for part in manifest["parts"]] == checksums
    assert manifest["checksum"] == hashlib.sha256("".join(checksums).encode()).hexdigest()
    assert manifest["bytes"] == sum(map(len, contents))
    assert manifest["tileCount"] == len(packs.get_images_by_tile())


def test_only_the_country_of_a_changed_park_is_stale(refresh_packs):
    park = ParkFactory()
    ParkFactory(country="MX")
    refresh_packs()

    park.lit = True
    db.commit()

    assert list_stale_countries() == ["US"]


def test_edit_gives_a_new_version_with_the_same_tiles(packs, refresh_packs):
    park = ParkFactory()
    refresh_packs()
    before = packs.get_manifest()

    park.name = "New name"
    db.commit()
    refresh_packs()

    after = packs.get_manifest()
    assert after["version"] != before["version"]
    assert after["tileVersion"] == before["tileVersion"]
    assert [packs.get_part(part).status_code for part in before["parts"]] == [404, 200]


def test_park_in_a_new_area_adds_tiles(packs, refresh_packs):
    ParkFactory()
    refresh_packs()
    tile_count = packs.get_manifest()["tileCount"]

    ParkFactory(lat=40.71, lng=-73.99)
    refresh_packs()

    assert len(packs.get_images_by_tile()) > tile_count


def test_pack_is_removed_with_the_last_park(packs, refresh_packs):
    park = ParkFactory()
    refresh_packs()

    park.status = ParkStatus.CLOSED
    db.commit()
    refresh_packs()

    assert packs.get_manifest()["code"] == "not_found"


def test_marks_list_visits_shared_sessions_and_saved_parks(client, rider):
    friend = UserFactory()
    make_friends(grant_pro(rider), friend)
    visited, ridden_by_friend, saved = ParkFactory.create_batch(3)
    RideSessionFactory(user=rider, park=visited)
    RideSessionFactory(user=friend, park=ridden_by_friend)
    RideSessionFactory(user=friend, is_private=True)
    client.put(f"/saved-parks/{saved.id}")

    assert client.get("/park-marks").json == {
        "visitedParkIds": [str(visited.id)],
        "friendsVisitedParkIds": [str(ridden_by_friend.id)],
        "savedParkIds": [str(saved.id)],
    }
