from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.notifications import (
    AcknowledgeNotificationsBody,
    PushNotification,
    RegisterDeviceTokenBody,
)

router = create_router("notifications")


@router.post("/me/device-tokens", status_code=204)
async def register_device_token(body: RegisterDeviceTokenBody, user: CurrentUser, uow: Uow) -> None:
    raise NotImplementedError


@router.get("/me/notifications")
async def list_pending_notifications(user: CurrentUser, uow: Uow) -> Page[PushNotification]:
    raise NotImplementedError


@router.post("/me/notifications/acknowledge", status_code=204)
async def acknowledge_notifications(
    body: AcknowledgeNotificationsBody, user: CurrentUser, uow: Uow
) -> None:
    raise NotImplementedError
