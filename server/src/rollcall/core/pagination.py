"""Keyset pagination with opaque cursors."""

import base64
from collections.abc import Callable, Sequence
from typing import Generic, TypeVar

from pydantic import Field, TypeAdapter
from sqlalchemy import Integer, bindparam

from rollcall.core.errors import InvalidFieldError
from rollcall.core.schemas import RequestModel, ResponseModel

Item = TypeVar("Item")
Key = TypeVar("Key")

DEFAULT_PAGE_SIZE = 20
MAX_PAGE_SIZE = 100

# The LIMIT of a prebuilt statement. It is written into the SQL at execution, because a generic
# plan assumes that a LIMIT parameter keeps a tenth of all rows.
ROW_COUNT = bindparam("row_count", type_=Integer, literal_execute=True)


class PageQuery(RequestModel):
    cursor: str | None = Field(default=None, max_length=1024)
    limit: int = Field(default=DEFAULT_PAGE_SIZE, ge=1, le=MAX_PAGE_SIZE)


class Page(ResponseModel, Generic[Item]):
    """Subclass it (`class ParkPage(Page[Park])`) so that the OpenAPI schema has a plain name."""

    items: list[Item]
    next_cursor: str | None


class CursorCodec(Generic[Key]):
    """Converts a sort key of `key_type`, such as `tuple[datetime, UUID]`, to and from a cursor."""

    def __init__(self, key_type: type[Key]) -> None:
        self._adapter = TypeAdapter(key_type)

    def encode(self, key: Key) -> str:
        return base64.urlsafe_b64encode(self._adapter.dump_json(key)).decode()

    def decode(self, cursor: str) -> Key:
        try:
            return self._adapter.validate_json(base64.urlsafe_b64decode(cursor))
        except ValueError as error:
            raise InvalidFieldError("cursor", "not a cursor of this list") from error

    def split_page(
        self, rows: Sequence[Item], limit: int, get_key: Callable[[Item], Key]
    ) -> tuple[list[Item], str | None]:
        """Split the result of a `LIMIT limit + 1` query into the page and the next cursor."""
        items = list(rows[:limit])
        return items, self.encode(get_key(items[-1])) if len(rows) > limit else None
