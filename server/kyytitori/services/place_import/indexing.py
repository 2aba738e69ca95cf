"""Builds the staged `places` and `place_terms` tables, one municipality at a time."""

from collections.abc import Sequence

from kyytitori.core.place_categories import compute_importance
from kyytitori.core.search_text import split_words
from kyytitori.repositories.place_import import PlaceRow, list_municipality_codes, list_place_rows
from kyytitori.repositories.place_staging import PLACES, TERMS, Staging
from kyytitori.services.place_import.duplicates import find_duplicate_ids
from kyytitori.services.place_import.loading import ProgressCallback

LATER_WORD_PENALTY = 15

TermRow = tuple[str, int, str, str, float, float, float]


def build_term_rows(place: PlaceRow) -> list[TermRow]:
    names = [split_words(name) for name in (place.name_fi, place.name_sv, place.name_en) if name]
    importance = compute_importance(place.category, place.size)
    weights = {word: importance - LATER_WORD_PENALTY for words in names for word in words[1:]}
    weights |= {"".join(words): importance for words in names if words}
    tags = [] if place.category == "street" else [f"#{place.category}"]
    weights |= dict.fromkeys(tags, importance)
    words = dict.fromkeys(word for words in names for word in words)
    keywords = "".join(f" {keyword}" for keyword in (*words, *tags, *place.postal_codes))
    return [
        (term, place.id, place.municipality_code, keywords, weight, place.lat, place.lng)
        for term, weight in weights.items()
    ]


async def index_places(
    staging: Staging, *, datasets: Sequence[str], on_progress: ProgressCallback
) -> None:
    """`datasets` names every staged dataset, the oldest import first."""
    municipality_codes = await list_municipality_codes(staging)
    for index, municipality_code in enumerate(municipality_codes):
        places = await list_place_rows(staging, municipality_code)
        duplicate_ids = find_duplicate_ids(places, datasets)
        visible_places = (place for place in places if place.id not in duplicate_ids)
        await staging.copy_rows(
            PLACES.name, [(*place, place.id in duplicate_ids) for place in places]
        )
        # Sorted rows keep the matches of a prefix on few pages.
        await staging.copy_rows(
            TERMS.name, sorted(row for place in visible_places for row in build_term_rows(place))
        )
        on_progress("Search index", completed=index + 1, total=len(municipality_codes))
