"""Totals of the approved parks, so that counts, facets and wide maps do not read every park.

The trigger `record_park_change` queues each write to a park in `park_changes`, and the trigger
`apply_park_changes` updates the totals when the transaction commits. A total is never zero.
"""

from enum import IntEnum

from sqlalchemy import (
    JSON,
    BigInteger,
    Column,
    Identity,
    Index,
    Integer,
    SmallInteger,
    Table,
    Text,
    UniqueConstraint,
    text,
)
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base
from rollcall.models.parks import ATTRIBUTE_NAMES, Park

MIN_CELL_LEVEL = -4
WORLD = ""
CITY_ORDER = (text("(- park_count)"), "sort_name", "city_id")


class GroupingSet(IntEnum):
    """The attributes by which a row of `attribute_totals` is grouped. The others are null."""

    ALL = 0
    ONLY_FEATURES = 1
    ALL_BUT_FEATURES = 2


def _copy_park_columns(*names: str, are_nullable: bool = False) -> list[Column[object]]:
    return [
        Column(column.name, column.type, nullable=are_nullable or column.nullable)
        for column in Park.__table__.c[names]
    ]


def _build_empty_index(table_name: str) -> Index:
    """Finds the totals that a change brought to zero, which the trigger then deletes."""
    return Index(f"ix_{table_name}_empty", "park_count", postgresql_where=text("park_count <= 0"))


class PlaceTotal(Base):
    __abstract__ = True

    park_count: Mapped[int]
    # The `west`, `south`, `east` and `north` of the parks, to three decimals.
    bounds: Mapped[dict[str, float]] = mapped_column(JSON)


class CountryTotal(PlaceTotal):
    __tablename__ = "country_totals"

    country: Mapped[str] = mapped_column(primary_key=True)


class StateTotal(PlaceTotal):
    __tablename__ = "state_totals"

    state_id: Mapped[str] = mapped_column(primary_key=True)
    country: Mapped[str] = mapped_column(index=True)


class CityTotal(PlaceTotal):
    __tablename__ = "city_totals"
    __table_args__ = (
        Index("ix_city_totals_world", *CITY_ORDER),
        Index("ix_city_totals_country", "country", *CITY_ORDER),
        Index("ix_city_totals_state", "state_id", *CITY_ORDER),
        Index(
            "ix_city_totals_search",
            "search_vector",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    city_id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    country: Mapped[str]
    state_id: Mapped[str | None]
    sort_name: Mapped[str] = mapped_column(Text(collation="C"))
    search_vector: Mapped[str] = mapped_column(TSVECTOR)


class CellTotal(Base):
    """The parks of one country in a square of 2 ** `level` degrees, from MIN_CELL_LEVEL to 4."""

    __tablename__ = "cell_totals"
    __table_args__ = (_build_empty_index("cell_totals"),)

    level: Mapped[int] = mapped_column(SmallInteger, primary_key=True)
    # The south-west corner, in units of the square's side.
    y: Mapped[int] = mapped_column(primary_key=True)
    x: Mapped[int] = mapped_column(primary_key=True)
    country: Mapped[str] = mapped_column(primary_key=True)
    park_count: Mapped[int]
    lat_sum: Mapped[float]
    lng_sum: Mapped[float]


# One row for each combination of attribute values in a `place`: WORLD, a country or a state id.
attribute_totals = Table(
    "attribute_totals",
    Base.metadata,
    Column("place", Text, nullable=False),
    Column("grouping_set", SmallInteger, nullable=False),
    *_copy_park_columns(*ATTRIBUTE_NAMES, are_nullable=True),
    Column("park_count", Integer, nullable=False),
    UniqueConstraint(
        "place",
        "grouping_set",
        *ATTRIBUTE_NAMES,
        name="uq_attribute_totals_key",
        postgresql_nulls_not_distinct=True,
    ),
    _build_empty_index("attribute_totals"),
)

# An approved park before (`delta` -1) or after (+1) a write. Rows last only until the commit.
park_changes = Table(
    "park_changes",
    Base.metadata,
    Column("id", BigInteger, Identity(), primary_key=True),
    Column("delta", Integer, nullable=False),
    *_copy_park_columns("lat", "lng", "country", "state_id", "city_id", *ATTRIBUTE_NAMES),
)
