from datetime import timedelta

from sqlalchemy.sql.util import find_tables

from rollcall.core.database import db
from rollcall.export.account_data import RECORD_STATEMENTS
from rollcall.models.friends import Friendship, FriendshipStatus
from tests.contributions import flag_target, moderate_target
from tests.deletion.rider_data import create_rider_data, list_user_columns
from tests.factories import NOW, RideSessionFactory, UserFactory, add_block

EXPORT_PATH = "/me/export/account"


def test_every_table_with_user_data_is_exported():
    exported_tables = {
        table.name
        for statement in RECORD_STATEMENTS.values()
        for table in find_tables(statement, check_columns=True)
    }

    assert {column.table.name for column in list_user_columns()} <= exported_tables


def test_account_has_the_profile_and_email(sign_in):
    client = sign_in(UserFactory(handle="remy", email="remy@rollcall.test"))

    account = client.get(EXPORT_PATH).json["account"]

    assert (account["handle"], account["email"]) == ("remy", "remy@rollcall.test")


def test_free_rider_gets_sessions_beyond_the_history_window(client, rider):
    session = RideSessionFactory(user=rider, started_at=NOW - timedelta(days=45), notes="Drop in")

    [record] = client.get(EXPORT_PATH).json["records"]["sessions"]

    assert (record["id"], record["notes"]) == (str(session.id), "Drop in")


def test_each_kind_of_stored_record_is_listed(client, rider):
    create_rider_data(rider)

    records = client.get(EXPORT_PATH).json["records"]

    empty_kinds = [kind for kind, rows in records.items() if not rows]
    assert empty_kinds == ["sentFriendRequests", "receivedFriendRequests"]


def test_moderation_action_does_not_name_its_moderator(client, rider):
    moderator = create_rider_data(rider).friend

    [action] = client.get(EXPORT_PATH).json["records"]["moderationActions"]

    assert str(moderator.id) not in action.values()


def test_other_riders_records_are_left_out(client):
    create_rider_data(UserFactory())

    records = client.get(EXPORT_PATH).json["records"]

    assert [kind for kind, rows in records.items() if rows] == ["signIns"]


def test_block_against_the_rider_is_not_revealed(client, rider):
    add_block(UserFactory(handle="blocker"), rider)

    assert "blocker" not in client.get(EXPORT_PATH).text


def test_dismissed_flag_against_the_rider_is_not_revealed(client, rider, sign_in, moderator_client):
    flag_target(sign_in(UserFactory()), "user", rider)
    moderate_target(moderator_client, "dismiss", "user", rider)

    assert client.get(EXPORT_PATH).json["records"]["moderationActions"] == []


def test_declined_request_looks_like_a_waiting_one(client, rider):
    recipient = UserFactory()
    status = FriendshipStatus.DECLINED
    db.add(Friendship(from_user_id=rider.id, to_user_id=recipient.id, status=status))
    db.commit()

    requests = client.get(EXPORT_PATH).json["records"]["sentFriendRequests"]

    assert requests == [{"handle": recipient.handle, "createdAt": "2027-05-15T20:00:00Z"}]
