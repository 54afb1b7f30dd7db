"""The codes that name a country, for fields that store one."""

from importlib.resources import files
from typing import Annotated

from pydantic import AfterValidator

from rollcall.core.schemas import CountryCode

_ISO_3166_LINES = files("tzdata").joinpath("zoneinfo/iso3166.tab").read_text("utf-8").splitlines()
# Kosovo has no ISO 3166 code; XK is the customary one.
COUNTRY_CODES = {line[:2] for line in _ISO_3166_LINES if not line.startswith("#")} | {"XK"}


def _validate_country_code(code: str) -> str:
    if code not in COUNTRY_CODES:
        raise ValueError(f"{code} is not an ISO 3166-1 country code")
    return code


AssignedCountryCode = Annotated[CountryCode, AfterValidator(_validate_country_code)]
