"""Decides which stored park, if any, each record belongs to."""

from collections import defaultdict
from dataclasses import dataclass, field
from typing import Any
from uuid import UUID

from sqlalchemy import Row

from rollcall.models.parks import ParkStatus
from rollcall.parks.importer.proximity import ProximityIndex, group_nearby
from rollcall.parks.importer.records import Record

ParkRow = Row[*tuple[Any, ...]]

# Closed and merged parks take the records near them too, so that they do not come back.
MATCHABLE_STATUSES = (ParkStatus.APPROVED, ParkStatus.CLOSED, ParkStatus.MERGED)


@dataclass
class Matches:
    records_by_park_id: dict[UUID, list[Record]] = field(default_factory=lambda: defaultdict(list))
    new_groups: list[list[Record]] = field(default_factory=list)


def match_records(
    records: list[Record], parks: list[ParkRow], park_ids_by_source_id: dict[str, UUID]
) -> Matches:
    """A known record stays with its park. A new one joins its group's park, if there is one."""
    park_index = ProximityIndex(park for park in parks if park.status in MATCHABLE_STATUSES)
    matches = Matches()
    for group in group_nearby(records):
        group_park_id = _find_group_park_id(group, park_index, park_ids_by_source_id)
        if group_park_id is None:
            matches.new_groups.append(group)
            continue
        for record in group:
            park_id = park_ids_by_source_id.get(record.source_id, group_park_id)
            matches.records_by_park_id[park_id].append(record)
    return matches


def _find_group_park_id(
    group: list[Record], park_index: ProximityIndex[ParkRow], park_ids_by_source_id: dict[str, UUID]
) -> UUID | None:
    """The park of a known piece, else a park nearby: a rider's, or one whose record was redrawn."""
    for record in group:
        if park_id := park_ids_by_source_id.get(record.source_id):
            return park_id
    nearby_parks = (park for record in group for park in park_index.list_nearby(record))
    return next((park.id for park in nearby_parks), None)
