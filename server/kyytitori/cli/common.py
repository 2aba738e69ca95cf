import asyncio
from collections.abc import Awaitable, Callable
from typing import NoReturn, TypeVar

import typer
from asyncpg import UndefinedTableError
from pydantic import ValidationError
from sqlalchemy.exc import ProgrammingError

from kyytitori.core.database import DATABASE_ERRORS, Database, get_sqlstate
from kyytitori.core.settings import DatabaseSettings, describe_settings_error

SettingsT = TypeVar("SettingsT", bound=DatabaseSettings)
ResultT = TypeVar("ResultT")


def exit_with_error(message: str) -> NoReturn:
    typer.echo(f"error: {message}", err=True)
    raise typer.Exit(1)


def load_settings(settings_class: type[SettingsT]) -> SettingsT:
    try:
        return settings_class()
    except ValidationError as error:
        exit_with_error(describe_settings_error(error))


async def require_connection(database: Database) -> None:
    try:
        connection = await database.engine.connect()
    except DATABASE_ERRORS as error:
        exit_with_error(f"cannot connect to DATABASE_URL: {str(error) or type(error).__name__}")
    await connection.close()


def run_with_database(command: Callable[[Database], Awaitable[ResultT]]) -> ResultT:
    database = Database(str(load_settings(DatabaseSettings).database_url))

    async def run_command() -> ResultT:
        try:
            await require_connection(database)
            return await command(database)
        except ProgrammingError as error:
            if get_sqlstate(error) == UndefinedTableError.sqlstate:
                exit_with_error("DATABASE_URL has no schema; run `kyytitori migrate` first")
            raise
        finally:
            await database.dispose()

    return asyncio.run(run_command())
