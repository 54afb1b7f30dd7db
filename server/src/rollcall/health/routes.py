from functools import cache
from typing import Literal

from redis import Redis, RedisError
from sqlalchemy import select
from sqlalchemy.exc import OperationalError

from rollcall.core.database import db
from rollcall.core.errors import ApiError
from rollcall.core.routing import Access, Router
from rollcall.core.schemas import ResponseModel
from rollcall.core.settings import get_settings

router = Router("health")

ServiceStatus = Literal["up", "down"]


class Health(ResponseModel):
    database: ServiceStatus
    redis: ServiceStatus


@router.get("/health", access=Access.PUBLIC)
def get_health() -> Health:
    """Answers 503 without the database. Without Redis it answers 200: most routes still work."""
    redis = _get_redis_status()
    try:
        db.execute(select(1))
    except OperationalError as error:
        message = "The database is unavailable"
        raise ApiError(503, "service_unavailable", message, database="down", redis=redis) from error
    return Health(database="up", redis=redis)


@cache
def _get_redis_client(redis_url: str) -> Redis:
    return Redis.from_url(redis_url, socket_timeout=1, socket_connect_timeout=1)


def _get_redis_status() -> ServiceStatus:
    try:
        _get_redis_client(get_settings().redis_url).ping()
    except RedisError:
        return "down"
    return "up"
