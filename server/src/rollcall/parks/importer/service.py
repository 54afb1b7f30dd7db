"""Imports an Overpass file in the caller's transaction."""

from collections import Counter
from collections.abc import Callable
from dataclasses import dataclass, field
from pathlib import Path
from typing import Any
from uuid import UUID, uuid4

from sqlalchemy import insert, select, text, update

from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.geo.loading import load_places
from rollcall.geo.reverse import get_map_cell
from rollcall.models.parks import Park, ParkSource, ParkStatus
from rollcall.parks.importer.matching import ParkRow, match_records
from rollcall.parks.importer.overpass import Element, read_elements
from rollcall.parks.importer.records import ParkValues, Record, combine_records, read_record
from rollcall.parks.importer.tags import SkipReason

POSITION_COLUMNS = {"lat", "lng", "country", "state_id", "city_id", "time_zone"}
CLOSING_REASONS = (SkipReason.DISUSED, SkipReason.PRIVATE)
UNKNOWN_VALUES: dict[str, Any] = {
    **dict.fromkeys(["surface", "admission", "admission_note", "hours_note", "indoor", "lit"]),
    "features": [],
}
INSERT_BATCH_SIZE = 5000

SELECT_PARKS = select(
    Park.id,
    Park.name,
    Park.status,
    Park.edited_fields,
    Park.is_rider_submitted,
    *(getattr(Park, name) for name in (*POSITION_COLUMNS, *UNKNOWN_VALUES)),
)


@dataclass
class ImportReport:
    """`created`, `updated`, `unchanged` and `closed` count parks; the others count records."""

    created: int = 0
    updated: int = 0
    unchanged: int = 0
    closed: int = 0
    merged: int = 0
    skipped: Counter[SkipReason] = field(default_factory=Counter)


def import_parks(path: Path, report_progress: Callable[[str], object] = str) -> ImportReport:
    """Raises ImportFileError before anything is written. Parks that the file omits are kept."""
    report = ImportReport()
    elements = read_elements(path)
    report_progress(f"Checking {len(elements):,} records")
    records, closing_source_ids = _select_records(elements, report)

    parks = _lock_parks()
    park_ids_by_source_id = dict(db.execute(select(ParkSource.id, ParkSource.park_id)).all())
    matches = match_records(records, list(parks.values()), park_ids_by_source_id)
    groups = {uuid4(): group for group in matches.new_groups} | matches.records_by_park_id
    report.merged = len(records) - len(groups)

    report_progress(f"Locating {len(groups):,} parks")
    ordered_ids = sorted(groups, key=lambda id: get_map_cell(groups[id][0].lat, groups[id][0].lng))
    values_by_park_id = {park_id: combine_records(groups[park_id]) for park_id in ordered_ids}
    load_places({values.known["country"] for values in values_by_park_id.values()})

    new_rows, changed_rows = [], []
    for park_id, values in values_by_park_id.items():
        if park_id not in parks:
            new_rows.append(_build_new_row(park_id, values))
        elif changes := _find_changes(parks[park_id], values):
            changed_rows.append({"id": park_id, **changes})
    report.created, report.updated = len(new_rows), len(changed_rows)
    report.unchanged = len(groups) - report.created - report.updated
    db.execute(update(Park), changed_rows)
    report.closed = _close_parks(parks, park_ids_by_source_id, closing_source_ids, set(groups))
    _insert_parks(new_rows, report_progress)
    _insert_sources(groups, park_ids_by_source_id)
    db.execute(text("ANALYZE parks, park_words"))
    return report


def _lock_parks() -> dict[UUID, ParkRow]:
    """Read and lock every park, so that no edit is saved before the import writes its changes."""
    # This mode excludes only another import. One that also excluded writes would deadlock with a
    # transaction that holds a park's row lock and has yet to update the row.
    db.execute(text("LOCK TABLE parks IN SHARE UPDATE EXCLUSIVE MODE"))
    statement = SELECT_PARKS.order_by(Park.id).with_for_update(key_share=True)
    return {park.id: park for park in db.execute(statement)}


def _select_records(elements: list[Element], report: ImportReport) -> tuple[list[Record], set[str]]:
    """Return the usable records, and the ids of those that say that their park is gone."""
    records: dict[str, Record] = {}
    closing_source_ids = set()
    for element in sorted(elements, key=lambda element: get_map_cell(*element.position or (0, 0))):
        result = SkipReason.REPEATED if element.source_id in records else read_record(element)
        if isinstance(result, Record):
            records[result.source_id] = result
            continue
        report.skipped[result] += 1
        if result in CLOSING_REASONS:
            closing_source_ids.add(element.source_id)
    return list(records.values()), closing_source_ids


def _build_new_row(park_id: UUID, values: ParkValues) -> dict[str, Any]:
    defaults = {"id": park_id, "name": values.fallback_name, "status": ParkStatus.APPROVED}
    return UNKNOWN_VALUES | defaults | values.known


def _find_changes(park: ParkRow, values: ParkValues) -> dict[str, Any]:
    """The new values of the columns that no person has set."""
    if park.status is not ParkStatus.APPROVED:
        return {}
    protected = set(park.edited_fields)
    if park.is_rider_submitted:
        protected |= {name for name in values.known if getattr(park, name) not in (None, [])}
    if protected & {"lat", "lng"}:
        protected |= POSITION_COLUMNS
    return {
        name: value
        for name, value in values.known.items()
        if name not in protected and getattr(park, name) != value
    }


def _close_parks(
    parks: dict[UUID, ParkRow],
    park_ids_by_source_id: dict[str, UUID],
    closing_source_ids: set[str],
    open_park_ids: set[UUID],
) -> int:
    """Close the imported parks that the file has only as disused or private."""
    source_ids = closing_source_ids & park_ids_by_source_id.keys()
    park_ids = {park_ids_by_source_id[source_id] for source_id in source_ids} - open_park_ids
    closing_ids = [
        park.id
        for park in (parks[park_id] for park_id in park_ids)
        if park.status is ParkStatus.APPROVED
        and not park.is_rider_submitted
        and "status" not in park.edited_fields
    ]
    closure = update(Park).values(status=ParkStatus.CLOSED, closed_at=get_now())
    db.execute(closure.where(Park.id.in_(closing_ids)))
    return len(closing_ids)


def _insert_parks(rows: list[dict[str, Any]], report_progress: Callable[[str], object]) -> None:
    # Neighbouring parks then share table pages, which nearest-first lists read together.
    rows.sort(key=lambda row: (row["state_id"], row["city_id"] or 0))
    for start in range(0, len(rows), INSERT_BATCH_SIZE):
        batch = rows[start : start + INSERT_BATCH_SIZE]
        db.connection().execute(insert(Park), batch)
        report_progress(f"Saved {start + len(batch):,} of {len(rows):,} new parks")


def _insert_sources(groups: dict[UUID, list[Record]], known_sources: dict[str, UUID]) -> None:
    rows = [
        {"id": record.source_id, "park_id": park_id}
        for park_id, group in groups.items()
        for record in group
        if record.source_id not in known_sources
    ]
    if rows:
        db.connection().execute(insert(ParkSource), rows)
