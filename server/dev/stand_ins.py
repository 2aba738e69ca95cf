from datetime import UTC, datetime, timedelta
from uuid import UUID

from kyytitori.core.database import Transaction
from kyytitori.gateways.interfaces import PushPayload
from kyytitori.gateways.push import SocketPushGateway
from kyytitori.models.notifications import NotificationType


class OffsetClock:
    """The system clock, shifted by `offset`."""

    def __init__(self) -> None:
        self.offset = timedelta()

    def now(self) -> datetime:
        return datetime.now(UTC) + self.offset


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
