from collections.abc import Collection
from uuid import UUID

from sqlalchemy import ARRAY, Uuid, any_, bindparam, literal, select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.auth import AuthSession
from kyytitori.models.requests import TripRequest
from kyytitori.repositories.requests import IS_OPEN

SELECT_OPEN_REQUEST_ID = select(TripRequest.id).where(
    TripRequest.rider_id == bindparam("rider_id"), IS_OPEN
)


async def find_open_request_id(session: AsyncSession, rider_id: UUID) -> UUID | None:
    return await session.scalar(SELECT_OPEN_REQUEST_ID, {"rider_id": rider_id})


async def find_revoked_session_ids(
    session: AsyncSession, auth_session_ids: Collection[UUID]
) -> set[UUID]:
    existing_ids = await session.scalars(
        select(AuthSession.id).where(
            AuthSession.id == any_(literal(list(auth_session_ids), ARRAY(Uuid)))
        )
    )
    return set(auth_session_ids).difference(existing_ids)
