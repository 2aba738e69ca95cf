import asyncio
import logging
from collections.abc import AsyncIterator, Awaitable, Callable
from typing import Any

from pydantic_core import from_json, to_json
from redis.asyncio import Redis
from redis.exceptions import RedisError
from socketio.async_pubsub_manager import AsyncPubSubManager

from kyytitori.core.metrics import DROPPED_WORKER_MESSAGES
from kyytitori.gateways.paced_manager import PacedManager

logger = logging.getLogger(__name__)

CHANNEL = "kyytitori:events"
MAX_QUEUED_MESSAGES = 10_000
RETRY_DELAY_SECONDS = 1
HEALTH_CHECK_SECONDS = 5

WorkerMessage = dict[str, Any]


class QueuedRedisManager(AsyncPubSubManager, PacedManager):  # type: ignore[misc]
    """Socket.IO's pub/sub manager on Redis.

    socketio.AsyncRedisManager makes each write wait for Redis, backs off for up to a minute and
    hides lost messages. This one publishes from a bounded queue and reports each outage.
    """

    def __init__(
        self,
        redis: Redis,
        *,
        on_command: Callable[[WorkerMessage], Awaitable[None]],
        on_messages_lost: Callable[[], Awaitable[None]],
    ) -> None:
        AsyncPubSubManager.__init__(self, channel=CHANNEL)
        self._redis = redis
        self._on_command = on_command
        self._on_messages_lost = on_messages_lost
        self._outbox: asyncio.Queue[WorkerMessage] = asyncio.Queue(MAX_QUEUED_MESSAGES)
        self._inbox: asyncio.Queue[WorkerMessage] = asyncio.Queue()
        self._is_listening = False

    async def send_command(self, command: str, **arguments: object) -> None:
        """Call `on_command` on every other worker, in order with the events."""
        await self._publish({"command": command, "host_id": self.host_id, **arguments})

    async def wait_until_sent(self) -> None:
        await self._outbox.join()

    async def send_messages(self) -> None:
        """Publish the queued messages in order, retrying until Redis takes them."""
        while True:
            messages = [await self._outbox.get()]
            messages.extend(self._outbox.get_nowait() for _ in range(self._outbox.qsize()))
            while not await self._try_to_publish(messages):  # noqa: ASYNC110
                await asyncio.sleep(RETRY_DELAY_SECONDS)
            for _ in messages:
                self._outbox.task_done()

    async def receive_messages(self) -> None:
        has_failed = False
        while True:
            try:
                async with self._redis.pubsub(ignore_subscribe_messages=True) as pubsub:
                    await pubsub.subscribe(CHANNEL)
                    if has_failed:
                        await self._on_messages_lost()
                    while True:
                        if envelope := await pubsub.get_message(timeout=HEALTH_CHECK_SECONDS):
                            await self._dispatch(from_json(envelope["data"]))
            except RedisError as error:
                logger.warning("Redis subscription failed with %s", type(error).__name__)
                has_failed = True
                await asyncio.sleep(RETRY_DELAY_SECONDS)

    async def _try_to_publish(self, messages: list[WorkerMessage]) -> bool:
        try:
            await self._redis.publish(CHANNEL, to_json(messages))
        except RedisError as error:
            logger.warning("Redis publish failed with %s", type(error).__name__)
            return False
        return True

    async def _dispatch(self, messages: list[WorkerMessage]) -> None:
        # The base class starts listening at the first connection; until then nobody is addressed.
        if self._is_listening:
            for message in messages:
                if message["host_id"] != self.host_id:
                    self._inbox.put_nowait(message)

    async def _publish(self, data: WorkerMessage) -> None:
        try:
            self._outbox.put_nowait(data)
        except asyncio.QueueFull:
            DROPPED_WORKER_MESSAGES.inc()

    async def _listen(self) -> AsyncIterator[WorkerMessage]:
        self._is_listening = True
        while True:
            message = await self._inbox.get()
            if "command" in message:
                await self._on_command(message)
            else:
                yield message
