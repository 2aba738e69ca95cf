from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base


class DriverBlock(Base):
    __tablename__ = "driver_blocks"

    rider_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), primary_key=True)
    driver_id: Mapped[UUID] = mapped_column(
        ForeignKey("drivers.user_id"), primary_key=True, index=True
    )
    created_at: Mapped[datetime]
