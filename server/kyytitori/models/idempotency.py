from datetime import datetime
from uuid import UUID

from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base


class IdempotencyRecord(Base):
    __tablename__ = "idempotency_records"

    # The ID of a user or an operator.
    owner_id: Mapped[UUID] = mapped_column(primary_key=True)
    route: Mapped[str] = mapped_column(primary_key=True)
    key: Mapped[str] = mapped_column(primary_key=True)
    # NULL until the write succeeds. A refusal that commits leaves the key free for a retry.
    status_code: Mapped[int | None]
    body: Mapped[bytes | None]
    created_at: Mapped[datetime] = mapped_column(index=True)
