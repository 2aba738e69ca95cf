"""Bounds on what one websocket may send, applied before Socket.IO parses it."""

import re
from time import monotonic

from starlette.types import ASGIApp, Message, Receive, Scope, Send

MAX_MESSAGES_PER_SECOND = 50
HANDSHAKE_TIMEOUT_SECONDS = 10

# The scope key that SocketHandlers keeps up to date.
IS_AUTHENTICATED = "kyytitori.is_authenticated"

# Engine.IO close and pong; Socket.IO connect, disconnect and the only client event. The library
# would otherwise run the connect and disconnect handlers for client events of those names.
ACCEPTED_PACKET = re.compile(r'1$|3$|40|41$|42[0-9]*\["driver:position",')

POLICY_VIOLATION: Message = {"type": "websocket.disconnect", "code": 1008}


class LimitedReceiver:
    def __init__(self, scope: Scope, receive: Receive) -> None:
        self._scope = scope
        self._receive = receive
        self._opened_at = self._window_started_at = monotonic()
        self._message_count = 0

    async def __call__(self) -> Message:
        while (message := await self._receive())["type"] == "websocket.receive":
            now = monotonic()
            if self._count_message(now) > MAX_MESSAGES_PER_SECOND or self._is_overdue(now):
                return POLICY_VIOLATION
            if ACCEPTED_PACKET.match(message.get("text") or ""):
                break
        return message

    def _count_message(self, now: float) -> int:
        if now - self._window_started_at >= 1:
            self._window_started_at, self._message_count = now, 0
        self._message_count += 1
        return self._message_count

    def _is_overdue(self, now: float) -> bool:
        """A silent socket needs no timer here, because Engine.IO's ping timeout closes it."""
        is_authenticated = self._scope.get(IS_AUTHENTICATED, False)
        return not is_authenticated and now - self._opened_at > HANDSHAKE_TIMEOUT_SECONDS


class SocketLimitMiddleware:
    def __init__(self, app: ASGIApp) -> None:
        self.app = app

    async def __call__(self, scope: Scope, receive: Receive, send: Send) -> None:
        await self.app(scope, LimitedReceiver(scope, receive), send)
