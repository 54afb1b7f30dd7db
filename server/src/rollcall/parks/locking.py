"""Row locks that keep a park from being merged while a write refers to it.

A transaction that locks both users and parks locks the users first.
"""

from uuid import UUID

from rollcall.core.database import db
from rollcall.core.errors import NotFoundError
from rollcall.core.viewer import Viewer
from rollcall.models.parks import Park
from rollcall.parks.service import is_visible


def lock_park(park_id: UUID, viewer: Viewer, *, is_shared: bool = False) -> Park:
    """Resolve the park and lock its row until the transaction ends, which excludes a merge.

    With `is_shared` the lock is FOR KEY SHARE, which excludes no other rider's write.
    """
    lock = {"key_share": True, "read": is_shared}
    park = db.get(Park, park_id, with_for_update=lock, populate_existing=True)
    if park is not None and park.merged_into_id is not None:
        return lock_park(park.merged_into_id, viewer, is_shared=is_shared)
    if park is None or not is_visible(park.status, park.submitted_by_id, viewer):
        raise NotFoundError("park", park_id)
    return park
