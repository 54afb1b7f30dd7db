import json

import pytest
from sqlalchemy import select

from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.models.accounts import User
from tests.factories import RideSessionFactory, UserFactory


@pytest.fixture
def suspended_rider():
    return UserFactory(handle="juno", suspended_at=get_now())


@pytest.fixture
def run_command(app):
    def invoke(*arguments, answer=None):
        return app.test_cli_runner().invoke(args=["riders", *arguments], input=answer)

    return invoke


def test_export_prints_the_riders_data(run_command, suspended_rider):
    session = RideSessionFactory(user=suspended_rider)

    export = json.loads(run_command("export", "juno").output)

    assert [row["id"] for row in export["records"]["sessions"]] == [str(session.id)]


@pytest.mark.usefixtures("suspended_rider")
@pytest.mark.parametrize(("answer", "expected_handles"), [("y", []), ("n", ["juno"])])
def test_delete_removes_the_account_only_when_confirmed(run_command, answer, expected_handles):
    run_command("delete", "juno", answer=answer)

    assert db.scalars(select(User.handle)).all() == expected_handles
