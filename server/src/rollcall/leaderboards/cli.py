"""`flask leaderboards ...`"""

import click
from flask.cli import AppGroup

from rollcall.core.database import db
from rollcall.leaderboards.recompute import recompute_leaderboards

commands = AppGroup("leaderboards", help="Manage the leaderboards.")


@commands.command("recompute")
def run_recompute() -> None:
    """Recompute every leaderboard now, without waiting for Celery beat."""
    if not recompute_leaderboards():
        raise click.ClickException("Another leaderboard recompute is in progress")
    db.commit()
    click.echo("Recomputed the leaderboards")
