"""Each test breaks one part of a deployment under write load. The API is never restarted."""

from mailbox import Maildir

import requests
from celery import Celery
from sqlalchemy import select, update

from rollcall.core.database import db
from rollcall.models.accounts import User
from rollcall.models.activity import ActivityItem, ActivityType
from rollcall.models.leaderboards import LeaderboardCategory, LeaderboardEntry
from rollcall.models.mail import PendingMail
from rollcall.models.photos import Photo
from rollcall.models.sessions import RideSession
from rollcall.progress.service import recompute_progress
from tests.factories import UserFactory
from tests.reliability.load import create_client
from tests.reliability.processes import wait_until


def list_values(column, *conditions):
    values = sorted(db.scalars(select(column).where(*conditions)))
    db.rollback()
    return values


def assert_writes_are_intact(load):
    """Each acknowledged write is stored exactly once, and stored progress equals a recompute."""
    load.finish()
    user_ids = [user.id for user in load.users]
    is_session_item = ActivityItem.actor_id.in_(user_ids) & (
        ActivityItem.type == ActivityType.SESSION
    )
    session_ids = sorted(load.session_ids)
    assert list_values(RideSession.id, RideSession.user_id.in_(user_ids)) == session_ids
    assert list_values(ActivityItem.session_id, is_session_item) == session_ids
    assert list_values(Photo.id, Photo.owner_id.in_(user_ids)) == sorted(load.photo_ids)

    select_users = select(User.__table__).where(User.id.in_(user_ids)).order_by(User.id)
    stored_users = db.execute(select_users).all()
    for user_id in user_ids:
        recompute_progress(user_id)
    assert db.execute(select_users).all() == stored_users
    db.rollback()


def queue_task(deployment, name):
    """Does what Celery beat does."""
    with Celery(broker=deployment.environment["REDIS_URL"], set_as_current=False) as celery:
        celery.send_task(name)


def queue_leaderboard_recompute(deployment):
    queue_task(deployment, "rollcall.leaderboards.tasks.recompute_leaderboards")


def wait_for_mail(deployment, recipient):
    queue_task(deployment, "rollcall.mail.tasks.send_due_mail")
    mailbox = Maildir(deployment.mail_directory)
    wait_until(lambda: recipient in [message["To"] for message in mailbox], "the mail arrives")
    return [message for message in mailbox if message["To"] == recipient]


def wait_until_ranked(user):
    is_entry = (LeaderboardEntry.user_id == user.id) & (
        LeaderboardEntry.category == LeaderboardCategory.SESSIONS
    )
    wait_until(lambda: list_values(LeaderboardEntry.value, is_entry), "the worker ranks the rider")


def get_health(deployment):
    return requests.get(f"{deployment.api_url}/health", timeout=60)


def test_writes_survive_killed_api_workers(deployment, load):
    for _ in range(2):
        deployment.api.kill_children()
        load.wait_for_writes()

    assert_writes_are_intact(load)


def test_writes_and_queued_tasks_survive_a_killed_celery(deployment, load):
    deployment.worker.stop()
    queue_leaderboard_recompute(deployment)
    load.wait_for_writes()
    deployment.worker.start()

    wait_until_ranked(load.users[0])
    assert load.failures == []
    assert_writes_are_intact(load)


def test_writes_survive_a_postgres_crash(deployment, load):
    deployment.postgres.stop()
    load.wait_for_failures()
    deployment.postgres.start()

    assert_writes_are_intact(load)


def test_worker_resumes_after_a_postgres_crash(deployment, load):
    deployment.postgres.stop()
    deployment.postgres.start()
    queue_leaderboard_recompute(deployment)

    wait_until_ranked(load.users[0])


def test_health_names_a_dead_database(deployment):
    deployment.postgres.stop()

    response = get_health(deployment)

    assert response.status_code == 503
    assert response.json()["params"] == {"database": "down", "redis": "up"}


def test_health_names_a_dead_redis(deployment):
    deployment.redis.stop()

    assert get_health(deployment).json() == {"database": "up", "redis": "down"}


def test_check_ins_work_without_redis(deployment, load):
    deployment.redis.stop()

    assert_writes_are_intact(load)
    assert load.failures == []


def test_browsing_works_without_redis(deployment, rider, park):
    client = create_client(rider)
    deployment.redis.stop()

    paths = ["/me", f"/parks?lat={park.lat}&lng={park.lng}", f"/parks/{park.id}", "/feed"]
    statuses = [client.get(deployment.api_url + path).status_code for path in paths]

    assert statuses == [200] * len(paths)


def test_worker_resumes_after_a_redis_restart(deployment, load):
    deployment.redis.stop()
    load.wait_for_writes()
    deployment.redis.start()
    queue_leaderboard_recompute(deployment)

    wait_until_ranked(load.users[0])


def test_mail_arrives_after_an_smtp_outage(deployment, load):
    client = create_client(UserFactory(email="rider@example.com"))
    deployment.smtp.stop()

    client.delete(f"{deployment.api_url}/me").raise_for_status()
    wait_until(lambda: "Sending mail" in deployment.worker.log_path.read_text(), "delivery fails")
    deployment.smtp.start()
    db.execute(update(PendingMail).values(next_attempt_at=PendingMail.created_at))
    db.commit()

    assert len(wait_for_mail(deployment, "rider@example.com")) == 1
    assert_writes_are_intact(load)


def test_mail_arrives_after_a_redis_outage(deployment):
    client = create_client(UserFactory(email="other@example.com"))
    deployment.redis.stop()

    client.delete(f"{deployment.api_url}/me").raise_for_status()
    deployment.redis.start()

    assert len(wait_for_mail(deployment, "other@example.com")) == 1


def test_uploads_resume_once_storage_is_writable(deployment, load):
    # Root ignores permissions, so a file takes the directory's place.
    moved_directory = deployment.storage_directory.rename(deployment.directory / "moved")
    deployment.storage_directory.touch()
    load.wait_for_failures()
    deployment.storage_directory.unlink()
    moved_directory.rename(deployment.storage_directory)

    assert_writes_are_intact(load)
