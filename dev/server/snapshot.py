"""A seeded copy of the database and the file store, which each end-to-end test starts from."""

import shutil
from pathlib import Path
from urllib.parse import urlparse
from urllib.request import url2pathname
from uuid import uuid4

from redis import Redis

from dev.server import templates
from dev.server.seeds import seed_database
from rollcall.core.clock import get_now
from rollcall.core.settings import get_settings


def copy_directory(source: Path, destination: Path) -> None:
    shutil.rmtree(destination, ignore_errors=True)
    shutil.copytree(source, destination)


class Snapshot:
    def __init__(self) -> None:
        settings = get_settings()
        self.is_modified = True
        self.storage = Path(url2pathname(urlparse(settings.storage_url).path))
        self.storage_template = self.storage.with_suffix(".seeded")
        source_hash = templates.hash_files(templates.PACKAGE_DIRECTORY, Path(__file__).parent)
        version = f"{source_hash} {get_now()} {settings.oidc_issuer} {self.get_storage_id()}"
        self.template = templates.get_or_build_template("seeded", version, self.build)

    def get_storage_id(self) -> str:
        """Changes when the stored files are deleted, which makes the seeded database stale."""
        id_file = self.storage.with_suffix(".id")
        if not self.storage_template.exists():
            id_file.write_text(str(uuid4()))
        return id_file.read_text()

    def build(self) -> None:
        templates.restore_empty_database()
        shutil.rmtree(self.storage)
        self.storage.mkdir()
        seed_database()
        copy_directory(self.storage, self.storage_template)
        self.is_modified = False

    def restore(self) -> None:
        if self.is_modified:
            templates.replace_database(self.template)
            copy_directory(self.storage_template, self.storage)
            Redis.from_url(get_settings().redis_url).flushdb()
            self.is_modified = False
