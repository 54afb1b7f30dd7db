from datetime import datetime, timedelta

import pytest

from rollcall.core.database import db
from rollcall.progress.service import recompute_progress
from tests.factories import ParkFactory, RideSessionFactory, UserFactory, grant_pro


@pytest.fixture
def rider():
    return grant_pro(UserFactory())


@pytest.fixture
def add_session(rider):
    """Stores a session of `rider` at noon on `local_date`, and updates their progress."""
    default_park = ParkFactory()

    def add(local_date, minutes=60, park=default_park, **fields):
        started_at = datetime.fromisoformat(f"{local_date}T12:00-08:00")
        ended_at = started_at + timedelta(minutes=minutes)
        RideSessionFactory(
            user=rider, park=park, started_at=started_at, ended_at=ended_at, **fields
        )
        recompute_progress(rider.id)
        db.commit()

    return add
