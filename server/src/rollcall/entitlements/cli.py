"""`flask pro ...`"""

from datetime import timedelta
from uuid import UUID

import click
from flask.cli import AppGroup

from rollcall.accounts.service import get_user_by_handle
from rollcall.core.database import db
from rollcall.core.errors import NotFoundError
from rollcall.entitlements import service

MAX_GRANT_DAYS = 3660

commands = AppGroup("pro", help="Grant and end Pro.")


def _get_user_id(handle: str) -> UUID:
    try:
        return get_user_by_handle(handle.strip().removeprefix("@")).id
    except NotFoundError as error:
        raise click.ClickException(f"No rider has the handle {handle}") from error


@commands.command("grant")
@click.argument("handle")
@click.option("--days", type=click.IntRange(1, MAX_GRANT_DAYS), default=30, show_default=True)
def grant_pro(handle: str, days: int) -> None:
    """Give a rider Pro, or extend it."""
    ends_at = service.grant_pro(_get_user_id(handle), timedelta(days=days))
    db.commit()
    click.echo(f"{handle} has Pro until {ends_at:%Y-%m-%d %H:%M} UTC")


@commands.command("end")
@click.argument("handle")
def end_pro(handle: str) -> None:
    """End a rider's Pro now."""
    service.end_pro(_get_user_id(handle))
    db.commit()
    click.echo(f"{handle} is a free rider")
