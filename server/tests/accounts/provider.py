"""A minimal OpenID Connect provider whose ID token claims a test chooses."""

import time

from flask import Flask, request
from joserfc import jwt
from joserfc.jwk import RSAKey

SIGNING_KEY = RSAKey.generate_key(auto_kid=True)
SIGN_IN = {
    "code": "valid-code",
    "codeVerifier": "v" * 43,
    "nonce": "nonce-of-the-app",
    "redirectUri": "rollcall://sign-in",
}


def create_provider():
    provider = Flask("provider")
    provider.claims = {}
    provider.signing_key = SIGNING_KEY

    @provider.get("/.well-known/openid-configuration")
    def get_metadata():
        issuer = request.host_url.rstrip("/")
        return {
            "issuer": issuer,
            "authorization_endpoint": f"{issuer}/authorize",
            "token_endpoint": f"{issuer}/token",
            "jwks_uri": f"{issuer}/keys",
            "id_token_signing_alg_values_supported": ["RS256"],
        }

    @provider.get("/keys")
    def get_keys():
        return {"keys": [SIGNING_KEY.as_dict(private=False)]}

    @provider.post("/token")
    def issue_token():
        grant = (request.form["code"], request.form["code_verifier"])
        if grant != (SIGN_IN["code"], SIGN_IN["codeVerifier"]):
            return {"error": "invalid_grant"}, 400
        claims = {
            "iss": request.host_url.rstrip("/"),
            "sub": "subject",
            "aud": "rollcall",
            "iat": int(time.time()),
            "exp": int(time.time()) + 600,
            "nonce": SIGN_IN["nonce"],
            **provider.claims,
        }
        header = {"alg": "RS256", "kid": SIGNING_KEY.kid}
        id_token = jwt.encode(header, claims, provider.signing_key)
        return {"access_token": "access", "token_type": "Bearer", "id_token": id_token}

    return provider
