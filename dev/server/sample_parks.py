"""Sample parks. Names and approximate positions are real; the other values are illustrative."""

import csv
from functools import cache
from pathlib import Path
from uuid import NAMESPACE_URL, UUID, uuid5

from sqlalchemy import func, select

from rollcall.core.database import db
from rollcall.models.parks import Park, ParkStatus

HOME_PARK_NAME = "Venice Beach Skatepark"


@cache
def read_sample_rows() -> dict[str, dict[str, str]]:
    with Path(__file__).with_suffix(".tsv").open(encoding="utf-8", newline="") as file:
        return {row["name"]: row for row in csv.DictReader(file, dialect="excel-tab", restval="")}


def get_sample_park_id(name: str) -> UUID:
    return uuid5(NAMESPACE_URL, f"rollcall:sample-park:{name}")


def get_park(name: str) -> Park:
    """The sample park `name` or, in an imported directory, the park nearest to its position."""
    row = read_sample_rows()[name]
    distance = func.abs(Park.lat - float(row["lat"])) + func.abs(Park.lng - float(row["lng"]))
    nearest = select(Park).where(Park.status == ParkStatus.APPROVED).order_by(distance).limit(1)
    return db.get(Park, get_sample_park_id(name)) or db.scalars(nearest).one()


def get_home_park() -> Park:
    return get_park(HOME_PARK_NAME)
