from datetime import datetime
from typing import Literal, Self
from uuid import UUID, uuid4

from pydantic import Field, model_validator

from rollcall.accounts.riders import RiderSummary
from rollcall.contributions.schemas import (
    FeatureList,
    ModerationNote,
    ParkName,
    ParkNote,
    ParkReference,
)
from rollcall.core.pagination import Page
from rollcall.core.schemas import Latitude, Longitude, RequestModel, ResponseModel
from rollcall.models.edits import EditStatus
from rollcall.models.parks import Admission, Surface

REQUIRED_PARK_FIELDS = ("name", "lat", "lng", "features")

FactName = Literal[
    "name",
    "surface",
    "features",
    "admission",
    "admissionNote",
    "hoursNote",
    "kidFriendly",
    "indoor",
    "lit",
]


class ParkChanges(RequestModel):
    """An absent field stays as it is; a null one becomes unknown."""

    name: ParkName | None = None
    lat: Latitude | None = None
    lng: Longitude | None = None
    surface: Surface | None = None
    features: FeatureList | None = None
    admission: Admission | None = None
    admission_note: ParkNote = None
    hours_note: ParkNote = None
    kid_friendly: bool | None = None
    indoor: bool | None = None
    lit: bool | None = None

    @model_validator(mode="after")
    def reject_incomplete_changes(self) -> Self:
        for name in REQUIRED_PARK_FIELDS:
            if name in self.model_fields_set and getattr(self, name) is None:
                raise ValueError(f"{name} must not be null")
        if (self.lat is None) != (self.lng is None):
            raise ValueError("lat and lng must be given together")
        return self


class EditRequest(RequestModel):
    id: UUID = Field(default_factory=uuid4, description="Makes a retry harmless.")
    changes: ParkChanges
    note: ModerationNote = None


EDITABLE_COLUMNS = tuple(ParkChanges.model_fields)


class FactChange(ResponseModel):
    """A null value is unknown."""

    name: FactName
    current: str | bool | list[str] | None
    proposed: str | bool | list[str] | None


class Pin(ResponseModel):
    lat: float
    lng: float


class ParkEdit(ResponseModel):
    id: UUID
    park: ParkReference
    author: RiderSummary
    facts: list[FactChange]
    proposed_pin: Pin | None = Field(description="Null unless the edit moves the park.")
    note: str | None
    status: EditStatus
    rejection_reason: str | None
    created_at: datetime


class ParkEditPage(Page[ParkEdit]):
    pass
