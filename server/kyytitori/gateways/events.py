"""Socket.IO delivery within one worker."""

import logging
from collections.abc import AsyncIterator, Callable, Collection, Mapping
from contextlib import asynccontextmanager
from uuid import UUID

import socketio
from pydantic import BaseModel

from kyytitori.core.tasks import run_in_background
from kyytitori.gateways.interfaces import EventName, KeyT
from kyytitori.gateways.paced_manager import PacedManager
from kyytitori.schemas.offers import RiderOffer

NAMESPACE = "/"
MAX_MESSAGE_BYTES = 4096

# At INFO the library logs every packet, with its token or coordinates.
library_logger = logging.getLogger("socketio")
library_logger.setLevel(logging.ERROR)


def format_user_room(user_id: UUID) -> str:
    return f"user:{user_id}"


def format_session_room(auth_session_id: UUID) -> str:
    return f"session:{auth_session_id}"


def format_request_room(request_id: UUID) -> str:
    return f"request:{request_id}"


class SocketEventPublisher:
    def __init__(self, client_manager: PacedManager | None = None) -> None:
        self._local_user_ids: set[UUID] = set()
        self.server = socketio.AsyncServer(
            client_manager or PacedManager(),
            async_mode="asgi",
            transports=["websocket"],
            # There are no cookies to protect, and React Native's Origin fails the default check.
            cors_allowed_origins=[],
            max_http_buffer_size=MAX_MESSAGE_BYTES,
            # Handling one message at a time per socket gives backpressure and costs no task.
            async_handlers=False,
            logger=library_logger,
            engineio_logger=library_logger,
        )

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        async with run_in_background(self.server.manager.send_bulk_events):
            yield
        await self.server.shutdown()

    async def publish(
        self, name: EventName, payload: BaseModel, *, user_ids: Collection[UUID]
    ) -> None:
        if isinstance(payload, RiderOffer):
            rooms = [format_request_room(payload.request_id)]
        else:
            rooms = [format_user_room(user_id) for user_id in self._filter_recipients(user_ids)]
        # emit(to=[]) would broadcast to every socket.
        if rooms:
            await self.server.emit(name, payload.model_dump(mode="json"), to=rooms)

    async def publish_to_groups(
        self,
        name: EventName,
        build_payload: Callable[[KeyT], BaseModel],
        *,
        user_ids_by_key: Mapping[KeyT, Collection[UUID]],
    ) -> None:
        for key, user_ids in user_ids_by_key.items():
            if recipient_ids := self._filter_recipients(user_ids):
                await self.publish(name, build_payload(key), user_ids=recipient_ids)

    async def join_request_room(self, *, rider_id: UUID, request_id: UUID) -> None:
        for sid in self.list_local_sids(format_user_room(rider_id)):
            await self.server.enter_room(sid, format_request_room(request_id))

    async def disconnect_sessions(self, auth_session_ids: Collection[UUID]) -> None:
        for auth_session_id in auth_session_ids:
            for sid in self.list_local_sids(format_session_room(auth_session_id)):
                await self.server.disconnect(sid)

    async def is_connected(self, user_id: UUID) -> bool:
        return user_id in self._local_user_ids

    def record_presence(self, user_id: UUID, *, is_connected: bool) -> None:
        """Record whether `user_id` has an authenticated socket on this worker."""
        if is_connected:
            self._local_user_ids.add(user_id)
        else:
            self._local_user_ids.discard(user_id)

    def list_local_sids(self, room: str | None) -> list[str]:
        """Return this worker's sockets in `room`, or all of them when `room` is None."""
        return [sid for sid, _ in self.server.manager.get_participants(NAMESPACE, room)]

    def _filter_recipients(self, user_ids: Collection[UUID]) -> Collection[UUID]:
        """Drop the users with no socket, so that an event for nobody is not serialized."""
        return self._local_user_ids.intersection(user_ids)
