"""Route declarations: access level, response schema and transaction in one decorator."""

from collections.abc import Callable, Iterable
from dataclasses import dataclass
from enum import Enum, auto
from functools import wraps
from typing import Any, TypedDict, TypeVar, Unpack, get_type_hints

from flask import Response, current_app, request
from flask_openapi import OpenAPI
from pydantic import BaseModel
from pydantic_core import to_json

from rollcall.core.database import db, use_read_only_engine
from rollcall.core.errors import ErrorBody
from rollcall.core.rate_limits import DEFAULT_WRITE_RATE_LIMIT, limiter

Handler = TypeVar("Handler", bound=Callable[..., BaseModel | Response | None])


class Access(Enum):
    PUBLIC = auto()
    SIGNED_IN = auto()  # A valid token; the profile may be missing.
    RIDER = auto()  # A valid token and a profile.
    PRO = auto()
    MODERATOR = auto()


class RouteOptions(TypedDict, total=False):
    # Defaults to Access.RIDER.
    access: Access
    # Such as "20/hour". Writes default to DEFAULT_WRITE_RATE_LIMIT, and reads to none.
    rate_limit: str
    # Adds an ETag and lets the client cache the response this long.
    max_age_seconds: int
    # The content type of a handler that returns a Flask Response.
    media_type: str
    # Replaces the application's limit on the request body.
    max_body_bytes: int


@dataclass(frozen=True)
class Route:
    method: str
    rule: str
    endpoint: str
    access: Access
    max_body_bytes: int | None
    has_rate_limit: bool
    view: Callable[..., Response]
    responses: dict[str, Any]


class Router:
    """The routes of one feature.

    A handler takes `path`, `query`, `body` or `form`, each a RequestModel. It returns a
    ResponseModel (200), None (204) or a Flask Response. A write commits when
    its handler returns, and rolls back when it raises.
    """

    def __init__(self, name: str) -> None:
        self.name = name
        self.routes: list[Route] = []

    def get(self, rule: str, **options: Unpack[RouteOptions]) -> Callable[[Handler], Handler]:
        return self._route("GET", rule, options)

    def post(self, rule: str, **options: Unpack[RouteOptions]) -> Callable[[Handler], Handler]:
        return self._route("POST", rule, options)

    def put(self, rule: str, **options: Unpack[RouteOptions]) -> Callable[[Handler], Handler]:
        return self._route("PUT", rule, options)

    def patch(self, rule: str, **options: Unpack[RouteOptions]) -> Callable[[Handler], Handler]:
        return self._route("PATCH", rule, options)

    def delete(self, rule: str, **options: Unpack[RouteOptions]) -> Callable[[Handler], Handler]:
        return self._route("DELETE", rule, options)

    def _route(self, method: str, rule: str, options: RouteOptions) -> Callable[[Handler], Handler]:
        is_write = method != "GET"

        def add_route(handler: Handler) -> Handler:
            @wraps(handler)
            def view(**arguments: BaseModel) -> Response:
                response = _build_response(handler(**arguments))
                if is_write:
                    db.commit()
                if "max_age_seconds" in options:
                    _make_cacheable(response, options["max_age_seconds"])
                # A phone's HTTP cache would keep the response on disk after sign-out.
                response.headers.setdefault("Cache-Control", "no-store")
                return response

            limit = options.get("rate_limit", DEFAULT_WRITE_RATE_LIMIT if is_write else None)
            self.routes.append(
                Route(
                    method=method,
                    rule=rule,
                    endpoint=f"{self.name}_{handler.__name__}",
                    access=options.get("access", Access.RIDER),
                    max_body_bytes=options.get("max_body_bytes"),
                    has_rate_limit=limit is not None,
                    view=limiter.limit(limit)(view) if limit else view,
                    responses=_describe_responses(handler, options),
                )
            )
            return handler

        return add_route


def register_routers(app: OpenAPI, routers: Iterable[Router], *, describe: bool = False) -> None:
    """Add the routes to `app`. `describe` also builds their OpenAPI operations, which is slow."""
    for router in routers:
        for route in router.routes:
            app.extensions.setdefault("routes", {})[route.endpoint] = route
            getattr(app, route.method.lower())(
                route.rule,
                endpoint=route.endpoint,
                operation_id=route.endpoint,
                tags=[{"name": router.name}],
                security=None if route.access is Access.PUBLIC else [{"bearer": []}],
                responses=route.responses,
                doc_ui=describe,
            )(route.view)


def _find_route(endpoint: str | None) -> Route | None:
    route: Route | None = current_app.extensions["routes"].get(endpoint)
    return route


def get_route_access(endpoint: str) -> Access:
    route = _find_route(endpoint)
    return route.access if route else Access.RIDER


@limiter.request_filter
def _has_no_rate_limit() -> bool:
    """Saves most reads the limiter's search for limits that apply."""
    route = _find_route(request.endpoint)
    return route is None or not route.has_rate_limit


def apply_route_options() -> None:
    route = _find_route(request.endpoint)
    if route and route.method == "GET":
        use_read_only_engine()
    if route and route.max_body_bytes:
        request.max_content_length = route.max_body_bytes


def _build_response(result: BaseModel | Response | None) -> Response:
    if result is None:
        response = Response(status=204)
        del response.headers["Content-Type"]
        return response
    if isinstance(result, BaseModel):
        return Response(to_json(result, by_alias=True), content_type="application/json")
    return result


def _make_cacheable(response: Response, max_age_seconds: int) -> None:
    response.headers["Cache-Control"] = f"private, max-age={max_age_seconds}"
    response.vary.add("Authorization")
    response.add_etag(weak=True)
    response.make_conditional(request)


def _describe_responses(handler: Callable[..., object], options: RouteOptions) -> dict[str, Any]:
    return_type = get_type_hints(handler)["return"]
    responses: dict[str, Any] = {"422": ErrorBody, "default": ErrorBody}
    if return_type is type(None):
        responses["204"] = None
    elif return_type is Response:
        binary_schema = {"schema": {"type": "string", "format": "binary"}}
        responses["200"] = {"content": {options["media_type"]: binary_schema}}
    else:
        responses["200"] = return_type
    if "max_age_seconds" in options:
        responses["304"] = None
    return responses
