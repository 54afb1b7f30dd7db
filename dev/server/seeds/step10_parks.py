"""The sample parks, unless a directory was imported first."""

from sqlalchemy import exists, select

from dev.server.sample_parks import get_sample_park_id, read_sample_rows
from rollcall.core.database import db
from rollcall.geo.service import require_address
from rollcall.models.parks import Park, ParkStatus

BOOLEANS = {"yes": True, "no": False, "": None}


def seed() -> None:
    if not db.scalar(select(exists(select(Park)))):
        db.add_all(build_park(row) for row in read_sample_rows().values())


def build_park(row: dict[str, str]) -> Park:
    lat, lng = float(row["lat"]), float(row["lng"])
    address = require_address(lat, lng)
    return Park(
        id=get_sample_park_id(row["name"]),
        name=row["name"],
        lat=lat,
        lng=lng,
        **address.park_fields,
        surface=row["surface"] or None,
        features=row["features"].split(",") if row["features"] else [],
        admission=row["admission"] or None,
        admission_note=row["admission_note"] or None,
        hours_note=row["hours_note"] or None,
        kid_friendly=BOOLEANS[row["kid_friendly"]],
        indoor=BOOLEANS[row["indoor"]],
        lit=BOOLEANS[row["lit"]],
        status=ParkStatus.APPROVED,
    )
