"""Add the language of a user's mail."""

import sqlalchemy as sa
from alembic import op

revision = "0017"
down_revision = "0016"


def upgrade() -> None:
    for table in ("users", "pending_mail"):
        op.add_column(
            table, sa.Column("language", sa.String(32), nullable=False, server_default="en")
        )
