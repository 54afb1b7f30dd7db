"""Build search queries in SQL, and index short searches, filtered pins and city names."""

import sqlalchemy as sa
from alembic import op

revision = "0014"
down_revision = "0013"

# Each of the first 8 terms must begin a word. With `corrects_typos`, a term of 4 or more letters
# that begins no word of any park also matches the words one typo away from it.
CREATE_BUILD_SEARCH_QUERY = """
    CREATE FUNCTION build_search_query(value text, corrects_typos boolean) RETURNS tsquery
    LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
    DECLARE
        term text;
        alternatives text[];
        clauses text[];
    BEGIN
        FOREACH term IN ARRAY (list_search_words(value))[1:8] LOOP
            alternatives := ARRAY[quote_lexeme(term) || ':*'];
            IF corrects_typos AND length(term) >= 4 AND (
                SELECT starts_with(min(word), term) FROM park_words WHERE word >= term
            ) IS NOT TRUE THEN
                alternatives := alternatives || ARRAY(
                    SELECT quote_lexeme(word) FROM park_words
                    WHERE variants && list_word_variants(term)
                );
            END IF;
            clauses := clauses || ('(' || array_to_string(alternatives, ' | ') || ')');
        END LOOP;
        RETURN array_to_string(clauses, ' & ')::tsquery;
    END $$
"""

CREATE_QUOTE_LEXEME = """
    CREATE FUNCTION quote_lexeme(word text) RETURNS text
    LANGUAGE sql STABLE STRICT PARALLEL SAFE
    RETURN array_to_tsvector(ARRAY[word])::text
"""

# A GiST index matches whole lexemes only, so each prefix of up to 2 letters becomes a lexeme.
CREATE_PREFIX_FUNCTIONS = """
    CREATE FUNCTION build_prefix_vector(words tsvector) RETURNS tsvector
    LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
    DECLARE
        word text;
        prefixes text[] := '{}';
    BEGIN
        FOREACH word IN ARRAY tsvector_to_array(words) LOOP
            prefixes := prefixes || ARRAY[left(word, 1), left(word, 2)];
        END LOOP;
        RETURN array_to_tsvector(prefixes);
    END $$;

    CREATE FUNCTION build_prefix_query(value text) RETURNS tsquery
    LANGUAGE plpgsql STABLE PARALLEL SAFE AS $$
    BEGIN
        RETURN quote_lexeme(left((list_search_words(value))[1], 2))::tsquery;
    END $$
"""

REPLACE_INDEXES = """
    CREATE INDEX ix_parks_nearest_prefix ON parks
    USING gist (position, build_prefix_vector(search_vector))
    WHERE status = 'approved';

    DROP INDEX ix_parks_box;
    CREATE INDEX ix_parks_box ON parks (lat, lng)
    INCLUDE (id, country, state_id, surface, features, admission, kid_friendly, indoor, lit)
    WHERE status = 'approved';

    DROP INDEX ix_parks_revision;

    CREATE EXTENSION IF NOT EXISTS btree_gin;
    DROP INDEX ix_cities_search_vector;
    CREATE INDEX ix_cities_search ON cities
    USING gin (search_vector, country) WITH (fastupdate = off)
"""


def upgrade() -> None:
    op.execute(CREATE_QUOTE_LEXEME)
    op.execute(CREATE_BUILD_SEARCH_QUERY)
    op.execute(CREATE_PREFIX_FUNCTIONS)
    op.execute(REPLACE_INDEXES)
    sort_name = sa.Computed("fold_text(name)", persisted=True)
    op.add_column(
        "states", sa.Column("sort_name", sa.Text(collation="C"), sort_name, nullable=False)
    )
