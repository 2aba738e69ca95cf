import logging
from collections.abc import Awaitable, Callable

from asyncpg import PostgresError
from sqlalchemy import exc, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10

# asyncpg raises its own errors and OSError while connecting, and SQLAlchemy wraps the later ones.
DATABASE_ERRORS = (exc.DBAPIError, exc.TimeoutError, PostgresError, OSError)
# Connection exception, insufficient resources, operator intervention, read-only after a failover.
UNAVAILABLE_SQLSTATE_PREFIXES = ("08", "53", "57", "25006")

AfterCommitCallback = Callable[[], Awaitable[None]]


def get_sqlstate(error: BaseException) -> str | None:
    cause = error.orig if isinstance(error, exc.DBAPIError) else error
    return getattr(cause, "sqlstate", None)


def is_database_unavailable(error: Exception) -> bool:
    """Return whether `error`, one of DATABASE_ERRORS, is an outage and not a faulty statement."""
    if isinstance(error, exc.DBAPIError) and error.connection_invalidated:
        return True
    if isinstance(error, exc.TimeoutError | OSError):
        return True
    return (get_sqlstate(error) or "").startswith(UNAVAILABLE_SQLSTATE_PREFIXES)


def create_engine(
    database_url: str,
    *,
    autocommit: bool = False,
    pool_size: int = POOL_SIZE,
    max_overflow: int = 0,
) -> AsyncEngine:
    """Create an engine from a plain `postgresql://` address."""
    return create_async_engine(
        make_url(database_url).set(drivername="postgresql+asyncpg"),
        isolation_level="AUTOCOMMIT" if autocommit else None,
        pool_size=pool_size,
        max_overflow=max_overflow,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
        # JIT compilation costs hundreds of milliseconds when the planner overestimates a join.
        connect_args={"timeout": CONNECT_TIMEOUT_SECONDS, "server_settings": {"jit": "off"}},
        # Bound parameters hold personal data, which must stay out of logged exceptions.
        hide_parameters=True,
    )


class Database:
    """Connection pools for transactions, for reads without BEGIN and ROLLBACK, and for locks."""

    def __init__(self, database_url: str) -> None:
        self.engine = create_engine(database_url)
        self.read_engine = create_engine(database_url, autocommit=True)
        # A job holds its lock on a second connection, which must not starve the routes' pool.
        self.lock_engine = create_engine(database_url, pool_size=1, max_overflow=POOL_SIZE)
        self.create_session = async_sessionmaker(self.engine, expire_on_commit=False)
        self.create_read_session = async_sessionmaker(self.read_engine, expire_on_commit=False)

    async def dispose(self) -> None:
        await self.engine.dispose()
        await self.read_engine.dispose()
        await self.lock_engine.dispose()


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
