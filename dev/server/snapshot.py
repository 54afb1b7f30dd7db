"""A seeded copy of the database and the file store, which each end-to-end test starts from."""

import hashlib
import shutil
from pathlib import Path
from urllib.parse import urlparse
from urllib.request import url2pathname

from flask import current_app
from redis import Redis

import rollcall
from dev.server.databases import DatabaseCluster, get_database_name, require_disposable_database
from dev.server.seeds import seed_database
from rollcall.core.database import db
from rollcall.core.settings import Settings
from rollcall.migrations.cli import upgrade_database


def hash_sources(*directories: Path) -> str:
    digest = hashlib.sha256()
    for directory in directories:
        for path in sorted(directory.rglob("*.py")):
            digest.update(path.read_bytes())
    return digest.hexdigest()


def copy_directory(source: Path, destination: Path) -> None:
    shutil.rmtree(destination, ignore_errors=True)
    shutil.copytree(source, destination)


def close_connections() -> None:
    db.close()
    for name in ("read_engine", "write_engine"):
        current_app.extensions[name].dispose()


class Snapshot:
    def __init__(self, settings: Settings) -> None:
        require_disposable_database(settings.database_url)
        self.settings = settings
        self.cluster = DatabaseCluster(settings.database_url)
        self.database = get_database_name(settings.database_url)
        self.template = f"{self.database}_template"
        self.storage = Path(url2pathname(urlparse(settings.storage_url).path))
        self.storage_template = self.storage.with_suffix(".template")

    def build_if_stale(self, start_time: str) -> None:
        """Seeding takes seconds, so the copy is kept until one of its inputs changes."""
        source_hash = hash_sources(Path(rollcall.__file__).parent, Path(__file__).parent)
        version = f"{source_hash} {start_time} {self.settings.oidc_issuer}"
        if self.cluster.get_comment(self.template) == version and self.storage_template.exists():
            return
        self.cluster.drop_database(self.template)
        self.cluster.drop_database(self.database)
        self.cluster.create_database(self.database)
        shutil.rmtree(self.storage)
        self.storage.mkdir()
        upgrade_database()
        seed_database()
        close_connections()
        copy_directory(self.storage, self.storage_template)
        self.cluster.create_database(self.template, template=self.database)
        self.cluster.set_comment(self.template, version)

    def restore(self) -> None:
        close_connections()
        self.cluster.drop_database(self.database)
        self.cluster.create_database(self.database, template=self.template)
        copy_directory(self.storage_template, self.storage)
        Redis.from_url(self.settings.redis_url).flushdb()
