"""Turns what a rider typed into a tsquery over the `search_vector` of parks and cities.

The SQL function `list_search_words` defines what a word is. src/lib/offline/searchWords.ts
mirrors it for downloaded parks.
"""

from dataclasses import dataclass
from typing import Any

from sqlalchemy import bindparam, cast, select, text
from sqlalchemy.dialects.postgresql import TSQUERY

from rollcall.core.database import fetch_rows

MAX_TERM_COUNT = 8
MIN_CORRECTABLE_LENGTH = 4
# A prefix of at least this many known words matches parks all over the world.
BROAD_PREFIX_WORD_COUNT = 100
# These words describe every park, so they are not indexed and restrict nothing.
GENERIC_WORDS = ("skatepark", "skate", "park")
# No word is a space.
MATCH_NOTHING = "' '"

# Behind a subquery, a parameter's value cannot improve the plan, so PostgreSQL plans only once.
SEARCH_QUERY = select(cast(bindparam("search"), TSQUERY)).scalar_subquery()

SELECT_TERMS = text(f"""
    SELECT term, completions.word_count,
        CASE WHEN completions.word_count = 0 AND length(term) >= {MIN_CORRECTABLE_LENGTH} THEN
            ARRAY(SELECT word FROM park_words WHERE variants && list_word_variants(term))
        END AS corrections
    FROM unnest(CAST((SELECT list_search_words(:text)) AS text[]))
        WITH ORDINALITY AS terms(term, rank),
    LATERAL (
        SELECT count(*) AS word_count FROM (
            SELECT FROM park_words WHERE word >= term AND word < term || chr(1114111)
            ORDER BY word LIMIT {BROAD_PREFIX_WORD_COUNT}
        ) AS words
    ) AS completions
    WHERE rank <= {MAX_TERM_COUNT}
    ORDER BY rank
""")


@dataclass(frozen=True)
class Search:
    """`query` is the value of the `search` parameter; `is_broad` says that it matches widely."""

    query: str
    is_broad: bool = False


def resolve_search(typed_text: str | None, *, corrects_typos: bool = True) -> Search | None:
    """Return the search for `typed_text`, or None if it restricts nothing.

    Every term must begin a word. A term that begins no word of any park stands for the words
    one typo away from it.
    """
    if not typed_text:
        return None
    rows = fetch_rows(SELECT_TERMS, {"text": typed_text})
    if not rows:
        return Search(MATCH_NOTHING)
    terms = [row for index, row in enumerate(rows) if not _is_generic(row["term"], index)]
    if not terms:
        return None
    return Search(
        query=" & ".join(_build_alternatives(term, corrects_typos) for term in terms),
        is_broad=len(terms) == 1 and terms[0]["word_count"] == BROAD_PREFIX_WORD_COUNT,
    )


def _is_generic(term: str, index: int) -> bool:
    """After the first term, a generic word also counts while it is still being typed."""
    return any(word == term or (index > 0 and word.startswith(term)) for word in GENERIC_WORDS)


def _build_alternatives(term: dict[str, Any], corrects_typos: bool) -> str:
    corrections = sorted(term["corrections"] or []) if corrects_typos else []
    alternatives = [_quote(term["term"]) + ":*", *map(_quote, corrections)]
    return f"({' | '.join(alternatives)})"


def _quote(word: str) -> str:
    """Words hold no apostrophe, so the backslash is the only character to escape."""
    return "'" + word.replace("\\", "\\\\") + "'"
