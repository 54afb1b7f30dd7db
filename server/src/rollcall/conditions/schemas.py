from datetime import datetime
from typing import Annotated
from uuid import UUID, uuid4

from pydantic import Field

from rollcall.contributions.schemas import BLANK_AS_NONE
from rollcall.core.schemas import Position, RequestModel, ResponseModel
from rollcall.models.conditions import Crowd, SurfaceCondition, Vibe


class ConditionRequest(RequestModel):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry harmless.")
    crowd: Crowd
    vibe: Vibe
    surface: SurfaceCondition
    note: Annotated[str | None, Field(max_length=140), BLANK_AS_NONE] = None
    position: Position


class ParkCondition(ResponseModel):
    id: UUID
    crowd: Crowd
    vibe: Vibe
    surface: SurfaceCondition
    note: str | None
    created_at: datetime
    is_own: bool
    author_handle: str | None = Field(description="Null unless the viewer is a moderator.")


class ParkConditions(ResponseModel):
    items: list[ParkCondition]
    next_report_at: datetime | None = Field(description="Null when the viewer may report now.")
