"""Factories and requests that the tests of contributions and moderation share."""

from uuid import uuid4

import factory

from rollcall.core.clock import get_now
from rollcall.core.database import db
from rollcall.models.conditions import ConditionReport, Crowd, SurfaceCondition, Vibe
from rollcall.models.edits import SuggestedEdit
from rollcall.models.reviews import Review
from rollcall.reviews.ratings import refresh_park_ratings
from tests.factories import ModelFactory, ParkFactory, UserFactory


class ContributionFactory(ModelFactory):
    class Meta:
        abstract = True
        exclude = ("user", "park")

    user = factory.SubFactory(UserFactory)
    park = factory.SubFactory(ParkFactory)
    user_id = factory.SelfAttribute("user.id")
    park_id = factory.SelfAttribute("park.id")


class ReviewFactory(ContributionFactory):
    """Also refreshes the park's rating."""

    class Meta:
        model = Review

    stars = 4
    text = "Smooth concrete and a deep bowl."
    created_at = factory.LazyFunction(get_now)
    updated_at = factory.SelfAttribute("created_at")

    @classmethod
    def _after_postgeneration(cls, review, create, results=None):
        refresh_park_ratings([review.park_id])
        db.commit()


class ConditionReportFactory(ContributionFactory):
    class Meta:
        model = ConditionReport

    crowd = Crowd.QUIET
    vibe = Vibe.CHILL
    surface = SurfaceCondition.DRY


class SuggestedEditFactory(ContributionFactory):
    class Meta:
        model = SuggestedEdit

    changes = factory.LazyFunction(lambda: {"surface": "wood"})


def flag_target(client, target_type, target, reason="other", **fields):
    body = {"targetType": target_type, "targetId": str(target.id), "reason": reason, **fields}
    return client.post("/flags", json=body)


def moderate_target(client, action_type, target_type, target, action_id=None, **fields):
    body = {"type": action_type, "targetType": target_type, "targetId": str(target.id), **fields}
    return client.put(f"/moderation/actions/{action_id or uuid4()}", json=body)


def get_item_ids(response):
    return [item["id"] for item in response.json["items"]]


def get_error(response):
    return response.status_code, response.json["code"]
