from datetime import timedelta

from rollcall.core.database import db
from rollcall.leaderboards.recompute import recompute_leaderboards
from tests.factories import NOW, UserFactory


def create_ranked_user(parks_visited, **fields):
    fields.setdefault("parks_visited_reached_at", NOW - timedelta(days=1))
    return UserFactory(parks_visited=parks_visited, **fields)


def create_ranked_users(user_count, **fields):
    """Return users in rank order; the last one has visited one park."""
    return [create_ranked_user(value, **fields) for value in range(user_count, 0, -1)]


def update_user(user, **fields):
    for name, value in fields.items():
        setattr(user, name, value)
    db.commit()


def run_recompute():
    assert recompute_leaderboards()
    db.commit()


def get_page(client, **query):
    response = client.get("/leaderboards", query_string=query)
    assert response.status_code == 200, response.json
    return response.json


def list_handles(client, **query):
    return [item["rider"]["handle"] for item in get_page(client, **query)["items"]]


def list_ranks(client, **query):
    return [item["rank"] for item in get_page(client, **query)["items"]]


def get_standing(client, **query):
    return client.get("/leaderboards/me", query_string=query).json
