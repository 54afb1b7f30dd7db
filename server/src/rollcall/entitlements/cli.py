"""`flask pro ...`"""

from datetime import timedelta

import click
from flask.cli import AppGroup

from rollcall.accounts.arguments import get_user_by_argument
from rollcall.core.database import db
from rollcall.entitlements import service

MAX_GRANT_DAYS = 3660

commands = AppGroup("pro", help="Grant and end Pro.")


@commands.command("grant")
@click.argument("handle")
@click.option("--days", type=click.IntRange(1, MAX_GRANT_DAYS), default=30, show_default=True)
def grant_pro(handle: str, days: int) -> None:
    """Give a rider Pro, or extend it."""
    ends_at = service.grant_pro(get_user_by_argument(handle).id, timedelta(days=days))
    db.commit()
    click.echo(f"{handle} has Pro until {ends_at:%Y-%m-%d %H:%M} UTC")


@commands.command("end")
@click.argument("handle")
def end_pro(handle: str) -> None:
    """End a rider's Pro now."""
    service.end_pro(get_user_by_argument(handle).id)
    db.commit()
    click.echo(f"{handle} is a free rider")
