import pytest
from joserfc.jwk import RSAKey
from sqlalchemy import select, update

from rollcall.accounts.provider import init_provider
from rollcall.core.database import db
from rollcall.models.accounts import User
from tests.accounts.provider import SIGN_IN, create_provider
from tests.factories import NOW
from tests.loopback import serve_on_loopback


@pytest.fixture
def provider(app, settings):
    provider = create_provider()
    with serve_on_loopback(provider) as issuer:
        init_provider(app, settings.model_copy(update={"oidc_issuer": issuer}))
        yield provider
    init_provider(app, settings)


@pytest.fixture
def post_sign_in(anonymous_client, provider):
    return lambda **fields: anonymous_client.post("/auth/session", json={**SIGN_IN, **fields})


def test_provider_route_names_the_authorization_endpoint(anonymous_client, provider):
    assert (
        anonymous_client.get("/auth/provider").json["authorizationEndpoint"].endswith("/authorize")
    )


def test_first_sign_in_gives_a_token_for_a_user_without_a_profile(anonymous_client, post_sign_in):
    headers = {"Authorization": f"Bearer {post_sign_in().json['token']}"}

    assert anonymous_client.get("/me", headers=headers).json["handle"] is None


def test_same_subject_with_a_new_email_is_the_same_user(provider, post_sign_in):
    first_id = post_sign_in().json["user"]["id"]
    provider.claims = {"email": "new@example.test", "email_verified": True}

    assert post_sign_in().json["user"]["id"] == first_id


def test_same_email_with_another_subject_is_another_user(provider, post_sign_in):
    provider.claims = {"email": "same@example.test", "email_verified": True}
    first_id = post_sign_in().json["user"]["id"]
    provider.claims["sub"] = "another-subject"

    assert post_sign_in().json["user"]["id"] != first_id


@pytest.mark.parametrize(("is_verified", "expected"), [(True, "a@example.test"), (False, None)])
def test_email_is_stored_only_when_verified(provider, post_sign_in, is_verified, expected):
    provider.claims = {"email": "a@example.test", "email_verified": is_verified}

    post_sign_in()

    assert db.scalars(select(User.email)).one() == expected


@pytest.mark.parametrize(
    "fields", [{"code": "wrong"}, {"codeVerifier": "w" * 43}, {"nonce": "another-nonce"}]
)
def test_wrong_code_verifier_or_nonce_is_refused(post_sign_in, fields):
    assert post_sign_in(**fields).json["code"] == "sign_in_failed"


@pytest.mark.parametrize("claims", [{"aud": "another-app"}, {"iss": "https://a.test"}, {"exp": 1}])
def test_id_token_with_a_wrong_claim_is_refused(provider, post_sign_in, claims):
    provider.claims = claims

    assert post_sign_in().json["code"] == "sign_in_failed"


def test_id_token_signed_with_another_key_is_refused(provider, post_sign_in):
    provider.signing_key = RSAKey.generate_key()

    assert post_sign_in().json["code"] == "sign_in_failed"


def test_suspended_user_cannot_sign_in(post_sign_in):
    post_sign_in()
    db.execute(update(User).values(suspended_at=NOW))
    db.commit()

    assert post_sign_in().json["code"] == "account_suspended"


def test_unreachable_provider_answers_503(anonymous_client):
    assert anonymous_client.post("/auth/session", json=SIGN_IN).status_code == 503
