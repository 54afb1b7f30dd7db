"""Puts values that break parsers and databases into every field of every route."""

import base64
import json
from copy import deepcopy

import pytest

from rollcall.core.database import db
from tests.api.operations import OPERATIONS, SELF_CONTAINED_OPERATIONS, build_request, send_request

BAD_VALUES = [
    "a\x00b",
    "\ud800",
    "",
    "%_\\':*&|!(",
    "a" * 5000,
    float("nan"),
    float("inf"),
    1e308,
    5e-324,
    2**31,
    10**30,
    -1,
    "0001-01-01T00:00:00+23:59",
    "9999-12-31",
]

pytestmark = pytest.mark.usefixtures("without_rate_limits")


@pytest.fixture
def moderator_client(sign_in, records, app, monkeypatch):
    monkeypatch.setitem(app.config, "PROPAGATE_EXCEPTIONS", False)
    records.owner.is_moderator = True
    db.commit()
    return sign_in(records.owner)


def list_variants(value):
    """Yield a description and a copy of `value` for each bad value in each of its leaves."""
    keys = range(len(value)) if isinstance(value, list) else value
    for key in keys:
        child = value[key]
        if isinstance(child, list | dict):
            replacements = list_variants(child)
        else:
            replacements = ((f"={bad_value!r:.40}", bad_value) for bad_value in BAD_VALUES)
        for description, replacement in replacements:
            variant = deepcopy(value)
            variant[key] = replacement
            yield f".{key}{description}", variant


def list_request_variants(request):
    parts = {name: values for name, values in request.items() if values}
    for description, variant in list_variants(parts):
        # A multipart form cannot carry a lone surrogate, and takes only text.
        if form := variant.get("form"):
            variant["form"] = {
                name: value and ascii(value).strip("'") for name, value in form.items()
            }
        yield description, request | variant


def test_each_example_request_is_valid(sign_in, records):
    refusals = {}
    # Last, because it ends the account.
    for operation in sorted(SELF_CONTAINED_OPERATIONS, key=lambda item: str(item) == "DELETE /me"):
        response = send_request(
            sign_in(records.owner), operation, build_request(operation, records)
        )
        if response.status_code in (400, 415, 422) and response.json["code"] == "validation_failed":
            refusals[str(operation)] = response.json["message"]

    assert refusals == {}


def test_no_bad_value_causes_a_server_error(moderator_client, records):
    # Deletions come last, so that the other operations find their records.
    operations = sorted(SELF_CONTAINED_OPERATIONS, key=lambda item: item.method == "DELETE")

    failures = [
        f"{operation} {description}"
        for operation in operations
        for description, request in list_request_variants(build_request(operation, records))
        if send_request(moderator_client, operation, request).status_code >= 500
    ]

    assert failures == []


def test_no_forged_cursor_causes_a_server_error(moderator_client, records):
    statuses = {}
    for operation in [item for item in OPERATIONS if "cursor" in item.query_names]:
        request = build_request(operation, records)
        request["query"]["limit"] = 1
        cursor = send_request(moderator_client, operation, request).json.get("nextCursor")
        sort_key = json.loads(base64.urlsafe_b64decode(cursor)) if cursor else None
        for description, [forged_key] in list_variants([sort_key]):
            request["query"]["cursor"] = base64.urlsafe_b64encode(json.dumps(forged_key).encode())
            response = send_request(moderator_client, operation, request)
            statuses[f"{operation} {description}"] = response.status_code

    assert [description for description, status in statuses.items() if status >= 500] == []
