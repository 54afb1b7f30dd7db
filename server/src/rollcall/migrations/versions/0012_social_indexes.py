"""Index the feed, friend requests, suspended users and the moderation queues."""

import sqlalchemy as sa
from alembic import op

revision = "0012"
down_revision = "0011"

# Name, table, columns, condition.
PARTIAL_INDEXES = (
    ("ix_users_suspended", "users", ["id"], "suspended_at IS NOT NULL"),
    ("ix_parks_queue", "parks", ["created_at", "id"], "status = 'pending'"),
    ("ix_flags_queue", "flags", ["created_at", "target_id"], "status = 'open'"),
    (
        "ix_friendships_requests",
        "friendships",
        ["from_user_id", "to_user_id"],
        "status <> 'accepted'",
    ),
)


def upgrade() -> None:
    for name, table, columns, condition in PARTIAL_INDEXES:
        op.create_index(name, table, columns, postgresql_where=sa.text(condition))

    op.drop_index("ix_activity_items_actor_id_created_at_id")
    op.create_index(
        "ix_activity_items_feed",
        "activity_items",
        ["actor_id", "created_at", "id"],
        postgresql_include=["type", "session_id", "badge_id", "review_id"],
    )
    for columns in (["badge_id", "actor_id"], ["review_id"]):
        op.drop_constraint(f"uq_activity_items_{'_'.join(columns)}", "activity_items")
        op.create_index(
            f"uq_activity_items_{columns[0]}",
            "activity_items",
            columns,
            unique=True,
            postgresql_where=sa.text(f"{columns[0]} IS NOT NULL"),
        )
