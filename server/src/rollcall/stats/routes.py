from rollcall.core.routing import Access, Router
from rollcall.core.viewer import get_viewer
from rollcall.stats import completion, service, state_map, year_in_review
from rollcall.stats.schemas import (
    AdvancedStats,
    BasicStats,
    CountryCompletion,
    CountryPath,
    FreezeStatus,
    StateMap,
    YearInReview,
    YearQuery,
)

STATE_MAP_MAX_AGE_SECONDS = 7 * 24 * 60 * 60

router = Router("stats")


@router.get("/stats")
def get_basic_stats() -> BasicStats:
    return service.get_basic_stats(get_viewer())


@router.get("/stats/freezes")
def get_freeze_status() -> FreezeStatus:
    """Open to free riders, because dates stay covered after Pro lapses."""
    return service.get_freeze_status(get_viewer())


@router.get("/stats/advanced", access=Access.PRO)
def get_advanced_stats() -> AdvancedStats:
    return service.get_advanced_stats(get_viewer())


@router.get("/stats/countries/<country>", access=Access.PRO)
def get_country_completion(path: CountryPath) -> CountryCompletion:
    return completion.get_country_completion(get_viewer().id, path.country)


@router.get(
    "/stats/countries/<country>/map", access=Access.PRO, max_age_seconds=STATE_MAP_MAX_AGE_SECONDS
)
def get_state_map(path: CountryPath) -> StateMap:
    """The projected, simplified outlines of a country's states. It has none for some countries."""
    return state_map.build_state_map(path.country)


@router.get("/stats/year-in-review", access=Access.PRO)
def get_year_in_review(query: YearQuery) -> YearInReview:
    """Answers 409 `review_not_ready` before 1 December of `year`, in the viewer's time zone.

    Without `year`, it is the newest review that has a session, or else the newest, which is empty.
    """
    return year_in_review.get_year_in_review(get_viewer(), query.year)
