"""Corrections that riders suggest for a park."""

from typing import Any
from uuid import UUID

from sqlalchemy.dialects.postgresql import insert

from rollcall.badges.tasks import backfill_park_badges
from rollcall.contributions.parks import lock_public_park
from rollcall.core.database import db
from rollcall.core.errors import ApiError
from rollcall.core.jobs import enqueue_after_commit
from rollcall.core.viewer import Viewer
from rollcall.edits.schemas import EDITABLE_COLUMNS, EditRequest, ParkChanges
from rollcall.geo.reverse import reverse_geocode
from rollcall.geo.service import require_address
from rollcall.models.edits import SuggestedEdit
from rollcall.models.parks import Park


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
        place = _get_changed_place(locked_park, values["lat"], values["lng"])
        values |= place
        if place:
            enqueue_after_commit(backfill_park_badges, locked_park.id)
    for column_name, value in values.items():
        setattr(locked_park, column_name, value)
    locked_park.edited_fields = sorted({*locked_park.edited_fields, *values})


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
