"""Add the leaderboards."""

import sqlalchemy as sa
from alembic import op

revision = "0006"
down_revision = "0005"


def upgrade() -> None:
    op.create_table(
        "leaderboard_entries",
        sa.Column("user_id", sa.Uuid(), nullable=False),
        sa.Column("value", sa.Integer(), nullable=False),
        sa.Column("global_rank", sa.Integer(), nullable=False),
        sa.Column("national_rank", sa.Integer(), nullable=False),
        sa.Column("local_rank", sa.Integer(), nullable=True),
        sa.Column("city_id", sa.Integer(), nullable=True),
        sa.Column("country", sa.Text(collation="C"), nullable=False),
        sa.Column("category", sa.Text(collation="C"), nullable=False),
        sa.PrimaryKeyConstraint("user_id", "category", name=op.f("pk_leaderboard_entries")),
    )
    op.create_index(
        op.f("ix_leaderboard_entries_city_id_local_rank_category"),
        "leaderboard_entries",
        ["city_id", "local_rank", "category"],
        unique=False,
        postgresql_where=sa.text("city_id IS NOT NULL"),
    )
    op.create_index(
        op.f("ix_leaderboard_entries_country_national_rank_category"),
        "leaderboard_entries",
        ["country", "national_rank", "category"],
        unique=False,
    )
    op.create_index(
        op.f("ix_leaderboard_entries_global_rank_category"),
        "leaderboard_entries",
        ["global_rank", "category"],
        unique=False,
    )
    op.create_table(
        "leaderboard_runs",
        sa.Column("computed_at", sa.DateTime(timezone=True), nullable=False),
        sa.PrimaryKeyConstraint("computed_at", name=op.f("pk_leaderboard_runs")),
    )
