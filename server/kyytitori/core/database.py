import logging
from collections.abc import Awaitable, Callable

from sqlalchemy import make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10

AfterCommitCallback = Callable[[], Awaitable[None]]


def create_engine(database_url: str, *, autocommit: bool = False) -> AsyncEngine:
    """Create an engine from a plain `postgresql://` address."""
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        isolation_level="AUTOCOMMIT" if autocommit else None,
        pool_size=POOL_SIZE,
        max_overflow=0,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS},
        # Bound parameters hold personal data, which must stay out of logged exceptions.
        hide_parameters=True,
    )


class Database:
    """Two connection pools: one for transactions, and one without BEGIN and ROLLBACK for reads."""

    def __init__(self, database_url: str) -> None:
        self.engine = create_engine(database_url)
        self.read_engine = create_engine(database_url, autocommit=True)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.create_read_session = async_sessionmaker(self.read_engine, expire_on_commit=False)

    async def dispose(self) -> None:
        await self.engine.dispose()
        await self.read_engine.dispose()


class Transaction:
    """A session whose side effects run only after its changes are committed."""

    def __init__(self, session: AsyncSession) -> None:
        self.session = session
        self._after_commit_callbacks: list[AfterCommitCallback] = []

    def call_after_commit(self, callback: AfterCommitCallback) -> None:
        self._after_commit_callbacks.append(callback)

    async def commit(self) -> None:
        await self.session.commit()
        callbacks, self._after_commit_callbacks = self._after_commit_callbacks, []
        for callback in callbacks:
            try:
                await callback()
            except Exception:
                # The write is durable, so the caller must see success.
                logger.exception("after-commit callback failed")
