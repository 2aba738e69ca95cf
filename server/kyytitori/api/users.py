from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.users import Me, UpdateMeBody
from kyytitori.services import users

router = create_router("users")


@router.get("/me")
async def get_me(user: CurrentUser, uow: Uow) -> Me:
    return await users.get_me(uow, user.user_id)


@router.patch("/me")
async def update_me(body: UpdateMeBody, user: CurrentUser, uow: Uow) -> Me:
    return await users.update_me(uow, user.user_id, body)
