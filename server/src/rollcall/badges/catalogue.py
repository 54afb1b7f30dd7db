"""Every badge, in display order. An id is permanent: `user_badges` rows refer to it."""

from collections.abc import Container, Iterable

from rollcall.badges.schemas import BadgeCategory, BadgeCriteria, BadgeDef
from rollcall.badges.schemas import BadgeMetric as Metric
from rollcall.badges.schemas import BadgeRarity as Rarity

# Id, name, metric, threshold and rarity.
_ENTRIES = {
    BadgeCategory.EXPLORER: [
        ("first_drop", "First Drop", Metric.PARKS, 1, Rarity.COMMON),
        ("scout", "Scout", Metric.PARKS, 5, Rarity.COMMON),
        ("ten_parks", "Ten Parks", Metric.PARKS, 10, Rarity.COMMON),
        ("road_tripper", "Road Tripper", Metric.PARKS, 25, Rarity.RARE),
        ("trailblazer", "Trailblazer", Metric.PARKS, 50, Rarity.RARE),
        ("collector", "Collector", Metric.PARKS, 100, Rarity.EPIC),
        ("city_hopper", "City Hopper", Metric.CITIES, 5, Rarity.COMMON),
        ("state_line", "State Line", Metric.STATES, 2, Rarity.COMMON),
        ("border_run", "Border Run", Metric.COUNTRIES, 2, Rarity.RARE),
    ],
    BadgeCategory.STREAK: [
        ("warmed_up", "Warmed Up", Metric.STREAK_DAYS, 3, Rarity.COMMON),
        ("full_week", "Full Week", Metric.STREAK_DAYS, 7, Rarity.RARE),
        ("on_a_roll", "On a Roll", Metric.STREAK_DAYS, 14, Rarity.RARE),
        ("iron_month", "Iron Month", Metric.STREAK_DAYS, 30, Rarity.EPIC),
        ("unstoppable", "Unstoppable", Metric.STREAK_DAYS, 100, Rarity.EPIC),
        ("full_orbit", "Full Orbit", Metric.STREAK_DAYS, 365, Rarity.EPIC),
    ],
    BadgeCategory.SESSIONS: [
        ("hooked", "Hooked", Metric.SESSIONS, 5, Rarity.COMMON),
        ("regular", "Regular", Metric.SESSIONS, 25, Rarity.COMMON),
        ("century", "Century", Metric.SESSIONS, 100, Rarity.RARE),
        ("lifer", "Lifer", Metric.SESSIONS, 500, Rarity.EPIC),
        ("trick_bag", "Trick Bag", Metric.TRICKS, 10, Rarity.COMMON),
        ("time_served", "Time Served", Metric.RIDE_HOURS, 100, Rarity.RARE),
    ],
    BadgeCategory.RARE: [
        ("dawn_patrol", "Dawn Patrol", Metric.DAWN_SESSIONS, 1, Rarity.RARE),
        ("night_owl", "Night Owl", Metric.NIGHT_SESSIONS, 1, Rarity.RARE),
        ("marathon", "Marathon", Metric.LONG_SESSIONS, 1, Rarity.RARE),
        ("local_legend", "Local Legend", Metric.SESSIONS_AT_ONE_PARK, 50, Rarity.EPIC),
        ("five_states", "Five States", Metric.STATES, 5, Rarity.EPIC),
        ("passport", "Passport", Metric.COUNTRIES, 5, Rarity.EPIC),
        ("world_tour", "World Tour", Metric.COUNTRIES, 10, Rarity.EPIC),
    ],
}

BADGES_BY_ID = {
    badge_id: BadgeDef(
        id=badge_id,
        name=name,
        category=category,
        rarity=rarity,
        criteria=BadgeCriteria(metric=metric, threshold=threshold),
    )
    for category, entries in _ENTRIES.items()
    for badge_id, name, metric, threshold, rarity in entries
}


def list_badges(badge_ids: Iterable[str]) -> list[BadgeDef]:
    """The definitions of `badge_ids`, in that order, without those that left the catalogue."""
    return [BADGES_BY_ID[badge_id] for badge_id in badge_ids if badge_id in BADGES_BY_ID]


def list_rarest_first(badge_ids: Container[str]) -> list[BadgeDef]:
    return [
        badge
        for rarity in reversed(Rarity)
        for badge in BADGES_BY_ID.values()
        if badge.rarity is rarity and badge.id in badge_ids
    ]
