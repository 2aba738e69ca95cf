from collections.abc import Collection
from uuid import UUID

from sqlalchemy import select

from kyytitori.models.users import User
from kyytitori.schemas.companies import CompanyChanged
from kyytitori.services.unit_of_work import UnitOfWork


def publish_company_change(
    uow: UnitOfWork, company_id: UUID, *, user_ids: Collection[UUID]
) -> None:
    uow.publish("company:changed", CompanyChanged(company_id=company_id), user_ids=user_ids)


async def publish_change_to_members(uow: UnitOfWork, company_id: UUID) -> None:
    member_ids = await uow.session.scalars(select(User.id).where(User.company_id == company_id))
    publish_company_change(uow, company_id, user_ids=member_ids.all())
