from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.users import Deletion

router = create_router("deletions")


@router.post("/me/deletion")
async def request_deletion(user: CurrentUser, uow: Uow) -> Deletion:
    raise NotImplementedError


@router.delete("/me/deletion", status_code=204)
async def withdraw_deletion(user: CurrentUser, uow: Uow) -> None:
    raise NotImplementedError
