"""Row locks. Take them in this order: user, company, driver, vehicle, request, offer, trip."""

from functools import cache
from typing import Any, TypeVar
from uuid import UUID

from sqlalchemy import Select, bindparam, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.common import NotFoundError
from kyytitori.models.base import Base

ModelT = TypeVar("ModelT", bound=Base)


@cache
def build_lock_statement(model: type[Base], *, shared: bool) -> Select[Any]:
    """Cached, because building a statement costs as much as running it."""
    return (
        select(model)
        .where(model.__mapper__.primary_key[0] == bindparam("row_id"))
        .with_for_update(read=shared, key_share=not shared)
        .execution_options(populate_existing=True)
    )


async def lock_row(
    session: AsyncSession, model: type[ModelT], row_id: UUID, *, shared: bool = False
) -> ModelT:
    """Lock and re-read a row. Neither mode blocks inserts that refer to it by foreign key."""
    await session.flush()
    # Session.get would raise StaleDataError for a loaded row whose version has changed.
    statement = build_lock_statement(model, shared=shared)
    row: ModelT | None = await session.scalar(statement, {"row_id": row_id})
    if row is None:
        raise NotFoundError
    return row
