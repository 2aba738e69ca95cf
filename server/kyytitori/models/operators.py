from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey, Index
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class Operator(Base):
    __tablename__ = "operators"

    id: Mapped[UuidPrimaryKey]
    email: Mapped[str] = mapped_column(unique=True)
    created_at: Mapped[datetime]
    # A removed operator's row stays, because the audit entries name it.
    removed_at: Mapped[datetime | None]


class AuditAction(StrEnum):
    COMPANY_APPROVED = "companyApproved"
    COMPANY_CHANGES_REQUESTED = "companyChangesRequested"
    COMPANY_SUSPENDED = "companySuspended"
    COMPANY_REINSTATED = "companyReinstated"
    REVIEW_HIDDEN = "reviewHidden"
    TRIP_COMPLETED = "tripCompleted"
    TRIP_CANCELLED = "tripCancelled"
    REPORT_RESOLVED = "reportResolved"
    DELETION_PROCESSED = "deletionProcessed"
    STATEMENT_MARKED_PAID = "statementMarkedPaid"
    STATEMENT_MARKED_UNPAID = "statementMarkedUnpaid"


class AuditEntry(Base):
    __tablename__ = "audit_entries"
    __table_args__ = (Index(None, "action", "created_at"),)

    id: Mapped[UuidPrimaryKey]
    operator_id: Mapped[UUID] = mapped_column(ForeignKey("operators.id"))
    action: Mapped[AuditAction]
    # The ID of a company, a report, a deletion request or a statement.
    target_id: Mapped[UUID] = mapped_column(index=True)
    reason: Mapped[str | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
