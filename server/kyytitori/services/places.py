from collections import Counter

from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.border import is_inside_finland
from kyytitori.core.errors.marketplace import OutsideFinlandError
from kyytitori.core.geometry import Point
from kyytitori.models.users import Language
from kyytitori.repositories.place_datasets import list_datasets
from kyytitori.repositories.places import FoundPlace
from kyytitori.schemas.places import DataCredit, PlaceResult
from kyytitori.services.areas import list_surroundings
from kyytitori.services.place_labels import build_place_result
from kyytitori.services.place_search.interpretations import (
    list_lenient_interpretations,
    list_strict_interpretations,
    parse_query,
)
from kyytitori.services.place_search.landmarks import (
    find_landmarks,
    find_matches_near,
    select_substitutes,
)
from kyytitori.services.place_search.matching import find_matches
from kyytitori.services.place_search.ranking import Match, rank_matches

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


async def find_best_matches(session: AsyncSession, query: str, origin: Point | None) -> list[Match]:
    """Read `query` as one name, then as a place near a landmark, then with one typo."""
    parsed_query = parse_query(query)
    matches = await find_matches(session, list_strict_interpretations(parsed_query), query, origin)
    if not all(match.is_weak for match in matches):
        return matches
    landmarks = await find_landmarks(session, parsed_query, query, origin)
    nearby_matches = await find_matches_near(session, landmarks.localities, query, origin)
    matches += nearby_matches or await find_matches_near(session, landmarks.others, query, origin)
    return (
        matches
        or await find_matches(session, list_lenient_interpretations(parsed_query), query, origin)
        or select_substitutes(landmarks)
    )


async def find_distinguishing_streets(
    session: AsyncSession, places: list[FoundPlace]
) -> dict[int, FoundPlace | None]:
    """Map the ID of each place whose name repeats, as a chain's does, to its nearest address."""

    def get_key(place: FoundPlace) -> tuple[str, str, str]:
        return place.name_fi or place.name_sv, place.category, place.municipality_code

    counts = Counter(map(get_key, places))
    namesakes = [place for place in places if counts[get_key(place)] > 1]
    if not namesakes:
        return {}
    all_surroundings = await list_surroundings(session, [place.point for place in namesakes])
    return {
        place.id: surroundings.find_address(NEAR_ADDRESS_RADIUS_KM)
        for place, surroundings in zip(namesakes, all_surroundings, strict=True)
    }


async def search_places(
    session: AsyncSession, query: str, *, origin: Point | None, language: Language
) -> list[PlaceResult]:
    matches = rank_matches(await find_best_matches(session, query, origin))[:MAX_RESULT_COUNT]
    streets = await find_distinguishing_streets(session, [match.place for match in matches])
    return [
        build_place_result(
            match.place,
            language,
            origin=origin,
            approximate=match.approximate,
            street=streets.get(match.place.id),
        )
        for match in matches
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
