"""Schemathesis against openapi.json. SCHEMATHESIS_EXAMPLES sets the length of the run."""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings, strategies
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from rollcall.core.database import db
from tests.api.operations import OPENAPI_FILE, SELF_CONTAINED_OPERATIONS, build_request

EXAMPLE_COUNT = int(os.environ.get("SCHEMATHESIS_EXAMPLES", 8))
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]
SCHEMA = schemathesis.openapi.from_path(OPENAPI_FILE)


def check_operation(app, token, operation, known_path_values):
    definition = SCHEMA[operation.path][operation.method]
    cases = strategies.one_of(
        definition.as_strategy(generation_mode=mode) for mode in schemathesis.GenerationMode
    )

    headers = {"Authorization": f"Bearer {token}", "Accept-Encoding": "identity"}

    @settings(
        max_examples=EXAMPLE_COUNT, suppress_health_check=list(HealthCheck), phases=[Phase.generate]
    )
    @given(case=cases, uses_known_record=strategies.booleans())
    def check_case(case, uses_known_record):
        if uses_known_record:
            case.path_parameters = known_path_values
        # Reverse geocoding would name states that the test database has not loaded.
        if str(operation) == "POST /parks" and isinstance(case.body, dict):
            case.body["country"] = case.body.get("country") or "US"
        with app.app_context():
            response = case.call(app=app, headers=headers)
        case.validate_response(response, checks=CHECKS)

    check_case()


@pytest.mark.usefixtures("without_rate_limits")
def test_responses_match_the_schema(app, sign_in, records, subtests):
    records.owner.is_moderator = True
    db.commit()
    token = sign_in(records.owner).token

    # Reads come first and the account's deletion last, so that operations find their records.
    def get_order(operation):
        return (operation.method != "GET", operation.method == "DELETE", operation.path == "/me")

    for operation in sorted(SELF_CONTAINED_OPERATIONS, key=get_order):
        with subtests.test(str(operation)):
            check_operation(app, token, operation, build_request(operation, records)["path"])
