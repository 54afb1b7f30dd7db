from sqlalchemy import Computed, ForeignKey, Index
from sqlalchemy.dialects.postgresql import TSVECTOR
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base


class State(Base):
    __tablename__ = "states"

    id: Mapped[str] = mapped_column(primary_key=True)
    country: Mapped[str] = mapped_column(index=True)
    name: Mapped[str]


class City(Base):
    __tablename__ = "cities"
    __table_args__ = (
        Index(None, "country", "population", "id"),
        Index(None, "state_id", "population", "id"),
        Index(None, "search_vector", postgresql_using="gin"),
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
