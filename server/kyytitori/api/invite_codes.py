from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.companies import Invite
from kyytitori.schemas.typed_input import Code
from kyytitori.services import invite_codes

router = create_router("invite codes")


@router.get("/companies/{company_id}/invite-codes")
async def list_invite_codes(company_id: UUID, user: CurrentUser, uow: Uow) -> Page[Invite]:
    return await invite_codes.list_invite_codes(uow, user, company_id)


@router.post("/companies/{company_id}/invite-codes")
async def create_invite_code(company_id: UUID, user: CurrentUser, uow: Uow) -> Invite:
    return await invite_codes.create_invite_code(uow, user, company_id)


@router.delete("/companies/{company_id}/invite-codes/{code}", status_code=204)
async def revoke_invite_code(company_id: UUID, code: Code, user: CurrentUser, uow: Uow) -> None:
    await invite_codes.revoke_invite_code(uow, user, company_id, code)
