"""Reports of a park's current crowd, vibe and surface."""

import math
from datetime import datetime, timedelta
from functools import cache
from typing import Any
from uuid import UUID

from sqlalchemy import Select, delete, exists, func, null, select

from rollcall.conditions.schemas import ConditionRequest, ParkConditions
from rollcall.contributions.parks import fetch_park_row, lock_open_park, select_park_row
from rollcall.core.clock import NOW, get_now
from rollcall.core.database import db
from rollcall.core.distance import compute_distance_meters
from rollcall.core.errors import ApiError
from rollcall.core.schemas import Position
from rollcall.core.sql import build_constant, build_json_array, build_json_object
from rollcall.core.viewer import VIEWER_ID, Viewer
from rollcall.models.accounts import User
from rollcall.models.conditions import IS_CONDITION_CURRENT, ConditionReport
from rollcall.models.moderation import IS_FLAG_OPEN, Flag
from rollcall.models.parks import Park

MAX_DISTANCE_METERS = 1000
REPORT_INTERVAL = timedelta(minutes=30)
MAX_LISTED_REPORTS = 20
RETENTION_PERIOD = timedelta(days=30)


@cache
def _build_list_statement(includes_author: bool) -> Select[*tuple[Any, ...]]:
    author_handle = select(User.handle).where(User.id == ConditionReport.user_id).scalar_subquery()
    # Blocks do not filter this list: a report that vanished after a block would name its author.
    reports = (
        select(
            build_json_object(
                id=ConditionReport.id,
                crowd=ConditionReport.crowd,
                vibe=ConditionReport.vibe,
                surface=ConditionReport.surface,
                note=ConditionReport.note,
                created_at=ConditionReport.created_at,
                is_own=ConditionReport.user_id == VIEWER_ID,
                author_handle=author_handle if includes_author else null(),
            )
        )
        .where(ConditionReport.park_id == Park.id, IS_CONDITION_CURRENT)
        .order_by(ConditionReport.created_at.desc(), ConditionReport.id.desc())
        .limit(build_constant(MAX_LISTED_REPORTS))
    )
    next_report_at = select(func.max(ConditionReport.created_at) + REPORT_INTERVAL).where(
        ConditionReport.park_id == Park.id,
        ConditionReport.user_id == VIEWER_ID,
        ConditionReport.created_at > NOW - REPORT_INTERVAL,
    )
    return select_park_row(
        build_json_array(reports).label("items"),
        next_report_at.label("next_report_at"),
    )


def list_conditions(park_id: UUID, viewer: Viewer) -> ParkConditions:
    statement = _build_list_statement(viewer.is_moderator)
    return ParkConditions.model_validate(fetch_park_row(statement, park_id, viewer))


def create_report(park_id: UUID, request: ConditionRequest, viewer: Viewer) -> None:
    park = lock_open_park(park_id, viewer)
    if db.get(ConditionReport, request.id) is not None:
        return
    _require_proximity(request.position, park)
    _require_elapsed_interval(list_conditions(park.id, viewer).next_report_at)
    fields = request.model_dump(exclude={"position"})
    db.add(ConditionReport(**fields, park_id=park.id, user_id=viewer.id))


def delete_old_reports() -> None:
    """A report records where a rider was, so it is kept only as long as moderation needs it."""
    is_flagged = exists().where(Flag.condition_id == ConditionReport.id, IS_FLAG_OPEN)
    db.execute(
        delete(ConditionReport).where(
            ConditionReport.created_at < get_now() - RETENTION_PERIOD, ~is_flagged
        )
    )


def _require_proximity(position: Position, park: Park) -> None:
    if position.accuracy_meters > MAX_DISTANCE_METERS:
        raise ApiError(
            422,
            "condition_position_imprecise",
            f"position.accuracyMeters exceeds {MAX_DISTANCE_METERS}",
        )
    distance_meters = compute_distance_meters(position.lat, position.lng, park.lat, park.lng)
    if distance_meters > MAX_DISTANCE_METERS:
        raise ApiError(
            422,
            "condition_too_far",
            f"position is more than {MAX_DISTANCE_METERS} m from the park",
            distance_meters=round(distance_meters),
            max_distance_meters=MAX_DISTANCE_METERS,
        )


def _require_elapsed_interval(next_report_at: datetime | None) -> None:
    if next_report_at is not None:
        raise ApiError(
            409,
            "condition_too_soon",
            f"The next report for this park is possible at {next_report_at.isoformat()}",
            retry_after_seconds=math.ceil((next_report_at - get_now()).total_seconds()),
        )
