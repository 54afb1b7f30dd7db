from datetime import timedelta
from functools import partial
from uuid import uuid4

import pytest

from rollcall.models.parks import ParkStatus
from tests.concurrency import run_concurrently
from tests.contributions import (
    ReviewFactory,
    SuggestedEditFactory,
    flag_target,
    get_error,
    get_item_ids,
    moderate_target,
)
from tests.factories import ParkFactory, UserFactory


@pytest.fixture
def pending_park(rider):
    return ParkFactory(status=ParkStatus.PENDING, submitted_by_id=rider.id)


def list_actions(moderator_client):
    return moderator_client.get("/moderation/actions").json["items"]


@pytest.mark.parametrize("resource", ["counts", "parks", "edits", "flags", "actions"])
def test_rider_cannot_read_moderation(client, resource):
    assert get_error(client.get(f"/moderation/{resource}")) == (403, "moderator_required")


def test_rider_cannot_approve_their_own_park(client, pending_park):
    response = moderate_target(client, "approve", "park", pending_park)

    assert get_error(response) == (403, "moderator_required")


@pytest.mark.usefixtures("pending_park")
def test_counts_cover_each_queue(client, moderator_client):
    SuggestedEditFactory.create_batch(2)
    for review in ReviewFactory.create_batch(3):
        flag_target(client, "review", review)

    assert moderator_client.get("/moderation/counts").json == {"parks": 1, "edits": 2, "flags": 3}


def test_pending_park_of_a_deleted_account_has_no_submitter(moderator_client):
    ParkFactory(status=ParkStatus.PENDING, is_rider_submitted=True)

    assert moderator_client.get("/moderation/parks").json["items"][0]["submitter"] is None


def test_approved_park_leaves_the_queue(moderator_client, pending_park):
    moderate_target(moderator_client, "approve", "park", pending_park)

    assert get_item_ids(moderator_client.get("/moderation/parks")) == []


def test_submitter_sees_the_rejection_reason(client, moderator_client, pending_park):
    moderate_target(moderator_client, "reject", "park", pending_park, reason="Private yard.")

    [item] = client.get("/me/submissions").json["items"]
    assert (item["park"]["status"], item["rejectionReason"]) == ("rejected", "Private yard.")


def test_rejection_needs_a_reason(moderator_client, pending_park):
    response = moderate_target(moderator_client, "reject", "park", pending_park, reason=" ")

    assert get_error(response) == (422, "validation_failed")


def test_action_of_another_target_type_is_refused(moderator_client):
    response = moderate_target(moderator_client, "hide", "park", ParkFactory())

    assert response.json["params"] == {"field": "type"}


def test_action_is_recorded(sign_in, pending_park):
    moderator_client = sign_in(UserFactory(handle="juno", is_moderator=True))

    moderate_target(moderator_client, "approve", "park", pending_park)

    [action] = list_actions(moderator_client)
    assert (action["type"], action["targetId"], action["moderatorHandle"]) == (
        "approve",
        str(pending_park.id),
        "juno",
    )


def test_retry_with_the_same_id_succeeds_and_is_recorded_once(moderator_client, pending_park):
    approve = partial(moderate_target, moderator_client, "approve", "park", pending_park, uuid4())
    approve()

    assert approve().status_code == 204
    assert len(list_actions(moderator_client)) == 1


def test_concurrent_approval_and_rejection_give_one_result(sign_in, moderator_client, pending_park):
    other_client = sign_in(UserFactory(is_moderator=True))

    responses = run_concurrently(
        partial(moderate_target, moderator_client, "approve", "park", pending_park),
        partial(moderate_target, other_client, "reject", "park", pending_park, reason="No."),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]
    assert len(list_actions(moderator_client)) == 1


def test_concurrent_hide_and_dismissal_give_one_result(sign_in, client, moderator_client):
    other_client = sign_in(UserFactory(is_moderator=True))
    review = ReviewFactory()
    flag_target(client, "review", review)
    flag_id = moderator_client.get("/moderation/flags").json["items"][0]["flags"][0]["id"]

    responses = run_concurrently(
        partial(moderate_target, moderator_client, "hide", "review", review, flagId=flag_id),
        partial(moderate_target, other_client, "dismiss", "review", review, flagId=flag_id),
    )

    assert sorted(response.status_code for response in responses) == [204, 409]


@pytest.mark.parametrize("action_type", ["hide", "dismiss"])
def test_action_resolves_the_targets_flags(client, moderator_client, action_type):
    review = ReviewFactory()
    flag_target(client, "review", review)

    moderate_target(moderator_client, action_type, "review", review)

    assert get_item_ids(moderator_client.get("/moderation/flags")) == []


def test_record_offers_an_undo_only_while_the_hide_is_in_effect(moderator_client, clock):
    review = ReviewFactory()
    moderate_target(moderator_client, "hide", "review", review)
    assert list_actions(moderator_client)[0]["undoType"] == "unhide"

    clock.shift(timedelta(minutes=1))
    moderate_target(moderator_client, "unhide", "review", review)

    assert [action["undoType"] for action in list_actions(moderator_client)] == [None, None]


def test_closed_park_leaves_the_directory(client, moderator_client):
    moderate_target(moderator_client, "close", "park", ParkFactory())

    assert get_item_ids(client.get("/parks")) == []


def test_reopened_park_returns_to_the_directory(client, moderator_client):
    park = ParkFactory()
    moderate_target(moderator_client, "close", "park", park)

    moderate_target(moderator_client, "reopen", "park", park)

    assert get_item_ids(client.get("/parks")) == [str(park.id)]


def test_suspension_revokes_the_riders_token(client, rider, moderator_client):
    moderate_target(moderator_client, "suspend", "user", rider)

    assert client.get("/me").status_code == 401


def test_reinstated_rider_can_use_a_new_token(sign_in, rider, moderator_client):
    moderate_target(moderator_client, "suspend", "user", rider)

    moderate_target(moderator_client, "reinstate", "user", rider)

    assert sign_in(rider).get("/me").status_code == 200


def test_moderator_cannot_be_suspended(moderator_client):
    response = moderate_target(moderator_client, "suspend", "user", UserFactory(is_moderator=True))

    assert get_error(response) == (409, "cannot_suspend_moderator")
