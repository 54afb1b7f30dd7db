import csv
from datetime import UTC, datetime, timedelta
from io import StringIO

import pytest

from tests.factories import NOW, CityFactory, ParkFactory, RideSessionFactory, grant_pro


def export_rows(client):
    response = client.get("/me/export/log")
    assert response.mimetype == "text/csv"
    return list(csv.DictReader(StringIO(response.text, newline="")))


def test_row_has_the_parks_local_date_and_times(client, rider):
    city = CityFactory(name="Łódź")
    park = ParkFactory(name="Plaza", country="PL", city_id=city.id, time_zone="Europe/Warsaw")
    started_at = datetime(2027, 5, 10, 22, 30, tzinfo=UTC)
    RideSessionFactory(user=rider, park=park, started_at=started_at, trick_tags=["ollie", "50-50"])

    assert export_rows(client) == [
        {
            "Date": "2027-05-11",
            "Park": "Plaza",
            "City": "Łódź",
            "State": "",
            "Country": "PL",
            "Start": "00:30",
            "End": "01:30",
            "Minutes": "60",
            "Tricks": "ollie, 50-50",
            "Notes": "",
            "Private": "no",
        }
    ]


@pytest.mark.parametrize(("is_pro", "expected_notes"), [(False, ["29"]), (True, ["29", "30"])])
def test_rows_follow_the_history_window(client, rider, is_pro, expected_notes):
    if is_pro:
        grant_pro(rider)
    for age_days in (30, 29):
        started_at = NOW - timedelta(days=age_days)
        RideSessionFactory(user=rider, started_at=started_at, notes=str(age_days))

    assert [row["Notes"] for row in export_rows(client)] == expected_notes


def test_active_session_is_left_out(client, rider):
    RideSessionFactory(user=rider, ended_at=None)

    assert export_rows(client) == []


def test_other_riders_sessions_are_left_out(client):
    RideSessionFactory()

    assert export_rows(client) == []


def test_auto_closed_session_has_no_length(client, rider):
    RideSessionFactory(user=rider, is_auto_closed=True)

    [row] = export_rows(client)

    assert (row["End"], row["Minutes"]) == ("", "")


@pytest.mark.parametrize("notes", ["=1+1", "+1", "-1", "@SUM(A1)", "\t=1+1", "\uff1d1+1"])
def test_formula_in_notes_stays_text(client, rider, notes):
    RideSessionFactory(user=rider, notes=notes)

    assert export_rows(client)[0]["Notes"] == f"'{notes}"


def test_formula_in_a_park_name_stays_text(client, rider):
    RideSessionFactory(user=rider, park=ParkFactory(name="=1+1"))

    assert export_rows(client)[0]["Park"] == "'=1+1"


def test_notes_keep_quotes_commas_and_line_breaks(client, rider):
    notes = 'Landed a "tre", finally;\nnext: the rail 🛹'
    RideSessionFactory(user=rider, notes=notes)

    assert export_rows(client)[0]["Notes"] == notes
