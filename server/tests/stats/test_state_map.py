import re

import numpy as np
import pytest
import shapely

from rollcall.stats.state_map import build_state_map


def parse_path(path):
    rings = [np.array(re.findall(r"-?\d+", ring), int) for ring in path.split("M")[1:]]
    return shapely.MultiPoint(np.vstack([np.cumsum(r.reshape(-1, 2), axis=0) for r in rings]))


def get_shapes(country):
    return {state.name: parse_path(state.path) for state in build_state_map(country).states}


def list_inset_states(country):
    frames = [
        shapely.box(inset.x, inset.y, inset.x + inset.width, inset.y + inset.height)
        for inset in build_state_map(country).insets
    ]
    shapes = get_shapes(country).items()
    return [name for frame in frames for name, shape in shapes if frame.contains(shape)]


def test_alaska_and_hawaii_are_the_insets_of_the_united_states():
    assert list_inset_states("US") == ["Alaska", "Hawaii"]


def test_north_is_up_and_east_is_right():
    shapes = get_shapes("US")
    washington, florida = shapes["Washington"].centroid, shapes["Florida"].centroid

    assert washington.x < florida.x
    assert washington.y < florida.y


def test_chatham_islands_across_the_antimeridian_are_an_inset():
    assert any("Chatham" in name for name in list_inset_states("NZ"))


@pytest.mark.parametrize("country", ["FR", "MY", "SG"])
def test_country_without_remote_states_has_no_inset(country):
    assert build_state_map(country).insets == []


@pytest.mark.parametrize("country", ["US", "FR", "NZ", "SG", "FJ", "RU"])
def test_states_fill_the_map_without_leaving_it(country):
    state_map = build_state_map(country)

    left, top, right, bottom = shapely.total_bounds(list(get_shapes(country).values()))

    assert shapely.box(0, 0, state_map.width, state_map.height).contains(
        shapely.box(left, top, right, bottom)
    )
    assert max((right - left) / state_map.width, (bottom - top) / state_map.height) > 0.9


@pytest.mark.parametrize("country", ["US", "RU"])
def test_detailed_country_is_under_100_kb_compressed(client, country):
    response = client.get(f"/stats/countries/{country}/map", headers={"Accept-Encoding": "gzip"})

    assert response.content_encoding == "gzip"
    assert len(response.data) < 100_000


def test_map_is_cacheable_and_revalidates(client):
    response = client.get("/stats/countries/SG/map")

    repeated = client.get(
        "/stats/countries/SG/map", headers={"If-None-Match": response.headers["ETag"]}
    )

    assert response.cache_control.max_age == 604_800
    assert repeated.status_code == 304


def test_country_without_outlines_has_an_empty_map(client):
    assert client.get("/stats/countries/ZZ/map").json["states"] == []
