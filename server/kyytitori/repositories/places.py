"""Nearest-neighbour lookups."""

from collections.abc import Sequence
from typing import NamedTuple

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.geometry import Point
from kyytitori.models.places import IS_HUB_SQL, IS_LOCALITY_SQL, POSITION_SQL


class FoundPlace(NamedTuple):
    """A place, or with a `number` an address on that street."""

    id: int
    category: str
    name_fi: str
    name_sv: str
    name_en: str
    municipality_code: str
    size: int
    number: int | None
    letter: str | None
    lat: float
    lng: float

    @property
    def point(self) -> Point:
        return Point(self.lat, self.lng)


NAME_COLUMNS = "id, category, name_fi, name_sv, name_en, municipality_code, size"
PLACE_COLUMNS = f"{NAME_COLUMNS}, NULL::integer, NULL::text, lat, lng"
NEAREST_FIRST = f"ORDER BY {POSITION_SQL} <-> point(origin_lng, degrees(asinh(tand(origin_lat))))"

# The subselects hide the array lengths, so PostgreSQL reuses one plan instead of replanning.
SELECT_NEIGHBOURS = text(f"""
    SELECT point_number, neighbours.*
    FROM unnest((SELECT CAST(:lats AS float8[])), (SELECT CAST(:lngs AS float8[])))
        WITH ORDINALITY AS origins (origin_lat, origin_lng, point_number)
    CROSS JOIN LATERAL (
        (SELECT {PLACE_COLUMNS} FROM places WHERE {IS_LOCALITY_SQL} {NEAREST_FIRST} LIMIT 8)
        UNION ALL
        (SELECT {PLACE_COLUMNS} FROM places WHERE {IS_HUB_SQL} {NEAREST_FIRST} LIMIT 4)
        UNION ALL
        SELECT {NAME_COLUMNS}, number, letter, address.lat, address.lng
        FROM (SELECT * FROM place_addresses {NEAREST_FIRST} LIMIT 1) AS address
        JOIN places ON id = street_id
    ) AS neighbours""")


async def list_neighbours(session: AsyncSession, points: Sequence[Point]) -> list[list[FoundPlace]]:
    """Return for each point the nearest localities, transport hubs and address, in one query."""
    connection = await session.connection()
    result = await connection.execute(
        SELECT_NEIGHBOURS,
        {"lats": [point.lat for point in points], "lngs": [point.lng for point in points]},
    )
    neighbours: list[list[FoundPlace]] = [[] for _ in points]
    for point_number, *columns in result:
        neighbours[point_number - 1].append(FoundPlace(*columns))
    return neighbours
