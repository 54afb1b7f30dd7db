from concurrent.futures import ThreadPoolExecutor, wait
from contextlib import contextmanager
from threading import Barrier

from sqlalchemy import text

from rollcall.core.database import db

POLL_INTERVAL_SECONDS = 0.01
SELECT_IS_BLOCKING = text("""
    SELECT EXISTS (
        SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY (pg_blocking_pids(pid))
    )
""")


def run_concurrently(*functions):
    """Start `functions` together, each in its own thread, and return their results in order."""
    barrier = Barrier(len(functions))

    def run_after_barrier(function):
        barrier.wait()
        return function()

    with ThreadPoolExecutor(len(functions)) as executor:
        return list(executor.map(run_after_barrier, functions))


@contextmanager
def run_against_open_transaction(function):
    """Run `function` in a thread, and yield its future once it ends or waits for a lock of `db`.

    Leaving the block commits `db` and joins the thread.
    """
    with ThreadPoolExecutor(1) as executor:
        future = executor.submit(function)
        try:
            while not future.done() and not db.scalar(SELECT_IS_BLOCKING):
                wait([future], timeout=POLL_INTERVAL_SECONDS)
            yield future
            db.commit()
        finally:
            db.rollback()
