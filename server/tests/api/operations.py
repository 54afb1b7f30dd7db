"""The API's operations, and a valid request for each."""

import json
from dataclasses import dataclass
from io import BytesIO
from pathlib import Path
from urllib.parse import quote, urlencode
from uuid import uuid4

from tests.factories import NOW
from tests.photos.uploads import encode_image

OPENAPI_FILE = Path(__file__).parents[2] / "openapi.json"

# The kind of record that `{id}` names, by the first segment of the path. Elsewhere it is a user.
ID_KINDS = {
    "parks": "park",
    "saved-parks": "park",
    "sessions": "session",
    "photos": "photo",
    "feed": "activity",
}


@dataclass(frozen=True)
class Operation:
    method: str
    path: str
    query_names: tuple[str, ...]

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def id_kind(self):
        return ID_KINDS.get(self.path.split("/")[1], "user")


OPERATIONS = [
    Operation(
        method.upper(),
        path,
        tuple(item["name"] for item in definition.get("parameters", []) if item["in"] == "query"),
    )
    for path, definitions in json.loads(OPENAPI_FILE.read_text())["paths"].items()
    for method, definition in definitions.items()
]
# Sign-in needs a provider, which the tests of accounts supply.
SELF_CONTAINED_OPERATIONS = [
    item for item in OPERATIONS if item.path not in ("/auth/session", "/auth/provider")
]


def build_request(operation, records):
    """Return the operation's `path` values, and its `query`, `json` and `form` where it has any."""
    park = records.park
    coordinates = {"lat": park.lat, "lng": park.lng}
    position = {**coordinates, "accuracyMeters": 10}
    now, park_id, new_id = NOW.isoformat(), str(park.id), str(uuid4())
    details = {"notes": "Notes", "trickTags": ["ollie"], "isPrivate": False}
    place = {"homeCountry": "US", "homeStateId": None, "homeCityId": None}
    attributes = {"name": "New park", **coordinates, "admissionNote": "Free", "features": ["bowl"]}
    queries = {
        "GET /geo/cities": {"country": "US"},
        "GET /geo/reverse": coordinates,
        "GET /geo/states": {"country": "US"},
        "GET /parks": coordinates,
        "GET /parks/facets/cities": {"country": "US"},
        "GET /parks/facets/states": {"country": "US"},
        "GET /parks/pins": {"west": -119, "south": 33, "east": -118, "north": 35},
        "GET /riders": {"query": "rider"},
    }
    bodies = {
        "POST /auth/session": {
            "code": "a",
            "codeVerifier": "a" * 43,
            "nonce": "a" * 16,
            "redirectUri": "rollcall://auth",
        },
        "PUT /badges/pins": {"badgeIds": []},
        "PATCH /me": {"timeZone": "Europe/Paris"},
        "POST /profile": {"handle": "new_handle", "discipline": "bmx", **place},
        "PUT /sessions/{id}": {
            "parkId": park_id,
            "startedAt": now,
            "endedAt": now,
            "position": position,
            **details,
        },
        "PATCH /sessions/{id}": {"endedAt": now, **details},
        "POST /sessions/{id}/end": {"endedAt": now, **details},
        "POST /parks": {
            "id": new_id,
            "country": "US",
            "stateId": None,
            "cityId": None,
            **attributes,
        },
        "POST /parks/{id}/conditions": {
            "id": new_id,
            "crowd": "busy",
            "vibe": "chill",
            "surface": "dry",
            "note": "Notes",
            "position": position,
        },
        "POST /parks/{id}/edits": {"id": new_id, "changes": attributes, "note": "Notes"},
        "PUT /parks/{id}/review": {"stars": 4, "text": "Smooth concrete."},
        "POST /flags": {
            "targetType": "park",
            "targetId": park_id,
            "reason": "closed",
            "note": "Notes",
        },
        "PUT /moderation/actions/{id}": {
            "type": "close",
            "targetType": "park",
            "targetId": park_id,
            "reason": "Notes",
        },
    }
    forms = {"POST /photos": {"id": new_id, "parkId": park_id, "sessionId": None}}
    path = {
        "id": str(records.ids[operation.id_kind]),
        "handle": records.owner.handle,
        "country": "US",
        "checksum": "a" * 64,
    }
    return {
        "path": {name: value for name, value in path.items() if f"{{{name}}}" in operation.path},
        "query": dict.fromkeys(operation.query_names) | queries.get(str(operation), {}),
        "json": bodies.get(str(operation)),
        "form": forms.get(str(operation)),
    }


def drop_missing(values):
    return {name: value for name, value in values.items() if value is not None}


def send_request(client, operation, request):
    path_values = {
        name: quote(str(value), safe="", errors="surrogatepass")
        for name, value in request["path"].items()
    }
    form = request["form"]
    return client.open(
        operation.path.format_map(path_values),
        method=operation.method,
        query_string=urlencode(drop_missing(request["query"]), errors="surrogatepass"),
        json=request["json"],
        data=form and {**drop_missing(form), "file": (BytesIO(encode_image()), "a.jpg")},
    )
