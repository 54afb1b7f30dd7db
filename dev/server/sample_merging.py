"""After an import, replaces each sample park with its real record."""

from sqlalchemy import exists, select

from dev.server.sample_parks import get_sample_park_id, read_sample_rows
from rollcall.core.database import db
from rollcall.core.distance import compute_distance_meters
from rollcall.models.parks import IS_LISTED, Park, ParkSource
from rollcall.moderation.merging import merge_parks

# The samples' positions are approximate, so the importer recognizes only some of them.
MAX_DISTANCE_METERS = 1500

IS_IMPORTED = exists().where(ParkSource.park_id == Park.id)


def merge_sample_parks() -> int:
    """Merge each sample into the imported park near it, with its sessions; return their count."""
    sample_ids = [get_sample_park_id(name) for name in read_sample_rows()]
    samples = db.scalars(select(Park).where(Park.id.in_(sample_ids), IS_LISTED, ~IS_IMPORTED)).all()
    pairs = [(sample, park) for sample in samples if (park := find_imported_park(sample))]
    for sample, park in pairs:
        merge_parks(sample, park)
    return len(pairs)


def find_imported_park(sample: Park) -> Park | None:
    position = select(Park.position).where(Park.id == sample.id).correlate(None).scalar_subquery()
    parks = select(Park).where(IS_LISTED, IS_IMPORTED).order_by(Park.position.op("<->")(position))
    park = db.scalar(parks.limit(1))
    if park is None:
        return None
    distance = compute_distance_meters(sample.lat, sample.lng, park.lat, park.lng)
    return park if distance <= MAX_DISTANCE_METERS else None
