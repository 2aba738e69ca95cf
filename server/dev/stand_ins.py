from datetime import UTC, datetime, timedelta
from uuid import UUID

from kyytitori.core.database import Transaction
from kyytitori.gateways.interfaces import PushPayload
from kyytitori.gateways.push import SocketPushGateway
from kyytitori.models.notifications import NotificationType


class AdjustableClock:
    """The system clock, or `frozen_time` when it is set, shifted by `offset`."""

    def __init__(self) -> None:
        self.offset = timedelta()
        self.frozen_time: datetime | None = None

    def now(self) -> datetime:
        return (self.frozen_time or datetime.now(UTC)) + self.offset


class LoggingPushGateway(SocketPushGateway):
    """Prints each send. The app shows it as a local notification."""

    async def send(
        self,
        transaction: Transaction,
        user_id: UUID,
        notification_type: NotificationType,
        payload: PushPayload,
    ) -> None:
        print(f"Push {notification_type} to user {user_id}", flush=True)
        await super().send(transaction, user_id, notification_type, payload)
