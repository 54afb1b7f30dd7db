from uuid import UUID

from sqlalchemy import bindparam, select

from rollcall.core.database import fetch_row, fetch_rows
from rollcall.core.errors import NotFoundError
from rollcall.core.sql import build_array
from rollcall.core.viewer import VIEWER_ID
from rollcall.models.packs import OfflinePack
from rollcall.models.parks import SavedPark
from rollcall.packs.parts import read_part
from rollcall.packs.schemas import PackList, PackManifest, ParkMarks
from rollcall.parks.visits import SELECT_FRIENDS_PARK_IDS, SELECT_VISITED_PARK_IDS

SELECT_SUMMARIES = select(
    OfflinePack.country, OfflinePack.version, OfflinePack.park_count, OfflinePack.bytes
).order_by(OfflinePack.country)
SELECT_MANIFEST = select(OfflinePack.__table__).where(OfflinePack.country == bindparam("country"))

PARK_IDS_BY_MARK = {
    "visited_park_ids": SELECT_VISITED_PARK_IDS,
    "friends_visited_park_ids": SELECT_FRIENDS_PARK_IDS,
    "saved_park_ids": select(SavedPark.park_id).where(SavedPark.user_id == VIEWER_ID),
}
SELECT_MARKS = select(
    *(build_array(park_ids.distinct()).label(name) for name, park_ids in PARK_IDS_BY_MARK.items())
)


def list_packs() -> PackList:
    return PackList.model_validate({"items": fetch_rows(SELECT_SUMMARIES)})


def get_manifest(country: str) -> PackManifest:
    row = fetch_row(SELECT_MANIFEST, {"country": country})
    if row is None:
        raise NotFoundError("offline pack", country)
    return PackManifest.model_validate(row)


def get_part(country: str, checksum: str) -> bytes:
    content = read_part(country, checksum)
    if content is None:
        raise NotFoundError("offline pack part", checksum)
    return content


def get_park_marks(viewer_id: UUID) -> ParkMarks:
    return ParkMarks.model_validate(fetch_row(SELECT_MARKS, {"viewer_id": viewer_id}))
