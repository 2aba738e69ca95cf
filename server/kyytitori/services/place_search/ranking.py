"""Scores candidates by match, importance and distance. docs/data.md explains the scale."""

from math import log1p
from typing import NamedTuple

from rapidfuzz.distance import OSA

from kyytitori.core.geometry import Point, calculate_haversine_km
from kyytitori.core.place_categories import compute_importance
from kyytitori.core.search_text import split_words
from kyytitori.repositories.place_search import DISTANCE_WEIGHT
from kyytitori.repositories.places import FoundPlace
from kyytitori.services.place_search.interpretations import Interpretation

WHOLE_NAME_SCORE = 100
CATEGORY_SCORE = 80
NAME_PREFIX_SCORE = 72
WHOLE_NAME_WITH_TYPO_SCORE = 70
WORDS_SCORE = 60
PART_WITH_TYPO_SCORE = 45
# A prefix gets up to this much more, by the share of the name that it covers.
COVERAGE_BONUS = 8
HOUSE_NUMBER_BONUS = 10
# This tells Mäkitie from Makitie, and Koivu tie from Koivutie.
SPELLING_BONUS = 2


class Match(NamedTuple):
    score: float
    place: FoundPlace
    approximate: bool
    interpretation: Interpretation
    name_score: float

    @property
    def is_weak(self) -> bool:
        """Only scattered words of the name match, or the town was guessed."""
        return self.name_score <= WORDS_SCORE or self.interpretation.bonus < 0


def score_name(item: Interpretation, name: str) -> float:
    words = split_words(name)
    name_key, query_key = "".join(words), item.key
    if not query_key:
        return CATEGORY_SCORE
    if name_key == query_key or sorted(words) == sorted(item.words):
        return WHOLE_NAME_SCORE
    if name_key.startswith(query_key):
        return NAME_PREFIX_SCORE + COVERAGE_BONUS * len(query_key) / len(name_key)
    if not item.allows_typo:
        return WORDS_SCORE
    is_whole_name = OSA.distance(name_key, query_key, score_cutoff=1) <= 1
    return WHOLE_NAME_WITH_TYPO_SCORE if is_whole_name else PART_WITH_TYPO_SCORE


def compute_distance_penalty(origin: Point | None, point: Point) -> float:
    return 0 if origin is None else DISTANCE_WEIGHT * log1p(calculate_haversine_km(origin, point))


def score_match(
    item: Interpretation, place: FoundPlace, *, query: str, origin: Point | None
) -> Match:
    names = [name for name in (place.name_fi, place.name_sv, place.name_en) if name]
    name_score = max(score_name(item, name) for name in names)
    # Among the streets of one name the nearest is first, not the longest.
    ignores_size = origin and place.category == "street" and name_score == WHOLE_NAME_SCORE
    score = name_score + compute_importance(place.category, 0 if ignores_size else place.size)
    score += item.bonus

    approximate = item.house_number != place.number
    if item.house_number is not None and not approximate:
        score += HOUSE_NUMBER_BONUS
    if any(name.casefold() in query.casefold() for name in names):
        score += SPELLING_BONUS
    score -= compute_distance_penalty(origin, place.point)
    return Match(score, place, approximate, item, name_score)


def rank_matches(matches: list[Match]) -> list[Match]:
    """Sort the best first, and keep each place once."""
    best_matches: dict[int, Match] = {}
    for match in sorted(matches, key=lambda match: (-match.score, match.place.id)):
        best_matches.setdefault(match.place.id, match)
    return list(best_matches.values())
