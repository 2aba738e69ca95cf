from functools import partial
from uuid import UUID, uuid4

from sqlalchemy.dialects.postgresql import insert

from kyytitori.core.database import Transaction
from kyytitori.gateways.interfaces import EventPublisher, PushPayload
from kyytitori.models.notifications import DeviceToken, Notification, NotificationType
from kyytitori.schemas.notifications import PushNotification


class SocketPushGateway:
    """Stores a notification until the app acknowledges it, and delivers it over the socket."""

    def __init__(self, events: EventPublisher) -> None:
        self._events = events

    async def register(self, transaction: Transaction, token: DeviceToken) -> None:
        # A token moves to whoever signed in on its device last.
        values = {
            "user_id": token.user_id,
            "auth_session_id": token.auth_session_id,
            "platform": token.platform,
        }
        await transaction.session.execute(
            insert(DeviceToken)
            .values(token=token.token, **values)
            .on_conflict_do_update(constraint="pk_device_tokens", set_=values)
        )

    async def send(
        self,
        transaction: Transaction,
        user_id: UUID,
        notification_type: NotificationType,
        payload: PushPayload,
    ) -> None:
        notification = Notification(
            id=uuid4(),
            user_id=user_id,
            type=notification_type,
            request_id=payload.request_id,
            trip_id=payload.trip_id,
            created_at=payload.created_at,
        )
        transaction.session.add(notification)
        event = PushNotification.model_validate(notification)
        transaction.call_after_commit(
            partial(self._events.publish, "notification:new", event, user_ids=[user_id])
        )
