"""Sample parks. Names and approximate positions are real; the other values are illustrative."""

import csv
from pathlib import Path
from uuid import NAMESPACE_URL, uuid5

from rollcall.core.database import db
from rollcall.geo.service import require_address
from rollcall.models.parks import Park, ParkStatus

SAMPLE_FILE = Path(__file__).parents[1] / "sample_parks.tsv"
BOOLEANS = {"yes": True, "no": False, "": None}


def seed() -> None:
    with SAMPLE_FILE.open(encoding="utf-8", newline="") as file:
        db.add_all(build_park(row) for row in csv.DictReader(file, dialect="excel-tab", restval=""))
    db.flush()


def build_park(row: dict[str, str]) -> Park:
    lat, lng = float(row["lat"]), float(row["lng"])
    address = require_address(lat, lng)
    return Park(
        id=uuid5(NAMESPACE_URL, f"rollcall:sample-park:{row['name']}"),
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
