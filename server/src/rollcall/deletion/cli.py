"""`flask riders ...`: the requests of a suspended rider, who cannot sign in to make them."""

import click
from flask.cli import AppGroup

from rollcall.accounts.arguments import get_user_by_argument
from rollcall.core.database import db
from rollcall.deletion.service import delete_account
from rollcall.export.account_data import build_account_export

commands = AppGroup("riders", help="Export and delete accounts.")


@commands.command("export")
@click.argument("handle")
def export_rider(handle: str) -> None:
    """Print everything that is stored about the rider with HANDLE, as JSON."""
    export = build_account_export(get_user_by_argument(handle).id)
    click.echo(export.model_dump_json(by_alias=True))


@commands.command("delete")
@click.argument("handle")
@click.confirmation_option(prompt="Delete the account with all its data?")
def delete_rider(handle: str) -> None:
    """Delete the account of the rider with HANDLE. It cannot be undone."""
    delete_account(get_user_by_argument(handle).id)
    db.commit()
    click.echo(f"Deleted the account of {handle}")
