from sqlalchemy import Computed, ForeignKey, Index, Text
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base


class State(Base):
    __tablename__ = "states"

    id: Mapped[str] = mapped_column(primary_key=True)
    country: Mapped[str] = mapped_column(index=True)
    name: Mapped[str]
    sort_name: Mapped[str] = mapped_column(
        Text(collation="C"), Computed("fold_text(name)", persisted=True), deferred=True
    )


class City(Base):
    __tablename__ = "cities"
    __table_args__ = (
        Index(None, "population", "id"),
        Index(None, "country", "population", "id"),
        Index(None, "state_id", "population", "id"),
        Index(
            "ix_cities_search",
            "search_vector",
            "country",
            postgresql_using="gin",
            postgresql_with={"fastupdate": "off"},
        ),
    )

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    country: Mapped[str]
    state_id: Mapped[str | None] = mapped_column(ForeignKey("states.id"))
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    population: Mapped[int]
    search_vector: Mapped[str] = mapped_column(
        TSVECTOR, Computed("build_search_vector(name)", persisted=True), deferred=True
    )
