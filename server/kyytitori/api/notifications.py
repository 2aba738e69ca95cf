from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.notifications import (
    AcknowledgeNotificationsBody,
    PushNotification,
    RegisterDeviceTokenBody,
)
from kyytitori.services import notifications

router = create_router("notifications")


@router.post("/me/device-tokens", status_code=204)
async def register_device_token(body: RegisterDeviceTokenBody, user: CurrentUser, uow: Uow) -> None:
    await notifications.register_device_token(uow, user, body)


@router.get("/me/notifications")
async def list_pending_notifications(user: CurrentUser, uow: Uow) -> Page[PushNotification]:
    return await notifications.list_pending_notifications(uow, user.user_id)


@router.post("/me/notifications/acknowledge", status_code=204)
async def acknowledge_notifications(
    body: AcknowledgeNotificationsBody, user: CurrentUser, uow: Uow
) -> None:
    await notifications.acknowledge_notifications(uow, user.user_id, body.ids)
