"""The columns behind `ParkFacts` and `ParkSummary`. Summary statements take `viewer_id`."""

from sqlalchemy import select

from rollcall.core.sql import build_constant, build_json_object
from rollcall.models.conditions import IS_CONDITION_CURRENT, ConditionReport
from rollcall.models.parks import Park
from rollcall.parks.visits import build_is_visited

FACT_COLUMNS = (
    Park.id,
    Park.name,
    Park.lat,
    Park.lng,
    Park.country,
    Park.state_json.label("state"),
    Park.city_json.label("city"),
    Park.time_zone,
    Park.features,
    Park.surface,
    Park.admission,
    Park.kid_friendly,
    Park.indoor,
    Park.lit,
    Park.avg_rating,
    Park.review_count,
    Park.cover_photo_id,
)
NOTE_COLUMNS = (Park.admission_note, Park.hours_note, Park.photo_count)

LATEST_CONDITION = (
    select(
        build_json_object(
            crowd=ConditionReport.crowd,
            surface=ConditionReport.surface,
            created_at=ConditionReport.created_at,
        )
    )
    .where(ConditionReport.park_id == Park.id, IS_CONDITION_CURRENT)
    .order_by(ConditionReport.created_at.desc())
    .limit(build_constant(1))
    .label("latest_condition")
)
SUMMARY_COLUMNS = (*FACT_COLUMNS, build_is_visited(Park.id).label("visited"), LATEST_CONDITION)
