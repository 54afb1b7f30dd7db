from rollcall.core.routing import Access, Router
from rollcall.geo import cities, service
from rollcall.geo.schemas import (
    CitiesQuery,
    CityPage,
    PointQuery,
    ReverseGeocodeResult,
    StateList,
    StatesQuery,
)

# The geographic data changes only with a release.
MAX_AGE_SECONDS = 24 * 60 * 60

router = Router("geo")


@router.get("/geo/reverse", access=Access.SIGNED_IN, max_age_seconds=MAX_AGE_SECONDS)
def reverse_geocode(query: PointQuery) -> ReverseGeocodeResult:
    """The country, state, city and time zone of a point. The open sea answers `no_land_here`."""
    return service.describe_point(query.lat, query.lng)


@router.get("/geo/states", access=Access.SIGNED_IN, max_age_seconds=MAX_AGE_SECONDS)
def list_states(query: StatesQuery) -> StateList:
    """Every state of a country, by name."""
    return service.list_states(query.country)


@router.get("/geo/cities", access=Access.SIGNED_IN, max_age_seconds=MAX_AGE_SECONDS)
def list_cities(query: CitiesQuery) -> CityPage:
    """Cities with or without parks, most populous first."""
    return cities.list_cities(query)
