"""Prints the OpenAPI document: `python -m rollcall.openapi`. Needs no settings or services."""

import json
from typing import Any

from flask_openapi import Info, OpenAPI

from rollcall.core.errors import ErrorBody
from rollcall.core.routing import register_routers
from rollcall.features import import_feature_modules
from rollcall.realtime.schemas import RealtimeEvents


def build_openapi_document() -> dict[str, Any]:
    app = OpenAPI(
        "rollcall",
        info=Info(title="Rollcall API", version="1.0.0"),
        security_schemes={"bearer": {"type": "http", "scheme": "bearer", "bearerFormat": "JWT"}},
        validation_error_model=ErrorBody,
        doc_ui=False,
    )
    # The newest version that openapi-typescript reads.
    app.openapi_version = "3.1.0"
    routers = [module.router for module in import_feature_modules("routes")]
    register_routers(app, routers, describe=True)
    event_schema = RealtimeEvents.model_json_schema(
        mode="serialization", ref_template="#/components/schemas/{model}"
    )
    schemas = app.api_doc["components"]["schemas"]
    schemas.update({**event_schema.pop("$defs"), **schemas, "RealtimeEvents": event_schema})
    return app.api_doc


if __name__ == "__main__":
    print(json.dumps(build_openapi_document(), indent=1, sort_keys=True))
