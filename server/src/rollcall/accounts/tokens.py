"""Bearer tokens: JWTs that name a user and an AuthSession."""

from datetime import timedelta
from functools import lru_cache
from uuid import UUID

import jwt
from pydantic import SecretStr
from sqlalchemy import update

from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.core.errors import ApiError
from rollcall.core.settings import get_settings
from rollcall.models.accounts import AuthSession

TOKEN_LIFETIME = timedelta(days=30)
ALGORITHM = "HS256"
VERIFIED_TOKEN_CACHE_SIZE = 4096


class UnauthorizedError(ApiError):
    def __init__(self, message: str) -> None:
        super().__init__(401, "unauthorized", message)


def create_token(user_id: UUID) -> str:
    """Start an AuthSession for `user_id` and return its first token."""
    auth_session = AuthSession(user_id=user_id, expires_at=get_now() + TOKEN_LIFETIME)
    db.add(auth_session)
    db.flush()
    return encode_token(user_id, auth_session.id)


def refresh_token(user_id: UUID, auth_session_id: UUID) -> str:
    db.execute(
        update(AuthSession)
        .where(AuthSession.id == auth_session_id)
        .values(expires_at=get_now() + TOKEN_LIFETIME)
    )
    return encode_token(user_id, auth_session_id)


def _load_key(secret_key: SecretStr) -> jwt.Key:
    return jwt.Key.load(secret_key.get_secret_value(), ALGORITHM)


def encode_token(user_id: UUID, auth_session_id: UUID) -> str:
    now = get_now()
    claims = {
        "sub": str(user_id),
        "sid": str(auth_session_id),
        "iat": now,
        "exp": now + TOKEN_LIFETIME,
    }
    return jwt.encode(claims, _load_key(get_settings().secret_key), ALGORITHM)


def decode_auth_session_id(token: str) -> UUID:
    auth_session_id, expires_at = _verify_signature(token, get_settings().secret_key)
    if expires_at <= get_now().timestamp():
        raise UnauthorizedError("The token has expired")
    return auth_session_id


@lru_cache(VERIFIED_TOKEN_CACHE_SIZE)
def _verify_signature(token: str, secret_key: SecretStr) -> tuple[UUID, int]:
    """Return the claims `sid` and `exp`. The result is cached, so no check here reads the clock."""
    try:
        claims = jwt.decode(
            token,
            _load_key(secret_key),
            [ALGORITHM],
            options={"require": ["exp", "sid"], "verify_exp": False, "verify_iat": False},
        )
    except jwt.InvalidTokenError as error:
        raise UnauthorizedError(f"Invalid token: {error}") from error
    return UUID(claims["sid"]), claims["exp"]
