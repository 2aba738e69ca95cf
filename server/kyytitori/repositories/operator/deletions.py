from collections.abc import Callable
from typing import Any
from uuid import UUID

from sqlalchemy import Row, exists, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.deletions import DeletionRequest
from kyytitori.models.trips import Trip
from kyytitori.models.users import User
from kyytitori.repositories.pagination import fetch_page
from kyytitori.repositories.trips import is_party
from kyytitori.schemas.common import Page
from kyytitori.schemas.operator.deletions import DeletionQuery, OperatorDeletionRequest

SELECT_DELETION_REQUESTS = select(
    *DeletionRequest.__table__.columns,
    User.name,
    User.email,
    User.role,
    exists()
    .where(Trip.ended_at.is_(None), is_party(DeletionRequest.user_id))
    .label("has_unfinished_trip"),
).join(User, User.id == DeletionRequest.user_id)


async def list_deletion_requests(
    session: AsyncSession,
    query: DeletionQuery,
    build_item: Callable[[Row[Any]], OperatorDeletionRequest],
) -> Page[OperatorDeletionRequest]:
    statement = SELECT_DELETION_REQUESTS
    if query.status:
        statement = statement.where(DeletionRequest.status == query.status)
    return await fetch_page(
        session,
        statement,
        query,
        time_column=DeletionRequest.created_at,
        id_column=DeletionRequest.id,
        build_item=build_item,
    )


async def get_deletion_row(session: AsyncSession, deletion_request_id: UUID) -> Row[Any]:
    await session.flush()
    result = await session.execute(
        SELECT_DELETION_REQUESTS.where(DeletionRequest.id == deletion_request_id)
    )
    return result.one()
