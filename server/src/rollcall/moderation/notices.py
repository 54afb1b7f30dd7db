"""The mail that tells a rider of a moderator's decision."""

from uuid import UUID

from sqlalchemy import select

from rollcall.core.database import db
from rollcall.mail.service import queue_mail
from rollcall.models.accounts import User
from rollcall.models.conditions import ConditionReport
from rollcall.models.parks import Park
from rollcall.models.photos import Photo
from rollcall.models.reviews import Review
from rollcall.moderation.targets import Content, get_rider_id

CONTENT_NAMES = {Review: "review", Photo: "photo", ConditionReport: "condition report"}


def send_approval_notice(park: Park) -> None:
    queue_mail(
        _find_email(park.submitted_by_id),
        f"{park.name} is on the map",
        [
            f"We approved {park.name}. Riders everywhere can now find it and check in.",
            "Thanks for adding it. Open Rollcall to log the first session there.",
        ],
    )


def send_rejection_notice(park: Park, reason: str | None) -> None:
    queue_mail(
        _find_email(park.submitted_by_id),
        f"We couldn’t add {park.name}",
        [
            f"A moderator looked at {park.name} and didn’t add it, for this reason:",
            "You’re welcome to submit it again with that fixed. Thanks for helping.",
        ],
        quote=reason,
    )


def send_duplicate_notice(park: Park, existing_park: Park) -> None:
    queue_mail(
        _find_email(park.submitted_by_id),
        f"{park.name} is already on the map",
        [
            f"The park you submitted is already listed as {existing_park.name}.",
            "Any photos you added are now on that park’s page. Thanks for helping.",
        ],
    )


def send_hidden_notice(content: Content, park: Park, reason: str | None) -> None:
    content_name = CONTENT_NAMES[type(content)]
    queue_mail(
        _find_email(get_rider_id(content)),
        f"Your {content_name} was hidden",
        [
            f"A moderator hid your {content_name} of {park.name}. Other riders no longer see it.",
            "The Community rules, in Rollcall’s Settings, say what belongs in the app.",
        ],
        quote=reason,
    )


def _find_email(user_id: UUID | None) -> str | None:
    return db.scalar(select(User.email).where(User.id == user_id))
