"""A per-process cache for results that aggregate many parks and are the same for every rider."""

import time
from collections.abc import Callable, Hashable
from functools import lru_cache
from typing import Any, TypeVar

from sqlalchemy import func, select

from rollcall.core.database import db
from rollcall.models.parks import Park
from rollcall.parks.filters import Criteria

Result = TypeVar("Result")

CACHE_SIZE = 512
# A transaction can commit after one that drew a higher revision. This bounds how long it is missed.
MAX_AGE_SECONDS = 60

# Every write to a park raises this value, and so invalidates the cache of every process.
DIRECTORY_REVISION = select(func.max(Park.revision))


def read_directory_revision() -> int | None:
    return db.connection().scalar(DIRECTORY_REVISION)


def compute_once(
    compute: Callable[..., Result], criteria: Criteria, *arguments: Hashable, revision: int | None
) -> Result:
    """Return `compute(criteria, *arguments)`. Callers must not modify the result."""
    if criteria.shape.is_personal:
        return compute(criteria, *arguments)
    period = int(time.monotonic() // MAX_AGE_SECONDS)
    result: Result = _compute_cached(compute, (criteria, *arguments), revision, period)
    return result


@lru_cache(CACHE_SIZE)
def _compute_cached(
    compute: Callable[..., Any],
    arguments: tuple[Hashable, ...],
    _revision: int | None,
    _period: int,
) -> Any:
    return compute(*arguments)
