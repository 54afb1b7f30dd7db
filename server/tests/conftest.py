"""Fixtures for every test: a migrated PostgreSQL database, a fixed clock and API clients."""

import os

import psycopg
import pytest
import time_machine
from flask.testing import FlaskClient
from hypothesis import settings as hypothesis_settings
from psycopg import sql
from sqlalchemy import make_url, text

from rollcall.accounts.tokens import create_token
from rollcall.app import create_app
from rollcall.core.database import db
from rollcall.core.rate_limits import limiter
from rollcall.core.settings import Settings
from rollcall.geo.loading import load_places
from rollcall.migrations.runner import upgrade_database
from rollcall.models.base import load_metadata
from tests.factories import NOW, ParkFactory, UserFactory

pytest_plugins = ["tests.mailbox"]

hypothesis_settings.register_profile("seeded", derandomize=True, deadline=None, database=None)
hypothesis_settings.load_profile("seeded")


class IsolatedClient(FlaskClient):
    """Gives each request its own application context, and so its own database session."""

    def open(self, *args, **kwargs):
        with self.application.app_context():
            return super().open(*args, **kwargs)


@pytest.fixture(scope="session")
def database_url():
    """A new, empty database beside the one that TEST_DATABASE_URL names."""
    base_url = make_url(os.environ.get("TEST_DATABASE_URL", "postgresql:///rollcall_test"))
    base_url = base_url.set(drivername="postgresql")
    name = f"rollcall_pytest_{os.getpid()}_test"
    maintenance_url = base_url.set(database="postgres").render_as_string(hide_password=False)
    with psycopg.connect(maintenance_url, autocommit=True) as connection:
        database = sql.Identifier(name)
        connection.execute(sql.SQL("DROP DATABASE IF EXISTS {}").format(database))
        connection.execute(sql.SQL("CREATE DATABASE {}").format(database))
        connection.execute(
            sql.SQL("ALTER DATABASE {} SET synchronous_commit = off").format(database)
        )
        yield base_url.set(database=name).render_as_string(hide_password=False)
        connection.execute(sql.SQL("DROP DATABASE {} WITH (FORCE)").format(database))


@pytest.fixture(scope="session")
def settings(database_url, tmp_path_factory):
    return Settings(
        database_url=database_url,
        redis_url=os.environ.get("TEST_REDIS_URL", "redis://127.0.0.1:6379/1"),
        secret_key="a-secret-key-for-tests-that-is-long-enough",
        oidc_issuer="http://127.0.0.1:1",
        oidc_client_id="rollcall",
        storage_url=tmp_path_factory.mktemp("storage").as_uri(),
        smtp_host="127.0.0.1",
        smtp_port=1,
        smtp_use_tls=False,
    )


@pytest.fixture(scope="session")
def app(settings):
    app = create_app(settings)
    app.config["PROPAGATE_EXCEPTIONS"] = True
    app.test_client_class = IsolatedClient
    app.extensions["celery"].conf.task_always_eager = True
    with app.app_context():
        upgrade_database()
    return app


@pytest.fixture(autouse=True)
def app_context(app):
    """Lets a test use `db`, and empties the tables afterwards. States and cities stay."""
    app.extensions["celery"].set_current()
    with app.app_context():
        yield
        db.rollback()
        tables = reversed(load_metadata().sorted_tables)
        names = [table.name for table in tables if table.name not in ("states", "cities")]
        db.execute(text("; ".join(f"DELETE FROM {name}" for name in names)))
        db.commit()
        limiter.reset()


@pytest.fixture(autouse=True)
def clock():
    """Stands still at NOW; a test moves it with `clock.shift(...)` or `clock.move_to(...)`."""
    with time_machine.travel(NOW, tick=False) as traveller:
        yield traveller


@pytest.fixture
def anonymous_client(app):
    return app.test_client()


@pytest.fixture
def sign_in(app):
    """`sign_in(user)` returns a client whose requests carry that user's token."""

    def create_client(user):
        client = app.test_client()
        client.token = create_token(user.id)
        db.commit()
        client.environ_base["HTTP_AUTHORIZATION"] = f"Bearer {client.token}"
        return client

    return create_client


@pytest.fixture
def rider():
    return UserFactory()


@pytest.fixture
def client(sign_in, rider):
    return sign_in(rider)


@pytest.fixture
def moderator_client(sign_in):
    return sign_in(UserFactory(is_moderator=True))


@pytest.fixture
def park():
    return ParkFactory()


@pytest.fixture(scope="session")
def geo_data(app):
    """The real states and cities of a few countries."""
    with app.app_context():
        load_places({"US", "MX", "ES", "GB"})
        db.commit()
