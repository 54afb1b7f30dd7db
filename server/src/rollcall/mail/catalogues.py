"""The text of each message, in one file a language. All but English are machine-translated."""

import tomllib
from functools import cache
from importlib.resources import files
from typing import Any, Literal

from rollcall.models.accounts import Language

MessageName = Literal[
    "park_approved",
    "park_rejected",
    "park_duplicate",
    "review_hidden",
    "photo_hidden",
    "condition_hidden",
    "account_deleted",
]


@cache
def load_catalogue(language: Language) -> dict[str, Any]:
    """A `tagline`, and a table with a `subject` and `paragraphs` for each MessageName."""
    return tomllib.loads(files(__package__).joinpath(f"locales/{language}.toml").read_text("utf-8"))
