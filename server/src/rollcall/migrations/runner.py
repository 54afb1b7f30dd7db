"""Alembic's commands on the configured database."""

from alembic import command
from alembic.config import Config


def get_alembic_config() -> Config:
    config = Config()
    config.set_main_option("script_location", "rollcall:migrations")
    return config


def upgrade_database(revision: str = "head") -> None:
    command.upgrade(get_alembic_config(), revision)


def write_revision(revision_id: str, message: str) -> None:
    command.revision(get_alembic_config(), message, autogenerate=True, rev_id=revision_id)
