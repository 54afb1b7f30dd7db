"""`flask moderators ...`: who holds the moderator flag."""

import click
from flask.cli import AppGroup
from sqlalchemy import select

from rollcall.accounts.arguments import get_user_by_argument
from rollcall.core.database import db
from rollcall.models.accounts import User

commands = AppGroup("moderators", help="Grant, revoke and list the moderator flag.")


@commands.command("grant")
@click.argument("handle")
def grant_flag(handle: str) -> None:
    """Make the rider with HANDLE a moderator."""
    user = _set_flag(handle, is_moderator=True)
    click.echo(f"{user.handle} is a moderator")


@commands.command("revoke")
@click.argument("handle")
def revoke_flag(handle: str) -> None:
    """Take the moderator flag from the rider with HANDLE."""
    user = _set_flag(handle, is_moderator=False)
    click.echo(f"{user.handle} is not a moderator")


@commands.command("list")
def list_moderators() -> None:
    """Print the handle of every moderator."""
    statement = select(User.handle).where(User.is_moderator).order_by(User.folded_handle)
    for handle in db.scalars(statement):
        click.echo(handle)


def _set_flag(handle: str, *, is_moderator: bool) -> User:
    user = get_user_by_argument(handle)
    user.is_moderator = is_moderator
    db.commit()
    return user
