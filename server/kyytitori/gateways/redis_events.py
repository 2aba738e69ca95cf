"""Socket.IO delivery across workers."""

import asyncio
from collections.abc import AsyncIterator, Collection
from contextlib import asynccontextmanager, suppress
from uuid import UUID

from redis.asyncio import Redis
from redis.asyncio.retry import Retry
from redis.backoff import NoBackoff

from kyytitori.core.tasks import run_in_background
from kyytitori.gateways.events import SocketEventPublisher
from kyytitori.gateways.presence import RedisPresence
from kyytitori.gateways.redis_manager import HEALTH_CHECK_SECONDS, QueuedRedisManager, WorkerMessage

REDIS_TIMEOUT_SECONDS = 2


class RedisEventPublisher(SocketEventPublisher):
    """Rooms are per worker, so joins and revocations are repeated on every other worker."""

    def __init__(self, redis_url: str) -> None:
        self._redis = Redis.from_url(
            redis_url,
            decode_responses=True,
            socket_timeout=REDIS_TIMEOUT_SECONDS,
            socket_connect_timeout=REDIS_TIMEOUT_SECONDS,
            health_check_interval=HEALTH_CHECK_SECONDS,
            # A silent reconnection would hide that the subscription lost messages.
            retry=Retry(NoBackoff(), retries=0),
        )
        self._manager = QueuedRedisManager(
            self._redis, on_command=self._run_command, on_messages_lost=self._disconnect_all
        )
        super().__init__(self._manager)
        self._presence = RedisPresence(self._redis, self._local_user_ids)

    @asynccontextmanager
    async def run(self) -> AsyncIterator[None]:
        async with (
            self._redis,
            super().run(),
            run_in_background(self._manager.send_messages),
            run_in_background(self._manager.receive_messages),
            run_in_background(self._presence.write_snapshots),
        ):
            yield
            with suppress(TimeoutError):
                await asyncio.wait_for(self._manager.wait_until_sent(), REDIS_TIMEOUT_SECONDS)

    async def join_request_room(self, *, rider_id: UUID, request_id: UUID) -> None:
        await super().join_request_room(rider_id=rider_id, request_id=request_id)
        await self._manager.send_command(
            "join_request_room", rider_id=str(rider_id), request_id=str(request_id)
        )

    async def disconnect_sessions(self, auth_session_ids: Collection[UUID]) -> None:
        await super().disconnect_sessions(auth_session_ids)
        await self._manager.send_command("disconnect_sessions", ids=[*map(str, auth_session_ids)])

    async def is_connected(self, user_id: UUID) -> bool:
        if await super().is_connected(user_id):
            return True
        return await self._presence.is_connected_to_another_worker(user_id)

    def record_presence(self, user_id: UUID, *, is_connected: bool) -> None:
        super().record_presence(user_id, is_connected=is_connected)
        self._presence.mark_changed()

    def _filter_recipients(self, user_ids: Collection[UUID]) -> Collection[UUID]:
        """Keep every user, because any of them may have a socket on another worker."""
        return user_ids

    async def _run_command(self, message: WorkerMessage) -> None:
        match message["command"]:
            case "join_request_room":
                await super().join_request_room(
                    rider_id=UUID(message["rider_id"]), request_id=UUID(message["request_id"])
                )
            case "disconnect_sessions":
                await super().disconnect_sessions([*map(UUID, message["ids"])])

    async def _disconnect_all(self) -> None:
        """The app reconnects and refetches, which replaces the events that it missed."""
        for sid in self.list_local_sids(None):
            await self.server.disconnect(sid, ignore_queue=True)
            await asyncio.sleep(0)
