"""Celery set-up. Tasks run in an application context and commit their own work."""

from collections.abc import Callable
from datetime import timedelta
from typing import Any

from celery import Celery, Task, shared_task
from flask import Flask

from rollcall.core.database import run_after_commit

REDIS_TIMEOUT_SECONDS = 2

_beat_schedule: dict[str, dict[str, Any]] = {}


def schedule_task(interval: timedelta) -> "Callable[[Callable[[], None]], Task[[], None]]":
    """Declare a task that Celery beat starts every `interval`."""

    def declare_task(function: Callable[[], None]) -> "Task[[], None]":
        name = f"{function.__module__}.{function.__name__}"
        _beat_schedule[name] = {
            "task": name,
            "schedule": interval,
            # A run that waited a whole interval is superseded by the next.
            "options": {"expires": interval.total_seconds()},
        }
        return shared_task(name=name)(function)

    return declare_task


def enqueue_after_commit(task: "Task[..., Any]", *arguments: object) -> None:
    run_after_commit(lambda: task.apply_async(arguments, retry=False))


def init_celery(app: Flask, redis_url: str) -> Celery:
    class AppContextTask(Task):  # type: ignore[type-arg]
        def __call__(self, *args: Any, **kwargs: Any) -> Any:
            with app.app_context():
                return self.run(*args, **kwargs)

    celery: Celery[Any] = Celery("rollcall", task_cls=AppContextTask)
    celery.conf.update(
        broker_url=redis_url,
        broker_connection_max_retries=None,
        broker_transport_options={
            "socket_connect_timeout": REDIS_TIMEOUT_SECONDS,
            "max_retries": 0,
        },
        task_ignore_result=True,
        task_acks_late=True,
        task_reject_on_worker_lost=True,
        worker_prefetch_multiplier=1,
        beat_schedule=_beat_schedule,
    )
    celery.set_default()
    app.extensions["celery"] = celery
    return celery
