import secrets
from datetime import timedelta
from uuid import UUID

from sqlalchemy import ColumnElement, and_, delete, select, update

from kyytitori.core.errors.common import NotFoundError
from kyytitori.core.errors.companies import InviteCodeInvalidError
from kyytitori.models.companies import Company, InviteCode
from kyytitori.repositories.companies import require_company_admin
from kyytitori.repositories.locks import lock_row
from kyytitori.repositories.principals import Principal
from kyytitori.schemas.common import Page
from kyytitori.schemas.companies import Invite
from kyytitori.services.rate_limits import (
    RateLimit,
    check_rate_limits,
    enforce_rate_limit,
    record_rate_limit_event,
)
from kyytitori.services.unit_of_work import UnitOfWork

# 0, O, 1 and I are left out because they are easy to confuse.
CODE_ALPHABET = "23456789ABCDEFGHJKLMNPQRSTUVWXYZ"
CODE_LENGTH = 8
CODE_LIFETIME = timedelta(days=7)
MAX_DAILY_CODES_PER_COMPANY = 200
FAILURE_RATE_LIMIT = RateLimit(10, timedelta(hours=1))


def is_usable(uow: UnitOfWork) -> ColumnElement[bool]:
    return and_(InviteCode.used_by.is_(None), InviteCode.expires_at > uow.now)


async def list_invite_codes(uow: UnitOfWork, user: Principal, company_id: UUID) -> Page[Invite]:
    require_company_admin(user, company_id)
    invites = await uow.session.scalars(
        select(InviteCode)
        .where(InviteCode.company_id == company_id, is_usable(uow))
        .order_by(InviteCode.expires_at.desc(), InviteCode.code)
    )
    return Page(items=[Invite.model_validate(invite) for invite in invites], next_cursor=None)


async def create_invite_code(uow: UnitOfWork, user: Principal, company_id: UUID) -> Invite:
    require_company_admin(user, company_id)
    await enforce_rate_limit(
        uow, f"invites:{company_id}", limit=MAX_DAILY_CODES_PER_COMPANY, window=timedelta(days=1)
    )
    invite = InviteCode(
        code="".join(secrets.choice(CODE_ALPHABET) for _ in range(CODE_LENGTH)),
        company_id=company_id,
        expires_at=uow.now + CODE_LIFETIME,
    )
    uow.session.add(invite)
    return Invite.model_validate(invite)


async def revoke_invite_code(uow: UnitOfWork, user: Principal, company_id: UUID, code: str) -> None:
    require_company_admin(user, company_id)
    revoked_code = await uow.session.scalar(
        delete(InviteCode)
        .where(InviteCode.code == code, InviteCode.company_id == company_id)
        .where(InviteCode.used_by.is_(None))
        .returning(InviteCode.code)
    )
    if revoked_code is None:
        raise NotFoundError


async def redeem_invite_code(uow: UnitOfWork, user_id: UUID, code: str) -> UUID:
    """Use up `code` and return the ID of its company, which stays locked in shared mode."""
    rate_limit_key = f"invite-failures:{user_id}"
    await check_rate_limits(uow, rate_limit_key, FAILURE_RATE_LIMIT)
    company_id = await uow.session.scalar(
        select(InviteCode.company_id).where(InviteCode.code == code)
    )
    if company_id is not None:
        await lock_row(uow.session, Company, company_id, shared=True)
        # Of two concurrent updates, the second re-evaluates the condition and matches no row.
        redeemed_code = await uow.session.scalar(
            update(InviteCode)
            .where(InviteCode.code == code, is_usable(uow))
            .values(used_by=user_id)
            .returning(InviteCode.code)
        )
        if redeemed_code is not None:
            return company_id
    record_rate_limit_event(uow, rate_limit_key)
    await uow.commit()
    raise InviteCodeInvalidError
