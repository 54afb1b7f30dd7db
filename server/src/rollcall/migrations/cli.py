"""`flask db ...`: Alembic's commands on the configured database."""

import click
from alembic import command
from alembic.config import Config
from flask.cli import AppGroup

commands = AppGroup("db", help="Migrate the database.")


def get_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "rollcall:migrations")
    return config


def upgrade_database(revision: str = "head") -> None:
    command.upgrade(get_alembic_config(), revision)


@commands.command("upgrade")
def run_upgrade() -> None:
    """Apply every pending migration."""
    upgrade_database()


@commands.command("revision")
@click.argument("revision_id")
@click.argument("message")
def create_revision(revision_id: str, message: str) -> None:
    """Write a migration from the difference between the models and the database."""
    command.revision(get_alembic_config(), message, autogenerate=True, rev_id=revision_id)
