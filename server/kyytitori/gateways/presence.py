import asyncio
import logging
from collections.abc import Set
from contextlib import suppress
from time import time
from uuid import UUID, uuid4

from redis.asyncio import Redis
from redis.exceptions import RedisError

logger = logging.getLogger(__name__)

WORKERS_KEY = "kyytitori:presence"
MIN_WRITE_INTERVAL_SECONDS = 1
HEARTBEAT_SECONDS = 5
LIFETIME_SECONDS = 15
LOOKUP_TIMEOUT_SECONDS = 0.5


class RedisPresence:
    """Each worker's connected users, as a Redis set that expires when the worker dies."""

    def __init__(self, redis: Redis, local_user_ids: Set[UUID]) -> None:
        self._redis = redis
        self._key = f"{WORKERS_KEY}:{uuid4().hex}"
        self._local_user_ids = local_user_ids
        self._has_changed = asyncio.Event()

    def mark_changed(self) -> None:
        self._has_changed.set()

    async def is_connected_to_another_worker(self, user_id: UUID) -> bool:
        """Return False during a Redis outage, when no event would reach another worker."""
        try:
            async with asyncio.timeout(LOOKUP_TIMEOUT_SECONDS):
                pipeline = self._redis.pipeline(transaction=False)
                for key in await self._redis.zrange(WORKERS_KEY, 0, -1):
                    if key != self._key:
                        pipeline.sismember(str(key), user_id.hex)
                return any(await pipeline.execute())
        except (RedisError, TimeoutError):
            return False

    async def write_snapshots(self) -> None:
        """Write the whole set each time, so that it also recovers from a Redis restart."""
        while True:
            self._has_changed.clear()
            try:
                await self._write_snapshot()
            except RedisError as error:
                logger.warning("Redis presence write failed with %s", type(error).__name__)
            await asyncio.sleep(MIN_WRITE_INTERVAL_SECONDS)
            with suppress(TimeoutError):
                await asyncio.wait_for(self._has_changed.wait(), HEARTBEAT_SECONDS)

    async def _write_snapshot(self) -> None:
        pipeline = self._redis.pipeline(transaction=True)
        pipeline.delete(self._key)
        if self._local_user_ids:
            pipeline.sadd(self._key, *(user_id.hex for user_id in self._local_user_ids))
            pipeline.expire(self._key, LIFETIME_SECONDS)
        pipeline.zadd(WORKERS_KEY, {self._key: time()})
        pipeline.zremrangebyscore(WORKERS_KEY, 0, time() - LIFETIME_SECONDS)
        await pipeline.execute()
