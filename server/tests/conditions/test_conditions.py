import math
from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest
from sqlalchemy import select

from rollcall.conditions.tasks import delete_old_reports
from rollcall.core.database import db
from rollcall.core.distance import EARTH_RADIUS_METERS
from rollcall.models.conditions import ConditionReport
from rollcall.models.parks import ParkStatus
from tests.concurrency import run_concurrently
from tests.contributions import ConditionReportFactory, flag_target, get_error
from tests.factories import NOW, ParkFactory, UserFactory, add_block


def send_report(client, park, distance_meters=0, accuracy_meters=10, **fields):
    lat = park.lat + math.degrees(distance_meters / EARTH_RADIUS_METERS)
    position = {"lat": lat, "lng": park.lng, "accuracyMeters": accuracy_meters}
    body = {"crowd": "busy", "vibe": "chill", "surface": "dry", "position": position, **fields}
    return client.post(f"/parks/{park.id}/conditions", json=body)


def list_reports(client, park):
    return client.get(f"/parks/{park.id}/conditions").json["items"]


def test_report_within_one_kilometer_is_listed(client, park):
    send_report(client, park, distance_meters=999, note=" Bowl is swept ")

    [report] = list_reports(client, park)
    assert (report["crowd"], report["note"], report["isOwn"]) == ("busy", "Bowl is swept", True)


def test_report_beyond_one_kilometer_is_refused_with_the_distance(client, park):
    error = send_report(client, park, distance_meters=1001).json

    assert (error["code"], error["params"]["distanceMeters"]) == ("condition_too_far", 1001)


def test_imprecise_position_is_not_called_too_far(client, park):
    response = send_report(client, park, distance_meters=2000, accuracy_meters=3000)

    assert get_error(response) == (422, "condition_position_imprecise")


def test_note_over_140_characters_is_refused(client, park):
    assert send_report(client, park, note="x" * 141).json["params"] == {"field": "note"}


def test_blank_note_is_stored_as_null(client, park):
    send_report(client, park, note="  ")

    assert list_reports(client, park)[0]["note"] is None


def test_early_second_report_is_refused_with_the_remaining_time(client, park, clock):
    send_report(client, park)
    clock.shift(timedelta(minutes=18))

    error = send_report(client, park).json

    assert (error["code"], error["params"]) == ("condition_too_soon", {"retryAfterSeconds": 720})


def test_second_report_is_accepted_after_30_minutes(client, park, clock):
    send_report(client, park)
    clock.shift(timedelta(minutes=30))

    assert send_report(client, park).status_code == 204


def test_interval_applies_to_each_park_separately(client, park):
    send_report(client, park)

    assert send_report(client, ParkFactory()).status_code == 204


def test_hidden_report_still_counts_toward_the_interval(client, rider, park):
    ConditionReportFactory(park=park, user=rider, hidden=True)

    assert get_error(send_report(client, park)) == (409, "condition_too_soon")


def test_retry_with_the_same_id_succeeds_and_adds_nothing(client, park):
    report_id = str(uuid4())
    send_report(client, park, id=report_id)

    assert send_report(client, park, id=report_id).status_code == 204
    assert len(list_reports(client, park)) == 1


def test_concurrent_reports_by_one_rider_store_one(sign_in, rider, park):
    responses = run_concurrently(*[partial(send_report, sign_in(rider), park) for _ in range(2)])

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize(("age_minutes", "expected_count"), [(359, 1), (360, 0), (420, 0)])
def test_report_shows_for_six_hours(client, park, age_minutes, expected_count):
    ConditionReportFactory(park=park, created_at=NOW - timedelta(minutes=age_minutes))

    assert len(list_reports(client, park)) == expected_count


def test_newest_report_comes_first(client, park):
    ConditionReportFactory(park=park, note="old", created_at=NOW - timedelta(hours=1))
    ConditionReportFactory(park=park, note="new")

    assert [report["note"] for report in list_reports(client, park)] == ["new", "old"]


@pytest.mark.parametrize(("is_moderator", "expected_handle"), [(False, None), (True, "remy")])
def test_only_moderators_see_the_author(sign_in, park, is_moderator, expected_handle):
    ConditionReportFactory(park=park, user=UserFactory(handle="remy"))

    [report] = list_reports(sign_in(UserFactory(is_moderator=is_moderator)), park)

    assert report["authorHandle"] == expected_handle


def test_blocking_a_rider_does_not_reveal_their_report(client, rider, park):
    author = UserFactory()
    ConditionReportFactory(park=park, user=author)

    add_block(rider, author)

    assert len(list_reports(client, park)) == 1


def test_closed_park_refuses_reports(client):
    park = ParkFactory(status=ParkStatus.CLOSED, closed_at=NOW)

    assert get_error(send_report(client, park)) == (409, "park_closed")


def test_old_reports_are_deleted_unless_flagged(client):
    ConditionReportFactory(created_at=NOW - timedelta(days=31))
    flagged_report = ConditionReportFactory(created_at=NOW - timedelta(days=31))
    recent_report = ConditionReportFactory(created_at=NOW - timedelta(days=29))
    flag_target(client, "condition", flagged_report)

    delete_old_reports()

    assert set(db.scalars(select(ConditionReport.id))) == {flagged_report.id, recent_report.id}
