"""States at the level that a rider would name, from Natural Earth's first-order divisions."""

import re
from collections import Counter, defaultdict
from pathlib import Path

import numpy as np
import shapely

from rollcall.geo.layers import COORDINATE_STEP_DEGREES, Layer

from .shapefiles import Feature, read_features
from .state_names import (
    COUNTRY_BY_TERRITORY,
    ENGLISH_NAME_COUNTRIES,
    ID_BY_CODE,
    ID_BY_REGION,
    NAME_BY_ID,
)

ISO_CODE = re.compile(r"[A-Z]{2}-[A-Z0-9]{1,3}")
# Countries that Natural Earth divides too finely, with the column that groups their divisions.
GROUPING_COLUMN_BY_COUNTRY = {
    **dict.fromkeys(["GB", "HK", "SG"], "geonunit"),
    **dict.fromkeys(["BA", "BF", "ES", "FR", "GN", "IT", "LK", "LV"], "region"),
    **dict.fromkeys(["MT", "PH", "SI", "UG", "XK"], "region"),
}
# Countries whose regions have a usable code in the `region_cod` column.
REGION_CODE_COUNTRIES = {"ES", "FR", "IT", "LK", "PH"}
# Countries where divisions that share an ISO code are parts of one state.
SHARED_CODE_COUNTRIES = {"AU", "IE", "PE"}


def build_state_layer(directory: Path) -> Layer:
    features = read_features(directory, "ne_10m_admin_1_states_provinces_lakes")
    # Features without a name are uninhabited islets that Natural Earth has not assigned.
    named = [feature for feature in features if feature.fields["name"]]
    groups = group_features([feature for feature in named if get_country(feature)])
    states = sorted(zip(assign_ids(groups), groups, strict=True), key=lambda state: state[0])
    geometries = [
        shapely.union_all([feature.geometry for feature in group], COORDINATE_STEP_DEGREES)
        for _, group in states
    ]
    return Layer(
        np.array([keep_polygons(geometry) for geometry in geometries]),
        {
            "id": np.array([state_id for state_id, _ in states]),
            "name": np.array([NAME_BY_ID.get(id_) or get_name(group[0]) for id_, group in states]),
        },
    )


def keep_polygons(geometry: shapely.Geometry) -> shapely.MultiPolygon:
    """Drop the lines that slivers collapse into when they are snapped to the grid."""
    parts = shapely.get_parts(geometry)
    return shapely.MultiPolygon([part for part in parts if isinstance(part, shapely.Polygon)])


def get_country(feature: Feature) -> str | None:
    prefix: str = feature.fields["iso_3166_2"][:2]
    return prefix if prefix.isalpha() else COUNTRY_BY_TERRITORY.get(feature.fields["admin"])


def get_region(feature: Feature) -> str | None:
    column = GROUPING_COLUMN_BY_COUNTRY.get(get_country(feature) or "")
    return feature.fields[column] if column else None


def get_name(feature: Feature) -> str:
    column = "name_en" if get_country(feature) in ENGLISH_NAME_COUNTRIES else "name"
    name: str = get_region(feature) or feature.fields[column] or feature.fields["name"]
    return name


def get_group_key(feature: Feature, features: list[Feature]) -> tuple[str | None, ...]:
    country = get_country(feature)
    if country == "HU" and feature.fields["type_en"] == "Urban county":
        return get_group_key(find_surrounding_county(feature, features), features)
    if region := get_region(feature):
        return (country, region)
    if country in SHARED_CODE_COUNTRIES:
        return (country, feature.fields["iso_3166_2"])
    return (country, feature.fields["iso_3166_2"], feature.fields["name"])


def find_surrounding_county(city: Feature, features: list[Feature]) -> Feature:
    surroundings = city.geometry.buffer(0.05)
    counties = [
        feature
        for feature in features
        if get_country(feature) == get_country(city) and feature.fields["type_en"] == "County"
    ]
    return max(counties, key=lambda county: county.geometry.intersection(surroundings).area)


def group_features(features: list[Feature]) -> list[list[Feature]]:
    """Group the divisions of each state, largest first."""
    groups = defaultdict(list)
    for feature in sorted(features, key=lambda feature: -feature.geometry.area):
        groups[get_group_key(feature, features)].append(feature)
    return list(groups.values())


def get_iso_code(feature: Feature) -> str:
    region = get_region(feature)
    if not region:
        return str(feature.fields["iso_3166_2"])
    if get_country(feature) in REGION_CODE_COUNTRIES:
        return ID_BY_REGION.get(region, feature.fields["region_cod"].replace(".", "-"))
    return ID_BY_REGION.get(region, "")


def assign_ids(groups: list[list[Feature]]) -> list[str]:
    """Use the ISO 3166-2 code, or Natural Earth's own number where that is missing or taken."""
    state_ids = []
    use_counts: Counter[str] = Counter()
    for largest, *_ in groups:
        code = get_iso_code(largest)
        use_counts[code] += 1
        is_usable = ISO_CODE.fullmatch(code) and use_counts[code] == 1
        fallback = f"{get_country(largest)}-N{largest.fields['diss_me']}"
        state_ids.append(ID_BY_CODE.get(code, code) if is_usable else fallback)
    return state_ids
