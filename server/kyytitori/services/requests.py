"""Reading, cancelling and expiring a rider's request."""

from collections.abc import Sequence
from uuid import UUID

from kyytitori.core.errors.marketplace import RequestClosedError
from kyytitori.models.offers import Offer, OfferStatus
from kyytitori.models.requests import RequestStatus, TripRequest
from kyytitori.repositories.locks import lock_row
from kyytitori.repositories.matching import match_drivers
from kyytitori.repositories.offers import lock_sent_offers
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.requests import (
    find_open_request,
    find_trip_id,
    get_request_for_rider,
    list_overdue_request_ids,
)
from kyytitori.schemas.common import Page
from kyytitori.schemas.requests import RequestClosed, RiderRequest
from kyytitori.services.offer_views import publish_offers
from kyytitori.services.request_views import build_rider_request
from kyytitori.services.unit_of_work import Runtime, UnitOfWork


def require_open_request(uow: UnitOfWork, request: TripRequest) -> None:
    if request.get_status_at(uow.now) is not RequestStatus.OPEN:
        raise RequestClosedError


async def get_request(uow: UnitOfWork, user: Principal, request_id: UUID) -> RiderRequest:
    request = await get_request_for_rider(uow.session, request_id, user.user_id)
    is_accepted = request.status is RequestStatus.ACCEPTED
    trip_id = await find_trip_id(uow.session, request_id) if is_accepted else None
    return build_rider_request(request, now=uow.now, trip_id=trip_id)


async def list_open_requests(uow: UnitOfWork, user: Principal) -> Page[RiderRequest]:
    request = await find_open_request(uow.session, user.user_id)
    if request is None or request.get_status_at(uow.now) is not RequestStatus.OPEN:
        return Page(items=[], next_cursor=None)
    return Page(items=[build_rider_request(request, now=uow.now)], next_cursor=None)


async def cancel_request(uow: UnitOfWork, user: Principal, request_id: UUID) -> RiderRequest:
    await get_request_for_rider(uow.session, request_id, user.user_id)
    request = await lock_row(uow.session, TripRequest, request_id)
    require_open_request(uow, request)
    await close_request(uow, request, RequestStatus.CANCELLED)
    return build_rider_request(request, now=uow.now)


async def cancel_open_request(uow: UnitOfWork, rider_id: UUID) -> None:
    """Close the rider's open request, if there is one. An overdue request expires instead."""
    request = await find_open_request(uow.session, rider_id)
    if request is not None and await expire_if_overdue(uow, request.id) is RequestStatus.OPEN:
        await close_request(uow, request, RequestStatus.CANCELLED)


async def expire_due_requests(runtime: Runtime) -> None:
    async with runtime.begin(read_only=True) as uow:
        request_ids = await list_overdue_request_ids(uow.session, now=uow.now)
    # One transaction for several requests would lock offers out of ID order.
    for request_id in request_ids:
        async with runtime.begin() as uow:
            await expire_if_overdue(uow, request_id)


async def expire_if_overdue(uow: UnitOfWork, request_id: UUID) -> RequestStatus:
    """Lock the request and return its resulting status."""
    request = await lock_row(uow.session, TripRequest, request_id)
    if request.get_status_at(uow.now) is not request.status:
        await close_request(uow, request, RequestStatus.EXPIRED)
    return request.status


async def close_request(uow: UnitOfWork, request: TripRequest, status: RequestStatus) -> None:
    """Close a locked request that has no accepted offer."""
    offers = await lock_sent_offers(uow.session, Offer.request_id == request.id)
    request.status = status
    for offer in offers:
        offer.status = OfferStatus.REJECTED
    await publish_closure(uow, request, offers)
    await publish_offers(uow, offers)


async def publish_closure(uow: UnitOfWork, request: TripRequest, offers: Sequence[Offer]) -> None:
    """Tell the rider's devices, the bidders and the drivers who have the request listed."""
    await uow.session.flush()
    user_ids = {request.rider_id}
    user_ids.update(offer.driver_id for offer in offers if offer.request_id == request.id)
    user_ids.update(*(await match_drivers(uow.session, request, now=uow.now)).values())
    uow.publish(
        "request:expired" if request.status is RequestStatus.EXPIRED else "request:closed",
        RequestClosed(request_id=request.id, version=request.version, status=request.status),
        user_ids=user_ids,
    )
