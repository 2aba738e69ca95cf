from datetime import datetime
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class QueuedMail(Base):
    """The outbox. A row is deleted once the mail server has accepted it."""

    __tablename__ = "queued_mails"

    id: Mapped[UuidPrimaryKey]
    # Data deletion finds a mail by its recipient, or by the trip request that it describes.
    user_id: Mapped[UUID | None]
    request_id: Mapped[UUID | None]
    recipient: Mapped[str]
    subject: Mapped[str]
    text: Mapped[str]
    attempt_count: Mapped[int] = mapped_column(default=0)
    next_attempt_at: Mapped[datetime] = mapped_column(index=True)
    created_at: Mapped[datetime]


class QueuedAttachment(Base):
    __tablename__ = "queued_attachments"

    mail_id: Mapped[UUID] = mapped_column(
        ForeignKey("queued_mails.id", ondelete="CASCADE"), primary_key=True
    )
    position: Mapped[int] = mapped_column(primary_key=True)
    file_name: Mapped[str]
    content_type: Mapped[str]
    content: Mapped[bytes]
