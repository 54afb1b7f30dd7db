import pytest

from rollcall.models.parks import ParkStatus
from tests.contributions import ReviewFactory, moderate_target
from tests.factories import ParkFactory, UserFactory
from tests.mailbox import get_body


@pytest.fixture
def author():
    return UserFactory(email="remy@example.com")


@pytest.fixture
def pending_park(author):
    return ParkFactory(name="Dogtown Bowl", status=ParkStatus.PENDING, submitted_by_id=author.id)


def test_approval_is_mailed_to_the_submitter(mailbox, moderator_client, pending_park):
    moderate_target(moderator_client, "approve", "park", pending_park)

    [message] = mailbox.messages
    assert (message["To"], message["Subject"]) == ("remy@example.com", "Dogtown Bowl is on the map")


def test_rejection_mail_quotes_the_reason(mailbox, moderator_client, pending_park):
    moderate_target(moderator_client, "reject", "park", pending_park, reason="Private yard.")

    assert "Private yard." in get_body(mailbox.messages[0])


def test_merged_submission_mail_names_the_listed_park(mailbox, moderator_client, pending_park):
    survivor_id = str(ParkFactory(name="Venice Skatepark").id)

    moderate_target(moderator_client, "merge", "park", pending_park, intoParkId=survivor_id)

    assert "already listed as Venice Skatepark" in get_body(mailbox.messages[0])


def test_hide_is_mailed_to_the_author(mailbox, moderator_client, author):
    moderate_target(moderator_client, "hide", "review", ReviewFactory(user=author))

    assert mailbox.messages[0]["Subject"] == "Your review was hidden"


def test_refused_second_decision_sends_no_mail(mailbox, moderator_client, pending_park):
    moderate_target(moderator_client, "approve", "park", pending_park)
    moderate_target(moderator_client, "reject", "park", pending_park, reason="No.")

    assert len(mailbox.messages) == 1


def test_failing_mail_server_does_not_fail_the_decision(mailbox, moderator_client, pending_park):
    mailbox.failure_count = 100

    assert moderate_target(moderator_client, "approve", "park", pending_park).status_code == 204
