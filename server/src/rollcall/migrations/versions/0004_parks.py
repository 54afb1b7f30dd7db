"""Add parks, their imported records and saved parks."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

from rollcall.models.parks import Cube

revision = "0004"
down_revision = "0003"

CREATE_LIST_WORD_VARIANTS = """
    CREATE FUNCTION list_word_variants(word text) RETURNS text[]
    LANGUAGE plpgsql IMMUTABLE PARALLEL SAFE AS $$
    DECLARE
        variants text[] := ARRAY[word];
    BEGIN
        FOR letter_index IN 1..least(length(word), 20) LOOP
            variants := variants || overlay(word PLACING '' FROM letter_index FOR 1);
        END LOOP;
        RETURN variants;
    END $$
"""

CREATE_PREPARE_PARK = """
    CREATE SEQUENCE park_revisions;

    CREATE FUNCTION prepare_park() RETURNS trigger LANGUAGE plpgsql AS $$
    BEGIN
        NEW.revision := nextval('park_revisions');
        IF (NEW.name, NEW.city_id, NEW.status) IS DISTINCT FROM (OLD.name, OLD.city_id, OLD.status)
        THEN
            NEW.search_vector := build_search_vector(NEW.name)
                || coalesce((SELECT search_vector FROM cities WHERE id = NEW.city_id), '');
            INSERT INTO park_words (word)
            SELECT word FROM unnest(tsvector_to_array(NEW.search_vector)) AS word
            WHERE NEW.status = 'approved'
            ON CONFLICT DO NOTHING;
        END IF;
        RETURN NEW;
    END $$;

    CREATE TRIGGER prepare_park BEFORE INSERT OR UPDATE ON parks
    FOR EACH ROW EXECUTE FUNCTION prepare_park()
"""

# Each covers the approved parks: name, definition, further condition.
LISTED_PARK_INDEXES = (
    ("nearest_all", "USING gist (position)", "true"),
    ("nearest_country", "USING gist (country, position)", "true"),
    ("nearest_state", "USING gist (state_id, position)", "true"),
    ("nearest_surface", "USING gist (surface, position)", "surface IS NOT NULL"),
    ("nearest_features", "USING gist (position)", "features <> '{}'"),
    ("nearest_free", "USING gist (position)", "admission = 'free'"),
    ("nearest_kid_friendly", "USING gist (position)", "kid_friendly IS TRUE"),
    ("nearest_indoor", "USING gist (position)", "indoor IS TRUE"),
    ("nearest_lit", "USING gist (position)", "lit IS TRUE"),
    ("name", "(sort_name, id)", "true"),
    ("country_name", "(country, sort_name, id)", "true"),
    ("city", "(city_id)", "true"),
    ("box", "(lat, lng) INCLUDE (id)", "true"),
    ("features", "USING gin (features)", "features <> '{}'"),
    ("search", "USING gin (search_vector) WITH (fastupdate = off)", "true"),
)


def upgrade() -> None:
    op.execute("CREATE EXTENSION IF NOT EXISTS btree_gist")
    op.execute(CREATE_LIST_WORD_VARIANTS)
    op.create_table(
        "park_words",
        sa.Column("word", sa.Text(collation="C"), nullable=False),
        sa.Column(
            "variants",
            postgresql.ARRAY(sa.Text()),
            sa.Computed("list_word_variants(word)", persisted=True),
            nullable=False,
        ),
        sa.PrimaryKeyConstraint("word", name=op.f("pk_park_words")),
    )
    op.execute(
        "CREATE INDEX ix_park_words_variants ON park_words "
        "USING gin (variants) WITH (fastupdate = off)"
    )
    op.create_table(
        "parks",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("name", sa.Text(), nullable=False),
        sa.Column("lat", sa.Double(), nullable=False),
        sa.Column("lng", sa.Double(), nullable=False),
        sa.Column("country", sa.Text(), nullable=False),
        sa.Column("state_id", sa.Text(), nullable=True),
        sa.Column("city_id", sa.Integer(), nullable=True),
        sa.Column("time_zone", sa.Text(), nullable=False),
        sa.Column("surface", sa.String(32), nullable=True),
        sa.Column("features", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("admission", sa.String(32), nullable=True),
        sa.Column("admission_note", sa.Text(), nullable=True),
        sa.Column("hours_note", sa.Text(), nullable=True),
        sa.Column("kid_friendly", sa.Boolean(), nullable=True),
        sa.Column("indoor", sa.Boolean(), nullable=True),
        sa.Column("lit", sa.Boolean(), nullable=True),
        sa.Column(
            "edited_fields", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("status", sa.String(32), nullable=False),
        sa.Column("closed_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("merged_into_id", sa.Uuid(), nullable=True),
        sa.Column("submitted_by_id", sa.Uuid(), nullable=True),
        sa.Column("is_rider_submitted", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("avg_rating", sa.Double(), nullable=True),
        sa.Column("review_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("photo_count", sa.Integer(), server_default="0", nullable=False),
        sa.Column("cover_photo_id", sa.Uuid(), nullable=True),
        sa.Column(
            "position",
            Cube(),
            sa.Computed(
                "cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])",
                persisted=True,
            ),
            nullable=False,
        ),
        sa.Column(
            "sort_name",
            sa.Text(collation="C"),
            sa.Computed("fold_text(name)", persisted=True),
            nullable=False,
        ),
        sa.Column("search_vector", postgresql.TSVECTOR(), nullable=False),
        sa.Column("revision", sa.BigInteger(), nullable=False),
        sa.ForeignKeyConstraint(["city_id"], ["cities.id"], name=op.f("fk_parks_city_id")),
        sa.ForeignKeyConstraint(
            ["merged_into_id"], ["parks.id"], name=op.f("fk_parks_merged_into_id")
        ),
        sa.ForeignKeyConstraint(["state_id"], ["states.id"], name=op.f("fk_parks_state_id")),
        sa.ForeignKeyConstraint(
            ["submitted_by_id"],
            ["users.id"],
            name=op.f("fk_parks_submitted_by_id"),
            ondelete="SET NULL",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_parks")),
    )
    op.create_index(op.f("ix_parks_submitted_by_id"), "parks", ["submitted_by_id"], unique=False)
    op.create_index(op.f("ix_parks_revision"), "parks", ["revision"], unique=False)
    for name, definition, condition in LISTED_PARK_INDEXES:
        op.execute(
            f"CREATE INDEX ix_parks_{name} ON parks {definition} "
            f"WHERE status = 'approved' AND {condition}"
        )
    op.execute(CREATE_PREPARE_PARK)
    op.create_table(
        "park_sources",
        sa.Column("id", sa.Text(), nullable=False),
        sa.Column("park_id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(["park_id"], ["parks.id"], name=op.f("fk_park_sources_park_id")),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_park_sources")),
    )
    op.create_index(op.f("ix_park_sources_park_id"), "park_sources", ["park_id"], unique=False)
    op.create_table(
        "saved_parks",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("park_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(["park_id"], ["parks.id"], name=op.f("fk_saved_parks_park_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_saved_parks_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "park_id", name=op.f("pk_saved_parks")),
    )
