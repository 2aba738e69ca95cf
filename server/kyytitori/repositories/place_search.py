"""Retrieves search candidates from the term index, in one query."""

import json
from collections.abc import Sequence
from typing import TypedDict

from sqlalchemy import text
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.geometry import Point
from kyytitori.models.places import IS_LOCALITY_SQL, IS_PROMINENT_SQL
from kyytitori.repositories.places import NAME_COLUMNS, NEAREST_FIRST, FoundPlace

CANDIDATES_PER_PROBE = 25
# Ranking subtracts this times ln(1 + kilometres).
DISTANCE_WEIGHT = 4
WHOLE_TERM_BONUS = 25


class Probe(TypedDict):
    """One lookup in the term index. A filter that is None does not apply."""

    prefixes: list[str]
    # A broad probe would match too many terms, so it reads only its municipalities, or
    # without them the user's surroundings and the nationally prominent places.
    is_broad: bool
    municipality_codes: list[str] | None
    # LIKE patterns for the keywords column.
    required_patterns: list[str]
    category_patterns: list[str] | None
    house_number: int | None
    house_letter: str
    preferred_postal_code: str


HAS_PREFIX = "term >= prefix AND term < prefix || '~'"
TERM_COLUMNS = "term, place_id, municipality_code, keywords, weight, lat, lng"

SELECT_CANDIDATES = text(f"""
    WITH origin AS (
        SELECT CAST(:lat AS float8) AS origin_lat, CAST(:lng AS float8) AS origin_lng
    ), surroundings AS MATERIALIZED (
        SELECT array_agg(DISTINCT municipality_code) AS nearby_codes
        FROM origin CROSS JOIN LATERAL (
            SELECT municipality_code FROM places
            WHERE origin_lat IS NOT NULL AND {IS_LOCALITY_SQL} {NEAREST_FIRST} LIMIT 2
        ) AS localities
    )
    SELECT probe_number, {NAME_COLUMNS}, address.number, address.letter,
        coalesce(address.lat, places.lat), coalesce(address.lng, places.lng)
    FROM origin, surroundings, ROWS FROM (
        jsonb_to_recordset(CAST(:probes AS jsonb)) AS (
            prefixes text[], is_broad boolean, municipality_codes text[],
            required_patterns text[], category_patterns text[],
            house_number integer, house_letter text, preferred_postal_code text
        )
    ) WITH ORDINALITY AS probes (
        prefixes, is_broad, municipality_codes, required_patterns, category_patterns,
        house_number, house_letter, preferred_postal_code, probe_number
    )
    CROSS JOIN LATERAL (
        SELECT place_id
        FROM unnest(prefixes) AS prefix CROSS JOIN LATERAL (
            SELECT {TERM_COLUMNS} FROM place_terms WHERE NOT is_broad AND {HAS_PREFIX}
            UNION ALL
            SELECT {TERM_COLUMNS} FROM place_terms
            WHERE is_broad AND {HAS_PREFIX}
                AND municipality_code = ANY(coalesce(municipality_codes, nearby_codes))
            UNION ALL
            SELECT {TERM_COLUMNS} FROM place_terms
            WHERE is_broad AND {HAS_PREFIX} AND {IS_PROMINENT_SQL}
            OFFSET 0
        ) AS terms
        WHERE (municipality_codes IS NULL OR municipality_code = ANY(municipality_codes))
            AND keywords LIKE ALL(required_patterns)
            AND (category_patterns IS NULL OR keywords LIKE ANY(category_patterns))
        ORDER BY weight + {WHOLE_TERM_BONUS} * CAST(term = prefix AS integer)
            - {DISTANCE_WEIGHT} * coalesce(ln(1 + 111.2 * (
                point(0, 0) <-> point(lat - origin_lat, (lng - origin_lng) * cosd(origin_lat))
            )), 0) DESC
        LIMIT {CANDIDATES_PER_PROBE}
    ) AS candidates
    CROSS JOIN LATERAL (SELECT * FROM places WHERE id = place_id OFFSET 0) AS places
    LEFT JOIN LATERAL (
        SELECT number, letter, lat, lng FROM place_addresses
        WHERE house_number IS NOT NULL AND street_id = places.id
        ORDER BY abs(number - house_number), postal_code <> preferred_postal_code,
            letter <> house_letter, letter, number
        LIMIT 1
    ) AS address ON true
    WHERE house_number IS NULL OR category = 'street'""")


async def list_candidates(
    session: AsyncSession, probes: Sequence[Probe], origin: Point | None
) -> list[tuple[int, FoundPlace]]:
    """Return the best matches of each probe, with the probe's index.

    A probe with a house number yields streets only, each at its nearest number. OFFSET 0
    keeps the planner, which cannot estimate the probes, from merging the index lookups.
    """
    lat, lng = origin or (None, None)
    connection = await session.connection()
    result = await connection.execute(
        SELECT_CANDIDATES, {"probes": json.dumps(probes), "lat": lat, "lng": lng}
    )
    return [(probe_number - 1, FoundPlace(*columns)) for probe_number, *columns in result]
