"""Rebuilds `leaderboard_entries` inside PostgreSQL and swaps it in.

One transaction takes the advisory lock, fills a staging table and replaces the live one. A run
that fails or is killed rolls back, which leaves the live table unchanged and releases the lock.
"""

import logging
import zlib
from typing import Any, cast

from psycopg.errors import LockNotAvailable
from sqlalchemy import (
    Integer,
    MetaData,
    Select,
    Table,
    case,
    delete,
    exists,
    func,
    literal,
    select,
    text,
    union_all,
)
from sqlalchemy.exc import OperationalError
from sqlalchemy.schema import AddConstraint, CreateIndex, CreateTableAs

from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.leaderboards.ranking import IS_PUBLICLY_RANKED, select_ranked_users
from rollcall.models.accounts import User
from rollcall.models.base import Base
from rollcall.models.leaderboards import LeaderboardCategory, LeaderboardEntry, LeaderboardRun

logger = logging.getLogger(__name__)

ADVISORY_LOCK_KEY = zlib.crc32(b"rollcall.leaderboards.recompute")
MAX_SWAP_ATTEMPTS = 5

TRANSACTION_SETTINGS = {
    "work_mem": "128MB",
    "maintenance_work_mem": "256MB",
    # The planner otherwise overestimates the cost of passing every row to the leader process.
    "parallel_tuple_cost": "0",
    "max_parallel_workers_per_gather": "2",
    # Readers queue behind a waiting swap for at most this long. It exceeds the default
    # deadlock_timeout, after which PostgreSQL cancels an autovacuum that holds the table.
    "lock_timeout": "1500ms",
    # These two end the transaction of a worker that was killed or that froze.
    "client_connection_check_interval": "1s",
    "idle_in_transaction_session_timeout": "60s",
}

# The staging table has its own schema, so that it and its indexes carry their final names.
STAGING_SCHEMA = "leaderboard_staging"
LIVE_TABLE = cast(Table, LeaderboardEntry.__table__)
STAGING_TABLE = LIVE_TABLE.to_metadata(
    MetaData(naming_convention=Base.metadata.naming_convention), schema=STAGING_SCHEMA
)


def recompute_leaderboards() -> bool:
    """Return False, with no change, while another run is in progress. The caller commits."""
    if not db.scalar(select(func.pg_try_advisory_xact_lock(ADVISORY_LOCK_KEY))):
        return False
    for name, value in TRANSACTION_SETTINGS.items():
        db.execute(select(func.set_config(name, value, True)))

    db.execute(delete(LeaderboardRun))
    db.add(LeaderboardRun(computed_at=get_now()))
    db.flush()
    build_staging_table()
    swap_tables_with_retry()
    return True


def build_staging_table() -> None:
    db.execute(text(f"CREATE SCHEMA {STAGING_SCHEMA}"))
    # Unlike INSERT, CREATE TABLE AS may run in parallel: each category gets its own process.
    entries = union_all(*(_select_entries(category) for category in LeaderboardCategory))
    db.execute(CreateTableAs(entries, STAGING_TABLE.name, schema=STAGING_SCHEMA))

    required_names = [column.name for column in STAGING_TABLE.columns if not column.nullable]
    alterations = [f"ALTER {name} SET NOT NULL" for name in required_names]
    # One prepared plan serves every city and country, so it must suit the largest, not the mean.
    alterations += [f"ALTER {name} SET (n_distinct = 10)" for name in ("city_id", "country")]
    db.execute(text(f"ALTER TABLE {STAGING_TABLE.fullname} {', '.join(alterations)}"))
    db.execute(AddConstraint(STAGING_TABLE.primary_key))
    for index in STAGING_TABLE.indexes:
        db.execute(CreateIndex(index))
    db.execute(text(f"ANALYZE {STAGING_TABLE.fullname}"))


def _select_entries(category: LeaderboardCategory) -> Select[*tuple[Any, ...]]:
    """National and local ranks follow the global rank, which is cheaper to sort by."""
    ranked = select_ranked_users(category, IS_PUBLICLY_RANKED).subquery()
    national_rank = func.row_number().over(partition_by=ranked.c.country, order_by=ranked.c.rank)
    city_rank = func.row_number().over(partition_by=ranked.c.city_id, order_by=ranked.c.rank)
    local_rank = case((ranked.c.city_id.is_not(None), city_rank))
    return select(
        ranked.c.user_id,
        ranked.c.value,
        ranked.c.rank.cast(Integer).label("global_rank"),
        national_rank.cast(Integer).label("national_rank"),
        local_rank.cast(Integer).label("local_rank"),
        ranked.c.city_id,
        ranked.c.country,
        literal(category.value).collate("C").label("category"),
    )


def swap_tables_with_retry() -> None:
    """A savepoint keeps the staging table when an attempt runs into `lock_timeout`."""
    for attempt in range(1, MAX_SWAP_ATTEMPTS + 1):
        try:
            with db.begin_nested():
                _swap_tables()
            return
        except OperationalError as error:
            if not isinstance(error.orig, LockNotAvailable) or attempt == MAX_SWAP_ATTEMPTS:
                raise
            logger.warning("Leaderboard swap attempt %d timed out waiting for its lock", attempt)


def _swap_tables() -> None:
    # EXCLUSIVE admits readers but not `delete_leaderboard_entries`. An account deletion therefore
    # either committed before the next statement, or waits and then runs on the new table.
    db.execute(text(f"LOCK TABLE {LIVE_TABLE.name} IN EXCLUSIVE MODE"))
    db.execute(delete(STAGING_TABLE).where(~exists().where(User.id == STAGING_TABLE.c.user_id)))

    live_schema = db.scalar(select(func.quote_ident(func.current_schema())))
    db.execute(text(f"DROP TABLE {LIVE_TABLE.name}"))
    db.execute(text(f"ALTER TABLE {STAGING_TABLE.fullname} SET SCHEMA {live_schema}"))
    db.execute(text(f"DROP SCHEMA {STAGING_SCHEMA}"))
