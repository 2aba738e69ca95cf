from datetime import timedelta
from uuid import UUID

from babel.numbers import format_decimal

from kyytitori.core.errors.common import NotFoundError
from kyytitori.core.errors.trips import TripNotCompletedError
from kyytitori.core.periods import get_helsinki_date
from kyytitori.core.vat import FARE_VAT_RATES, calculate_included_vat_cents, get_vat_percent
from kyytitori.models.companies import Company
from kyytitori.models.requests import TripRequest
from kyytitori.models.users import User
from kyytitori.models.vehicles import Vehicle
from kyytitori.repositories.locks import lock_row
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.trips import get_trip_for_party
from kyytitori.services.mail import queue_mail
from kyytitori.services.rate_limits import enforce_rate_limit
from kyytitori.services.unit_of_work import UnitOfWork

MAX_SUMMARIES_PER_HOUR = 10


async def send_trip_summary(uow: UnitOfWork, user: Principal, trip_id: UUID) -> None:
    # The lock keeps a concurrent data deletion from missing the queued mail.
    rider = await lock_row(uow.session, User, user.user_id, shared=True)
    trip = await get_trip_for_party(uow.session, trip_id, rider.id)
    if trip.rider_id != rider.id or rider.email is None:
        raise NotFoundError
    if trip.completed_at is None or trip.final_price_cents is None:
        raise TripNotCompletedError
    await enforce_rate_limit(
        uow, f"trip-summary:{rider.id}", limit=MAX_SUMMARIES_PER_HOUR, window=timedelta(hours=1)
    )
    vat_percent = get_vat_percent(FARE_VAT_RATES, get_helsinki_date(trip.completed_at))
    await queue_mail(
        uow,
        recipient=rider.email,
        language=rider.language,
        template="trip_summary",
        context={
            "company": await uow.session.get_one(Company, trip.company_id),
            "request": await uow.session.get_one(TripRequest, trip.request_id),
            "plate": (await uow.session.get_one(Vehicle, trip.vehicle_id)).plate,
            "completed_at": trip.completed_at,
            "price_cents": trip.final_price_cents,
            "vat_percent": format_decimal(vat_percent, locale=rider.language),
            "vat_cents": calculate_included_vat_cents(trip.final_price_cents, vat_percent),
        },
        user_id=rider.id,
        request_id=trip.request_id,
    )
