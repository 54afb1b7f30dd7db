"""The signed-in user of the current request."""

from dataclasses import dataclass
from datetime import date, datetime
from typing import cast
from uuid import UUID

from flask import g
from sqlalchemy import BindParameter, Uuid, bindparam

from rollcall.core.clock import get_local_date, get_now
from rollcall.core.errors import ApiError

# The parameter `viewer_id` of statements that are built once and run for many viewers.
VIEWER_ID: BindParameter[UUID] = bindparam("viewer_id", type_=Uuid())


@dataclass(frozen=True, slots=True)
class Viewer:
    id: UUID
    auth_session_id: UUID
    handle: str | None
    is_pro: bool
    is_moderator: bool
    time_zone: str
    home_country: str | None
    home_city_id: int | None
    active_session_started_at: datetime | None

    @property
    def today(self) -> date:
        return get_local_date(get_now(), self.time_zone)

    def require_pro(self) -> None:
        if not self.is_pro:
            raise ApiError(403, "pro_required", "This feature needs a current Pro entitlement")


def get_viewer() -> Viewer:
    return cast(Viewer, g.viewer)
