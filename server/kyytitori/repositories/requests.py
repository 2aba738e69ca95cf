from dataclasses import dataclass
from datetime import datetime
from uuid import UUID

from asyncpg import UniqueViolationError
from sqlalchemy import bindparam, exists, insert, literal_column, select
from sqlalchemy.exc import IntegrityError
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.database import get_sqlstate
from kyytitori.core.errors.common import NotFoundError
from kyytitori.core.errors.marketplace import OpenRequestExistsError
from kyytitori.models.deletions import DeletionRequest
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip
from kyytitori.models.users import Role, User

# A prepared statement can use a partial index only when the status is not a parameter.
IS_OPEN = TripRequest.status == literal_column("'open'")


@dataclass(frozen=True, slots=True)
class RiderState:
    """Everything that decides whether a user may create a request."""

    role: Role | None
    has_deletion_request: bool
    open_request_id: UUID | None
    nth_latest_request_at: datetime | None


# Request creation is a hot path, so its statements are built once and its checks share one.
LOCK_RIDER_STATE = (
    select(
        User.role,
        exists().where(DeletionRequest.user_id == User.id),
        select(TripRequest.id).where(TripRequest.rider_id == User.id, IS_OPEN).scalar_subquery(),
        select(TripRequest.created_at)
        .where(TripRequest.rider_id == User.id)
        .order_by(TripRequest.created_at.desc())
        .offset(bindparam("request_offset"))
        .limit(1)
        .scalar_subquery(),
    )
    .where(User.id == bindparam("rider_id"))
    .with_for_update(key_share=True, of=User)
)
# SQLAlchemy recompiles a statement with ON CONFLICT on every call, so this one has none.
INSERT_REQUEST = insert(TripRequest)


async def lock_rider_state(session: AsyncSession, rider_id: UUID, *, nth: int) -> RiderState:
    connection = await session.connection()
    parameters = {"rider_id": rider_id, "request_offset": nth - 1}
    return RiderState(*(await connection.execute(LOCK_RIDER_STATE, parameters)).one())


async def insert_open_request(session: AsyncSession, request: TripRequest) -> None:
    values = {column.key: getattr(request, column.key) for column in TripRequest.__table__.columns}
    connection = await session.connection()
    try:
        await connection.execute(INSERT_REQUEST, values)
    except IntegrityError as error:
        # lock_rider_state does not see a request that committed while it waited for the lock.
        if get_sqlstate(error) == UniqueViolationError.sqlstate:
            raise OpenRequestExistsError from error
        raise


async def get_request_for_rider(
    session: AsyncSession, request_id: UUID, rider_id: UUID
) -> TripRequest:
    request = await session.get(TripRequest, request_id)
    if request is None or request.rider_id != rider_id:
        raise NotFoundError
    return request


async def find_open_request(session: AsyncSession, rider_id: UUID) -> TripRequest | None:
    """Return the request whose stored status is open, even when it is overdue."""
    result = await session.scalars(
        select(TripRequest).where(TripRequest.rider_id == rider_id, IS_OPEN)
    )
    return result.first()


async def has_open_request(session: AsyncSession, rider_id: UUID, *, now: datetime) -> bool:
    request = await find_open_request(session, rider_id)
    return request is not None and request.expires_at > now


async def find_trip_id(session: AsyncSession, request_id: UUID) -> UUID | None:
    result = await session.scalars(select(Trip.id).where(Trip.request_id == request_id))
    return result.first()


async def list_overdue_request_ids(session: AsyncSession, *, now: datetime) -> list[UUID]:
    statement = (
        select(TripRequest.id)
        .where(IS_OPEN, TripRequest.expires_at <= now)
        .order_by(TripRequest.expires_at)
    )
    return list(await session.scalars(statement))
