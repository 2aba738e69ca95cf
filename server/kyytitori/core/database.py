import logging
from collections.abc import Awaitable, Callable
from functools import partial

from asyncpg import PostgresError
from sqlalchemy import event, exc, make_url
from sqlalchemy.ext.asyncio import (
    AsyncEngine,
    AsyncSession,
    async_sessionmaker,
    create_async_engine,
)
from sqlalchemy.pool import ConnectionPoolEntry

logger = logging.getLogger(__name__)

CONNECT_TIMEOUT_SECONDS = 5
POOL_SIZE = 10

SESSION_SETTINGS = {
    # JIT compilation costs hundreds of milliseconds when the planner overestimates a join.
    "jit": "off",
    # PostgreSQL releases the locks of a vanished machine after a minute instead of two hours.
    "tcp_keepalives_idle": "30",
    "tcp_keepalives_interval": "10",
    "tcp_keepalives_count": "3",
}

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


def reject_closed_connection(_: object, entry: ConnectionPoolEntry, proxy: object) -> None:
    """Make the pool replace a connection that PostgreSQL closed, without a ping's round trip."""
    if entry.driver_connection is not None and entry.driver_connection.is_closed():
        raise exc.DisconnectionError


def create_engine(
    database_url: str,
    *,
    autocommit: bool = False,
    pool_size: int = POOL_SIZE,
    max_overflow: int = 0,
    statement_timeout_seconds: float | None = None,
) -> AsyncEngine:
    """Create an engine from a plain `postgresql://` address."""
    url = make_url(database_url)
    engine = create_async_engine(
        url.set(drivername="postgresql+asyncpg", query={}),
        isolation_level="AUTOCOMMIT" if autocommit else None,
        pool_size=pool_size,
        max_overflow=max_overflow,
        pool_timeout=CONNECT_TIMEOUT_SECONDS,
        connect_args={
            # asyncpg reads libpq's parameters, such as sslmode, only from an address.
            "dsn": url.set(drivername="postgresql").render_as_string(hide_password=False),
            "timeout": CONNECT_TIMEOUT_SECONDS,
            "command_timeout": statement_timeout_seconds,
            "server_settings": SESSION_SETTINGS,
        },
        # Bound parameters hold personal data, which must stay out of logged exceptions.
        hide_parameters=True,
    )
    event.listen(engine.sync_engine, "checkout", reject_closed_connection)
    return engine


class Database:
    """Connection pools for transactions, for reads without BEGIN and ROLLBACK, and for locks."""

    def __init__(
        self, database_url: str, *, statement_timeout_seconds: float | None = None
    ) -> None:
        create_pool = partial(
            create_engine, database_url, statement_timeout_seconds=statement_timeout_seconds
        )
        self.engine = create_pool()
        self.read_engine = create_pool(autocommit=True)
        # A job holds its lock on a second connection, which must not starve the routes' pool.
        self.lock_engine = create_pool(pool_size=1, max_overflow=POOL_SIZE)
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
