from typing import Annotated
from uuid import UUID

from fastapi import Query

from kyytitori.api.dependencies import CurrentUser, Paging, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.offers import (
    MAX_PRICE_CENTS,
    AcceptOfferBody,
    CreateOfferBody,
    DriverOffer,
    FeeEstimate,
    OfferForm,
    RiderOffer,
)
from kyytitori.schemas.trips import RiderTrip
from kyytitori.services import acceptance, driver_requests, offers

router = create_router("offers")


@router.get("/requests/{request_id}/offers")
async def list_request_offers(request_id: UUID, user: CurrentUser, uow: Uow) -> Page[RiderOffer]:
    return await offers.list_request_offers(uow, user, request_id)


@router.post("/requests/{request_id}/offers")
async def send_offer(
    request_id: UUID, body: CreateOfferBody, user: CurrentUser, uow: Uow
) -> DriverOffer:
    return await offers.send_offer(uow, user, request_id, body)


@router.get("/me/driver/requests/{request_id}")
async def get_offer_form(request_id: UUID, user: CurrentUser, uow: Uow) -> OfferForm:
    return await driver_requests.get_offer_form(uow, user, request_id)


@router.get("/me/driver/offers")
async def list_driver_offers(paging: Paging, user: CurrentUser, uow: Uow) -> Page[DriverOffer]:
    return await offers.list_driver_offers(uow, user, paging)


@router.post("/offers/{offer_id}/withdraw")
async def withdraw_offer(offer_id: UUID, user: CurrentUser, uow: Uow) -> DriverOffer:
    return await offers.withdraw_offer(uow, user, offer_id)


@router.post("/offers/{offer_id}/accept")
async def accept_offer(
    offer_id: UUID, user: CurrentUser, uow: Uow, body: AcceptOfferBody | None = None
) -> RiderTrip:
    high_price_agreed = body is not None and body.high_price_agreed is True
    return await acceptance.accept_offer(uow, user, offer_id, high_price_agreed=high_price_agreed)


@router.get("/fee-estimate")
async def estimate_fee(
    price_cents: Annotated[int, Query(alias="priceCents", ge=1, le=MAX_PRICE_CENTS)],
    user: CurrentUser,
) -> FeeEstimate:
    return offers.estimate_fee(price_cents)
