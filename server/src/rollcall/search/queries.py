"""The tsquery of a Search, over the `search_vector` of parks and cities.

The SQL functions `list_search_words` and `build_search_query` define words and typo correction.
"""

from typing import Any

from sqlalchemy import (
    ARRAY,
    ColumnElement,
    ScalarSelect,
    Text,
    bindparam,
    cast,
    false,
    func,
    select,
)
from sqlalchemy.dialects.postgresql import TSQUERY

from rollcall.core.sql import build_constant
from rollcall.search.terms import Search

_TERMS, _STORED_NAMES = (bindparam(name, type_=ARRAY(Text)) for name in Search._fields)
_terms = func.unnest(_TERMS, _STORED_NAMES).table_valued("text", "stored_names").render_derived()


def _select_tsquery(corrects_typos: ColumnElement[bool]) -> ScalarSelect[Any]:
    """A subquery runs once, not per row. It is null when no term holds a word."""
    typed_query = func.build_search_query(_terms.c.text, corrects_typos)
    alternatives = func.concat_ws(build_constant("|"), typed_query, _terms.c.stored_names)
    clause = func.format(build_constant("(%s)"), alternatives)
    query = cast(func.string_agg(clause, build_constant("&")), TSQUERY)
    return select(query).where(alternatives != build_constant("")).scalar_subquery()


SEARCH_QUERY = _select_tsquery(_terms.c.stored_names.is_(None))
UNCORRECTED_SEARCH_QUERY = _select_tsquery(false())
PREFIX_QUERY = select(func.build_prefix_query(_terms.c.text)).scalar_subquery()
