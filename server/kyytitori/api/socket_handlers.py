import logging
from dataclasses import dataclass
from typing import Any
from uuid import UUID

from socketio.exceptions import ConnectionRefusedError as HandshakeRefusedError
from starlette.types import Scope

from kyytitori.api.socket_limits import IS_AUTHENTICATED
from kyytitori.core.errors.common import ServiceUnavailableError, UnauthenticatedError
from kyytitori.core.geometry import Point
from kyytitori.core.metrics import SOCKET_CONNECTIONS, SOCKET_DISCONNECTIONS
from kyytitori.core.tokens import TokenClaims
from kyytitori.gateways.events import (
    SocketEventPublisher,
    format_request_room,
    format_session_room,
    format_user_room,
)
from kyytitori.repositories.principals import find_principal
from kyytitori.repositories.sockets import find_open_request_id, find_revoked_session_ids
from kyytitori.schemas.positions import PositionReport
from kyytitori.services.positions import PositionBatcher
from kyytitori.services.sessions import read_claims
from kyytitori.services.unit_of_work import Runtime

logger = logging.getLogger(__name__)


@dataclass(frozen=True, slots=True)
class SocketIdentity:
    user_id: UUID
    claims: TokenClaims
    scope: Scope


def read_token(auth: object) -> str:
    match auth:
        case {"token": str(token)} if token.isascii():
            return token
    raise UnauthenticatedError


class SocketHandlers:
    """Authenticates this worker's sockets, assigns their rooms and receives their positions."""

    def __init__(
        self, runtime: Runtime, events: SocketEventPublisher, positions: PositionBatcher
    ) -> None:
        self._runtime = runtime
        self._events = events
        self._server = events.server
        self._positions = positions
        self._identities: dict[str, SocketIdentity] = {}
        self._server.on("connect", self._handle_connect)
        self._server.on("disconnect", self._handle_disconnect)
        self._server.on("driver:position", self._handle_position)

    async def disconnect_expired_sockets(self) -> None:
        now = self._runtime.gateways.clock.now()
        for sid, identity in list(self._identities.items()):
            if identity.claims.expires_at <= now:
                await self._server.disconnect(sid, ignore_queue=True)

    async def disconnect_revoked_sockets(self) -> None:
        """Catch a revocation that raced with a handshake, or whose message did not arrive."""
        session_ids = {identity.claims.session_id for identity in self._identities.values()}
        async with self._runtime.begin(read_only=True) as uow:
            revoked_ids = await find_revoked_session_ids(uow.session, session_ids)
        if revoked_ids:
            await self._events.disconnect_sessions(revoked_ids)

    async def _handle_connect(self, sid: str, environ: dict[str, Any], auth: object) -> None:
        # Any other exception than HandshakeRefusedError would leave the socket in its rooms.
        try:
            identity = await self._authenticate(sid, read_token(auth), environ["asgi.scope"])
        except UnauthenticatedError:
            raise HandshakeRefusedError(UnauthenticatedError.code) from None
        except Exception:
            logger.exception("socket handshake failed")
            raise HandshakeRefusedError(ServiceUnavailableError.code) from None
        self._identities[sid] = identity
        identity.scope[IS_AUTHENTICATED] = True
        self._events.record_presence(identity.user_id, is_connected=True)
        SOCKET_CONNECTIONS.inc()

    async def _authenticate(self, sid: str, token: str, scope: Scope) -> SocketIdentity:
        async with self._runtime.begin(read_only=True) as uow:
            claims = read_claims(uow, token, "app")
            user = await find_principal(uow.session, claims.session_id)
            if user is None:
                raise UnauthenticatedError
            await self._server.enter_room(sid, format_session_room(claims.session_id))
            # Entered before the lookup, so that join_request_room covers any later request.
            await self._server.enter_room(sid, format_user_room(user.user_id))
            if request_id := await find_open_request_id(uow.session, user.user_id):
                await self._server.enter_room(sid, format_request_room(request_id))
        return SocketIdentity(user.user_id, claims, scope)

    async def _handle_disconnect(self, sid: str, reason: str) -> None:
        identity = self._identities.pop(sid)
        identity.scope[IS_AUTHENTICATED] = False
        user_sids = self._events.list_local_sids(format_user_room(identity.user_id))
        has_other_socket = any(user_sid in self._identities for user_sid in user_sids)
        self._events.record_presence(identity.user_id, is_connected=has_other_socket)
        SOCKET_DISCONNECTIONS.inc()

    async def _handle_position(self, sid: str, *arguments: object) -> None:
        try:
            (payload,) = arguments
            report = PositionReport.model_validate(payload)
        except ValueError:
            return
        self._positions.add(self._identities[sid].user_id, Point(report.lat, report.lng))
