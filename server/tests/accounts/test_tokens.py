from datetime import timedelta

from sqlalchemy import func, select

from rollcall.accounts.tasks import delete_expired_auth_sessions
from rollcall.core.database import db
from rollcall.models.accounts import AuthSession
from tests.factories import NOW, UserFactory, grant_pro


def test_token_expires_after_30_days(client, clock):
    clock.shift(timedelta(days=30, seconds=1))

    assert client.get("/me").status_code == 401


def test_refreshed_token_outlives_the_first_and_the_cleanup(client, clock):
    clock.shift(timedelta(days=20))
    token = client.post("/auth/refresh").json["token"]
    clock.shift(timedelta(days=20))

    delete_expired_auth_sessions()

    assert client.get("/me", headers={"Authorization": f"Bearer {token}"}).status_code == 200


def test_cleanup_deletes_an_expired_sign_in(client, clock):
    clock.shift(timedelta(days=31))

    delete_expired_auth_sessions()

    assert db.scalar(select(func.count()).select_from(AuthSession)) == 0


def test_sign_out_revokes_the_token(client):
    client.delete("/auth/session")

    assert client.get("/me").status_code == 401


def test_sign_out_keeps_another_device_signed_in(client, sign_in, rider):
    other_device = sign_in(rider)

    client.delete("/auth/session")

    assert other_device.get("/me").status_code == 200


def test_suspension_revokes_the_token(client, rider):
    rider.suspended_at = NOW
    db.commit()

    assert client.get("/me").status_code == 401


def test_user_without_a_profile_is_sent_to_profile_setup(sign_in):
    assert sign_in(UserFactory(handle=None)).get("/sessions").json["code"] == "profile_required"


def test_pro_lapses_with_no_job_running(client, rider, clock):
    grant_pro(rider, ends_at=NOW + timedelta(hours=1))
    was_pro = client.get("/me").json["isPro"]

    clock.shift(timedelta(hours=1))

    assert (was_pro, client.get("/me").json["isPro"]) == (True, False)
