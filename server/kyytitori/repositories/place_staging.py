"""Builds replacement place tables beside the live ones, and swaps them in.

Everything runs in the caller's transaction, so a failure leaves no trace.
"""

import asyncio
from collections.abc import Iterable, Sequence
from typing import NamedTuple

from asyncpg.exceptions import LockNotAvailableError
from sqlalchemy import Table, text
from sqlalchemy.exc import DBAPIError
from sqlalchemy.ext.asyncio import AsyncConnection
from sqlalchemy.schema import CreateIndex, CreateTable

from kyytitori.core.database import get_sqlstate
from kyytitori.core.errors.places import PlaceImportError
from kyytitori.models.base import Base
from kyytitori.models.places import Place, PlaceAddress, PlaceTerm

STAGING_SCHEMA = "place_staging"
SWAP_ATTEMPT_COUNT = 60
SWAP_RETRY_SECONDS = 0.5

PLACES = Base.metadata.tables[Place.__tablename__]
ADDRESSES = Base.metadata.tables[PlaceAddress.__tablename__]
TERMS = Base.metadata.tables[PlaceTerm.__tablename__]


class Staging(NamedTuple):
    connection: AsyncConnection

    async def execute(self, statement: str, **parameters: object) -> int:
        """Return the number of affected rows."""
        return (await self.connection.execute(text(statement), parameters)).rowcount

    async def copy_rows(self, table_name: str, rows: Iterable[Sequence[object]]) -> None:
        driver_connection = (await self.connection.get_raw_connection()).driver_connection
        assert driver_connection is not None
        await driver_connection.copy_records_to_table(
            table_name, schema_name=STAGING_SCHEMA, records=rows
        )

    async def execute_ddl(self, statement: CreateTable | CreateIndex) -> None:
        await self.connection.execute(
            statement, execution_options={"schema_translate_map": {None: STAGING_SCHEMA}}
        )


async def begin_staging(connection: AsyncConnection) -> Staging:
    """Wait for any other import to end, then create the staging schema."""
    staging = Staging(connection)
    await staging.execute("SELECT pg_advisory_xact_lock(hashtext(:name))", name=STAGING_SCHEMA)
    await staging.execute("SET LOCAL statement_timeout = 0")
    await staging.execute("SET LOCAL work_mem = '64MB'")
    await staging.execute(f"CREATE SCHEMA {STAGING_SCHEMA}")
    return staging


async def create_staged_table(staging: Staging, table: Table) -> None:
    """Create `table` without indexes, which are faster to build after loading."""
    await staging.execute_ddl(CreateTable(table))
    await staging.execute(
        f"ALTER TABLE {STAGING_SCHEMA}.{table.name} DROP CONSTRAINT {table.primary_key.name}"
    )


async def index_staged_table(staging: Staging, table: Table) -> None:
    key_columns = ", ".join(table.primary_key.columns.keys())
    await staging.execute(
        f"ALTER TABLE {STAGING_SCHEMA}.{table.name} "
        f"ADD CONSTRAINT {table.primary_key.name} PRIMARY KEY ({key_columns})"
    )
    for index in table.indexes:
        await staging.execute_ddl(CreateIndex(index))
    await staging.execute(f"ANALYZE {STAGING_SCHEMA}.{table.name}")


async def lock_live_tables(staging: Staging, table_names: str) -> None:
    # Searches queue behind a waiting exclusive lock, so each attempt gives up quickly. The
    # timeout is below deadlock_timeout, so a search is never chosen as a deadlock victim.
    await staging.execute("SET LOCAL lock_timeout = '200ms'")
    for _ in range(SWAP_ATTEMPT_COUNT):
        try:
            async with staging.connection.begin_nested():
                await staging.execute(f"LOCK TABLE {table_names}")
            return
        except DBAPIError as error:
            if get_sqlstate(error) != LockNotAvailableError.sqlstate:
                raise
            await asyncio.sleep(SWAP_RETRY_SECONDS)
    raise PlaceImportError(
        f"A long transaction, such as a backup, holds a lock on {table_names}; retry after it ends"
    )


async def swap_tables(staging: Staging, tables: Sequence[Table]) -> None:
    """Replace the live `tables` with the staged ones, and drop the staging schema."""
    live_schema = await staging.connection.scalar(text("SELECT quote_ident(current_schema())"))
    table_names = ", ".join(table.name for table in tables)
    await lock_live_tables(staging, table_names)
    await staging.execute(f"DROP TABLE {table_names}")
    for table in tables:
        await staging.execute(f"ALTER TABLE {STAGING_SCHEMA}.{table.name} SET SCHEMA {live_schema}")
    await staging.execute(f"DROP SCHEMA {STAGING_SCHEMA} CASCADE")
