from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext

from rollcall.core.database import db
from rollcall.models.base import load_metadata


def test_migrations_match_the_models():
    context = MigrationContext.configure(db.connection())

    assert compare_metadata(context, load_metadata()) == []
