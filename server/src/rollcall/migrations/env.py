"""Alembic's entry; it runs in an application context."""

from alembic import context

from rollcall.core.database import get_engine
from rollcall.models.base import load_metadata

with get_engine().connect() as connection:
    context.configure(connection=connection, target_metadata=load_metadata())
    with context.begin_transaction():
        context.run_migrations()
