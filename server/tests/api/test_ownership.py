"""A stranger sends every route the ids of another rider's private records."""

from uuid import uuid4

import pytest
from sqlalchemy import select

from rollcall.core.database import db
from rollcall.models.base import load_metadata
from tests.api.operations import OPERATIONS, build_request, send_request
from tests.factories import UserFactory, grant_pro

OWNER_COLUMNS = ("user_id", "owner_id", "actor_id", "from_user_id", "submitted_by_id")
PRIVATE_KINDS = ("session", "active_session", "photo", "activity", "pending_park", "edit", "report")

pytestmark = pytest.mark.usefixtures("without_rate_limits")


def select_owned_rows(user_id):
    rows = {}
    for table in load_metadata().sorted_tables:
        for name in ("id",) if table.name == "users" else OWNER_COLUMNS:
            if name in table.c:
                statement = select(table).where(table.c[name] == user_id)
                rows[table.name, name] = db.execute(statement.order_by(*table.primary_key)).all()
    db.rollback()
    return rows


def list_requests_with_id(operation, records, record_id):
    """The valid request, with `record_id` in each of its ids in turn."""
    for part, values in build_request(operation, records).items():
        for name in values or ():
            if name in ("id", "sessionId", "parkId", "targetId"):
                request = build_request(operation, records)
                request[part][name] = str(record_id)
                yield request


def send_as_strangers(sign_in, records, operations, kinds):
    for operation in operations:
        client = sign_in(grant_pro(UserFactory()))
        for kind in kinds:
            for request in list_requests_with_id(operation, records, records.ids[kind]):
                yield f"{operation} with {kind}", send_request(client, operation, request)


def test_no_route_changes_the_records_of_another_rider(sign_in, records):
    expected_rows = select_owned_rows(records.owner.id)
    writes = [operation for operation in OPERATIONS if operation.method != "GET"]

    for description, _ in send_as_strangers(sign_in, records, writes, records.ids):
        assert select_owned_rows(records.owner.id) == expected_rows, description


def test_no_route_reveals_the_private_text_of_another_rider(sign_in, records):
    responses = send_as_strangers(sign_in, records, OPERATIONS, records.ids)

    secret = records.secret_text.encode()
    assert [description for description, response in responses if secret in response.data] == []


def test_a_private_record_reads_like_one_that_does_not_exist(sign_in, records):
    client = sign_in(grant_pro(UserFactory()))
    reads = [item for item in OPERATIONS if item.method == "GET" and "{id}" in item.path]

    def read_all(record_id):
        responses = {}
        for operation in reads:
            request = build_request(operation, records) | {"path": {"id": record_id}}
            response = send_request(client, operation, request)
            responses[str(operation)] = response.data.replace(str(record_id).encode(), b"ID")
        return responses

    expected = read_all(uuid4())
    for kind in PRIVATE_KINDS:
        assert read_all(records.ids[kind]) == expected, kind
