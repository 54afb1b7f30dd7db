import math
from typing import Annotated, Any
from uuid import UUID

from pydantic import Field
from sqlalchemy import delete

from rollcall.core.clock import get_now
from rollcall.core.database import db, fetch_row, fetch_rows
from rollcall.core.errors import NotFoundError
from rollcall.core.pagination import CursorCodec
from rollcall.core.schemas import MAX_INT32
from rollcall.core.viewer import Viewer
from rollcall.leaderboards.queries import build_page_query, build_standing_query
from rollcall.leaderboards.schemas import (
    LeaderboardPage,
    LeaderboardPageQuery,
    LeaderboardQuery,
    Standing,
)
from rollcall.models.leaderboards import LeaderboardEntry, LeaderboardScope

MAX_FREE_RANK = 50

RANK_CURSOR: CursorCodec[int] = CursorCodec(Annotated[int, Field(ge=0, le=MAX_INT32)])  # type: ignore[arg-type]


def list_leaderboard(viewer: Viewer, query: LeaderboardPageQuery) -> LeaderboardPage:
    after_rank = RANK_CURSOR.decode(query.cursor) if query.cursor else query.from_rank - 1
    rows = fetch_rows(
        build_page_query(query.category, query.scope),
        {**_get_viewer_parameters(viewer), "after_rank": after_rank, "row_count": query.limit + 1},
    )
    allowed_rows = [row for row in rows if viewer.is_pro or row["rank"] <= MAX_FREE_RANK]
    page_rows, next_cursor = RANK_CURSOR.split_page(
        allowed_rows, query.limit, lambda row: row["rank"]
    )
    items = [
        {"rank": row["rank"], "value": row["value"], "rider": None if row["is_blocked"] else row}
        for row in page_rows
    ]
    return LeaderboardPage.model_validate(
        {"items": items, "next_cursor": next_cursor, "is_limited": len(allowed_rows) < len(rows)}
    )


def get_standing(viewer: Viewer, query: LeaderboardQuery) -> Standing:
    statement = build_standing_query(query.category, query.scope)
    row = fetch_row(statement, _get_viewer_parameters(viewer))
    if row is None:
        raise NotFoundError("user", viewer.id)
    if query.scope is LeaderboardScope.FRIENDS:
        row["computed_at"] = get_now()

    rank = row["rank"]
    position = {"rank": rank, "value": row["value"]} if rank else None
    top_percent = math.ceil(100 * rank / row["rider_count"]) if rank else None
    return Standing.model_validate({**row, "position": position, "top_percent": top_percent})


def delete_leaderboard_entries(user_id: UUID) -> None:
    """Call in the transaction that deletes the user. It also covers a recompute in progress."""
    db.execute(delete(LeaderboardEntry).where(LeaderboardEntry.user_id == user_id))


def _get_viewer_parameters(viewer: Viewer) -> dict[str, Any]:
    return {"viewer_id": viewer.id, "country": viewer.home_country, "city_id": viewer.home_city_id}
