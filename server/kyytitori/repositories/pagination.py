from collections.abc import Callable, Sequence
from datetime import datetime
from typing import Any, TypeVar
from uuid import UUID

from pydantic import TypeAdapter, ValidationError
from sqlalchemy import Row, Select, SQLColumnExpression, literal, tuple_
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.errors.common import InvalidCursorError
from kyytitori.schemas.common import Instant, Page, PageQuery

ItemT = TypeVar("ItemT")

CURSOR_ADAPTER = TypeAdapter(tuple[Instant, UUID])


def parse_cursor(cursor: str) -> tuple[datetime, UUID]:
    try:
        return CURSOR_ADAPTER.validate_python(cursor.split("_"))
    except ValidationError as error:
        raise InvalidCursorError from error


async def fetch_page(
    session: AsyncSession,
    statement: Select[Any],
    query: PageQuery,
    *,
    time_column: SQLColumnExpression[Any],
    id_column: SQLColumnExpression[UUID],
    build_item: Callable[[Row[Any]], ItemT],
) -> Page[ItemT]:
    """Return one page of `statement`, newest first, by keyset on (time_column, id_column)."""
    if query.cursor is not None:
        cursor_time, cursor_id = parse_cursor(query.cursor)
        statement = statement.where(
            tuple_(time_column, id_column) < tuple_(literal(cursor_time), literal(cursor_id))
        )
    result = await session.execute(
        statement.add_columns(time_column.label("cursor_time"), id_column.label("cursor_id"))
        .order_by(time_column.desc(), id_column.desc())
        .limit(query.limit + 1)
    )
    rows: Sequence[Row[Any]] = result.all()
    next_cursor = None
    if len(rows) > query.limit:
        rows = rows[: query.limit]
        next_cursor = f"{rows[-1].cursor_time:%Y-%m-%dT%H:%M:%S.%fZ}_{rows[-1].cursor_id}"
    return Page(items=[build_item(row) for row in rows], next_cursor=next_cursor)
