from datetime import datetime
from enum import StrEnum
from uuid import UUID

from sqlalchemy import ForeignKey
from sqlalchemy.orm import Mapped, mapped_column

from kyytitori.models.base import Base, UuidPrimaryKey


class NotificationType(StrEnum):
    NEW_OFFER = "newOffer"
    OFFER_ACCEPTED = "offerAccepted"
    DRIVER_ARRIVED = "driverArrived"
    RATING_PROMPT = "ratingPrompt"
    TRIP_CANCELLED = "tripCancelled"
    CONFIRMATION_REMINDER = "confirmationReminder"
    CONFIRMATION_MISSING = "confirmationMissing"


class Notification(Base):
    __tablename__ = "notifications"

    id: Mapped[UuidPrimaryKey]
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    type: Mapped[NotificationType]
    request_id: Mapped[UUID | None]
    trip_id: Mapped[UUID | None]
    created_at: Mapped[datetime]


class DeviceToken(Base):
    __tablename__ = "device_tokens"

    token: Mapped[str] = mapped_column(primary_key=True)
    user_id: Mapped[UUID] = mapped_column(ForeignKey("users.id"), index=True)
    auth_session_id: Mapped[UUID] = mapped_column(
        ForeignKey("auth_sessions.id", ondelete="CASCADE"), index=True
    )
    platform: Mapped[str]
