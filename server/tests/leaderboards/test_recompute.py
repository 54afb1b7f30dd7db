from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from threading import Event

import pytest
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import delete, func, select, update
from sqlalchemy.exc import OperationalError

from rollcall.core.database import db, get_engine
from rollcall.leaderboards import recompute, tasks
from rollcall.leaderboards.service import delete_leaderboard_entries
from rollcall.models.accounts import User
from rollcall.models.base import load_metadata
from rollcall.models.leaderboards import LeaderboardEntry
from tests.concurrency import SELECT_IS_BLOCKING, run_concurrently
from tests.leaderboards.factories import (
    create_ranked_user,
    create_ranked_users,
    get_page,
    list_handles,
    run_recompute,
)

TIMEOUT_SECONDS = 30


@pytest.fixture
def run_in_other_session(app):
    """Start a function in its own thread and database session; return its Future."""

    def run_and_commit(function):
        with app.app_context():
            result = function()
            db.commit()
            return result

    with ThreadPoolExecutor() as executor:
        yield lambda function: executor.submit(run_and_commit, function)
        db.rollback()


def delete_account(user_id):
    delete_leaderboard_entries(user_id)
    db.execute(delete(User).where(User.id == user_id))


def list_ranked_user_ids():
    return db.scalars(select(LeaderboardEntry.user_id)).all()


def wait_until_blocking_other_session():
    for _ in range(TIMEOUT_SECONDS * 100):
        if db.scalar(SELECT_IS_BLOCKING):
            return
        db.execute(select(func.pg_sleep(0.01)))
    raise TimeoutError(f"No session waited for this session's locks within {TIMEOUT_SECONDS} s")


def test_beat_starts_the_task_every_15_minutes(app):
    schedule = app.extensions["celery"].conf.beat_schedule

    assert schedule[tasks.recompute_leaderboards.name]["schedule"] == timedelta(minutes=15)


def test_task_publishes_the_leaderboards(client):
    create_ranked_user(1, handle="juno")

    tasks.recompute_leaderboards.delay()

    assert list_handles(client) == ["juno"]


def test_command_publishes_the_leaderboards(app, client):
    create_ranked_user(1, handle="juno")

    app.test_cli_runner().invoke(args=["leaderboards", "recompute"])

    assert list_handles(client) == ["juno"]


def test_swapped_table_matches_the_model():
    run_recompute()

    assert compare_metadata(MigrationContext.configure(db.connection()), load_metadata()) == []


def test_readers_only_see_complete_leaderboards(app, sign_in, rider):
    handles = [user.handle for user in create_ranked_users(30)]
    clients = [sign_in(rider) for _ in range(2)]
    is_finished = Event()

    def reverse_ranking_repeatedly():
        try:
            with app.app_context():
                for _ in range(10):
                    reversed_value = 31 - User.parks_visited
                    is_ranked = User.parks_visited > 0
                    db.execute(update(User).where(is_ranked).values(parks_visited=reversed_value))
                    run_recompute()
        finally:
            is_finished.set()

    def read_until_finished(client):
        results = {tuple(list_handles(client, limit=50))}
        while not is_finished.is_set():
            results.add(tuple(list_handles(client, limit=50)))
        return results

    run_recompute()
    _, first_results, second_results = run_concurrently(
        reverse_ranking_repeatedly,
        lambda: read_until_finished(clients[0]),
        lambda: read_until_finished(clients[1]),
    )

    assert first_results | second_results <= {tuple(handles), tuple(reversed(handles))}


def test_reader_sees_the_previous_leaderboard_while_the_next_is_built(client):
    create_ranked_user(1, handle="previous")
    run_recompute()
    create_ranked_user(2, handle="next")

    recompute.build_staging_table()

    assert list_handles(client) == ["previous"]


def test_reader_that_waits_for_the_swap_sees_the_new_leaderboard(client, run_in_other_session):
    create_ranked_users(3)
    recompute.recompute_leaderboards()

    page = run_in_other_session(lambda: get_page(client))
    wait_until_blocking_other_session()
    db.commit()

    assert len(page.result(TIMEOUT_SECONDS)["items"]) == 3


def test_run_is_skipped_while_another_is_in_progress(run_in_other_session):
    recompute.recompute_leaderboards()

    overlapping_run = run_in_other_session(recompute.recompute_leaderboards)

    assert overlapping_run.result(TIMEOUT_SECONDS) is False


@pytest.fixture
def killed_run():
    """A leaderboard of `previous`, then a run that dies before it can publish `next`."""
    create_ranked_user(1, handle="previous")
    run_recompute()
    create_ranked_user(2, handle="next")

    recompute.recompute_leaderboards()
    backend_pid = db.scalar(select(func.pg_backend_pid()))
    with get_engine().connect() as connection:
        connection.execute(select(func.pg_terminate_backend(backend_pid, TIMEOUT_SECONDS * 1000)))
    db.invalidate()


@pytest.mark.usefixtures("killed_run")
def test_killed_run_leaves_the_previous_leaderboard(client):
    assert list_handles(client) == ["previous"]


@pytest.mark.usefixtures("killed_run")
def test_killed_run_does_not_block_the_next(client):
    run_recompute()

    assert list_handles(client) == ["next", "previous"]


def test_swap_gives_up_while_a_long_reader_holds_the_table(monkeypatch, run_in_other_session):
    monkeypatch.setitem(recompute.TRANSACTION_SETTINGS, "lock_timeout", "20ms")
    list_ranked_user_ids()

    run = run_in_other_session(recompute.recompute_leaderboards)

    with pytest.raises(OperationalError, match="lock timeout"):
        run.result(TIMEOUT_SECONDS)


def test_swap_is_retried_after_a_lock_timeout(monkeypatch, client):
    create_ranked_user(1, handle="juno")
    monkeypatch.setitem(recompute.TRANSACTION_SETTINGS, "lock_timeout", "200ms")

    with get_engine().connect() as long_reader:
        long_reader.execute(select(LeaderboardEntry))
        monkeypatch.setattr(recompute.logger, "warning", lambda *_: long_reader.rollback())
        run_recompute()

    assert list_handles(client) == ["juno"]


def test_account_deleted_while_the_table_is_built_leaves_no_entry(run_in_other_session):
    deleted_user, other_user = create_ranked_users(2)
    recompute.build_staging_table()

    run_in_other_session(lambda: delete_account(deleted_user.id)).result(TIMEOUT_SECONDS)
    recompute.swap_tables_with_retry()

    assert list_ranked_user_ids() == [other_user.id]


def test_account_deletion_that_the_swap_waits_for_leaves_no_entry(run_in_other_session):
    deleted_user, other_user = create_ranked_users(2)
    delete_account(deleted_user.id)

    run = run_in_other_session(recompute.recompute_leaderboards)
    wait_until_blocking_other_session()
    db.commit()
    run.result(TIMEOUT_SECONDS)

    assert list_ranked_user_ids() == [other_user.id]


def test_account_deletion_that_waits_for_the_swap_leaves_no_entry(run_in_other_session):
    deleted_user, other_user = create_ranked_users(2)
    recompute.recompute_leaderboards()

    deletion = run_in_other_session(lambda: delete_account(deleted_user.id))
    wait_until_blocking_other_session()
    db.commit()
    deletion.result(TIMEOUT_SECONDS)

    assert list_ranked_user_ids() == [other_user.id]
