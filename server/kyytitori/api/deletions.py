from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.users import Deletion
from kyytitori.services import deletions

router = create_router("deletions")


@router.post("/me/deletion")
async def request_deletion(user: CurrentUser, uow: Uow) -> Deletion:
    return await deletions.request_deletion(uow, user.user_id)


@router.delete("/me/deletion", status_code=204)
async def withdraw_deletion(user: CurrentUser, uow: Uow) -> None:
    await deletions.withdraw_deletion(uow, user.user_id)
