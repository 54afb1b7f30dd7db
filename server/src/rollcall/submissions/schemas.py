from datetime import datetime
from uuid import UUID, uuid4

from pydantic import Field

from rollcall.contributions.schemas import FeatureList, ParkName, ParkNote, ParkReference
from rollcall.core.countries import AssignedCountryCode
from rollcall.core.pagination import Page
from rollcall.core.schemas import (
    CityId,
    Latitude,
    Longitude,
    RequestModel,
    ResponseModel,
    StateId,
)
from rollcall.models.parks import Admission, Surface


class SubmissionRequest(RequestModel):
    """Without `country`, the country, state and city come from reverse geocoding."""

    id: UUID = Field(default_factory=uuid4, description="The park's id; makes a retry harmless.")
    name: ParkName
    lat: Latitude
    lng: Longitude
    country: AssignedCountryCode | None = None
    state_id: StateId | None = None
    city_id: CityId | None = None
    surface: Surface | None = None
    features: FeatureList = Field(default_factory=list)
    admission: Admission | None = None
    admission_note: ParkNote = None
    hours_note: ParkNote = None
    kid_friendly: bool | None = None
    indoor: bool | None = None
    lit: bool | None = None


class Submission(ResponseModel):
    id: UUID
    park: ParkReference
    rejection_reason: str | None
    created_at: datetime


class SubmissionPage(Page[Submission]):
    pass
