"""Finds a place by a landmark near it. In "Lidl Kallio" the district is not part of the name."""

from math import inf
from typing import NamedTuple

from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.geometry import Point, calculate_haversine_km
from kyytitori.core.place_categories import CATEGORIES, LOCALITY_CATEGORIES
from kyytitori.repositories.places import FoundPlace
from kyytitori.services.place_search.interpretations import (
    Interpretation,
    expand_interpretations,
    list_landmark_interpretations,
)
from kyytitori.services.place_search.matching import find_matches
from kyytitori.services.place_search.ranking import (
    WHOLE_NAME_SCORE,
    Match,
    compute_distance_penalty,
    rank_matches,
)

# Each landmark costs one statement.
MAX_LANDMARKS_PER_KIND = 3
# The API categories that can be landmarks besides localities. The others are venues.
LANDMARK_CATEGORIES = ("street", "airport", "station", "port", "stop", "hospital")
LANDMARK_RADIUS_KM = 2.0
ADDRESS_LANDMARK_RADIUS_KM = 0.2


class Landmarks(NamedTuple):
    """Each list is best first."""

    localities: list[Match]
    others: list[Match]


def is_locality(place: FoundPlace) -> bool:
    return place.category in LOCALITY_CATEGORIES


def is_venue(place: FoundPlace) -> bool:
    api_category = CATEGORIES[place.category].api_category
    return not is_locality(place) and api_category not in LANDMARK_CATEGORIES


def is_exact_address(match: Match) -> bool:
    return match.place.number is not None and not match.approximate


async def find_landmarks(
    session: AsyncSession, parsed_query: Interpretation, query: str, origin: Point | None
) -> Landmarks:
    """A locality matches by any part of its name, and other landmarks by the whole name."""
    interpretations = list_landmark_interpretations(parsed_query)
    matches = rank_matches(await find_matches(session, interpretations, query, origin))
    localities = [match for match in matches if is_locality(match.place)]
    others = [
        match
        for match in matches
        if match.name_score == WHOLE_NAME_SCORE
        and not (is_locality(match.place) or is_venue(match.place))
    ]
    others = list(filter(is_exact_address, others)) or others
    return Landmarks(localities[:MAX_LANDMARKS_PER_KIND], others[:MAX_LANDMARKS_PER_KIND])


def get_radius_km(landmark: FoundPlace) -> float:
    if landmark.category == "municipality":
        return inf
    return LANDMARK_RADIUS_KM if landmark.number is None else ADDRESS_LANDMARK_RADIUS_KM


def is_located_by(place: FoundPlace, landmark: FoundPlace) -> bool:
    """A landmark locates only something smaller: a shop by its street, but not the reverse."""
    is_smaller = not is_locality(place) if is_locality(landmark) else is_venue(place)
    distance_km = calculate_haversine_km(place.point, landmark.point)
    return is_smaller and distance_km <= get_radius_km(landmark)


async def find_matches_near(
    session: AsyncSession, landmarks: list[Match], query: str, origin: Point | None
) -> list[Match]:
    """Search for the query's other words around each landmark, in its municipality."""
    nearby_matches: list[Match] = []
    for landmark in landmarks:
        place = landmark.place
        base = Interpretation(
            landmark.interpretation.nearby_words,
            municipality_codes=frozenset({place.municipality_code}),
        )
        matches = await find_matches(session, expand_interpretations([base]), query, place.point)
        name_penalty = WHOLE_NAME_SCORE - landmark.name_score
        penalty = name_penalty + compute_distance_penalty(origin, place.point)
        nearby_matches += (
            match._replace(score=match.score - penalty)
            for match in matches
            if is_located_by(match.place, place)
        )
    return nearby_matches


def select_substitutes(landmarks: Landmarks) -> list[Match]:
    """The data lacks many venues, but a ride to the venue's address or district still helps."""
    return list(filter(is_exact_address, landmarks.others)) or [
        match
        for match in (*landmarks.localities, *landmarks.others)
        if match.name_score == WHOLE_NAME_SCORE
        and match.place.category in (*LOCALITY_CATEGORIES, "airport")
    ]
