"""Creates, copies and drops local databases."""

import psycopg
from click import ClickException
from psycopg import sql
from sqlalchemy import make_url

DISPOSABLE_SUFFIXES = ("_dev", "_test")


def get_database_name(database_url: str) -> str:
    return make_url(database_url).database or ""


def require_disposable_database(database_url: str) -> None:
    name = get_database_name(database_url)
    if not name.endswith(DISPOSABLE_SUFFIXES):
        raise ClickException(f'DATABASE_URL names "{name}", which must end in _dev or _test.')


class DatabaseCluster:
    """The PostgreSQL server that `database_url` points to."""

    def __init__(self, database_url: str) -> None:
        url = make_url(database_url).set(drivername="postgresql", database="postgres")
        try:
            self.connection = psycopg.connect(
                url.render_as_string(hide_password=False), autocommit=True, connect_timeout=5
            )
        except psycopg.OperationalError as error:
            cause = str(error).splitlines()[0]
            message = f"Start PostgreSQL, or set DATABASE_URL to a role with CREATEDB ({cause})."
            raise ClickException(message) from error

    def has_database(self, name: str) -> bool:
        cursor = self.connection.execute("SELECT FROM pg_database WHERE datname = %s", [name])
        return cursor.rowcount == 1

    def create_database(self, name: str, template: str = "template0") -> None:
        statement = sql.SQL("CREATE DATABASE {} TEMPLATE {} ENCODING 'UTF8'")
        self.connection.execute(statement.format(sql.Identifier(name), sql.Identifier(template)))

    def drop_database(self, name: str) -> None:
        statement = sql.SQL("DROP DATABASE IF EXISTS {} WITH (FORCE)")
        self.connection.execute(statement.format(sql.Identifier(name)))

    def get_comment(self, name: str) -> str | None:
        statement = (
            "SELECT shobj_description(oid, 'pg_database') FROM pg_database WHERE datname = %s"
        )
        row = self.connection.execute(statement, [name]).fetchone()
        return row[0] if row else None

    def set_comment(self, name: str, comment: str) -> None:
        statement = sql.SQL("COMMENT ON DATABASE {} IS {}")
        self.connection.execute(statement.format(sql.Identifier(name), comment))
