"""Walks the route table, so that a new route is covered without a test of its own."""

import re
from datetime import timedelta
from uuid import uuid4

import jwt
import pytest

from rollcall.accounts.service import revoke_user_tokens
from rollcall.core.database import db

PUBLIC_ROUTES = {"GET /health", "GET /auth/provider", "POST /auth/session"}


def list_routes(app):
    return sorted(
        f"{method} {rule.rule}"
        for rule in app.url_map.iter_rules()
        for method in rule.methods - {"HEAD", "OPTIONS"}
    )


def get_statuses(client, routes):
    statuses = {}
    for route in routes:
        method, rule = route.split()
        path = re.sub(r"<[^>]+>", str(uuid4()), rule)
        statuses[route] = client.open(path, method=method).status_code
    return statuses


def list_accepting_routes(client):
    private_routes = set(list_routes(client.application)) - PUBLIC_ROUTES
    return [
        route for route, status in get_statuses(client, private_routes).items() if status != 401
    ]


def test_private_routes_reject_a_missing_token(anonymous_client):
    assert list_accepting_routes(anonymous_client) == []


def test_private_routes_reject_an_expired_token(client, clock):
    clock.shift(timedelta(days=30, seconds=1))

    assert list_accepting_routes(client) == []


@pytest.mark.parametrize(
    ("key", "algorithm"), [(jwt.Key.load("k" * 32, "HS256"), "HS256"), (None, "none")]
)
def test_private_routes_reject_a_forged_token(client, key, algorithm):
    claims = jwt.decode(client.token, options={"verify_signature": False})
    client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {jwt.encode(claims, key, algorithm)}"

    assert list_accepting_routes(client) == []


def test_private_routes_reject_a_revoked_token(client, rider):
    revoke_user_tokens(rider.id)
    db.commit()

    assert list_accepting_routes(client) == []


def test_moderation_routes_reject_a_rider(app, client):
    routes = [route for route in list_routes(app) if " /moderation/" in route]

    assert set(get_statuses(client, routes).values()) == {403}


def test_production_has_no_development_route(app):
    assert [route for route in list_routes(app) if " /dev/" in route] == []
