from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.requests import CreateRequestBody, PriceContext, RiderRequest
from kyytitori.services import price_context, request_creation, requests

router = create_router("requests")


@router.post("/requests")
async def create_request(body: CreateRequestBody, user: CurrentUser, uow: Uow) -> RiderRequest:
    return await request_creation.create_request(uow, user, body)


@router.get("/requests")
async def list_open_requests(user: CurrentUser, uow: Uow) -> Page[RiderRequest]:
    return await requests.list_open_requests(uow, user)


@router.get("/requests/{request_id}")
async def get_request(request_id: UUID, user: CurrentUser, uow: Uow) -> RiderRequest:
    return await requests.get_request(uow, user, request_id)


@router.post("/requests/{request_id}/cancel")
async def cancel_request(request_id: UUID, user: CurrentUser, uow: Uow) -> RiderRequest:
    return await requests.cancel_request(uow, user, request_id)


@router.get("/requests/{request_id}/price-context")
async def get_price_context(request_id: UUID, user: CurrentUser, uow: Uow) -> PriceContext:
    return await price_context.get_price_context(uow, user, request_id)


@router.post("/trips/{trip_id}/repeat")
async def repeat_request(trip_id: UUID, user: CurrentUser, uow: Uow) -> RiderRequest:
    return await request_creation.repeat_request(uow, user, trip_id)
