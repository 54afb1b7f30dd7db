"""Turns what a rider typed into search terms. src/lib/offline/parks/searchTerms.ts mirrors it."""

import json
import re
import unicodedata
from collections.abc import Iterator, Sequence
from importlib.resources import files
from typing import NamedTuple

# These words describe every park, so they are not indexed and restrict nothing.
GENERIC_WORDS = ("skatepark", "skate", "park")
# "Skatepark de Lyon" must find "Lyon Skatepark".
CONNECTING_WORDS = ("da", "de", "del", "di", "do", "du", "in", "of", "the")
# Spaces, and the ASCII punctuation that `list_search_words` does not keep.
SEPARATORS = re.compile(r"[\s!-$&(-/:-@]+")
MAX_WORD_COUNT = 8
# The longest prefix that `build_prefix_vector` indexes.
MAX_PREFIX_LENGTH = 2


class Search(NamedTuple):
    """The fields are the parameters of `search.queries`. Every term must match."""

    terms: list[str]
    # For each term that is an alias, a tsquery of the stored names that it stands for.
    stored_names: list[str | None]

    @property
    def is_short_prefix(self) -> bool:
        """True when every match also matches PREFIX_QUERY."""
        return self.stored_names == [None] and len(self.terms[0]) <= MAX_PREFIX_LENGTH


def parse_search(typed_text: str | None) -> Search | None:
    """Return None if `typed_text` restricts nothing."""
    if not typed_text:
        return None
    if SEPARATORS.fullmatch(typed_text):
        return Search([typed_text], [None])
    terms = dict(_iterate_terms(_list_words(typed_text)))
    return Search(list(terms), list(terms.values())) if terms else None


def _fold_word(word: str) -> str:
    letters = unicodedata.normalize("NFKD", word.lower())
    return "".join(letter for letter in letters if not unicodedata.combining(letter))


def _list_words(text: str) -> list[str]:
    """What follows a comma, as in "Portland, OR", is a state or country, which is not indexed."""
    name = text.lstrip(", ").partition(",")[0]
    words = [word for word in SEPARATORS.split(name) if word][:MAX_WORD_COUNT]
    return [word for index, word in enumerate(words) if not _is_ignored(words, index)]


def _is_ignored(words: Sequence[str], index: int) -> bool:
    """A word may still be being typed: "de" may become "Denver", and a later "ska" "skate"."""
    word = _fold_word(words[index])
    if word in CONNECTING_WORDS:
        return index < len(words) - 1
    if index == 0:
        return word in GENERIC_WORDS
    return any(generic_word.startswith(word) for generic_word in GENERIC_WORDS)


def _iterate_terms(words: Sequence[str]) -> Iterator[tuple[str, str | None]]:
    """Yield each alias, longest first, with its stored names, and each other word with None."""
    while words:
        for length in range(len(words), 0, -1):
            stored_names = STORED_NAMES_BY_ALIAS.get(tuple(map(_fold_word, words[:length])))
            if stored_names:
                break
        yield " ".join(words[:length]), stored_names
        words = words[length:]


def _load_aliases() -> dict[tuple[str, ...], str]:
    """aliases.json lists what riders type for a stored name, which is folded and in lower case."""
    content = files(__package__).joinpath("aliases.json").read_text("utf-8")
    queries: dict[tuple[str, ...], list[str]] = {}
    for stored_name, aliases in json.loads(content).items():
        for alias in aliases:
            key = tuple(map(_fold_word, _list_words(alias)))
            queries.setdefault(key, []).append(stored_name.replace(" ", "&"))
    return {key: "|".join(alternatives) for key, alternatives in queries.items()}


STORED_NAMES_BY_ALIAS = _load_aliases()
