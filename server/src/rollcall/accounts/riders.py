"""How a rider appears beside their content: in a review, the feed or a friend list."""

from uuid import UUID

from rollcall.core.schemas import ResponseModel
from rollcall.core.sql import build_json_object
from rollcall.models.accounts import Discipline, User
from rollcall.models.entitlements import build_is_pro


class RiderSummary(ResponseModel):
    id: UUID
    handle: str
    discipline: Discipline
    is_pro: bool


# One column that validates as a RiderSummary; the statement must join `users`.
RIDER_SUMMARY = build_json_object(
    id=User.id, handle=User.handle, discipline=User.discipline, is_pro=build_is_pro(User.id)
)
