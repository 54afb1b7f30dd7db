"""Add users and their sign-ins."""

import sqlalchemy as sa
from alembic import op
from sqlalchemy.dialects import postgresql

revision = "0003"
down_revision = "0002"


def upgrade() -> None:
    op.create_table(
        "users",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("issuer", sa.Text(), nullable=False),
        sa.Column("subject", sa.Text(), nullable=False),
        sa.Column("email", sa.Text(), nullable=True),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("is_moderator", sa.Boolean(), server_default="false", nullable=False),
        sa.Column("suspended_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("handle", sa.Text(), nullable=True),
        sa.Column(
            "folded_handle",
            sa.Text(collation="C"),
            sa.Computed("lower(handle)", persisted=True),
            nullable=True,
        ),
        sa.Column("discipline", sa.String(32), nullable=True),
        sa.Column("home_country", sa.Text(), nullable=True),
        sa.Column("home_state_id", sa.Text(), nullable=True),
        sa.Column("home_city_id", sa.Integer(), nullable=True),
        sa.Column("time_zone", sa.Text(), server_default="UTC", nullable=False),
        sa.Column("is_on_leaderboards", sa.Boolean(), server_default="true", nullable=False),
        sa.Column(
            "pinned_badge_ids", postgresql.ARRAY(sa.Text()), server_default="{}", nullable=False
        ),
        sa.Column("total_sessions", sa.Integer(), server_default="0", nullable=False),
        sa.Column("total_sessions_reached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("parks_visited", sa.Integer(), server_default="0", nullable=False),
        sa.Column("parks_visited_reached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("longest_streak", sa.Integer(), server_default="0", nullable=False),
        sa.Column("longest_streak_reached_at", sa.DateTime(timezone=True), nullable=True),
        sa.Column("latest_streak", sa.Integer(), server_default="0", nullable=False),
        sa.Column("last_session_date", sa.Date(), nullable=True),
        sa.Column("frozen_dates", postgresql.ARRAY(sa.Date()), server_default="{}", nullable=False),
        sa.Column(
            "freezes_spent_by_month",
            postgresql.JSONB(astext_type=sa.Text()),
            server_default="{}",
            nullable=False,
        ),
        sa.ForeignKeyConstraint(
            ["home_city_id"], ["cities.id"], name=op.f("fk_users_home_city_id")
        ),
        sa.ForeignKeyConstraint(
            ["home_state_id"], ["states.id"], name=op.f("fk_users_home_state_id")
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_users")),
        sa.UniqueConstraint("folded_handle", name=op.f("uq_users_folded_handle")),
        sa.UniqueConstraint("issuer", "subject", name=op.f("uq_users_issuer_subject")),
    )
    op.create_table(
        "auth_sessions",
        sa.Column("id", sa.Uuid(), nullable=False),
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("created_at", sa.DateTime(timezone=True), nullable=False),
        sa.Column("expires_at", sa.DateTime(timezone=True), nullable=False),
        sa.ForeignKeyConstraint(
            ["user_id"], ["users.id"], name=op.f("fk_auth_sessions_user_id"), ondelete="CASCADE"
        ),
        sa.PrimaryKeyConstraint("id", name=op.f("pk_auth_sessions")),
    )
    op.create_index(op.f("ix_auth_sessions_user_id"), "auth_sessions", ["user_id"], unique=False)
