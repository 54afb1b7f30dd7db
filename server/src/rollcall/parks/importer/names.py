"""What an OpenStreetMap name says about a park."""

import re
import unicodedata

from rollcall.models.parks import Feature

MAX_NAME_LENGTH = 100

# Words, or parts of compound words, that name a kind of place. Accents are ignored.
GENERIC_STEMS = """
    skate skater skating skateboard skateboarding sk8 board bmx bike roller roll rollschuh inline
    scooter pump pumpa track bowl pool half quarter pipe ramp rampa rampe mini vert street funbox
    park parc parque parco parkea parkas plaza platz plats spot zone zona area aire rink
    anlage bahn baan bane bana halle hall pista piste terrain espace sport sports trend fun
    municipal municipale comunale public publica publico extreme extremo radical indoor outdoor
    patinaje patinacao pattinaggio patinodromo monopatin planchodrome planche
    roulettes kaykay parkı gordeszka gor palya rula skeitti puisto riedlenciu skeit
    скейт скейтборд парк площадка экстрим памп трек рампа роллер дром скейтодром
    پیست زمین اسکیت סקייט פארק πάρκο
    スケート ボード スケボー パーク 広場 場 场 公园 公園 滑板
    轮滑 滑轮 溜冰 極限 极限 運動 运动 碗池 스케이트 보드 파크 인라인 공원 장
"""
CONNECTING_WORDS = "a and d da de del di do du e en et for la le para the u und y"


def _fold(text: str) -> str:
    return re.sub(r"[\u0300-\u036f]", "", unicodedata.normalize("NFKD", text.casefold()))


_STEMS = "|".join(_fold(GENERIC_STEMS).split())
GENERIC_WORD = re.compile(
    rf"(?:{_STEMS}){{1,4}}(?:e?n|et|s)?|\d|{CONNECTING_WORDS.replace(' ', '|')}"
)

# These mean the feature in any name.
FEATURE_PATTERNS = {
    Feature.PUMP_TRACK: r"pump ?track|pumpapalya|памп ?трек",
    Feature.MINI_RAMP: r"\bmini ?ramp",
    Feature.VERT: r"\bvert ?ramp",
    Feature.BOWL: r"\bskate ?(park )?bowl\b",
    Feature.STREET: r"\bskate ?plaza\b|\bstreetpark\b",
}
# These mean it only in a generic name: "Rose Bowl" and "Main Street" say nothing.
GENERIC_NAME_FEATURE_PATTERNS = {Feature.BOWL: r"\bbowl\b|碗池", Feature.STREET: r"\bstreet\b"}


def clean_text(text: str, max_length: int) -> str:
    """Collapse whitespace and drop the characters that PostgreSQL cannot store."""
    storable = re.sub(r"[\x00-\x1f\ud800-\udfff]", " ", unicodedata.normalize("NFC", text))
    return " ".join(storable.split())[:max_length]


def is_generic_name(name: str) -> bool:
    return all(GENERIC_WORD.fullmatch(word) for word in _list_words(name))


def find_features_in_name(name: str) -> set[Feature]:
    text = " ".join(_list_words(name))
    patterns = list(FEATURE_PATTERNS.items())
    if is_generic_name(name):
        patterns += GENERIC_NAME_FEATURE_PATTERNS.items()
    return {feature for feature, pattern in patterns if re.search(pattern, text)}


def build_locality_name(locality: str, features: set[Feature]) -> str:
    kind = "Pump Track" if features == {Feature.PUMP_TRACK} else "Skatepark"
    return f"{locality[0].upper()}{locality[1:]} {kind}"


def _list_words(name: str) -> list[str]:
    return re.findall(r"[^\s!-/:-@\[-`\u2000-\u206f・]+", _fold(name))
