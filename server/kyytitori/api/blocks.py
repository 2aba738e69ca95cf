from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.blocks import BlockedDriver
from kyytitori.schemas.common import Page
from kyytitori.services import blocks

router = create_router("blocks")


@router.get("/me/blocks")
async def list_blocked_drivers(user: CurrentUser, uow: Uow) -> Page[BlockedDriver]:
    return await blocks.list_blocked_drivers(uow, user.user_id)


@router.put("/me/blocks/{driver_id}", status_code=204)
async def block_driver(driver_id: UUID, user: CurrentUser, uow: Uow) -> None:
    await blocks.block_driver(uow, user.user_id, driver_id)


@router.delete("/me/blocks/{driver_id}", status_code=204)
async def unblock_driver(driver_id: UUID, user: CurrentUser, uow: Uow) -> None:
    await blocks.unblock_driver(uow, user.user_id, driver_id)
