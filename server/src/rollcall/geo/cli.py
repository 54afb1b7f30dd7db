import click
from flask.cli import AppGroup

from rollcall.core.database import db
from rollcall.geo.loading import load_places

commands = AppGroup("geo", help="Manage the states and cities.")


@commands.command("load")
def run_load() -> None:
    """Copy the bundled states and cities into the database. Safe to repeat."""
    inserted_count = load_places()
    db.commit()
    click.echo(f"Inserted {inserted_count:,} states and cities.")
