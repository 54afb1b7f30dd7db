import pytest

from tests.factories import UserFactory


@pytest.fixture
def run_command(app):
    return lambda *arguments: app.test_cli_runner().invoke(args=["moderators", *arguments])


def test_grant_opens_moderation_to_the_rider(run_command, client, rider):
    run_command("grant", f"@{rider.handle.upper()}")

    assert client.get("/moderation/counts").status_code == 200


def test_revoke_closes_moderation_at_once(run_command, sign_in):
    client = sign_in(UserFactory(handle="juno", is_moderator=True))

    run_command("revoke", "juno")

    assert client.get("/moderation/counts").status_code == 403


def test_list_prints_only_moderators(run_command):
    UserFactory(handle="juno", is_moderator=True)
    UserFactory(handle="remy")

    assert run_command("list").output == "juno\n"


def test_unknown_handle_fails_with_a_message(run_command):
    result = run_command("grant", "nobody")

    assert (result.exit_code, result.output) == (1, "Error: No rider has the handle nobody\n")
