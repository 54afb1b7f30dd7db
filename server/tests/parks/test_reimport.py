"""A re-import beside the work of riders and moderators."""

import json

import pytest
from sqlalchemy import select

from rollcall.core.database import db
from rollcall.models.parks import Park
from rollcall.parks.importer.service import import_parks
from rollcall.reviews.ratings import refresh_park_ratings
from tests.concurrency import run_against_open_transaction
from tests.contributions import moderate_target


@pytest.fixture
def import_node(app, tmp_path):
    def run_import(**tags):
        node = {"type": "node", "id": 1, "lat": 41.3985, "lon": 2.2110}
        path = tmp_path / "parks.json"
        path.write_text(
            json.dumps({"elements": [node | {"tags": {"sport": "skateboard", **tags}}]})
        )
        with app.app_context():
            report = import_parks(path)
            db.commit()
        return report

    return run_import


def test_park_that_a_moderator_reopened_stays_open(import_node, client, moderator_client):
    import_node()
    import_node(disused="yes")
    park = db.scalars(select(Park)).one()
    moderate_target(moderator_client, "reopen", "park", park)

    import_node(disused="yes")

    assert client.get(f"/parks/{park.id}").json["status"] == "approved"


def test_import_does_not_deadlock_with_a_review_of_a_changed_park(import_node):
    import_node()

    park_id = db.scalars(select(Park.id).with_for_update(key_share=True)).one()
    with run_against_open_transaction(lambda: import_node(name="Mar Bella")) as future:
        refresh_park_ratings([park_id])

    assert future.result().updated == 1
