"""Moderators' actions that overlap the deletion of an account."""

from functools import partial

import pytest
from sqlalchemy import select

from rollcall.core.database import db
from rollcall.deletion.service import delete_account
from rollcall.models.accounts import User
from tests.concurrency import run_against_open_transaction
from tests.contributions import ConditionReportFactory, ReviewFactory, moderate_target
from tests.factories import UserFactory


def run_during_deletion(user, function):
    """Start `function` once the deletion holds its first lock, then let the deletion go on."""
    db.execute(select(User.id).where(User.id == user.id).with_for_update())
    with run_against_open_transaction(function) as future:
        delete_account(user.id)
    return future.result()


@pytest.mark.parametrize(
    ("target_type", "create_target"),
    [("review", ReviewFactory), ("condition", ConditionReportFactory)],
)
def test_hide_during_the_authors_deletion_is_not_found(
    rider, moderator_client, target_type, create_target
):
    hide = partial(
        moderate_target, moderator_client, "hide", target_type, create_target(user=rider)
    )

    assert run_during_deletion(rider, hide).status_code == 404


def test_hide_during_a_reviewers_deletion_leaves_the_park_unrated(rider, park, moderator_client):
    ReviewFactory(user=rider, park=park)
    review = ReviewFactory(user=UserFactory(), park=park)

    run_during_deletion(rider, partial(moderate_target, moderator_client, "hide", "review", review))

    assert moderator_client.get(f"/parks/{park.id}/rating").json["reviewCount"] == 0
