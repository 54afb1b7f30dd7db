import pytest

from dev.server.sample_merging import merge_sample_parks
from dev.server.sample_parks import HOME_PARK_NAME, get_sample_park_id
from rollcall.core.database import db
from rollcall.models.parks import ParkSource, ParkStatus
from tests.factories import ParkFactory


@pytest.fixture
def sample():
    return ParkFactory(id=get_sample_park_id(HOME_PARK_NAME), lat=34)


def mark_imported(park):
    db.add(ParkSource(id=f"node/{park.id}", park_id=park.id))
    return park


def test_sample_is_merged_into_the_nearest_imported_park(sample):
    mark_imported(ParkFactory(lat=34.008))
    nearest = mark_imported(ParkFactory(lat=34.004))

    merge_sample_parks()

    assert sample.merged_into_id == nearest.id


def test_sample_far_from_every_imported_park_stays(sample):
    mark_imported(ParkFactory(lat=34.1))

    merge_sample_parks()

    assert sample.status is ParkStatus.APPROVED


def test_sample_that_the_importer_recognized_stays(sample):
    mark_imported(sample)
    mark_imported(ParkFactory(lat=34.004))

    merge_sample_parks()

    assert sample.status is ParkStatus.APPROVED
