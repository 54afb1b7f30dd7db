from datetime import datetime
from enum import StrEnum
from typing import Any
from uuid import UUID

from sqlalchemy import (
    JSON,
    BigInteger,
    Computed,
    FetchedValue,
    ForeignKey,
    Index,
    Text,
    TextClause,
    text,
)
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.dialects.postgresql.base import ischema_names
from sqlalchemy.orm import Mapped, mapped_column
from sqlalchemy.types import UserDefinedType

from rollcall.core.sql import build_constant
from rollcall.models.base import Base, CreatedAt, UserId, UuidPrimaryKey

ATTRIBUTE_NAMES = ("surface", "features", "admission", "kid_friendly", "indoor", "lit")


class ParkStatus(StrEnum):
    PENDING = "pending"
    APPROVED = "approved"
    REJECTED = "rejected"
    CLOSED = "closed"
    MERGED = "merged"


class Surface(StrEnum):
    CONCRETE = "concrete"
    WOOD = "wood"
    ASPHALT = "asphalt"
    METAL = "metal"
    MIXED = "mixed"


class Admission(StrEnum):
    FREE = "free"
    PAID = "paid"


class Feature(StrEnum):
    BOWL = "bowl"
    STREET = "street"
    VERT = "vert"
    PUMP_TRACK = "pump_track"
    MINI_RAMP = "mini_ramp"
    RAILS = "rails"
    STAIRS = "stairs"


class Cube(UserDefinedType[str]):
    cache_ok = True

    def get_col_spec(self, **_options: Any) -> str:
        return "cube"


# Lets Alembic read the column's type back from the database.
ischema_names["cube"] = Cube


def _build_listed_index(
    name: str, *columns: str | TextClause, where: str = "true", **options: Any
) -> Index:
    """An index over the approved parks that also satisfy `where`."""
    condition = text(f"status = 'approved' AND {where}")
    return Index(f"ix_parks_{name}", *columns, postgresql_where=condition, **options)


def _build_nearest_index(name: str, *columns: str | TextClause, where: str = "true") -> Index:
    """Lists parks nearest first without visiting the ones that a filter excludes."""
    return _build_listed_index(f"nearest_{name}", *columns, where=where, postgresql_using="gist")


def _build_attribute_index(name: str, *columns: str, where: str) -> Index:
    return _build_nearest_index(name, *columns, "position", "country", "state_id", where=where)


class Park(Base):
    """A null attribute is unknown."""

    __tablename__ = "parks"
    __table_args__ = (
        Index("ix_parks_queue", "created_at", "id", postgresql_where=text("status = 'pending'")),
        _build_nearest_index("all", "position"),
        _build_nearest_index("country", "country", "position"),
        _build_nearest_index("state", "state_id", "position"),
        _build_nearest_index("prefix", "position", text("build_prefix_vector(search_vector)")),
        _build_attribute_index("surface", "surface", where="surface IS NOT NULL"),
        _build_attribute_index("features", where="features <> '{}'"),
        _build_attribute_index("free", where="admission = 'free'"),
        _build_attribute_index("kid_friendly", where="kid_friendly IS TRUE"),
        _build_attribute_index("indoor", where="indoor IS TRUE"),
        _build_attribute_index("lit", where="lit IS TRUE"),
        _build_listed_index("name", "sort_name", "id"),
        _build_listed_index("country_name", "country", "sort_name", "id"),
        _build_listed_index("city", "city_id"),
        _build_listed_index(
            "box", "lat", "lng", postgresql_include=["id", "country", "state_id", *ATTRIBUTE_NAMES]
        ),
        _build_listed_index(
            "features", "features", where="features <> '{}'", postgresql_using="gin"
        ),
        _build_listed_index(
            "search", "search_vector", postgresql_using="gin", postgresql_with={"fastupdate": "off"}
        ),
    )

    id: Mapped[UuidPrimaryKey]
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    country: Mapped[str]
    state_id: Mapped[str | None] = mapped_column(ForeignKey("states.id"))
    city_id: Mapped[int | None] = mapped_column(ForeignKey("cities.id"))
    time_zone: Mapped[str]

    surface: Mapped[Surface | None]
    features: Mapped[list[str]] = mapped_column(server_default="{}")
    admission: Mapped[Admission | None]
    admission_note: Mapped[str | None]
    hours_note: Mapped[str | None]
    kid_friendly: Mapped[bool | None]
    indoor: Mapped[bool | None]
    lit: Mapped[bool | None]
    # Names of the columns that people edited; an import leaves them alone.
    edited_fields: Mapped[list[str]] = mapped_column(server_default="{}")

    status: Mapped[ParkStatus]
    closed_at: Mapped[datetime | None]
    merged_into_id: Mapped[UUID | None] = mapped_column(ForeignKey("parks.id"))
    submitted_by_id: Mapped[UUID | None] = mapped_column(
        ForeignKey("users.id", ondelete="SET NULL"), index=True
    )
    # True with a null `submitted_by_id` means that the submitter's account was deleted.
    is_rider_submitted: Mapped[bool] = mapped_column(server_default="false")
    created_at: Mapped[CreatedAt]

    avg_rating: Mapped[float | None]
    review_count: Mapped[int] = mapped_column(server_default="0")
    photo_count: Mapped[int] = mapped_column(server_default="0")
    cover_photo_id: Mapped[UUID | None]

    # The point on the unit sphere: chord length orders parks as great-circle distance does.
    position: Mapped[str] = mapped_column(
        Cube(),
        Computed(
            "cube(ARRAY[cosd(lat) * cosd(lng), cosd(lat) * sind(lng), sind(lat)])", persisted=True
        ),
        deferred=True,
    )
    sort_name: Mapped[str] = mapped_column(
        Text(collation="C"), Computed("fold_text(name)", persisted=True), deferred=True
    )
    # The trigger `name_park_places` sets these two to the `id` and `name` of the state and city.
    state_json: Mapped[dict[str, Any] | None] = mapped_column(JSON, FetchedValue(), deferred=True)
    city_json: Mapped[dict[str, Any] | None] = mapped_column(JSON, FetchedValue(), deferred=True)
    # The trigger `prepare_park` sets these two. The vector holds the park's and its city's words.
    search_vector: Mapped[str] = mapped_column(TSVECTOR, FetchedValue(), deferred=True)
    revision: Mapped[int] = mapped_column(BigInteger, FetchedValue(), deferred=True)


# Written as a constant, so that prepared statements can use the partial indexes.
IS_LISTED = Park.status == build_constant(ParkStatus.APPROVED)


class ParkWord(Base):
    """The words of the approved parks, filled by the trigger `prepare_park`."""

    __tablename__ = "park_words"
    __table_args__ = (
        Index(None, "variants", postgresql_using="gin", postgresql_with={"fastupdate": "off"}),
    )

    word: Mapped[str] = mapped_column(Text(collation="C"), primary_key=True)
    # The word and each deletion of one letter. Two words a typo apart share a variant.
    variants: Mapped[list[str]] = mapped_column(
        Computed("list_word_variants(word)", persisted=True)
    )


class ParkSource(Base):
    """Ties an imported record, such as `way/123`, to its park."""

    __tablename__ = "park_sources"

    id: Mapped[str] = mapped_column(primary_key=True)
    park_id: Mapped[UUID] = mapped_column(ForeignKey("parks.id"), index=True)


class SavedPark(Base):
    __tablename__ = "saved_parks"

    user_id: Mapped[UserId] = mapped_column(primary_key=True)
    park_id: Mapped[UUID] = mapped_column(ForeignKey("parks.id"), primary_key=True)
    created_at: Mapped[CreatedAt]
