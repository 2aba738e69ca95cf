"""Finds the places that several datasets, or the two sides of a road, repeat."""

from collections import defaultdict
from collections.abc import Sequence

from kyytitori.core.geometry import Point, calculate_haversine_km
from kyytitori.core.place_categories import CATEGORIES
from kyytitori.core.search_text import build_search_key
from kyytitori.repositories.place_import import PlaceRow

# Datasets name these differently, so they are compared whatever their names.
CATEGORIES_COMPARED_WITHOUT_NAME = ("municipality", "airport")


def build_comparison_keys(row: PlaceRow) -> set[str]:
    keys = {build_search_key(name) for name in (row.name_fi, row.name_sv) if name}
    return keys | {f"#{row.category}"} if row.category in CATEGORIES_COMPARED_WITHOUT_NAME else keys


def is_duplicate_of(row: PlaceRow, kept: PlaceRow) -> bool:
    """Decide for two rows that share a comparison key."""
    traits, kept_traits = CATEGORIES[row.category], CATEGORIES[kept.category]
    if row.category == kept.category == "municipality":
        return True
    if traits.api_category == "stop" and kept.category == "street":
        return True
    # A street has addresses under its ID, and a stop stands for whatever it is named after.
    is_comparable = traits.api_category in ("stop", kept_traits.api_category)
    if row.category == "street" or not is_comparable:
        return False
    if {row.category, kept.category} == {"railway_station", "metro_station"}:
        return False
    distance_km = calculate_haversine_km(Point(row.lat, row.lng), Point(kept.lat, kept.lng))
    return distance_km <= max(traits.duplicate_radius_km, kept_traits.duplicate_radius_km)


def find_duplicate_ids(rows: Sequence[PlaceRow], datasets: Sequence[str]) -> set[int]:
    """Return the IDs to hide among one municipality's rows. `datasets` is oldest first.

    The copy that stays has the most important category, then an English name, then the
    newest dataset.
    """

    def get_precedence(row: PlaceRow) -> tuple[float, bool, int]:
        return CATEGORIES[row.category].importance, bool(row.name_en), datasets.index(row.dataset)

    kept_by_key: defaultdict[str, list[PlaceRow]] = defaultdict(list)
    duplicate_ids = set()
    for row in sorted(rows, key=get_precedence, reverse=True):
        keys = build_comparison_keys(row)
        if any(is_duplicate_of(row, kept) for key in keys for kept in kept_by_key[key]):
            duplicate_ids.add(row.id)
        else:
            for key in keys:
                kept_by_key[key].append(row)
    return duplicate_ids
