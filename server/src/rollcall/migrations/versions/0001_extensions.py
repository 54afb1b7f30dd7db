"""Add the PostgreSQL extensions and the search text function."""

from alembic import op

revision = "0001"
down_revision = None


def upgrade() -> None:
    for extension in ("cube", "pg_trgm", "unaccent"):
        op.execute(f"CREATE EXTENSION IF NOT EXISTS {extension}")
    # unaccent() is only STABLE; generated columns and indexes need an IMMUTABLE wrapper.
    op.execute(
        """
        CREATE FUNCTION fold_text(value text) RETURNS text
        LANGUAGE sql IMMUTABLE STRICT PARALLEL SAFE
        RETURN lower(public.unaccent('public.unaccent', value))
        """
    )
