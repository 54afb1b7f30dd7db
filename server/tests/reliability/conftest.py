"""Points the factories and `db` at a deployment of the tests' own, on the real clock."""

from pathlib import Path
from tempfile import TemporaryDirectory

import pytest
from flask import Flask
from pydantic import SecretStr

from rollcall.core.database import db, get_engine, init_database
from rollcall.migrations.runner import upgrade_database
from tests.reliability.deployment import SECRET_KEY, Deployment
from tests.reliability.load import WriteLoad


@pytest.fixture(scope="module")
def deployment():
    with TemporaryDirectory(prefix="rollcall-") as directory:
        # PostgreSQL may run as another user, who has to reach its data directory.
        Path(directory).chmod(0o755)
        deployment = Deployment(Path(directory))
        try:
            deployment.postgres.start()
            yield deployment
        finally:
            deployment.stop()


@pytest.fixture(autouse=True)
def app_context(deployment, settings):
    app = Flask(__name__)
    app.config["SETTINGS"] = settings.model_copy(update={"secret_key": SecretStr(SECRET_KEY)})
    init_database(app, deployment.postgres.url)
    deployment.start_stopped_servers()
    with app.app_context():
        upgrade_database()
        yield
        db.close()
        get_engine().dispose()


@pytest.fixture(autouse=True)
def clock():
    """Other processes cannot share a frozen clock."""


@pytest.fixture
def load(deployment, park):
    with WriteLoad(deployment.api_url, park) as load:
        load.wait_for_writes()
        yield load
