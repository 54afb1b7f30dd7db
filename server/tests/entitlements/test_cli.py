from datetime import timedelta

import pytest

from tests.factories import NOW, RideSessionFactory, UserFactory


@pytest.fixture
def rider():
    return UserFactory(handle="Remy")


@pytest.fixture
def run_pro(app, rider):
    return lambda *arguments: app.test_cli_runner().invoke(args=["pro", *arguments])


def test_grant_makes_a_rider_pro_for_the_given_days(client, run_pro):
    result = run_pro("grant", "Remy", "--days", "10")

    assert result.output == "Remy has Pro until 2027-05-25 20:00 UTC\n"
    assert client.get("/me").json["proUntil"] == "2027-05-25T20:00:00Z"


@pytest.mark.parametrize("handle", ["remy", "@REMY"])
def test_handle_is_accepted_as_people_write_it(client, run_pro, handle):
    run_pro("grant", handle)

    assert client.get("/me").json["isPro"] is True


def test_second_grant_extends_the_first(client, run_pro):
    run_pro("grant", "Remy", "--days", "10")
    run_pro("grant", "Remy", "--days", "5")

    assert client.get("/me").json["proUntil"] == "2027-05-30T20:00:00Z"


def test_pro_lapses_on_time_with_no_job(client, run_pro, clock):
    run_pro("grant", "Remy", "--days", "1")

    clock.shift(timedelta(days=1, seconds=-1))
    assert client.get("/me").json["isPro"] is True
    clock.shift(timedelta(seconds=1))
    assert client.get("/me").json["isPro"] is False


def test_end_also_cancels_an_extension(client, run_pro, clock):
    run_pro("grant", "Remy", "--days", "10")
    run_pro("grant", "Remy", "--days", "10")
    clock.shift(timedelta(days=1))

    run_pro("end", "Remy")

    assert client.get("/me").json["isPro"] is False
    clock.shift(timedelta(days=12))
    assert client.get("/me").json["isPro"] is False


def test_covered_date_stays_covered_after_the_end(client, rider, run_pro, clock):
    run_pro("grant", "Remy")
    for days in (1, 3):
        RideSessionFactory(user=rider, started_at=NOW + timedelta(days=days))
    clock.shift(timedelta(days=3, hours=2))

    run_pro("end", "Remy")

    assert client.get("/stats/freezes").json["frozenDates"] == ["2027-05-17"]


def test_unknown_handle_is_an_error(run_pro):
    result = run_pro("grant", "nobody")

    assert (result.exit_code, result.output) == (1, "Error: No rider has the handle nobody\n")


@pytest.mark.parametrize("days", ["0", "-1", "100000"])
def test_days_out_of_range_are_an_error(run_pro, days):
    assert run_pro("grant", "Remy", "--days", days).exit_code == 2
