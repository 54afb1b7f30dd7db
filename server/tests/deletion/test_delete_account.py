import pytest
from sqlalchemy import Text, cast, func, select

from rollcall.core.database import db
from rollcall.core.storage import get_storage
from rollcall.models.base import load_metadata
from rollcall.models.reviews import Review
from tests.deletion.rider_data import create_rider_data, list_user_columns
from tests.factories import UserFactory


@pytest.fixture
def data(rider):
    return create_rider_data(rider)


def list_columns_that_refer_to(user):
    return [
        str(column)
        for column in list_user_columns()
        if db.scalar(select(func.count()).where(column == user.id))
    ]


def list_tables_that_contain(text):
    """Searches whole rows as text, so it also finds an id that no foreign key covers."""
    return [
        table.name
        for table in load_metadata().sorted_tables
        if table.name not in ("states", "cities")
        and db.scalar(select(func.count()).where(cast(table.table_valued(), Text).contains(text)))
    ]


def list_files(photo):
    paths = [file["path"] for file in get_storage().list().collect()]
    return [path for path in paths if path.startswith(photo.storage_key)]


@pytest.mark.usefixtures("data")
def test_rider_data_covers_every_user_column(rider):
    assert list_columns_that_refer_to(rider) == [str(column) for column in list_user_columns()]


@pytest.mark.usefixtures("data")
def test_no_row_keeps_the_user_id(client, rider):
    assert "users" in list_tables_that_contain(str(rider.id))

    response = client.delete("/me")

    assert response.status_code == 204
    assert list_tables_that_contain(str(rider.id)) == []


def test_photo_files_are_deleted(client, data):
    assert list_files(data.photo)

    client.delete("/me")

    assert list_files(data.photo) == []


def test_submitted_park_stays_with_a_deleted_submitter(client, data):
    client.delete("/me")

    db.refresh(data.park)
    assert (data.park.is_rider_submitted, data.park.submitted_by_id) == (True, None)


def test_park_rating_is_recomputed(client, data):
    client.delete("/me")

    db.refresh(data.park)
    assert (data.park.avg_rating, data.park.review_count) == (5, 1)


def test_park_loses_the_cover_photo(client, data):
    client.delete("/me")

    db.refresh(data.park)
    assert (data.park.cover_photo_id, data.park.photo_count) == (None, 0)


def test_other_riders_keep_their_reviews(client, data):
    client.delete("/me")

    assert db.scalars(select(Review.user_id)).all() == [data.friend.id]


def test_tokens_of_other_devices_are_revoked(client, sign_in, rider):
    other_device = sign_in(rider)

    client.delete("/me")

    assert other_device.get("/me").status_code == 401


def test_handle_becomes_available(client, sign_in, rider):
    profile = {"handle": rider.handle, "discipline": "bmx", "homeCountry": "US"}
    other_client = sign_in(UserFactory())

    client.delete("/me")

    assert other_client.post("/profile", json=profile).status_code == 200


def test_account_without_a_profile_can_be_deleted(sign_in):
    client = sign_in(UserFactory(handle=None, discipline=None, home_country=None))

    assert client.delete("/me").status_code == 204


def test_confirmation_goes_to_the_verified_address(sign_in, mailbox):
    sign_in(UserFactory(email="remy@rollcall.test")).delete("/me")

    assert [message["To"] for message in mailbox.messages] == ["remy@rollcall.test"]


def test_no_mail_is_sent_without_a_verified_address(client, mailbox):
    client.delete("/me")

    assert mailbox.messages == []
