from datetime import timedelta

from tests.factories import NOW, UserFactory, grant_pro


def get_freezes(client):
    return client.get("/stats/freezes").json


def test_status_lists_the_balance_next_grant_and_covered_dates(client, add_session):
    for local_date in ("2027-04-10", "2027-04-12", "2027-05-13", "2027-05-15"):
        add_session(local_date)

    assert get_freezes(client) == {
        "freezesAvailable": 1,
        "freezesPerMonth": 2,
        "nextGrantDate": "2027-06-01",
        "pendingDates": [],
        "frozenDates": ["2027-05-14", "2027-04-11"],
    }


def test_missed_days_that_the_balance_covers_are_pending(client, add_session):
    add_session("2027-05-12")

    assert get_freezes(client)["pendingDates"] == ["2027-05-13", "2027-05-14"]


def test_gap_longer_than_the_balance_is_not_pending(client, add_session):
    add_session("2027-05-11")

    assert get_freezes(client)["pendingDates"] == []


def test_no_grant_is_promised_after_pro_ends(sign_in):
    client = sign_in(grant_pro(UserFactory(), ends_at=NOW + timedelta(days=10)))

    assert get_freezes(client)["nextGrantDate"] is None


def test_free_rider_holds_no_freezes(sign_in):
    status = get_freezes(sign_in(UserFactory()))

    assert (status["freezesAvailable"], status["nextGrantDate"]) == (0, None)
