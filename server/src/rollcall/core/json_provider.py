from typing import Any

from flask.json.provider import DefaultJSONProvider
from pydantic_core import from_json


class DepthLimitedJsonProvider(DefaultJSONProvider):
    """Deep nesting raises ValueError here, where `json.loads` raises RecursionError."""

    def loads(self, s: str | bytes, **_options: Any) -> Any:
        return from_json(s)
