"""A moderator's decision can change the places that a rider has ridden."""

import pytest

from rollcall.badges.service import get_unlock_times
from rollcall.core.database import db
from rollcall.progress.service import recompute_progress
from tests.contributions import SuggestedEditFactory, moderate_target
from tests.factories import ParkFactory, RideSessionFactory


@pytest.fixture(autouse=True)
def visits(rider, park):
    """The rider has ridden `park` and another park of the same country."""
    RideSessionFactory(user=rider, park=park)
    RideSessionFactory(user=rider)
    recompute_progress(rider.id)
    db.commit()


@pytest.mark.usefixtures("geo_data")
def test_pin_moved_abroad_awards_the_country_badge(moderator_client, rider, park):
    edit = SuggestedEditFactory(park=park, changes={"lat": 41.3831, "lng": 2.1668})

    moderate_target(moderator_client, "approve", "edit", edit)

    assert "border_run" in get_unlock_times(rider.id)


def test_merge_into_a_park_abroad_awards_the_country_badge(moderator_client, rider, park):
    survivor = ParkFactory(country="MX")

    moderate_target(moderator_client, "merge", "park", park, intoParkId=str(survivor.id))

    assert "border_run" in get_unlock_times(rider.id)
