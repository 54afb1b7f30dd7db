"""Index a session's photos in the order in which they are listed."""

from alembic import op

revision = "0013"
down_revision = "0012"


def upgrade() -> None:
    op.create_index(
        "ix_photos_session_id_created_at_id", "photos", ["session_id", "created_at", "id"]
    )
    op.drop_index("ix_photos_session_id", "photos")
