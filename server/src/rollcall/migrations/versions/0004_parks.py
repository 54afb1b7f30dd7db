"""Add parks, their imported records and saved parks."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0004"
down_revision = "0003"


def upgrade() -> None:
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
