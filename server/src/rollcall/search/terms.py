"""Turns what a rider typed into a tsquery over the `search_vector` of parks and cities.

The SQL functions `list_search_words` and `build_search_query` define words and typo correction.
src/lib/offline/parks/search.ts mirrors them for downloaded parks.
"""

import re
import unicodedata

from sqlalchemy import Text, bindparam, false, func, select, true

# These words describe every park, so they are not indexed and restrict nothing.
GENERIC_WORDS = ("skatepark", "skate", "park")
# Spaces, and the ASCII punctuation that `list_search_words` does not keep.
SEPARATORS = re.compile(r"[\s!-$&(-/:-@]+")
# The longest prefix that `build_prefix_vector` indexes.
MAX_PREFIX_LENGTH = 2

# Each takes the result of `remove_generic_words` as `search`. A subquery runs once, not per row.
_SEARCH = bindparam("search", type_=Text())
SEARCH_QUERY = select(func.build_search_query(_SEARCH, true())).scalar_subquery()
UNCORRECTED_SEARCH_QUERY = select(func.build_search_query(_SEARCH, false())).scalar_subquery()
PREFIX_QUERY = select(func.build_prefix_query(_SEARCH)).scalar_subquery()


def remove_generic_words(typed_text: str | None) -> str | None:
    """Return the rest of `typed_text`, or None if it restricts nothing."""
    words = [word for word in SEPARATORS.split(typed_text or "") if word]
    if not words:
        return typed_text or None
    terms = [word for index, word in enumerate(words) if not _is_generic(word, index)]
    return " ".join(terms) or None


def _is_generic(word: str, index: int) -> bool:
    """After the first word, a generic word also counts while it is still being typed."""
    letters = unicodedata.normalize("NFKD", word.lower())
    folded = "".join(letter for letter in letters if not unicodedata.combining(letter))
    if index == 0:
        return folded in GENERIC_WORDS
    return any(generic_word.startswith(folded) for generic_word in GENERIC_WORDS)
