"""Mark sessions that an auto-close made private, and cover month totals with the Log index."""

import sqlalchemy as sa
from alembic import op

revision = "0011"
down_revision = "0010"


def upgrade() -> None:
    op.add_column(
        "ride_sessions",
        sa.Column("is_auto_private", sa.Boolean(), server_default="false", nullable=False),
    )
    op.drop_index("ix_ride_sessions_log", "ride_sessions")
    op.create_index(
        "ix_ride_sessions_log",
        "ride_sessions",
        ["user_id", "local_date", "started_at", "id"],
        postgresql_include=["ended_at", "is_auto_closed"],
        postgresql_where=sa.text("ended_at IS NOT NULL"),
    )
