from typing import Any

from sqlalchemy import BigInteger
from sqlalchemy.dialects.postgresql import JSONB
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base


class OfflinePack(Base):
    """The current pack of a country. Its parts are in the object store, named by checksum."""

    __tablename__ = "offline_packs"

    country: Mapped[str] = mapped_column(primary_key=True)
    # What the pack was built from; it is stale when this no longer matches.
    source_fingerprint: Mapped[str]
    version: Mapped[str]
    checksum: Mapped[str]
    park_count: Mapped[int]
    bytes: Mapped[int] = mapped_column(BigInteger)
    tile_version: Mapped[str]
    tile_count: Mapped[int]
    max_zoom: Mapped[int]
    parts: Mapped[list[dict[str, Any]]] = mapped_column(JSONB)
