import pytest

from rollcall.parks.importer.names import is_generic_name
from rollcall.parks.importer.proximity import group_nearby
from rollcall.parks.importer.records import Record, combine_records
from rollcall.parks.importer.tags import SkipReason, find_skip_reason

METERS = 1 / 111_195


def combine_tags(*pieces):
    records = [
        Record(f"way/{index}", 33.9872, -118.4756, tags) for index, tags in enumerate(pieces)
    ]
    return combine_records(records)


@pytest.mark.parametrize(
    ("tags", "expected"),
    [
        ({"sport": "bmx; Skateboard"}, None),
        ({"sport": "", "leisure": "skatepark"}, None),
        ({"access": "customers"}, None),
        ({"leisure": "pitch", "disused:shop": "clothes"}, None),
        ({"sport": "ice_skating"}, SkipReason.NOT_A_SKATEPARK),
        ({"shop": "sports"}, SkipReason.SHOP),
        ({"access": "private"}, SkipReason.PRIVATE),
        ({"disused": "yes"}, SkipReason.DISUSED),
        ({"abandoned:leisure": "pitch"}, SkipReason.DISUSED),
        ({"leisure": "proposed"}, SkipReason.NOT_BUILT),
    ],
)
def test_skip_reason(tags, expected):
    assert find_skip_reason({"sport": "skateboard", **tags}) == expected


@pytest.mark.parametrize(
    ("tags", "column", "expected"),
    [
        ({"surface": "Cement"}, "surface", "concrete"),
        ({"surface": "ｗｏｏｄ"}, "surface", "wood"),
        ({"surface": "concrete:plates"}, "surface", "concrete"),
        ({"surface": "asphalt_and_concrete"}, "surface", "mixed"),
        ({"surface": "paved"}, "surface", None),
        ({"fee": "no"}, "admission", "free"),
        ({"charge": "10 USD"}, "admission", "paid"),
        ({"charge": "10 USD"}, "admission_note", "10 USD"),
        ({"access": "yes"}, "admission", None),
        ({"opening_hours": "Tu-Fr 09:00-dusk"}, "hours_note", "Tu-Fr 09:00-dusk"),
        ({"covered": "yes"}, "indoor", True),
        ({"building": "yes"}, "indoor", True),
        ({"indoor": "no"}, "indoor", False),
        ({"covered": "partial"}, "indoor", None),
        ({"lit": "no"}, "lit", False),
        ({"skatepark:bowl": "yes", "skatepark:vert": "no"}, "features", ["bowl"]),
        ({"cycling": "pump_track"}, "features", ["pump_track"]),
        ({"name": "Pumptrack de Naucelle"}, "features", ["pump_track"]),
        ({"name": "Le Bowl"}, "features", ["bowl"]),
        ({"name": "Rose Bowl Skatepark"}, "features", None),
        ({"name": "Main Street Park"}, "features", None),
        ({"name": " Old\u0000  Docks\n"}, "name", "Old Docks"),
    ],
)
def test_tags_give_a_value(tags, column, expected):
    assert combine_tags(tags).known.get(column) == expected


@pytest.mark.parametrize(
    "name",
    [
        "Skatepark",
        "Pista de skate",
        "Skateboard-Anlage",
        "Скейт-парк",
        "スケートパーク",
        "Bowl 2",
        "?",
    ],
)
def test_name_is_generic(name):
    assert is_generic_name(name)


@pytest.mark.parametrize(
    "name", ["Burnside", "Park City Skatepark", "Skatepark de Bercy", "Pier 62"]
)
def test_name_is_specific(name):
    assert not is_generic_name(name)


@pytest.mark.parametrize(
    ("name", "expected"), [("Skatepark", "Venice Skatepark"), ("Pumptrack", "Venice Pump Track")]
)
def test_generic_name_gives_way_to_the_nearest_locality(name, expected):
    values = combine_tags({"name": name})

    assert ("name" in values.known, values.fallback_name) == (False, expected)


def test_skatepark_name_beats_the_name_of_its_grounds():
    values = combine_tags({"name": "Ocean Front Recreation"}, {"name": "Dogtown Skatepark"})

    assert values.known["name"] == "Dogtown Skatepark"


def test_pieces_that_disagree_on_the_fee_leave_it_unknown():
    assert "admission" not in combine_tags({"fee": "yes"}, {"fee": "no"}).known


@pytest.mark.parametrize(
    ("offsets_meters", "expected"), [([0, 99], 1), ([0, 101], 2), ([0, 180, 90], 1)]
)
def test_pieces_within_100_m_of_each_other_are_one_park(offsets_meters, expected):
    records = [Record(str(offset), offset * METERS, 10, {}) for offset in offsets_meters]

    assert len(group_nearby(records)) == expected


def test_pieces_are_grouped_across_the_antimeridian():
    records = [Record("west", -16.8, 179.9998, {}), Record("east", -16.8, -179.9998, {})]

    assert len(group_nearby(records)) == 1
