import logging

import pytest
from pydantic import ValidationError

from rollcall.core.database import db, run_after_commit
from rollcall.core.settings import Settings


def test_health_needs_no_token(anonymous_client):
    assert anonymous_client.get("/health").json == {"database": "up", "redis": "up"}


@pytest.mark.parametrize(
    ("method", "url", "data", "expected_code"),
    [
        ("GET", "/no-such-route", None, "not_found"),
        ("PUT", "/me", None, "method_not_allowed"),
        ("POST", "/profile", "{not json", "validation_failed"),
        ("POST", "/profile", "[" * 30_000, "validation_failed"),
        ("POST", "/profile", " " * 70_000, "payload_too_large"),
        ("GET", "/sessions?cursor=forged", None, "validation_failed"),
    ],
    ids=lambda value: str(value)[:24],
)
def test_every_error_has_the_one_format(client, method, url, data, expected_code):
    error = client.open(url, method=method, data=data, content_type="application/json").json

    assert (error.keys(), error["code"]) == ({"code", "message", "params"}, expected_code)


def test_response_is_not_stored_by_default(client):
    assert client.get("/me").cache_control.no_store


def test_request_log_holds_no_token_or_position(client, caplog):
    with caplog.at_level(logging.INFO):
        client.get("/parks?lat=33.987&lng=-118.4751")

    assert caplog.messages[-1].startswith("GET /parks 200 ")
    assert "33.987" not in caplog.text
    assert client.token not in caplog.text


def test_settings_refuse_a_short_secret(settings):
    with pytest.raises(ValidationError, match="secret_key"):
        Settings(**{**settings.model_dump(), "secret_key": "change-me"})


def test_side_effect_waits_for_the_outer_commit():
    calls = []
    run_after_commit(lambda: calls.append("side effect"))

    with db.begin_nested():
        calls.append("savepoint")
    calls.append("commit")
    db.commit()

    assert calls == ["savepoint", "commit", "side effect"]


def test_rollback_discards_side_effects():
    calls = []
    run_after_commit(lambda: calls.append("side effect"))

    db.rollback()
    db.commit()

    assert calls == []


def test_failed_side_effect_does_not_stop_the_next():
    calls = []
    run_after_commit(lambda: 1 / 0)
    run_after_commit(lambda: calls.append("side effect"))

    db.commit()

    assert calls == ["side effect"]
