"""The one error format: `{code, message, params}`."""

import logging
import math
import time

from flask import Flask, Response, request
from flask_limiter import RateLimitExceeded
from pydantic import ValidationError
from pydantic.alias_generators import to_camel
from sqlalchemy.exc import DataError, OperationalError
from sqlalchemy.exc import TimeoutError as PoolTimeoutError
from werkzeug.exceptions import HTTPException, RequestEntityTooLarge

from rollcall.core.error_codes import ErrorCode
from rollcall.core.rate_limits import limiter
from rollcall.core.schemas import ResponseModel

logger = logging.getLogger(__name__)

ErrorParameter = str | int | float | bool

HTTP_ERROR_CODES: dict[int, ErrorCode] = {404: "not_found", 405: "method_not_allowed"}


class ErrorBody(ResponseModel):
    """`message` is technical; the app words the error from `code` and `params`."""

    code: ErrorCode
    message: str
    params: dict[str, ErrorParameter]


class ApiError(Exception):
    """A refusal. Keyword arguments become `params`, with camelCase names."""

    def __init__(
        self, status: int, code: ErrorCode, message: str, **params: ErrorParameter
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.params = {to_camel(name): value for name, value in params.items()}

    def to_response(self) -> Response:
        body = ErrorBody(code=self.code, message=self.message, params=self.params)
        response = Response(body.model_dump_json(), self.status, mimetype="application/json")
        if "retryAfterSeconds" in self.params:
            response.headers["Retry-After"] = str(self.params["retryAfterSeconds"])
        return response


class NotFoundError(ApiError):
    """Also answers for a record that exists but that the viewer may not see."""

    def __init__(self, resource: str, identifier: object) -> None:
        super().__init__(404, "not_found", f"{resource} {identifier} not found", resource=resource)


class InvalidFieldError(ApiError):
    def __init__(self, field: str, message: str) -> None:
        super().__init__(422, "validation_failed", f"{field}: {message}", field=field)


def build_validation_response(error: ValidationError) -> Response:
    first_error = error.errors()[0]
    field = ".".join(str(part) for part in first_error["loc"]) or "body"
    return InvalidFieldError(field, first_error["msg"]).to_response()


def _handle_http_error(error: HTTPException) -> Response:
    status = error.code or 500
    default_code: ErrorCode = "bad_request" if status < 500 else "internal_error"
    code = HTTP_ERROR_CODES.get(status, default_code)
    response = ApiError(status, code, error.description or error.name).to_response()
    response.headers.extend(header for header in error.get_headers() if header[0] == "Allow")
    return response


def _handle_oversized_body(_error: RequestEntityTooLarge) -> Response:
    max_bytes = request.max_content_length or 0
    message = f"The request body exceeds {max_bytes} bytes"
    return ApiError(413, "payload_too_large", message, max_bytes=max_bytes).to_response()


def _handle_rate_limit(error: RateLimitExceeded) -> Response:
    reset_at = limiter.current_limit.reset_at if limiter.current_limit else 0
    return ApiError(
        429,
        "rate_limited",
        f"Rate limit exceeded: {error.description}",
        retry_after_seconds=max(1, math.ceil(reset_at - time.time())),
    ).to_response()


def _handle_database_outage(error: Exception) -> Response:
    logger.error("Database unavailable: %s", error)
    return ApiError(503, "service_unavailable", "The database is unavailable").to_response()


def _handle_unstorable_value(error: DataError) -> Response:
    logger.warning("PostgreSQL refused a value: %s", type(error.orig).__name__)
    return ApiError(422, "validation_failed", "A value is out of range").to_response()


def init_error_handlers(app: Flask) -> None:
    app.register_error_handler(ApiError, ApiError.to_response)
    app.register_error_handler(RateLimitExceeded, _handle_rate_limit)
    app.register_error_handler(RequestEntityTooLarge, _handle_oversized_body)
    app.register_error_handler(HTTPException, _handle_http_error)
    app.register_error_handler(OperationalError, _handle_database_outage)
    app.register_error_handler(PoolTimeoutError, _handle_database_outage)
    app.register_error_handler(DataError, _handle_unstorable_value)
