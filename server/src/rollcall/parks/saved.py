"""A rider's saved parks."""

from uuid import UUID

from sqlalchemy import delete, func, select, tuple_
from sqlalchemy.dialects.postgresql import insert
from sqlalchemy.orm import aliased

from rollcall.core.database import db, fetch_rows
from rollcall.core.pagination import CursorCodec, PageQuery
from rollcall.core.viewer import Viewer
from rollcall.models.geo import City
from rollcall.models.parks import Park, SavedPark
from rollcall.parks.schemas import ParkPage
from rollcall.parks.service import resolve_park
from rollcall.parks.summaries import SUMMARY_COLUMNS

CURSOR = CursorCodec(tuple[str, UUID])


def save_park(park_id: UUID, viewer: Viewer) -> None:
    park = resolve_park(park_id, viewer)
    db.execute(
        insert(SavedPark).values(user_id=viewer.id, park_id=park.id).on_conflict_do_nothing()
    )


def unsave_park(park_id: UUID, viewer: Viewer) -> None:
    park = resolve_park(park_id, viewer)
    db.execute(delete(SavedPark).filter_by(user_id=viewer.id, park_id=park.id))


def list_saved_parks(query: PageQuery, viewer_id: UUID) -> ParkPage:
    """Ordered by country, city and name, so that the parks of one city are adjacent."""
    city = aliased(City)
    sort_key = func.format(
        "%s\t%s\t%s\t%s", Park.country, func.fold_text(city.name), city.id, Park.sort_name
    ).collate("C")
    statement = (
        select(*SUMMARY_COLUMNS, sort_key.label("sort_key"))
        .join_from(SavedPark, Park)
        .outerjoin(city, city.id == Park.city_id)
        .where(SavedPark.user_id == viewer_id, Park.merged_into_id.is_(None))
        .order_by("sort_key", Park.id)
        .limit(query.limit + 1)
    )
    if query.cursor:
        statement = statement.where(tuple_(sort_key, Park.id) > CURSOR.decode(query.cursor))
    rows = fetch_rows(statement, {"viewer_id": viewer_id})
    items, cursor = CURSOR.split_page(rows, query.limit, lambda row: (row["sort_key"], row["id"]))
    return ParkPage.model_validate({"items": items, "next_cursor": cursor})
