"""Request rate limits, counted in Redis per rider, or per address before sign-in."""

from flask import Flask, g, request
from flask_limiter import Limiter

from rollcall.core.settings import Settings

# Per route. A month of queued sessions with their photos syncs within it.
DEFAULT_WRITE_RATE_LIMIT = "600/minute"
REDIS_TIMEOUT_SECONDS = 0.5


def _get_client_key() -> str:
    return str(g.viewer.id) if "viewer" in g else str(request.remote_addr)


limiter = Limiter(_get_client_key, in_memory_fallback_enabled=True)


def init_rate_limits(app: Flask, settings: Settings) -> None:
    app.config.update(
        RATELIMIT_ENABLED=settings.rate_limits_enabled,
        RATELIMIT_STORAGE_URI=settings.redis_url,
        RATELIMIT_STORAGE_OPTIONS={
            "socket_timeout": REDIS_TIMEOUT_SECONDS,
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
        },
    )
    limiter.init_app(app)
