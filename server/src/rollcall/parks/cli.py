from pathlib import Path

import click
from flask.cli import AppGroup

from rollcall.core.database import db
from rollcall.parks.importer.overpass import ImportFileError
from rollcall.parks.importer.service import ImportReport, import_parks

commands = AppGroup("parks", help="Manage the park directory.")


@commands.command("import")
@click.argument("file", type=click.Path(exists=True, dir_okay=False, path_type=Path))
def run_import(file: Path) -> None:
    """Create and update parks from an Overpass JSON response. Safe to repeat."""
    try:
        report = import_parks(file, lambda message: click.echo(message, err=True))
    except ImportFileError as error:
        raise click.ClickException(f"{file} was not imported: {error}") from error
    db.commit()
    click.echo(format_report(report))


def format_report(report: ImportReport) -> str:
    lines = [
        f"Created: {report.created:,} parks",
        f"Updated: {report.updated:,} parks",
        f"Unchanged: {report.unchanged:,} parks",
        f"Closed: {report.closed:,} parks",
        f"Merged: {report.merged:,} records that are further pieces of a park",
        f"Skipped: {report.skipped.total():,} records",
        *(f"  {reason}: {count:,}" for reason, count in sorted(report.skipped.items())),
    ]
    return "\n".join(lines)
