"""A rider's saved parks."""

from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, Text, Uuid, bindparam, delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert

from rollcall.core.database import db, fetch_rows
from rollcall.core.pagination import CursorCodec, PageQuery
from rollcall.core.sql import build_constant
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.parks import Park, SavedPark
from rollcall.parks.locking import lock_park
from rollcall.parks.schemas import ParkPage
from rollcall.parks.service import resolve_park
from rollcall.parks.summaries import SUMMARY_COLUMNS

CURSOR = CursorCodec(tuple[str, UUID])


def save_park(park_id: UUID, viewer: Viewer) -> None:
    park = lock_park(park_id, viewer, is_shared=True)
    db.execute(
        insert(SavedPark).values(user_id=viewer.id, park_id=park.id).on_conflict_do_nothing()
    )


def unsave_park(park_id: UUID, viewer: Viewer) -> None:
    park = resolve_park(park_id, viewer)
    db.execute(delete(SavedPark).filter_by(user_id=viewer.id, park_id=park.id))


def list_saved_parks(query: PageQuery, viewer_id: UUID) -> ParkPage:
    after_key, after_id = CURSOR.decode(query.cursor) if query.cursor else ("", UUID(int=0))
    parameters = {"viewer_id": viewer_id, "after_key": after_key, "after_id": after_id}
    rows = fetch_rows(_build_statement(query.limit), parameters)
    items, cursor = CURSOR.split_page(rows, query.limit, lambda row: (row["sort_key"], row["id"]))
    return ParkPage.model_validate({"items": items, "next_cursor": cursor})


@cache
def _build_statement(limit: int) -> Select[*tuple[Any, ...]]:
    """Ordered by country, city and name, so that the parks of one city are adjacent."""
    city_name = Park.city_json.op("->>")(build_constant("name"))
    sort_key = func.format(
        "%s\t%s\t%s\t%s", Park.country, func.fold_text(city_name), Park.city_id, Park.sort_name
    ).collate("C")
    after = tuple_(bindparam("after_key", type_=Text()), bindparam("after_id", type_=Uuid()))
    return (
        select(*SUMMARY_COLUMNS, sort_key.label("sort_key"))
        .join_from(SavedPark, Park)
        .where(SavedPark.user_id == VIEWER_ID, Park.merged_into_id.is_(None))
        .where(tuple_(sort_key, Park.id) > after)
        .order_by("sort_key", Park.id)
        .limit(build_constant(limit + 1))
    )
