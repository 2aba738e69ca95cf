from typing import Annotated
from uuid import UUID

from fastapi import Depends
from fastapi.security import HTTPBearer

from kyytitori.api.dependencies import Credentials, CurrentUser, Uow, matches_secret
from kyytitori.api.routing import create_router
from kyytitori.core.errors.common import UnauthenticatedError
from kyytitori.schemas.trips import CallDestination, RelayCall, ResolveCallBody
from kyytitori.services import calls

router = create_router("calls")

relay_bearer = HTTPBearer(scheme_name="RelayApiKey", auto_error=False)


async def require_relay_api_key(
    credentials: Annotated[Credentials, Depends(relay_bearer)], uow: Uow
) -> None:
    if not matches_secret(credentials, uow.settings.relay_api_key):
        raise UnauthenticatedError


@router.post("/trips/{trip_id}/call")
async def start_call(trip_id: UUID, user: CurrentUser, uow: Uow) -> RelayCall:
    return await calls.start_call(uow, user, trip_id)


@router.post("/relay/resolve", dependencies=[Depends(require_relay_api_key)])
async def resolve_call(body: ResolveCallBody, uow: Uow) -> CallDestination:
    """Called by the telephone exchange with the access code that the caller dialled."""
    return await calls.resolve_call(uow, body.access_code)
