"""Row locks. Take them in this order: user, company, driver, vehicle, request, offer, trip."""

from typing import TypeVar
from uuid import UUID

from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.common import NotFoundError
from kyytitori.models.base import Base

ModelT = TypeVar("ModelT", bound=Base)


async def lock_row(
    session: AsyncSession, model: type[ModelT], row_id: UUID, *, shared: bool = False
) -> ModelT:
    """Lock and re-read a row. Neither mode blocks inserts that refer to it by foreign key."""
    await session.flush()
    mode = {"read": True} if shared else {"key_share": True}
    row = await session.get(model, row_id, with_for_update=mode, populate_existing=True)
    if row is None:
        raise NotFoundError
    return row
