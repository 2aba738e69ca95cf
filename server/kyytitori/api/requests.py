from uuid import UUID

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.requests import CreateRequestBody, PriceContext, RiderRequest

router = create_router("requests")


@router.post("/requests")
async def create_request(body: CreateRequestBody, user: CurrentUser, uow: Uow) -> RiderRequest:
    raise NotImplementedError


@router.get("/requests")
async def list_open_requests(user: CurrentUser, uow: Uow) -> Page[RiderRequest]:
    raise NotImplementedError


@router.get("/requests/{request_id}")
async def get_request(request_id: UUID, user: CurrentUser, uow: Uow) -> RiderRequest:
    raise NotImplementedError


@router.post("/requests/{request_id}/cancel")
async def cancel_request(request_id: UUID, user: CurrentUser, uow: Uow) -> RiderRequest:
    raise NotImplementedError


@router.get("/requests/{request_id}/price-context")
async def get_price_context(request_id: UUID, user: CurrentUser, uow: Uow) -> PriceContext:
    raise NotImplementedError


@router.post("/trips/{trip_id}/repeat")
async def repeat_request(trip_id: UUID, user: CurrentUser, uow: Uow) -> RiderRequest:
    raise NotImplementedError
