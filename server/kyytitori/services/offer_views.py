from collections.abc import Sequence
from datetime import datetime
from typing import Any
from uuid import UUID

from kyytitori.models.offers import Offer, OfferStatus
from kyytitori.models.requests import RequestStatus, TripRequest
from kyytitori.repositories.offers import OfferDetails, list_offer_details
from kyytitori.schemas.offers import DriverOffer, OfferBase, RiderOffer
from kyytitori.schemas.vehicles import VehicleDescription
from kyytitori.services.driver_views import build_driver_summary
from kyytitori.services.unit_of_work import UnitOfWork

MAX_PRICE_WITHOUT_AGREEMENT_CENTS = 10_000


def requires_price_agreement(offer: Offer) -> bool:
    return offer.price_cents > MAX_PRICE_WITHOUT_AGREEMENT_CENTS


def get_shared_fields(offer: Offer, request: TripRequest, now: datetime) -> dict[str, Any]:
    fields = {name: getattr(offer, name) for name in OfferBase.model_fields}
    if offer.status is OfferStatus.SENT and request.get_status_at(now) is RequestStatus.EXPIRED:
        # Show what the expiry job will store.
        fields |= {"status": OfferStatus.REJECTED, "version": offer.version + 1}
    return fields


def build_rider_offer(details: OfferDetails, *, now: datetime) -> RiderOffer:
    return RiderOffer(
        **get_shared_fields(details.offer, details.request, now),
        audience="rider",
        driver=build_driver_summary(
            details.driver, driver_name=details.driver_name, company_name=details.company_name
        ),
        vehicle=VehicleDescription.model_validate(details.vehicle),
        is_return_ride=details.offer.empty_km_saved is not None,
        requires_price_agreement=requires_price_agreement(details.offer),
    )


def build_driver_offer(
    offer: Offer, request: TripRequest, *, now: datetime, trip_id: UUID | None = None
) -> DriverOffer:
    return DriverOffer(
        **get_shared_fields(offer, request, now),
        audience="driver",
        vehicle_id=offer.vehicle_id,
        request_status=request.get_status_at(now),
        pickup_area=request.pickup_area,
        drop_area=request.drop_area,
        pickup_time=request.pickup_time,
        expires_at=request.expires_at,
        trip_id=trip_id,
    )


def publish_offer(uow: UnitOfWork, details: OfferDetails) -> DriverOffer:
    """Send a flushed offer to its rider and its driver, and return the driver's view."""
    offer, request = details.offer, details.request
    uow.publish(
        "offer:new" if offer.status is OfferStatus.SENT else "offer:update",
        build_rider_offer(details, now=uow.now),
        user_ids=[request.rider_id],
    )
    driver_offer = build_driver_offer(offer, request, now=uow.now, trip_id=details.trip_id)
    uow.publish("offer:update", driver_offer, user_ids=[offer.driver_id])
    return driver_offer


async def publish_offers(uow: UnitOfWork, offers: Sequence[Offer]) -> list[DriverOffer]:
    if not offers:
        return []
    await uow.session.flush()
    rows = await list_offer_details(uow.session, [offer.id for offer in offers])
    return [publish_offer(uow, details) for details in rows]
