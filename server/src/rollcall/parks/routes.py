from rollcall.core.pagination import PageQuery
from rollcall.core.routing import Router
from rollcall.core.schemas import IdPath
from rollcall.core.viewer import get_viewer
from rollcall.geo.schemas import CitiesQuery
from rollcall.parks import counts, facets, listing, pins, saved, service
from rollcall.parks.schemas import (
    CityFacetPage,
    CountryFacetList,
    ParkCount,
    ParkDetail,
    ParkFilters,
    ParkPage,
    ParkPinList,
    ParksQuery,
    PinsQuery,
    StateFacetList,
    StateFacetsQuery,
)

router = Router("parks")


@router.get("/parks")
def list_parks(query: ParksQuery) -> ParkPage:
    """The approved parks that match the filters."""
    return listing.list_parks(query, get_viewer().id)


@router.get("/parks/count")
def count_parks(query: ParkFilters) -> ParkCount:
    """How many parks match the filters, and how many more could but have an unknown value."""
    return counts.count_parks(query, get_viewer().id)


@router.get("/parks/pins")
def list_pins(query: PinsQuery) -> ParkPinList:
    """The parks in and just around a box, grouped into at most 17 by 17 grid cells."""
    return pins.list_pins(query, get_viewer().id)


@router.get("/parks/facets/countries")
def list_country_facets() -> CountryFacetList:
    """The countries that have parks."""
    return facets.list_country_facets()


@router.get("/parks/facets/states")
def list_state_facets(query: StateFacetsQuery) -> StateFacetList:
    """The states that have parks, by name."""
    return facets.list_state_facets(query)


@router.get("/parks/facets/cities")
def list_city_facets(query: CitiesQuery) -> CityFacetPage:
    """The cities that have parks, most parks first and then by name."""
    return facets.list_city_facets(query)


@router.get("/parks/<id>")
def get_park(path: IdPath) -> ParkDetail:
    """The id of a merged park answers with the park that it was merged into."""
    return service.get_park_detail(path.id, get_viewer())


@router.get("/saved-parks")
def list_saved_parks(query: PageQuery) -> ParkPage:
    """By country, city and name."""
    return saved.list_saved_parks(query, get_viewer().id)


@router.put("/saved-parks/<id>")
def save_park(path: IdPath) -> None:
    saved.save_park(path.id, get_viewer())


@router.delete("/saved-parks/<id>")
def unsave_park(path: IdPath) -> None:
    saved.unsave_park(path.id, get_viewer())
