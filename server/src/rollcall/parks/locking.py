"""Row locks that keep a park from being merged while a write refers to it.

A transaction that locks both users and parks locks the users first.
"""

from uuid import UUID

from sqlalchemy import bindparam, select

from rollcall.core.database import db
from rollcall.core.errors import NotFoundError
from rollcall.core.viewer import Viewer
from rollcall.models.parks import Park
from rollcall.parks.service import is_visible

_select_park = (
    select(Park).where(Park.id == bindparam("park_id")).execution_options(populate_existing=True)
)
LOCK_PARK = _select_park.with_for_update(key_share=True)
LOCK_PARK_SHARED = _select_park.with_for_update(key_share=True, read=True)


def lock_park(park_id: UUID, viewer: Viewer, *, is_shared: bool = False) -> Park:
    """Resolve the park and lock its row until the transaction ends, which excludes a merge.

    With `is_shared` the lock is FOR KEY SHARE, which excludes no other rider's write.
    """
    park = db.scalar(LOCK_PARK_SHARED if is_shared else LOCK_PARK, {"park_id": park_id})
    if park is not None and park.merged_into_id is not None:
        return lock_park(park.merged_into_id, viewer, is_shared=is_shared)
    if park is None or not is_visible(park.status, park.submitted_by_id, viewer):
        raise NotFoundError("park", park_id)
    return park
