from sqlalchemy import bindparam, select

from rollcall.core.database import db, fetch_rows
from rollcall.core.errors import ApiError, InvalidFieldError
from rollcall.geo.reverse import Address, reverse_geocode
from rollcall.geo.schemas import (
    CityName,
    ReverseGeocodeResult,
    StateList,
    StateName,
)
from rollcall.models.geo import City, State

SELECT_STATES = (
    select(State.id, State.name)
    .where(State.country == bindparam("country"))
    .order_by(State.sort_name)
)


def require_address(lat: float, lng: float) -> Address:
    address = reverse_geocode(lat, lng)
    if address is None:
        raise ApiError(404, "no_land_here", "The position is not in or near any country")
    return address


def describe_point(lat: float, lng: float) -> ReverseGeocodeResult:
    address = require_address(lat, lng)
    return ReverseGeocodeResult(
        country=address.country,
        state=StateName(id=address.state.id, name=address.state.name),
        city=CityName(id=address.city.id, name=address.city.name) if address.city else None,
        time_zone=address.time_zone,
    )


def list_states(country: str) -> StateList:
    return StateList.model_validate({"items": fetch_rows(SELECT_STATES, {"country": country})})


def validate_place(country: str, state_id: str | None, city_id: int | None) -> str | None:
    """Check that the state and city lie in `country`. Return the state, which a city implies."""
    if city_id is not None:
        city = db.get(City, city_id)
        if city is None or city.country != country:
            raise InvalidFieldError("cityId", f"no such city in {country}")
        return city.state_id
    if state_id is not None:
        state = db.get(State, state_id)
        if state is None or state.country != country:
            raise InvalidFieldError("stateId", f"no such state in {country}")
    return state_id
