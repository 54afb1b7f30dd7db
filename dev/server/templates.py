"""Template databases, which keep the result of slow set-up until one of its inputs changes."""

import hashlib
from collections.abc import Callable
from pathlib import Path

from flask import current_app
from sqlalchemy import select

import rollcall
from dev.server.databases import DatabaseCluster, get_database_name, require_disposable_database
from rollcall.core.database import db
from rollcall.core.settings import get_settings
from rollcall.geo.loading import load_places
from rollcall.migrations.runner import upgrade_database
from rollcall.models.geo import City

PACKAGE_DIRECTORY = Path(rollcall.__file__).parent


def hash_files(*directories: Path) -> str:
    digest = hashlib.sha256()
    for directory in directories:
        for path in sorted(directory.rglob("*.*")):
            if path.suffix != ".pyc":
                digest.update(path.read_bytes())
    return digest.hexdigest()


def get_schema_version() -> str:
    return hash_files(PACKAGE_DIRECTORY / "migrations", PACKAGE_DIRECTORY / "geo" / "data")


def install_schema() -> None:
    """Migrate the configured database and load its states and cities."""
    upgrade_database()
    if not db.scalar(select(City.id).limit(1)):
        load_places()
    db.commit()


def close_connections() -> None:
    db.close()
    for name in ("read_engine", "write_engine"):
        current_app.extensions[name].dispose()


def replace_database(template: str) -> None:
    """Replace the configured database with a copy of `template`."""
    database_url = get_settings().database_url
    require_disposable_database(database_url)
    cluster, name = DatabaseCluster(database_url), get_database_name(database_url)
    close_connections()
    cluster.drop_database(name)
    cluster.create_database(name, template)


def get_or_build_template(suffix: str, version: str, build: Callable[[], None]) -> str:
    """Return a template's name. If its version differs, `build` fills the configured database."""
    database_url = get_settings().database_url
    cluster, name = DatabaseCluster(database_url), get_database_name(database_url)
    template = f"{name}_{suffix}"
    if cluster.get_comment(template) != version:
        build()
        close_connections()
        cluster.drop_database(template)
        cluster.create_database(template, name)
        cluster.set_comment(template, version)
    return template


def restore_empty_database() -> None:
    """Replace the configured database with one that holds only the schema, states and cities."""

    def build() -> None:
        replace_database("template0")
        install_schema()

    replace_database(get_or_build_template("empty", get_schema_version(), build))
