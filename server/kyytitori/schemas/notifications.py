from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kyytitori.models.notifications import NotificationType
from kyytitori.schemas.common import ApiModel, Label


class PushNotification(ApiModel):
    """Holds a type and IDs only; the app supplies the text."""

    id: UUID
    type: NotificationType
    request_id: UUID | None
    trip_id: UUID | None
    created_at: datetime


class RegisterDeviceTokenBody(ApiModel):
    token: Label
    platform: Literal["ios", "android"]


class AcknowledgeNotificationsBody(ApiModel):
    ids: Annotated[list[UUID], Field(max_length=100)]
