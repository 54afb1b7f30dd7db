import click
from flask.cli import AppGroup

from rollcall.core.database import db
from rollcall.packs.building import build_pack, list_stale_countries

commands = AppGroup("packs", help="Manage the offline packs.")


@commands.command("build")
@click.argument("countries", nargs=-1, type=str.upper)
def run_build(countries: tuple[str, ...]) -> None:
    """Build the stale packs of COUNTRIES (default: all) now, without the worker."""
    for country in list_stale_countries():
        if not countries or country in countries:
            build_pack(country)
            db.commit()
            click.echo(f"Built {country}")
