from rollcall.accounts import profile, provider, service, tokens
from rollcall.accounts.schemas import (
    AuthResult,
    Me,
    PreferencesRequest,
    ProfileRequest,
    SignInProvider,
    SignInRequest,
)
from rollcall.core.routing import Access, Router
from rollcall.core.viewer import get_viewer

router = Router("accounts")


@router.get("/auth/provider", access=Access.PUBLIC)
def get_sign_in_provider() -> SignInProvider:
    """What the app needs to open the sign-in page."""
    return provider.describe_provider()


@router.post("/auth/session", access=Access.PUBLIC, rate_limit="120/minute")
def sign_in(body: SignInRequest) -> AuthResult:
    """Exchange an authorization code for a token. The first sign-in creates the user."""
    return service.sign_in(provider.exchange_code(body))


@router.delete("/auth/session", access=Access.SIGNED_IN)
def sign_out() -> None:
    """Revoke this device's tokens."""
    service.sign_out(get_viewer().auth_session_id)


@router.post("/auth/refresh", access=Access.SIGNED_IN)
def refresh_token() -> AuthResult:
    """Issue a new 30-day token for the same sign-in."""
    viewer = get_viewer()
    token = tokens.refresh_token(viewer.id, viewer.auth_session_id)
    return AuthResult(token=token, user=service.get_me(viewer.id))


@router.get("/me", access=Access.SIGNED_IN)
def get_me() -> Me:
    return service.get_me(get_viewer().id)


@router.patch("/me", access=Access.SIGNED_IN)
def update_preferences(body: PreferencesRequest) -> Me:
    profile.save_preferences(get_viewer().id, body)
    return service.get_me(get_viewer().id)


@router.post("/profile", access=Access.SIGNED_IN, rate_limit="60/minute")
def save_profile(body: ProfileRequest) -> Me:
    """Create or replace the profile. A taken or reserved handle answers 409 `handle_taken`."""
    profile.save_profile(get_viewer().id, body)
    return service.get_me(get_viewer().id)
