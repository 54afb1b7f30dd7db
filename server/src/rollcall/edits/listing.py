"""Lists of suggested edits, each with the park's values before and after it."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, select

from rollcall.contributions.columns import (
    PARK_REFERENCE,
    select_rejection_reason,
    select_rider_summary,
)
from rollcall.core.pagination import PageQuery
from rollcall.core.time_paging import fetch_page, select_page
from rollcall.core.viewer import VIEWER_ID
from rollcall.edits.schemas import EDITABLE_COLUMNS, ParkEditPage
from rollcall.models.edits import IS_EDIT_PENDING, SuggestedEdit
from rollcall.models.parks import Park

FACT_NAMES = {
    column: to_camel(column) for column in EDITABLE_COLUMNS if column not in ("lat", "lng")
}

SELECT_EDITS = select(
    SuggestedEdit.id,
    SuggestedEdit.changes,
    SuggestedEdit.note,
    SuggestedEdit.status,
    SuggestedEdit.created_at,
    *(getattr(Park, column) for column in FACT_NAMES),
    PARK_REFERENCE.label("park"),
    select_rider_summary(SuggestedEdit.user_id).label("author"),
    select_rejection_reason(SuggestedEdit.id).label("rejection_reason"),
).join_from(SuggestedEdit, Park, Park.id == SuggestedEdit.park_id)
SELECT_OWN_EDITS = select_page(
    SELECT_EDITS.where(SuggestedEdit.user_id == VIEWER_ID), "newest_first"
)
SELECT_PENDING_EDITS = select_page(SELECT_EDITS.where(IS_EDIT_PENDING), "oldest_first")


def list_own_edits(query: PageQuery, user_id: UUID) -> ParkEditPage:
    return _fetch_edit_page(SELECT_OWN_EDITS, query, viewer_id=user_id)


def list_pending_edits(query: PageQuery) -> ParkEditPage:
    return _fetch_edit_page(SELECT_PENDING_EDITS, query)


def _fetch_edit_page(
    statement: Select[*tuple[Any, ...]], query: PageQuery, **parameters: UUID
) -> ParkEditPage:
    rows, next_cursor = fetch_page(statement, query, **parameters)
    return ParkEditPage(items=[_compare_values(row) for row in rows], next_cursor=next_cursor)


def _compare_values(row: dict[str, Any]) -> dict[str, Any]:
    changes = row["changes"]
    facts = [
        {"name": name, "current": row[column], "proposed": changes[column]}
        for column, name in FACT_NAMES.items()
        if column in changes
    ]
    return row | {"facts": facts, "proposed_pin": changes if "lat" in changes else None}
