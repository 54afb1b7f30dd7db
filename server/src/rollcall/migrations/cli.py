"""`flask db ...`. Each command imports Alembic itself, which saves an API worker 10 MB."""

import click
from flask.cli import AppGroup

commands = AppGroup("db", help="Migrate the database.")


@commands.command("upgrade")
def run_upgrade() -> None:
    """Apply every pending migration."""
    from rollcall.migrations.runner import upgrade_database

    upgrade_database()


@commands.command("revision")
@click.argument("revision_id")
@click.argument("message")
def create_revision(revision_id: str, message: str) -> None:
    """Write a migration from the difference between the models and the database."""
    from rollcall.migrations.runner import write_revision

    write_revision(revision_id, message)
