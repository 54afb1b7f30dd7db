"""Maps OpenStreetMap tags to park attributes. None means that the tags do not say."""

import re
import unicodedata
from collections.abc import Mapping
from enum import StrEnum

from rollcall.models.parks import Admission, Feature, Surface

Tags = Mapping[str, str]


class SkipReason(StrEnum):
    NO_TAGS = "no tags"
    NO_POSITION = "no position (the query needs `out center`)"
    NOT_A_SKATEPARK = "not a skatepark"
    SHOP = "shop"
    PRIVATE = "private"
    DISUSED = "disused"
    NOT_BUILT = "not built yet"
    AT_SEA = "not in any country"
    REPEATED = "repeated in the file"


SURFACES = {
    "concrete": Surface.CONCRETE,
    "cement": Surface.CONCRETE,
    "asphalt": Surface.ASPHALT,
    "tarmac": Surface.ASPHALT,
    "wood": Surface.WOOD,
    "plywood": Surface.WOOD,
    "metal": Surface.METAL,
    "steel": Surface.METAL,
}
# The keys `skatepark:NAME=yes`.
FEATURES = {
    "bowl": Feature.BOWL,
    "pool": Feature.BOWL,
    "street": Feature.STREET,
    "vert": Feature.VERT,
    "pump_track": Feature.PUMP_TRACK,
    "pumptrack": Feature.PUMP_TRACK,
    "mini_ramp": Feature.MINI_RAMP,
    "miniramp": Feature.MINI_RAMP,
    "flatbar": Feature.RAILS,
    "handrail": Feature.RAILS,
    "rail": Feature.RAILS,
    "stairs": Feature.STAIRS,
}
BOOLEANS = {"yes": True, "no": False}
LIT_VALUES = BOOLEANS | dict.fromkeys(["24/7", "automatic", "limited", "sunset-sunrise"], True)


def find_skip_reason(tags: Tags) -> SkipReason | None:
    leisure = _list_values(tags, "leisure")
    if "shop" in tags and _get_value(tags, "shop") != "no":
        return SkipReason.SHOP
    if _has_lifecycle(tags, "disused", "abandoned", "demolished", "razed"):
        return SkipReason.DISUSED
    if _has_lifecycle(tags, "proposed", "construction"):
        return SkipReason.NOT_BUILT
    if _get_value(tags, "access") in ("private", "no"):
        return SkipReason.PRIVATE
    if "skateboard" not in _list_values(tags, "sport") and not leisure & {
        "skatepark",
        "skate_park",
    }:
        return SkipReason.NOT_A_SKATEPARK
    return None


def read_surfaces(tags: Tags) -> set[Surface]:
    """`paved` names no material, so it gives nothing."""
    words = re.findall(r"[a-z]+", _get_value(tags, "surface"))
    return {SURFACES[word] for word in words if word in SURFACES}


def read_features(tags: Tags) -> set[Feature]:
    features = {
        feature
        for name, feature in FEATURES.items()
        if _get_value(tags, f"skatepark:{name}") not in ("", "no")
    }
    if "pump_track" in _list_values(tags, "cycling"):
        features.add(Feature.PUMP_TRACK)
    return features


def read_admission(tags: Tags) -> Admission | None:
    has_fee = BOOLEANS.get(_get_value(tags, "fee"), True if tags.get("charge") else None)
    if has_fee is None:
        return None
    return Admission.PAID if has_fee else Admission.FREE


def read_indoor(tags: Tags) -> bool | None:
    """True for a park in a building or under a roof."""
    for key in ("indoor", "covered"):
        if (value := BOOLEANS.get(_get_value(tags, key))) is not None:
            return value
    if _get_value(tags, "building") not in ("", "no") or "sports_hall" in _list_values(
        tags, "leisure"
    ):
        return True
    return False if _get_value(tags, "location") == "outdoor" else None


def read_lit(tags: Tags) -> bool | None:
    return LIT_VALUES.get(_get_value(tags, "lit"))


def _get_value(tags: Tags, key: str) -> str:
    return unicodedata.normalize("NFKC", tags.get(key, "")).strip().lower()


def _list_values(tags: Tags, key: str) -> set[str]:
    return set(re.split(r"\s*[;,]\s*", _get_value(tags, key)))


def _has_lifecycle(tags: Tags, *stages: str) -> bool:
    """Recognizes `STAGE=yes`, `leisure=STAGE`, and `STAGE:leisure=*` in place of `leisure=*`."""
    return any(
        _get_value(tags, stage) == "yes"
        or _get_value(tags, "leisure") == stage
        or any(f"{stage}:{key}" in tags and key not in tags for key in ("leisure", "sport"))
        for stage in stages
    )
