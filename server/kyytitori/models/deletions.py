from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class DeletionStatus(StrEnum):
    PENDING = "pending"
    DONE = "done"


class DeletionRequest(Base):
    """Withdrawing a pending request deletes its row."""

    __tablename__ = "deletion_requests"
    __table_args__ = (Index(None, "status", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), unique=True)
    status: Mapped[DeletionStatus] = mapped_column(default=DeletionStatus.PENDING)
    created_at: Mapped[datetime]
    processed_at: Mapped[datetime | None]
