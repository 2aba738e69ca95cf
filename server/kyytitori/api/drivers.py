from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.drivers import DriverSettings, UpdateDriverBody
from kyytitori.schemas.requests import DriverRequest
from kyytitori.services import driver_requests, drivers

router = create_router("drivers")


@router.get("/me/driver")
async def get_driver_settings(user: CurrentUser, uow: Uow) -> DriverSettings:
    return await drivers.get_driver_settings(uow, user)


@router.patch("/me/driver")
async def update_driver_settings(
    body: UpdateDriverBody, user: CurrentUser, uow: Uow
) -> DriverSettings:
    return await drivers.update_driver_settings(uow, user, body)


@router.get("/me/driver/requests")
async def list_driver_requests(user: CurrentUser, uow: Uow) -> Page[DriverRequest]:
    return await driver_requests.list_driver_requests(uow, user)
