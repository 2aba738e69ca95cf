from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.users import Me, UpdateMeBody

router = create_router("users")


@router.get("/me")
async def get_me(user: CurrentUser, uow: Uow) -> Me:
    raise NotImplementedError


@router.patch("/me")
async def update_me(body: UpdateMeBody, user: CurrentUser, uow: Uow) -> Me:
    raise NotImplementedError
