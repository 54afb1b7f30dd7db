"""Index the world's cities by population."""

from alembic import op

revision = "0019"
down_revision = "0018"


def upgrade() -> None:
    op.create_index("ix_cities_population_id", "cities", ["population", "id"])
