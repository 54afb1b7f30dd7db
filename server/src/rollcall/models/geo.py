from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from rollcall.models.base import Base


class State(Base):
    __tablename__ = "states"

    id: Mapped[str] = mapped_column(primary_key=True)
    country: Mapped[str] = mapped_column(index=True)
    name: Mapped[str]


class City(Base):
    __tablename__ = "cities"

    id: Mapped[int] = mapped_column(primary_key=True, autoincrement=False)
    country: Mapped[str]
    state_id: Mapped[str | None] = mapped_column(ForeignKey("states.id"))
    name: Mapped[str]
    lat: Mapped[float]
    lng: Mapped[float]
    population: Mapped[int]
