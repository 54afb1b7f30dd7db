"""The OpenID Connect provider: discovery and the authorization code exchange."""

from dataclasses import dataclass
from typing import Any

from authlib.common.errors import AuthlibBaseError
from authlib.integrations.flask_client import OAuth
from flask import Flask, current_app
from joserfc.errors import JoseError
from requests import RequestException

from rollcall.accounts.schemas import SignInProvider, SignInRequest
from rollcall.core.errors import ApiError
from rollcall.core.settings import Settings, get_settings

PROVIDER_TIMEOUT_SECONDS = 10
SCOPES = ["openid", "email"]


@dataclass(frozen=True)
class Identity:
    issuer: str
    subject: str
    verified_email: str | None


class ProviderUnavailableError(ApiError):
    def __init__(self, error: RequestException) -> None:
        message = f"The sign-in provider did not answer: {type(error).__name__}"
        super().__init__(503, "provider_unavailable", message)


def init_provider(app: Flask, settings: Settings) -> None:
    secret = settings.oidc_client_secret
    app.extensions["oidc_client"] = OAuth(app).register(  # type: ignore[no-untyped-call]
        "provider",
        client_id=settings.oidc_client_id,
        client_secret=secret.get_secret_value() if secret else None,
        server_metadata_url=f"{settings.oidc_issuer.rstrip('/')}/.well-known/openid-configuration",
        client_kwargs={"default_timeout": PROVIDER_TIMEOUT_SECONDS},
    )


def _get_client() -> Any:
    return current_app.extensions["oidc_client"]


def describe_provider() -> SignInProvider:
    try:
        metadata = _get_client().load_server_metadata()
    except RequestException as error:
        raise ProviderUnavailableError(error) from error
    return SignInProvider(
        authorization_endpoint=metadata["authorization_endpoint"],
        client_id=get_settings().oidc_client_id,
        scopes=SCOPES,
    )


def exchange_code(sign_in: SignInRequest) -> Identity:
    client = _get_client()
    try:
        token = client.fetch_access_token(
            code=sign_in.code,
            redirect_uri=sign_in.redirect_uri,
            code_verifier=sign_in.code_verifier,
        )
        claims = client.parse_id_token(token, nonce=sign_in.nonce)
    except RequestException as error:
        raise ProviderUnavailableError(error) from error
    except (AuthlibBaseError, JoseError) as error:
        raise ApiError(400, "sign_in_failed", f"The code exchange failed: {error}") from error
    if claims is None:
        raise ApiError(400, "sign_in_failed", "The provider returned no ID token")

    is_email_verified = claims.get("email_verified") is True
    return Identity(
        issuer=claims["iss"],
        subject=claims["sub"],
        verified_email=claims.get("email") if is_email_verified else None,
    )
