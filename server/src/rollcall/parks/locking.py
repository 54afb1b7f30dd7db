"""Row locks that keep a park from being merged while a write refers to it.

A transaction that locks both users and parks locks the users first.
"""

from uuid import UUID

from rollcall.core.database import db
from rollcall.core.viewer import Viewer
from rollcall.models.parks import Park
from rollcall.parks.service import resolve_park


def lock_park(park_id: UUID, viewer: Viewer, *, is_shared: bool = False) -> Park:
    """Resolve the park and lock its row until the transaction ends, which excludes a merge.

    With `is_shared` the lock is FOR KEY SHARE, which excludes no other rider's write.
    """
    park = resolve_park(park_id, viewer)
    db.refresh(park, with_for_update={"key_share": True, "read": is_shared})
    if park.merged_into_id:
        return lock_park(park.merged_into_id, viewer, is_shared=is_shared)
    return park
