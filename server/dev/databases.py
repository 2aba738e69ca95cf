"""Creates and drops the databases of development, tests and benchmarks."""

import os
from collections.abc import AsyncIterator
from contextlib import asynccontextmanager
from uuid import uuid4

from asyncpg import DuplicateDatabaseError
from sqlalchemy import make_url, text
from sqlalchemy.exc import DBAPIError

from kyytitori.core.database import Database, create_engine
from kyytitori.core.migrations import upgrade_schema
from kyytitori.models.base import Base
from kyytitori.services.place_import import load_bundled_places

DEFAULT_SERVER_URL = "postgresql://localhost:5432/postgres"


def build_database_url(database_name: str) -> str:
    """Return the address of `database_name` on the server that DATABASE_URL names."""
    server_url = make_url(os.environ.get("DATABASE_URL") or DEFAULT_SERVER_URL)
    return server_url.set(database=database_name).render_as_string(hide_password=False)


async def execute_on_server(statement: str) -> None:
    engine = create_engine(build_database_url("postgres"), autocommit=True)
    try:
        async with engine.connect() as connection:
            await connection.execute(text(statement))
    finally:
        await engine.dispose()


@asynccontextmanager
async def create_temporary_database() -> AsyncIterator[str]:
    """Yield the address of a new empty database, and drop it afterwards."""
    database_name = f"kyytitori_temporary_{uuid4().hex}"
    await execute_on_server(f"CREATE DATABASE {database_name}")
    try:
        yield build_database_url(database_name)
    finally:
        await execute_on_server(f"DROP DATABASE {database_name} WITH (FORCE)")


async def create_missing_database(database_name: str) -> None:
    try:
        await execute_on_server(f"CREATE DATABASE {database_name}")
    except DBAPIError as error:
        if getattr(error.orig, "sqlstate", None) != DuplicateDatabaseError.sqlstate:
            raise


async def prepare_database(database: Database) -> None:
    await upgrade_schema(database.engine)
    await load_bundled_places(database)


async def delete_user_data(database: Database) -> None:
    """Empty every table except those of the places."""
    statements = "".join(
        f"DELETE FROM {table.name};"
        for table in reversed(Base.metadata.sorted_tables)
        if not table.name.startswith("place")
    )
    async with database.engine.begin() as connection:
        await connection.execute(text(f"DO $$ BEGIN {statements} END $$"))
