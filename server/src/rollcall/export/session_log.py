"""The session log as a spreadsheet."""

import csv
from datetime import datetime
from io import StringIO
from typing import Any

from sqlalchemy import select

from rollcall.core.clock import load_time_zone
from rollcall.core.database import fetch_rows
from rollcall.core.viewer import Viewer
from rollcall.models.geo import City, State
from rollcall.models.parks import Park
from rollcall.models.sessions import RideSession
from rollcall.sessions.log import IS_IN_LOG
from rollcall.visibility import get_history_start

COLUMN_NAMES = (
    "Date",
    "Park",
    "City",
    "State",
    "Country",
    "Start",
    "End",
    "Minutes",
    "Tricks",
    "Notes",
    "Private",
)

# A spreadsheet evaluates a cell that starts with one of these, or with its full-width form.
FORMULA_PREFIXES = ("=", "+", "-", "@", "\uff1d", "\uff0b", "\uff0d", "\uff20")

SELECT_LOG = (
    select(
        RideSession.local_date,
        RideSession.started_at,
        RideSession.ended_at,
        RideSession.is_auto_closed,
        RideSession.trick_tags,
        RideSession.notes,
        RideSession.is_private,
        Park.name.label("park_name"),
        Park.country,
        Park.time_zone,
        State.name.label("state_name"),
        City.name.label("city_name"),
    )
    .join(Park, Park.id == RideSession.park_id)
    .outerjoin(State, State.id == Park.state_id)
    .outerjoin(City, City.id == Park.city_id)
    .where(IS_IN_LOG)
    .order_by(RideSession.local_date.desc(), RideSession.started_at.desc())
)


def build_log_csv(viewer: Viewer) -> str:
    parameters = {"viewer_id": viewer.id, "history_start": get_history_start(viewer)}
    output = StringIO()
    # Quoting every cell keeps it whole in spreadsheets that also split on semicolons.
    writer = csv.writer(output, quoting=csv.QUOTE_ALL)
    writer.writerow(COLUMN_NAMES)
    writer.writerows(map(_list_cells, fetch_rows(SELECT_LOG, parameters)))
    return output.getvalue()


def _list_cells(session: dict[str, Any]) -> list[str]:
    """Times are the park's. An auto-closed session has no real end, so its end is left blank."""
    started_at, ended_at = session["started_at"], session["ended_at"]
    has_real_end = not session["is_auto_closed"]
    return [
        session["local_date"].isoformat(),
        _escape_formula(session["park_name"]),
        session["city_name"] or "",
        session["state_name"] or "",
        session["country"],
        _format_time(started_at, session["time_zone"]),
        _format_time(ended_at, session["time_zone"]) if has_real_end else "",
        str(round((ended_at - started_at).total_seconds() / 60)) if has_real_end else "",
        _escape_formula(", ".join(session["trick_tags"])),
        _escape_formula(session["notes"] or ""),
        "yes" if session["is_private"] else "no",
    ]


def _format_time(instant: datetime, time_zone: str) -> str:
    return instant.astimezone(load_time_zone(time_zone)).time().isoformat("minutes")


def _escape_formula(cell: str) -> str:
    """For the cells that hold text which a rider wrote."""
    return f"'{cell}" if cell.lstrip().startswith(FORMULA_PREFIXES) else cell
