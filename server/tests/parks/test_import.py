import json

import pytest
from sqlalchemy import select

from rollcall.core.database import db
from rollcall.models.parks import Park, ParkStatus
from tests.factories import ParkFactory

LAT, LNG = 41.3985, 2.2110
METERS = 1 / 111_195


def build_node(osm_id, north_meters=0, **tags):
    position = {"lat": LAT + north_meters * METERS, "lon": LNG}
    return {"type": "node", "id": osm_id, **position, "tags": {"sport": "skateboard", **tags}}


def build_way(osm_id, **tags):
    tags = {"sport": "skateboard", **tags}
    return {
        "type": "way",
        "id": osm_id,
        "center": {"lat": LAT, "lon": LNG},
        "nodes": [1],
        "tags": tags,
    }


@pytest.fixture
def import_bytes(app, tmp_path):
    def run_import(content):
        path = tmp_path / "parks.json"
        path.write_bytes(content)
        db.commit()
        return app.test_cli_runner().invoke(args=["parks", "import", str(path)])

    return run_import


@pytest.fixture
def import_elements(import_bytes):
    def run_import(*elements):
        result = import_bytes(json.dumps({"elements": elements}).encode())
        assert result.exit_code == 0, result.exception
        return result.stdout

    return run_import


def list_parks():
    db.expire_all()
    return db.scalars(select(Park).order_by(Park.lat)).all()


def test_imported_park_is_listed_with_its_places(import_elements, client):
    import_elements(build_way(1, name="Mar Bella"))

    (park,) = client.get("/parks?query=barcelona").json["items"]

    assert (park["name"], park["country"], park["state"]["name"], park["timeZone"]) == (
        "Mar Bella",
        "ES",
        "Catalonia",
        "Europe/Madrid",
    )


def test_report_counts_records_with_reasons(import_elements):
    report = import_elements(
        build_node(1),
        build_way(2),
        build_way(2),
        build_node(3, access="private"),
        {"type": "node", "id": 4, "lat": 1, "lon": 1},
        {"type": "relation", "id": 5, "members": [], "tags": {"sport": "skateboard"}},
        {**build_node(6), "lat": 0, "lon": -30},
    )

    assert report.splitlines() == [
        "Created: 1 parks",
        "Updated: 0 parks",
        "Unchanged: 0 parks",
        "Closed: 0 parks",
        "Merged: 1 records that are further pieces of a park",
        "Skipped: 5 records",
        "  no position (the query needs `out center`): 1",
        "  no tags: 1",
        "  not in any country: 1",
        "  private: 1",
        "  repeated in the file: 1",
    ]


def test_same_file_again_changes_nothing(import_elements):
    elements = (build_node(1, surface="wood"), build_node(2, 50), build_node(3, 500))
    import_elements(*elements)
    expected = [(park.id, park.revision) for park in list_parks()]

    import_elements(*reversed(elements))

    assert [(park.id, park.revision) for park in list_parks()] == expected


def test_changed_tag_updates_the_same_park(import_elements):
    import_elements(build_node(1, surface="wood"))
    park_id = list_parks()[0].id

    import_elements(build_node(1, surface="metal"))

    assert [(park.id, park.surface) for park in list_parks()] == [(park_id, "metal")]


def test_record_redrawn_under_a_new_id_keeps_its_park(import_elements):
    import_elements(build_node(1, 30))
    park_id = list_parks()[0].id

    import_elements(build_way(2))

    assert [park.id for park in list_parks()] == [park_id]


def test_piece_that_links_two_parks_keeps_both(import_elements):
    import_elements(build_node(1), build_node(2, 180))

    import_elements(build_node(1), build_node(2, 180), build_node(3, 90))

    assert len(list_parks()) == 2


def test_edited_field_is_kept(import_elements):
    import_elements(build_node(1, name="Mar Bella"))
    (park,) = list_parks()
    park.name, park.edited_fields = "La Mar Bella Bowls", ["name"]

    import_elements(build_node(1, name="Platja", lit="yes"))

    assert [(park.name, park.lit) for park in list_parks()] == [("La Mar Bella Bowls", True)]


def test_moved_pin_is_kept(import_elements):
    import_elements(build_node(1))
    (park,) = list_parks()
    park.lat, park.edited_fields = 41.4, ["lat"]

    import_elements(build_node(1, -20))

    assert [park.lat for park in list_parks()] == [41.4]


def test_closure_is_kept(import_elements):
    import_elements(build_node(1))
    list_parks()[0].status = ParkStatus.CLOSED

    import_elements(build_node(1), build_way(2))

    assert [park.status for park in list_parks()] == ["closed"]


def test_merge_is_kept(import_elements):
    elements = (build_node(1, name="Mar Bella"), build_node(2, 250, name="Duplicate"))
    import_elements(*elements)
    survivor, duplicate = list_parks()
    duplicate.status, duplicate.merged_into_id = ParkStatus.MERGED, survivor.id

    import_elements(*elements)

    assert [(park.name, park.status) for park in list_parks()] == [
        ("Mar Bella", "approved"),
        ("Duplicate", "merged"),
    ]


def test_submitted_park_only_gains_its_unknown_values(import_elements):
    ParkFactory(name="Our Spot", lat=LAT, lng=LNG, surface="wood", is_rider_submitted=True)

    import_elements(build_node(1, 40, name="Mar Bella", surface="metal", lit="yes"))

    values = [(park.name, park.surface, park.lit) for park in list_parks()]
    assert values == [("Our Spot", "wood", True)]


def test_park_that_became_disused_is_closed(import_elements):
    import_elements(build_node(1))

    import_elements(build_node(1, disused="yes"))

    assert [park.status for park in list_parks()] == ["closed"]


def test_park_that_the_file_omits_is_kept(import_elements):
    import_elements(build_node(1))

    import_elements(build_node(2, 5000))

    assert [park.status for park in list_parks()] == ["approved", "approved"]


VALID_FILE = json.dumps({"elements": [build_node(1)]})


@pytest.mark.parametrize("encoding", ["utf-8-sig", "utf-16"])
def test_file_saved_on_windows_is_read(import_bytes, encoding):
    import_bytes(VALID_FILE.encode(encoding))

    assert len(list_parks()) == 1


@pytest.mark.parametrize(
    ("content", "expected"),
    [
        (VALID_FILE[:-10], "truncated"),
        ("", "truncated"),
        ("<html>429 Too Many Requests</html>", "HTML error page"),
        ('{"type": "FeatureCollection"}', 'no "elements" array'),
        (json.dumps({"elements": [build_node(1)], "remark": "Query timed out"}), "timed out"),
        (
            json.dumps({"elements": [build_node(1), {**build_node(2), "lat": 95}]}),
            "elements[1].lat",
        ),
    ],
    ids=["truncated", "empty", "HTML", "GeoJSON", "timed out", "invalid element"],
)
def test_unusable_file_is_refused_with_its_cause(import_bytes, content, expected):
    result = import_bytes(content.encode())

    assert (result.exit_code, list_parks()) == (1, [])
    assert expected in result.stderr
