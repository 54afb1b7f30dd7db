"""Sample data. Each `stepNN_*` module has a `seed` function; they run in the order of names."""

from importlib import import_module
from pkgutil import iter_modules

from dev.server.databases import require_disposable_database
from rollcall.core.database import db
from rollcall.core.settings import get_settings


def seed_database() -> None:
    require_disposable_database(get_settings().database_url)
    for name in sorted(module.name for module in iter_modules(__path__)):
        if name.startswith("step"):
            import_module(f"{__name__}.{name}").seed()
            db.commit()
