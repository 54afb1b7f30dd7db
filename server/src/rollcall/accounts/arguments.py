"""The HANDLE argument of operators' commands."""

import click

from rollcall.accounts.service import get_user_by_handle
from rollcall.core.errors import NotFoundError
from rollcall.models.accounts import User


def get_user_by_argument(handle: str) -> User:
    try:
        return get_user_by_handle(handle.strip().removeprefix("@"))
    except NotFoundError as error:
        raise click.ClickException(f"No rider has the handle {handle}") from error
