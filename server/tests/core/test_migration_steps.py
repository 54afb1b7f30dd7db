import psycopg
import pytest
from alembic.script import ScriptDirectory
from flask import Flask
from sqlalchemy import inspect, make_url, text

from rollcall.core.database import db, get_engine, init_database
from rollcall.migrations.runner import get_alembic_config, upgrade_database

ID = "'00000000-0000-4000-8000-000000000001'"
# One row a table, in the columns that the table had when its migration created it.
ROWS = {
    "states": "(id, country, name) VALUES ('US-CA', 'US', 'California')",
    "cities": """(id, country, state_id, name, lat, lng, population)
        VALUES (1, 'US', 'US-CA', 'Los Angeles', 34, -118, 1000)""",
    "users": f"(id, issuer, subject, created_at, handle) VALUES ({ID}, 'a', 'b', now(), 'remy')",
    "parks": f"""(id, name, lat, lng, country, city_id, time_zone, status, created_at)
        VALUES ({ID}, 'Venice', 34, -118, 'US', 1, 'UTC', 'approved', now())""",
    "ride_sessions": f"""(id, user_id, park_id, started_at, ended_at, local_date)
        VALUES ({ID}, {ID}, {ID}, now(), now(), current_date)""",
    "reviews": f"""(id, user_id, park_id, stars, text, created_at, updated_at)
        VALUES ({ID}, {ID}, {ID}, 5, 'Smooth concrete.', now(), now())""",
}


@pytest.fixture
def empty_database(database_url):
    url = make_url(database_url)
    name = f"steps_{url.database}"
    with psycopg.connect(database_url, autocommit=True) as connection:
        connection.execute(f"CREATE DATABASE {name}")
        app = Flask(__name__)
        init_database(app, url.set(database=name).render_as_string(hide_password=False))
        with app.app_context():
            yield
        connection.execute(f"DROP DATABASE {name} WITH (FORCE)")


@pytest.mark.usefixtures("empty_database")
def test_rows_written_between_migrations_survive_the_later_ones():
    revisions = list(ScriptDirectory.from_config(get_alembic_config()).walk_revisions())
    missing_rows = dict(ROWS)

    for revision in reversed(revisions):
        upgrade_database(revision.revision)
        for table in [name for name in missing_rows if inspect(get_engine()).has_table(name)]:
            db.execute(text(f"INSERT INTO {table} {missing_rows.pop(table)}"))
        db.commit()

    row_counts = {table: db.scalar(text(f"SELECT count(*) FROM {table}")) for table in ROWS}
    assert row_counts == dict.fromkeys(ROWS, 1)
