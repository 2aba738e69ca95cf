from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import CheckConstraint, ForeignKey, Index, Text, text
from sqlalchemy.dialects.postgresql import ARRAY
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class VehicleFeature(StrEnum):
    WHEELCHAIR = "wheelchair"
    CHILD_SEAT = "childSeat"
    PET = "pet"
    LARGE_LUGGAGE = "largeLuggage"


class Vehicle(Base):
    __tablename__ = "vehicles"
    __table_args__ = (
        CheckConstraint("seats BETWEEN 1 AND 8", name="seats_range"),
        Index(
            "uq_vehicles_company_id_plate",
            "company_id",
            "plate",
            unique=True,
            postgresql_where=text("removed_at IS NULL"),
        ),
    )

    id: Mapped[UuidPrimaryKey]
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    plate: Mapped[str]
    model: Mapped[str]
    # Excludes the driver's seat.
    seats: Mapped[int]
    features: Mapped[list[str]] = mapped_column(ARRAY(Text), default=list)
    created_at: Mapped[datetime]
    removed_at: Mapped[datetime | None]
