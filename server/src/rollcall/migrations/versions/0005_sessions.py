"""Add ride sessions and photos."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0005"
down_revision = "0004"


def upgrade() -> None:
    op.create_table(
        "ride_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("park_id", sa.Uuid(), nullable=False),
        sa.Column("started_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("ended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("local_date", sa.Date(), nullable=False),
        sa.Column("is_auto_closed", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("is_end_received", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("notes", sa.Text(), nullable=True),
        sa.Column(
            "folded_notes",
            sa.Text(),
            sa.Computed("fold_text(notes)", persisted=True),
            nullable=True,
        ),
        sa.Column("trick_tags", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False),
        sa.Column("is_private", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("shares_photos_with_park", sa.Boolean(), server_default="false", nullable=False),
        sa.Column(
            "outcome", postgresql.JSONB(none_as_null=True, astext_type=sa.Text()), nullable=True
        ),
        sa.CheckConstraint(
            "ended_at >= started_at", name=op.f("ck_ride_sessions_end_follows_start")
        ),
        sa.ForeignKeyConstraint(["park_id"], ["parks.id"], name=op.f("fk_ride_sessions_park_id")),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_ride_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_ride_sessions")),
    )
    op.create_index(
        "ix_ride_sessions_log",
        "ride_sessions",
        ["user_id", "local_date", "started_at", "id"],
        unique=False,
        postgresql_include=["ended_at"],
        postgresql_where=sa.text("ended_at IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_ride_sessions_park_id_user_id"),
        "ride_sessions",
        ["park_id", "user_id"],
        unique=False,
    )
    op.create_index(
        op.f("ix_ride_sessions_user_id_started_at"),
        "ride_sessions",
        ["user_id", "started_at"],
        unique=False,
    )
    op.create_index(
        "ix_ride_sessions_visits",
        "ride_sessions",
        ["user_id", "park_id", "started_at"],
        unique=False,
        postgresql_include=["id", "is_private"],
        postgresql_where=sa.text("ended_at IS NOT NULL"),
    )
    op.create_index(
        "uq_ride_sessions_active",
        "ride_sessions",
        ["user_id"],
        unique=True,
        postgresql_where=sa.text("ended_at IS NULL"),
    )
    op.create_table(
        "deleted_sessions",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_deleted_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("user_id", "id", name=op.f("pk_deleted_sessions")),
    )
    op.create_table(
        "photos",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("owner_id", sa.Uuid(), nullable=False),
        sa.Column("park_id", sa.Uuid(), nullable=False),
        sa.Column("session_id", sa.Uuid(), nullable=True),
        sa.Column("storage_key", sa.Text(), nullable=False),
        sa.Column("width", sa.Integer(), nullable=False),
        sa.Column("height", sa.Integer(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_published", sa.Boolean(), nullable=False),
        sa.Column("hidden", sa.Boolean(), server_default="false", nullable=False),
        sa.ForeignKeyConstraint(
            ["owner_id"], ["users.id"], name=op.f("fk_photos_owner_id"), ondelete="CASCADE"
        ),
        sa.ForeignKeyConstraint(["park_id"], ["parks.id"], name=op.f("fk_photos_park_id")),
        sa.ForeignKeyConstraint(
            ["session_id"],
            ["ride_sessions.id"],
            name=op.f("fk_photos_session_id"),
            ondelete="CASCADE",
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_photos")),
        sa.UniqueConstraint("storage_key", name=op.f("uq_photos_storage_key")),
    )
    op.create_index(op.f("ix_photos_owner_id"), "photos", ["owner_id"], unique=False)
    op.create_index(
        "ix_photos_park_page",
        "photos",
        ["park_id", "created_at", "id"],
        unique=False,
        postgresql_where=sa.text("is_published AND NOT hidden"),
    )
    op.create_index(op.f("ix_photos_session_id"), "photos", ["session_id"], unique=False)
