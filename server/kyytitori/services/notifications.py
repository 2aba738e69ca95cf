from collections.abc import Mapping
from uuid import UUID

from sqlalchemy import delete, select

from kyytitori.models.notifications import DeviceToken, Notification
from kyytitori.models.users import User
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.users import lock_current_session, lock_current_user
from kyytitori.schemas.common import Page
from kyytitori.schemas.notifications import PushNotification, RegisterDeviceTokenBody
from kyytitori.services.mail import queue_mail
from kyytitori.services.unit_of_work import UnitOfWork

MAX_PENDING_NOTIFICATIONS = 100


async def register_device_token(
    uow: UnitOfWork, user: Principal, body: RegisterDeviceTokenBody
) -> None:
    """A session is one device, so its new token replaces the earlier one."""
    await lock_current_user(uow.session, user.user_id)
    await lock_current_session(uow.session, user.auth_session_id)
    await uow.session.execute(
        delete(DeviceToken).where(
            DeviceToken.auth_session_id == user.auth_session_id, DeviceToken.token != body.token
        )
    )
    token = DeviceToken(
        token=body.token,
        platform=body.platform,
        user_id=user.user_id,
        auth_session_id=user.auth_session_id,
    )
    await uow.gateways.push.register(uow, token)


async def list_pending_notifications(uow: UnitOfWork, user_id: UUID) -> Page[PushNotification]:
    """Return the latest unacknowledged notifications, oldest first."""
    result = await uow.session.scalars(
        select(Notification)
        .where(Notification.user_id == user_id)
        .order_by(Notification.created_at.desc())
        .limit(MAX_PENDING_NOTIFICATIONS)
    )
    items = [PushNotification.model_validate(row) for row in reversed(result.all())]
    return Page(items=items, next_cursor=None)


async def acknowledge_notifications(
    uow: UnitOfWork, user_id: UUID, notification_ids: list[UUID]
) -> None:
    await uow.session.execute(
        delete(Notification).where(
            Notification.user_id == user_id, Notification.id.in_(notification_ids)
        )
    )


async def email_if_disconnected(
    uow: UnitOfWork,
    user_id: UUID,
    *,
    template: str,
    context: Mapping[str, object],
    request_id: UUID | None = None,
) -> None:
    """Queue a mail about `request_id` for a user whom no socket can reach."""
    if await uow.gateways.events.is_connected(user_id):
        return
    user = await uow.session.get_one(User, user_id)
    if user.email is not None:
        await queue_mail(
            uow,
            recipient=user.email,
            language=user.language,
            template=template,
            context=context,
            user_id=user_id,
            request_id=request_id,
        )
