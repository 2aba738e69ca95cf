from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import BigInteger, CheckConstraint, ForeignKey, Identity, Index, text
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class OfferStatus(StrEnum):
    SENT = "sent"
    WITHDRAWN = "withdrawn"
    ACCEPTED = "accepted"
    REJECTED = "rejected"


class Offer(Base):
    __tablename__ = "offers"
    __table_args__ = (
        CheckConstraint("price_cents BETWEEN 500 AND 100000", name="price_range"),
        CheckConstraint("eta_min BETWEEN 1 AND 180", name="eta_range"),
        Index(
            "uq_offers_sent_per_driver",
            "driver_id",
            "request_id",
            unique=True,
            postgresql_where=text("status = 'sent'"),
        ),
        Index(None, "vehicle_id", postgresql_where=text("status = 'sent'")),
        Index(None, "driver_id", "created_at"),
    )

    id: Mapped[UuidPrimaryKey]
    # The creation order, which created_at cannot give across workers.
    sequence_number: Mapped[int] = mapped_column(BigInteger, Identity())
    request_id: Mapped[UUID] = mapped_column(ForeignKey("trip_requests.id"), index=True)
    driver_id: Mapped[UUID] = mapped_column(ForeignKey("drivers.user_id"))
    company_id: Mapped[UUID] = mapped_column(ForeignKey("companies.id"))
    vehicle_id: Mapped[UUID] = mapped_column(ForeignKey("vehicles.id"))
    price_cents: Mapped[int]
    eta_min: Mapped[int]
    # Set only for a return ride.
    empty_km_saved: Mapped[int | None]
    status: Mapped[OfferStatus] = mapped_column(default=OfferStatus.SENT)
    version: Mapped[int] = mapped_column()
    created_at: Mapped[datetime]

    __mapper_args__ = {"version_id_col": version}  # noqa: RUF012
