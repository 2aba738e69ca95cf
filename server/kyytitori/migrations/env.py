import asyncio

from alembic import context
from sqlalchemy import Connection

from kyytitori.core.database import create_engine
from kyytitori.core.settings import DatabaseSettings
from kyytitori.models.base import Base


def run_migrations(connection: Connection) -> None:
    context.configure(connection=connection, target_metadata=Base.metadata)
    with context.begin_transaction():
        context.run_migrations()


async def connect_and_run_migrations() -> None:
    engine = create_engine(str(DatabaseSettings().database_url))
    async with engine.begin() as connection:
        await connection.run_sync(run_migrations)
    await engine.dispose()


# `kyytitori migrate` passes its connection; the alembic command opens one.
if shared_connection := context.config.attributes.get("connection"):
    run_migrations(shared_connection)
else:
    asyncio.run(connect_and_run_migrations())
