"""Add states, cities and the functions that make names searchable."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0002"
down_revision = "0001"

# Apostrophes vanish and other punctuation separates words. %, _ and \ are words of their own, and
# so is each character of the scripts that are written without spaces.
CREATE_LIST_SEARCH_WORDS = r"""
    CREATE FUNCTION list_search_words(value text) RETURNS text[]
    LANGUAGE sql IMMUTABLE PARALLEL SAFE
    RETURN array_remove(string_to_array(
        regexp_replace(
            regexp_replace(
                translate(fold_text(normalize(value, NFC)), '''`´ʼ', ''),
                '[\u0001-$&-/\u003a-@[\]^{-\u00bf\u2000-\u206f\u3000-\u3004\u3008-\u301f\u30fb]+',
                ' ', 'g'
            ),
            '[%_\\\u0e01-\u0e7f\u3040-\u9fff\uac00-\ud7a3]', ' \& ', 'g'
        ),
    ' '), '')
"""

# The words of a name less the generic ones, and their concatenation ("saintdenis").
CREATE_BUILD_SEARCH_VECTOR = """
    CREATE FUNCTION build_search_vector(value text) RETURNS tsvector
    LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
    DECLARE
        words text[] := public.list_search_words(value);
    BEGIN
        words := array_remove(array_remove(array_remove(words, 'skatepark'), 'skate'), 'park');
        RETURN array_to_tsvector(array_remove(words || array_to_string(words, ''), ''));
    END $$
"""


def upgrade() -> None:
    op.execute(CREATE_LIST_SEARCH_WORDS)
    op.execute(CREATE_BUILD_SEARCH_VECTOR)
    op.create_table(
        "states",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_states")),
    )
    op.create_index(op.f("ix_states_country"), "states", ["country"], unique=False)
    op.create_table(
        "cities",
        sa.Column("id", sa.Integer(), autoincrement=False, nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("state_id", sa.Text(), nullable=True),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("population", sa.Integer(), nullable=False),
        sa.Column(
            "search_vector",
            postgresql.TSVECTOR(),
            sa.Computed("build_search_vector(name)", persisted=True),
            nullable=False,
        ),
        sa.ForeignKeyConstraint(["state_id"], ["states.id"], name=op.f("fk_cities_state_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_cities")),
    )
    op.create_index("ix_cities_country_population_id", "cities", ["country", "population", "id"])
    op.create_index("ix_cities_state_id_population_id", "cities", ["state_id", "population", "id"])
    op.create_index("ix_cities_search_vector", "cities", ["search_vector"], postgresql_using="gin")
