from uuid import UUID

from sqlalchemy import select

from kyytitori.core.errors.common import NotFoundError
from kyytitori.core.errors.trips import CallingUnavailableError
from kyytitori.models.calls import CallAccessCode
from kyytitori.models.trips import Trip
from kyytitori.models.users import User
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.trips import is_party, lock_trip
from kyytitori.schemas.trips import CallDestination, RelayCall
from kyytitori.services.unit_of_work import UnitOfWork


async def start_call(uow: UnitOfWork, user: Principal, trip_id: UUID) -> RelayCall:
    # end_trip deletes the access codes under this lock, so no code outlives its trip.
    trip = await lock_trip(uow.session, Trip.id == trip_id, is_party(user.user_id))
    if trip.ended_at is not None:
        raise CallingUnavailableError
    callee_id = trip.driver_id if user.user_id == trip.rider_id else trip.rider_id
    return await uow.gateways.calls.open_call(uow, trip_id=trip.id, callee_id=callee_id)


async def resolve_call(uow: UnitOfWork, access_code: str) -> CallDestination:
    phone_number = await uow.session.scalar(
        select(User.phone)
        .join(CallAccessCode, CallAccessCode.callee_id == User.id)
        .where(CallAccessCode.code == access_code)
    )
    if not phone_number:
        raise NotFoundError
    return CallDestination(phone_number=phone_number)
