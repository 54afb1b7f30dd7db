import json

from tests.api.operations import OPENAPI_FILE, OPERATIONS, build_request, send_request
from tests.photos.uploads import upload_photo
from tests.sessions.requests import get_days_ago, log_session


def list_unbounded_fields(schema, schemas, name):
    if "$ref" in schema:
        schema = schemas[schema["$ref"].rpartition("/")[2]]
    is_bounded = {"maxLength", "maxItems", "enum", "const", "format", "pattern"} & schema.keys()
    if schema.get("type") in ("string", "array") and not is_bounded:
        yield name
    for child in [*schema.get("anyOf", []), *filter(None, [schema.get("items")])]:
        yield from list_unbounded_fields(child, schemas, name)
    for field, child in schema.get("properties", {}).items():
        yield from list_unbounded_fields(child, schemas, f"{name}.{field}")


def test_every_text_and_list_input_has_a_maximum_length():
    document = json.loads(OPENAPI_FILE.read_text())
    unbounded_fields = []
    for path, definitions in document["paths"].items():
        for definition in definitions.values():
            contents = definition.get("requestBody", {}).get("content", {}).values()
            for item in [*definition.get("parameters", []), *contents]:
                name = f"{path} {item.get('name', 'body')}"
                schemas = document["components"]["schemas"]
                unbounded_fields += list_unbounded_fields(item["schema"], schemas, name)

    assert unbounded_fields == []


def test_every_list_refuses_a_page_of_1000_items(sign_in, records):
    records.owner.is_moderator = True
    client = sign_in(records.owner)
    statuses = {}
    for operation in [item for item in OPERATIONS if "limit" in item.query_names]:
        request = build_request(operation, records)
        request["query"]["limit"] = 1000
        statuses[str(operation)] = send_request(client, operation, request).status_code

    assert statuses == dict.fromkeys(statuses, 422)


def test_a_json_body_over_64_kb_is_refused(client):
    response = client.patch("/me", json={"timeZone": "a" * 64 * 1024})

    assert (response.status_code, response.json["code"]) == (413, "payload_too_large")


def test_deeply_nested_json_is_refused(client):
    response = client.patch("/me", data="[" * 30_000, content_type="application/json")

    assert response.status_code in (400, 422)


def test_a_rider_over_the_rate_limit_learns_when_to_retry(client):
    profile = {"handle": "remy", "discipline": "bmx", "homeCountry": "US"}

    responses = [client.post("/profile", json=profile) for _ in range(61)]

    assert responses[-1].status_code == 429
    assert int(responses[-1].headers["Retry-After"]) >= 1


def test_a_week_of_queued_sessions_syncs_at_once(client, park):
    """Three sessions a day, each with five photos."""
    statuses = set()
    for index in range(7 * 3, 0, -1):
        session_id = log_session(client, park, get_days_ago(index / 3))["session"]["id"]
        statuses |= {upload_photo(client, sessionId=session_id).status_code for _ in range(5)}

    assert statuses == {200}
