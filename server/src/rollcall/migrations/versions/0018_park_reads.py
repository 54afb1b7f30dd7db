"""Store each park's place names, index attributes with places, and add coarser attribute totals."""

from alembic import op

revision = "0018"
down_revision = "0017"

# PostgreSQL plans a SQL function's body again in every statement; it keeps a PL/pgSQL plan.
REPLACE_FOLD_TEXT = """
    CREATE OR REPLACE FUNCTION fold_text(value text) RETURNS text
    LANGUAGE plpgsql IMMUTABLE STRICT PARALLEL SAFE AS $$
    BEGIN
        RETURN lower(public.unaccent('public.unaccent', value));
    END $$
"""

ADD_PLACE_NAMES = """
    ALTER TABLE parks ADD state_json json, ADD city_json json;

    CREATE FUNCTION name_park_places() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        SELECT json_build_object('id', id, 'name', name) INTO NEW.state_json
        FROM states WHERE id = NEW.state_id;
        SELECT json_build_object('id', id, 'name', name) INTO NEW.city_json
        FROM cities WHERE id = NEW.city_id;
        RETURN NEW;
    END $$;

    CREATE TRIGGER name_park_places BEFORE INSERT OR UPDATE OF state_id, city_id ON parks
    FOR EACH ROW EXECUTE FUNCTION name_park_places();

    UPDATE parks SET
        state_json = (
            SELECT json_build_object('id', id, 'name', name) FROM states WHERE id = parks.state_id
        ),
        city_json = (
            SELECT json_build_object('id', id, 'name', name) FROM cities WHERE id = parks.city_id
        )
"""

# Name, leading columns, condition.
ATTRIBUTE_INDEXES = (
    ("surface", "surface, position", "surface IS NOT NULL"),
    ("features", "position", "features <> '{}'"),
    ("free", "position", "admission = 'free'"),
    ("kid_friendly", "position", "kid_friendly IS TRUE"),
    ("indoor", "position", "indoor IS TRUE"),
    ("lit", "position", "lit IS TRUE"),
)

SUM_BY_ATTRIBUTES = """
    INSERT INTO attribute_totals (
        place, grouping_set, surface, features, admission, kid_friendly, indoor, lit, park_count
    )
    SELECT place, grouping(features, lit),
        surface, features, admission, kid_friendly, indoor, lit, sum({delta})
    FROM {source}, unnest(ARRAY['', country, state_id]) AS place
    WHERE place IS NOT NULL AND {condition}
    GROUP BY place, GROUPING SETS (
        (features, surface, admission, kid_friendly, indoor, lit),
        (features),
        (surface, admission, kid_friendly, indoor, lit)
    )
    HAVING sum({delta}) <> 0 ORDER BY 1, 2
"""

REPLACE_ATTRIBUTE_TOTALS = f"""
    TRUNCATE attribute_totals;
    ALTER TABLE attribute_totals
        ADD grouping_set smallint NOT NULL,
        ALTER features DROP NOT NULL,
        DROP CONSTRAINT uq_attribute_totals_key,
        ADD CONSTRAINT uq_attribute_totals_key UNIQUE NULLS NOT DISTINCT
            (place, grouping_set, surface, features, admission, kid_friendly, indoor, lit);
    {SUM_BY_ATTRIBUTES.format(source="parks", delta="1", condition="status = 'approved'")};

    CREATE OR REPLACE PROCEDURE update_attribute_totals() LANGUAGE sql AS $$
        {SUM_BY_ATTRIBUTES.format(source="park_changes", delta="delta", condition="true")}
        ON CONFLICT ON CONSTRAINT uq_attribute_totals_key
        DO UPDATE SET park_count = attribute_totals.park_count + excluded.park_count;

        DELETE FROM attribute_totals WHERE park_count <= 0;
    $$
"""


def upgrade() -> None:
    # Applies the park changes of earlier migrations in this transaction, before the recount.
    op.execute("SET CONSTRAINTS apply_park_changes IMMEDIATE")
    op.execute("SET CONSTRAINTS apply_park_changes DEFERRED")
    op.execute(REPLACE_FOLD_TEXT)
    op.execute(REPLACE_ATTRIBUTE_TOTALS)
    op.execute(ADD_PLACE_NAMES)
    for name, columns, condition in ATTRIBUTE_INDEXES:
        op.execute(f"DROP INDEX ix_parks_nearest_{name}")
        op.execute(
            f"CREATE INDEX ix_parks_nearest_{name} ON parks "
            f"USING gist ({columns}, country, state_id) WHERE status = 'approved' AND {condition}"
        )
