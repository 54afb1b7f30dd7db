from enum import StrEnum
from uuid import UUID

from pydantic import Field

from rollcall.core.schemas import CountryCode, RequestModel, ResponseModel
from rollcall.parks.schemas import ParkFacts


class PackPath(RequestModel):
    country: CountryCode


class PackPartPath(PackPath):
    checksum: str = Field(pattern=r"^[0-9a-f]{64}$")


class PackPartKind(StrEnum):
    PARKS = "parks"
    TILES = "tiles"


class PackPart(ResponseModel):
    kind: PackPartKind
    bytes: int
    checksum: str = Field(description="The SHA-256 of the part, in hexadecimal.")


class PackSummary(ResponseModel):
    country: str
    version: str
    park_count: int
    bytes: int


class PackList(ResponseModel):
    items: list[PackSummary]


class PackManifest(PackSummary):
    checksum: str = Field(description="The SHA-256 of the concatenated checksums of `parts`.")
    tile_version: str = Field(description="Changes only when the tiles do.")
    tile_count: int
    max_zoom: int
    parts: list[PackPart]


class PackedPark(ParkFacts):
    """A `parks` part is a JSON array of these."""

    admission_note: str | None
    hours_note: str | None
    photo_count: int


class ParkMarks(ResponseModel):
    visited_park_ids: list[UUID]
    friends_visited_park_ids: list[UUID]
    saved_park_ids: list[UUID]
