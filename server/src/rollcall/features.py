"""Finds the modules that feature packages provide by name: `routes`, `tasks` and `cli`."""

from importlib import import_module
from importlib.util import find_spec
from pkgutil import iter_modules
from types import ModuleType

import rollcall


def import_feature_modules(module_name: str) -> list[ModuleType]:
    packages = [module.name for module in iter_modules(rollcall.__path__) if module.ispkg]
    names = [f"rollcall.{package}.{module_name}" for package in packages]
    return [import_module(name) for name in names if find_spec(name)]
