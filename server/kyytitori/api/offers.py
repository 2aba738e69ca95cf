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

router = create_router("offers")


@router.get("/requests/{request_id}/offers")
async def list_request_offers(request_id: UUID, user: CurrentUser, uow: Uow) -> Page[RiderOffer]:
    raise NotImplementedError


@router.post("/requests/{request_id}/offers")
async def send_offer(
    request_id: UUID, body: CreateOfferBody, user: CurrentUser, uow: Uow
) -> DriverOffer:
    raise NotImplementedError


@router.get("/me/driver/requests/{request_id}")
async def get_offer_form(request_id: UUID, user: CurrentUser, uow: Uow) -> OfferForm:
    raise NotImplementedError


@router.get("/me/driver/offers")
async def list_driver_offers(paging: Paging, user: CurrentUser, uow: Uow) -> Page[DriverOffer]:
    raise NotImplementedError


@router.post("/offers/{offer_id}/withdraw")
async def withdraw_offer(offer_id: UUID, user: CurrentUser, uow: Uow) -> DriverOffer:
    raise NotImplementedError


@router.post("/offers/{offer_id}/accept")
async def accept_offer(
    offer_id: UUID, user: CurrentUser, uow: Uow, body: AcceptOfferBody | None = None
) -> RiderTrip:
    raise NotImplementedError


@router.get("/fee-estimate")
async def estimate_fee(
    price_cents: Annotated[int, Query(alias="priceCents", ge=1, le=MAX_PRICE_CENTS)],
    user: CurrentUser,
    uow: Uow,
) -> FeeEstimate:
    raise NotImplementedError
