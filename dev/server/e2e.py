"""The API of the end-to-end tests: a movable clock, a restorable database and inline tasks."""

import logging
from datetime import datetime

import click
import time_machine
from werkzeug.serving import make_server

from dev.server.app import create_app
from dev.server.e2e_routes import record_modification, router
from dev.server.snapshot import Snapshot
from rollcall.core.routing import register_routers


@click.command()
@click.option("--port", type=int, required=True)
@click.option("--start-time", required=True, help="The seed's present, in ISO 8601.")
def serve_api(port: int, start_time: str) -> None:
    logging.getLogger("werkzeug").setLevel(logging.WARNING)
    app = create_app()
    register_routers(app, [router])
    app.after_request(record_modification)
    app.extensions["celery"].conf.task_always_eager = True
    start_timestamp = datetime.fromisoformat(start_time).timestamp()
    with time_machine.travel(start_timestamp, tick=False) as clock:
        with app.app_context():
            app.extensions.update(clock=clock, snapshot=Snapshot())
        make_server("127.0.0.1", port, app, threaded=True).serve_forever()


if __name__ == "__main__":
    serve_api()
