"""Corrections that riders suggest for a park."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import select
from sqlalchemy.dialects.postgresql import insert

from rollcall.contributions.columns import (
    PARK_REFERENCE,
    select_rejection_reason,
    select_rider_summary,
)
from rollcall.contributions.paging import fetch_page
from rollcall.contributions.parks import lock_public_park
from rollcall.core.database import db
from rollcall.core.errors import ApiError
from rollcall.core.pagination import PageQuery
from rollcall.core.sql import build_json_object
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.edits.schemas import EditableValues, EditRequest, ParkChanges, ParkEditPage
from rollcall.geo.reverse import reverse_geocode
from rollcall.geo.service import require_address
from rollcall.models.edits import EditStatus, SuggestedEdit
from rollcall.models.parks import Park

EDITABLE_COLUMNS = tuple(EditableValues.model_fields)

SELECT_EDITS = select(
    SuggestedEdit.id,
    SuggestedEdit.changes,
    SuggestedEdit.note,
    SuggestedEdit.status,
    SuggestedEdit.created_at,
    build_json_object(**{name: getattr(Park, name) for name in EDITABLE_COLUMNS}).label("current"),
    PARK_REFERENCE.label("park"),
    select_rider_summary(SuggestedEdit.user_id).label("author"),
    select_rejection_reason(SuggestedEdit.id).label("rejection_reason"),
).join(Park, Park.id == SuggestedEdit.park_id)
SELECT_OWN_EDITS = SELECT_EDITS.where(SuggestedEdit.user_id == VIEWER_ID)
SELECT_PENDING_EDITS = SELECT_EDITS.where(SuggestedEdit.status == EditStatus.PENDING)


def suggest_edit(park_id: UUID, request: EditRequest, viewer: Viewer) -> None:
    park = lock_public_park(park_id, viewer)
    if db.get(SuggestedEdit, request.id) is not None:
        return
    changes = _drop_unchanged_values(request.changes, park)
    if not changes:
        raise ApiError(422, "nothing_changed", "changes must differ from the park's values")
    if "lat" in changes:
        require_address(changes["lat"], changes["lng"])
    db.execute(
        insert(SuggestedEdit)
        .values(
            id=request.id, park_id=park.id, user_id=viewer.id, changes=changes, note=request.note
        )
        .on_conflict_do_nothing()
    )


def apply_edit(edit: SuggestedEdit, locked_park: Park) -> None:
    """Write the changes to the park, and mark their columns so that no import undoes them."""
    values = ParkChanges.model_validate(edit.changes).model_dump(exclude_unset=True)
    if "lat" in values:
        values |= _get_changed_place(locked_park, values["lat"], values["lng"])
    for column_name, value in values.items():
        setattr(locked_park, column_name, value)
    locked_park.edited_fields = sorted({*locked_park.edited_fields, *values})


def list_own_edits(query: PageQuery, user_id: UUID) -> ParkEditPage:
    return _build_edit_page(fetch_page(SELECT_OWN_EDITS, query, "newest_first", viewer_id=user_id))


def list_pending_edits(query: PageQuery) -> ParkEditPage:
    return _build_edit_page(fetch_page(SELECT_PENDING_EDITS, query, "oldest_first"))


def _drop_unchanged_values(changes: ParkChanges, park: Park) -> dict[str, Any]:
    current = {name: getattr(park, name) for name in EDITABLE_COLUMNS}
    current["features"] = ParkChanges(features=current["features"]).features
    proposed = changes.model_dump(exclude_unset=True)
    names = {name for name, value in proposed.items() if value != current[name]}
    if names & {"lat", "lng"}:
        names |= {"lat", "lng"}
    return changes.model_dump(mode="json", include=names)


def _get_changed_place(park: Park, lat: float, lng: float) -> dict[str, Any]:
    """Empty for a move within one place, which keeps a city that the submitter chose."""
    old_address = reverse_geocode(park.lat, park.lng)
    place = require_address(lat, lng).park_fields
    return {} if old_address is not None and old_address.park_fields == place else place


def _build_edit_page(page: dict[str, Any]) -> ParkEditPage:
    for row in page["items"]:
        changes = row["changes"]
        row["proposed"] = row["current"] | changes
        row["changed_fields"] = [to_camel(name) for name in EDITABLE_COLUMNS if name in changes]
    return ParkEditPage.model_validate(page)
