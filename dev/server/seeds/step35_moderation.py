"""Something in each of the moderator's queues, and past decisions."""

from datetime import datetime, timedelta
from random import Random
from typing import Any
from uuid import UUID

from dev.server.records import get_or_create_rider
from dev.server.sample_parks import get_park
from dev.server.seeds.contributions import add_condition, add_photos, add_review
from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.geo.service import require_address
from rollcall.models.edits import EditStatus, SuggestedEdit
from rollcall.models.moderation import Flag, ModerationAction
from rollcall.models.parks import Park, ParkStatus
from rollcall.reviews.ratings import refresh_park_ratings


def seed() -> None:
    random = Random(35)
    add_submissions(random)
    add_edits()
    add_flags(random)


def get_past_time(hours: float) -> datetime:
    return get_now() - timedelta(hours=hours)


def add_submissions(random: Random) -> None:
    facts = {"surface": "wood", "features": ["mini_ramp"], "admission": "free", "lit": False}
    ramp = add_park("Oakwood Mini Ramp", 33.9958, -118.4655, "free", 26, **facts)
    add_photos(random, ramp, ["free"], 2)
    add_park("Stoner Plaza", 34.0388, -118.4530, "zoe_grinds", 7, features=["street", "stairs"])
    add_park("Pista del Poblenou", 41.4036, 2.2044, "tiago_bmx", 2, features=["pump_track"])

    driveway = add_park("Palms Driveway Rail", 34.0221, -118.4057, "free", 120)
    driveway.status = ParkStatus.REJECTED
    reason = "This is a private driveway. We list only places built for riding."
    db.add(
        ModerationAction(
            moderator_id=get_or_create_rider("mod").id,
            type="reject",
            target_type="park",
            target_id=driveway.id,
            park_id=driveway.id,
            reason=reason,
            created_at=get_past_time(100),
        )
    )


def add_edits() -> None:
    changes = {"admission": "free", "lit": True, "hours_note": "8:00–22:00"}
    add_edit(
        "El Segundo Skatepark", "nollie_nat", 30, changes, note="It's on the sign at the gate."
    )
    garvanza = get_park("Garvanza Skatepark")
    changes = {"lat": garvanza.lat + 0.0008, "lng": garvanza.lng - 0.0006}
    add_edit("Garvanza Skatepark", "free", 5, changes | {"features": ["bowl", "rails"]})
    add_edit("Cherry Park", "free", 200, {"indoor": False}, status=EditStatus.APPROVED)


def add_flags(random: Random) -> None:
    park, seller_id = get_park("Lafayette Skate Plaza"), get_or_create_rider("cheap_decks").id
    text = "CHEAP DECKS!!! Message me for 70% off, today only."
    review = add_review(park.id, seller_id, 5, text, get_past_time(40))
    report = add_condition(park, "ty_tictac", 70, "packed tense dry", "Scooter kids go home.")
    [photo] = add_photos(random, park, ["zed"], 1)
    refresh_park_ratings([park.id])

    add_flag("review", review.id, "maya_rolls", 20, "spam")
    add_flag("review", review.id, "dre_drops", 12, "spam", "Same message on a few parks.")
    add_flag("park", get_park("Cherry Park").id, "bowl_troll", 9, "closed", "Fenced off today.")
    add_flag("photo", photo.id, "sofia_sk8", 6, "misleading", "That's a different park.")
    add_flag("user", seller_id, "maya_rolls", 3, "spam")
    add_flag("condition", report.id, "coping_kid", 1, "abuse")


def add_park(name: str, lat: float, lng: float, handle: str, age_hours: int, **facts: Any) -> Park:
    park = Park(
        name=name,
        lat=lat,
        lng=lng,
        status=ParkStatus.PENDING,
        submitted_by_id=get_or_create_rider(handle).id,
        is_rider_submitted=True,
        created_at=get_past_time(age_hours),
        **require_address(lat, lng).park_fields,
        **facts,
    )
    db.add(park)
    db.flush()
    return park


def add_edit(
    park_name: str, handle: str, age_hours: int, changes: dict[str, Any], **columns: Any
) -> None:
    db.add(
        SuggestedEdit(
            park_id=get_park(park_name).id,
            user_id=get_or_create_rider(handle).id,
            changes=changes,
            created_at=get_past_time(age_hours),
            **columns,
        )
    )


def add_flag(
    target_type: str,
    target_id: UUID,
    handle: str,
    age_hours: int,
    reason: str,
    note: str | None = None,
) -> None:
    db.add(
        Flag(
            target_type=target_type,
            reporter_id=get_or_create_rider(handle).id,
            reason=reason,
            note=note,
            created_at=get_past_time(age_hours),
            **{f"{target_type}_id": target_id},
        )
    )
