from datetime import timedelta

import pytest

from rollcall.core.database import db
from rollcall.models.conditions import ConditionReport
from rollcall.models.parks import ParkStatus
from tests.factories import CityFactory, ParkFactory, RideSessionFactory, UserFactory, make_friends


def list_all_pages(client, path, **query):
    items, cursor = [], None
    while True:
        page = client.get(path, query_string={**query, "cursor": cursor}).json
        items += page["items"]
        if not (cursor := page["nextCursor"]):
            return items


def list_names(client, **query):
    return [park["name"] for park in client.get("/parks", query_string=query).json["items"]]


@pytest.mark.parametrize(
    "query",
    [{}, {"lat": 34, "lng": -118}, {"query": "twin"}, {"query": "twin", "lat": 34, "lng": -118}],
    ids=["by name", "by distance", "search by name", "search by distance"],
)
def test_paging_through_identical_parks_repeats_and_skips_none(client, query):
    parks = ParkFactory.create_batch(7, name="Twin Ramps")

    items = list_all_pages(client, "/parks", limit=2, **query)

    assert [item["id"] for item in items] == sorted(str(park.id) for park in parks)


def test_paging_through_cities_with_equal_counts_repeats_and_skips_none(client):
    cities = CityFactory.create_batch(5)
    for city in cities:
        ParkFactory(city_id=city.id)

    items = list_all_pages(client, "/parks/facets/cities", limit=2)

    assert sorted(item["id"] for item in items) == [city.id for city in cities]


@pytest.mark.parametrize("status", sorted(set(ParkStatus) - {ParkStatus.APPROVED}))
def test_only_approved_parks_are_listed(client, status):
    ParkFactory(status=status)

    assert list_names(client) == []


def test_search_for_a_short_prefix_is_nearest_first(client):
    for index in range(3):
        ParkFactory(name=f"Sa{index}", lat=index / 10)
    ParkFactory(name="Other", lat=0)

    assert list_names(client, query="sa", lat=0, lng=-118, limit=2) == ["Sa0", "Sa1"]


def test_search_follows_a_rename(client):
    park = ParkFactory(name="Old Docks")
    park.name = "Harbour Bowl"
    db.commit()

    assert (list_names(client, query="docks"), list_names(client, query="harbor")) == (
        [],
        ["Harbour Bowl"],
    )


def test_summary_follows_a_change_of_city(client, park):
    city = CityFactory()
    park.city_id = city.id
    db.commit()

    assert client.get("/parks").json["items"][0]["city"] == {"id": city.id, "name": city.name}


def test_active_session_is_no_visit(client, rider):
    RideSessionFactory(user=rider, ended_at=None)

    assert client.get("/parks").json["items"][0]["visited"] is False


def test_friends_filter_leaves_out_private_sessions(client, rider):
    friend = UserFactory()
    make_friends(rider, friend)
    RideSessionFactory(user=friend, is_private=True)

    assert list_names(client, friendsVisited=True) == []


@pytest.mark.parametrize(("age_hours", "expected"), [(5, "wet"), (7, None)])
def test_summary_has_the_latest_condition_for_six_hours(client, rider, clock, age_hours, expected):
    values = {"crowd": "busy", "vibe": "chill", "surface": "wet"}
    db.add(ConditionReport(park_id=ParkFactory().id, user_id=rider.id, **values))
    db.commit()
    clock.shift(timedelta(hours=age_hours))

    condition = client.get("/parks").json["items"][0]["latestCondition"]

    assert (condition and condition["surface"]) == expected


@pytest.mark.parametrize(
    "query", ["lat=34", "lat=91&lng=0", "lat=nan&lng=0", "surface=ice", "cursor=x", "limit=0"]
)
def test_invalid_query_is_refused(client, query):
    assert client.get(f"/parks?{query}").json["code"] == "validation_failed"
