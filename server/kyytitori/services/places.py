from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.border import is_inside_finland
from kyytitori.core.errors.marketplace import OutsideFinlandError
from kyytitori.core.geometry import Point
from kyytitori.models.users import Language
from kyytitori.repositories.place_datasets import list_datasets
from kyytitori.repositories.place_search import list_candidates
from kyytitori.schemas.places import DataCredit, PlaceResult
from kyytitori.services.areas import list_surroundings
from kyytitori.services.place_labels import build_place_result
from kyytitori.services.place_search.interpretations import (
    Interpretation,
    list_lenient_interpretations,
    list_strict_interpretations,
    parse_query,
)
from kyytitori.services.place_search.probes import build_probes
from kyytitori.services.place_search.ranking import Match, rank_matches, score_match

MAX_RESULT_COUNT = 10
# A point this near an address is at it, even beside a station.
AT_ADDRESS_RADIUS_KM = 0.03
NEAR_ADDRESS_RADIUS_KM = 0.2

BUNDLED_CREDITS = [
    DataCredit(source="© OpenStreetMap contributors", license="ODbL 1.0"),
    DataCredit(source="GeoNames", license="CC BY 4.0"),
    DataCredit(source="Posti, Postal Code Data File 04/2024", license="Posti's terms of use"),
    DataCredit(source="airportsdata", license="MIT"),
]


async def find_matches(
    session: AsyncSession, interpretations: list[Interpretation], query: str, origin: Point | None
) -> list[Match]:
    pairs = [(item, probe) for item in interpretations for probe in build_probes(item)]
    if not pairs:
        return []
    candidates = await list_candidates(session, [probe for _, probe in pairs], origin)
    return [
        score_match(pairs[probe_index][0], place, query=query, origin=origin)
        for probe_index, place in candidates
    ]


async def search_places(
    session: AsyncSession, query: str, *, origin: Point | None, language: Language
) -> list[PlaceResult]:
    """Search for `query` as typed and, only when nothing matches, with one typo."""
    parsed_query = parse_query(query)
    matches = await find_matches(session, list_strict_interpretations(parsed_query), query, origin)
    if not matches:
        interpretations = list_lenient_interpretations(parsed_query)
        matches = await find_matches(session, interpretations, query, origin)
    return [
        build_place_result(match.place, language, origin=origin, approximate=match.approximate)
        for match in rank_matches(matches)[:MAX_RESULT_COUNT]
    ]


async def describe_point(session: AsyncSession, point: Point, language: Language) -> PlaceResult:
    """Name `point` by an address or a transport hub, or else approximately by a locality."""
    if not is_inside_finland(point):
        raise OutsideFinlandError
    [surroundings] = await list_surroundings(session, [point])
    exact_place = (
        surroundings.find_address(AT_ADDRESS_RADIUS_KM)
        or surroundings.find_hub()
        or surroundings.find_address(NEAR_ADDRESS_RADIUS_KM)
    )
    place = exact_place or surroundings.get_locality()
    result = build_place_result(place, language, origin=point, approximate=exact_place is None)
    # The pickup is where the user is, not where the named place is.
    return result.model_copy(update={"lat": point.lat, "lng": point.lng})


async def list_data_credits(session: AsyncSession) -> list[DataCredit]:
    imported_credits = [
        DataCredit(**credit)
        for dataset in await list_datasets(session)
        for credit in dataset.credits
    ]
    all_credits = [*imported_credits, *BUNDLED_CREDITS]
    return list({credit.source: credit for credit in all_credits}.values())
