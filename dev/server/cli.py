"""The commands behind `npm run dev`, `dev:token`, `dev:reset` and `parks:import`."""

import os
import sys
from subprocess import run

import click
from flask.cli import AppGroup, ScriptInfo
from pydantic import TypeAdapter, ValidationError
from redis import Redis, RedisError
from sqlalchemy import exists, select, update

from dev.server.databases import DatabaseCluster, get_database_name, require_disposable_database
from dev.server.records import get_or_create_rider
from dev.server.sample_merging import merge_sample_parks
from dev.server.seeds import seed_database
from dev.server.templates import install_schema, restore_empty_database
from rollcall.accounts.schemas import Handle
from rollcall.accounts.tokens import create_token
from rollcall.app import create_app
from rollcall.core.database import db
from rollcall.core.settings import get_settings
from rollcall.models.accounts import User

commands = AppGroup()


@commands.command("prepare")
def prepare_services() -> None:
    """Check PostgreSQL and Redis, then create, migrate and seed the database as needed."""
    check_redis()
    prepare_database(os.environ.get("PARK_IMPORT_FILE"))
    # The issuer holds this computer's address, which `--lan` changes.
    db.execute(update(User).values(issuer=get_settings().oidc_issuer))
    db.commit()


@commands.command("reset")
def reset_database() -> None:
    """Replace the database with a freshly seeded one."""
    restore_empty_database()
    prepare_database(os.environ.get("PARK_IMPORT_FILE"))


@commands.command("token")
@click.argument("handle")
def print_token(handle: str) -> None:
    """Print a bearer token for HANDLE. A new handle becomes a free rider with a profile."""
    try:
        handle = TypeAdapter(Handle).validate_python(handle)
    except ValidationError as error:
        raise click.BadParameter(error.errors()[0]["msg"], param_hint="HANDLE") from error
    prepare_database()
    token = create_token(get_or_create_rider(handle).id)
    db.commit()
    click.echo(token)


@commands.command("import-parks", context_settings={"ignore_unknown_options": True})
@click.argument("arguments", nargs=-1)
def import_parks(arguments: tuple[str, ...]) -> None:
    """Run `flask parks import ARGUMENTS`, after creating and migrating the database."""
    migrate_database()
    run_park_import(*arguments)


def check_redis() -> None:
    try:
        Redis.from_url(get_settings().redis_url, socket_timeout=5).ping()
    except RedisError as error:
        raise click.ClickException(f"Start Redis, or set REDIS_URL ({error})") from error


def migrate_database() -> None:
    database_url = get_settings().database_url
    cluster, name = DatabaseCluster(database_url), get_database_name(database_url)
    if not cluster.has_database(name):
        cluster.create_database(name)
    install_schema()


def prepare_database(park_file: str | None = None) -> None:
    require_disposable_database(get_settings().database_url)
    migrate_database()
    if park_file:
        run_park_import(park_file)
    if not db.scalar(select(exists().where(User.subject == "free"))):
        click.echo("Seeding the database...", err=True)
        seed_database()


def run_park_import(*arguments: str) -> None:
    command = [sys.executable, "-m", "flask", "--app", "rollcall.app", "parks", "import"]
    if exit_status := run([*command, *arguments], check=False).returncode:
        sys.exit(exit_status)
    if merged_count := merge_sample_parks():
        db.commit()
        click.echo(f"Replaced: {merged_count} sample parks, by their real records")


if __name__ == "__main__":
    commands(obj=ScriptInfo(create_app=create_app))
