from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class Operator(Base):
    __tablename__ = "operators"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]


class AuditEntry(Base):
    __tablename__ = "audit_entries"

    id: Mapped[UuidPrimaryKey]
    operator_id: Mapped[UUID] = mapped_column(ForeignKey("operators.id"))
    action: Mapped[str]
    target_id: Mapped[UUID]
    created_at: Mapped[datetime] = mapped_column(index=True)
