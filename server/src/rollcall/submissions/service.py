"""Parks that riders submit. Each stays pending until a moderator decides."""

from typing import Any
from uuid import UUID

from sqlalchemy import exists, select
from sqlalchemy.dialects.postgresql import insert

from rollcall.contributions.columns import PARK_REFERENCE, select_rejection_reason
from rollcall.core.database import db
from rollcall.core.errors import ApiError, InvalidFieldError
from rollcall.core.pagination import PageQuery
from rollcall.core.time_paging import fetch_page, select_page
from rollcall.core.viewer import VIEWER_ID
from rollcall.geo.service import require_address, validate_place
from rollcall.models.geo import State
from rollcall.models.parks import Park, ParkStatus
from rollcall.submissions.schemas import SubmissionPage, SubmissionRequest

SELECT_SUBMISSIONS = select_page(
    select(
        Park.id,
        Park.created_at,
        PARK_REFERENCE.label("park"),
        select_rejection_reason(Park.id).label("rejection_reason"),
    ).where(Park.submitted_by_id == VIEWER_ID),
    "newest_first",
)


def submit_park(request: SubmissionRequest, user_id: UUID) -> None:
    address = require_address(request.lat, request.lng)
    chosen_place = {} if request.country is None else _validate_place(request.country, request)
    db.execute(
        insert(Park)
        .values(
            request.model_dump()
            | address.park_fields
            | chosen_place
            | {
                "status": ParkStatus.PENDING,
                "submitted_by_id": user_id,
                "is_rider_submitted": True,
            }
        )
        .on_conflict_do_nothing(index_elements=[Park.id])
    )
    if db.scalar(select(Park.submitted_by_id).where(Park.id == request.id)) != user_id:
        raise ApiError(409, "id_conflict", f"id {request.id} belongs to another park")


def list_submissions(query: PageQuery, user_id: UUID) -> SubmissionPage:
    rows, next_cursor = fetch_page(SELECT_SUBMISSIONS, query, viewer_id=user_id)
    return SubmissionPage(items=rows, next_cursor=next_cursor)


def _validate_place(country: str, request: SubmissionRequest) -> dict[str, Any]:
    if not db.scalar(select(exists().where(State.country == country))):
        raise InvalidFieldError("country", f"no such country: {country}")
    state_id = validate_place(country, request.state_id, request.city_id)
    return {"country": country, "state_id": state_id, "city_id": request.city_id}
