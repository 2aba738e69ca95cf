from uuid import UUID

from kyytitori.core.errors.accounts import ProfileIncompleteError, RoleChangeRefusedError
from kyytitori.models.users import Role, User
from kyytitori.repositories.deletions import find_deletion_request
from kyytitori.repositories.memberships import is_active_driver
from kyytitori.repositories.requests import has_open_request
from kyytitori.repositories.trips import has_unfinished_trip, is_party
from kyytitori.repositories.users import lock_current_user
from kyytitori.schemas.users import Me, UpdateMeBody
from kyytitori.services.deletions import build_deletion
from kyytitori.services.unit_of_work import UnitOfWork


async def build_me(uow: UnitOfWork, user: User) -> Me:
    deletion_request = await find_deletion_request(uow.session, user.id)
    return Me(
        id=user.id,
        email=user.email or "",
        name=user.name,
        phone=user.phone,
        language=user.language,
        role=user.role,
        company_id=user.company_id,
        is_driver=await is_active_driver(uow.session, user),
        deletion=build_deletion(deletion_request) if deletion_request else None,
        created_at=user.created_at,
    )


async def get_me(uow: UnitOfWork, user_id: UUID) -> Me:
    return await build_me(uow, await uow.session.get_one(User, user_id))


async def update_me(uow: UnitOfWork, user_id: UUID, body: UpdateMeBody) -> Me:
    user = await lock_current_user(uow.session, user_id)
    user.name = body.name or user.name
    user.phone = body.phone or user.phone
    user.language = body.language or user.language
    if body.role is not None and user.role is not Role.RIDER:
        await require_role_change_allowed(uow, user)
        user.role = Role.RIDER
    return await build_me(uow, user)


async def require_role_change_allowed(uow: UnitOfWork, user: User) -> None:
    """The caller holds the lock of `user`."""
    if not (user.name and user.phone):
        raise ProfileIncompleteError
    # The request is read before the trip, because a concurrent acceptance turns one into the other.
    if (
        user.company_id is not None
        or await has_open_request(uow.session, user.id, now=uow.now)
        or await has_unfinished_trip(uow.session, is_party(user.id))
    ):
        raise RoleChangeRefusedError
