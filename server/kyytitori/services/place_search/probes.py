"""Translates an interpretation into lookups in the term index."""

from kyytitori.core.search_text import generate_typo_prefixes
from kyytitori.repositories.place_search import Probe
from kyytitori.services.place_search.interpretations import Interpretation

MAX_BROAD_PREFIX_LENGTH = 2
BROAD_CATEGORY = "bus_stop"
# Longer prefixes add lookups but exclude hardly any more names.
TYPO_KEY_LENGTH = 14


def build_probe(
    item: Interpretation, prefixes: list[str], other_words: tuple[str, ...] = ()
) -> Probe:
    # The words consist of letters and digits, so they hold no LIKE wildcard.
    keywords = (*other_words, item.postal_code) if item.requires_postal_code else other_words
    is_category_in_town = not item.words and bool(item.municipality_codes)
    return Probe(
        prefixes=prefixes,
        is_broad=len(prefixes[0]) <= MAX_BROAD_PREFIX_LENGTH
        or f"#{BROAD_CATEGORY}" in prefixes
        or is_category_in_town,
        municipality_codes=sorted(item.municipality_codes) or None,
        required_patterns=[f"% {keyword}%" for keyword in keywords],
        category_patterns=[f"% #{category}%" for category in item.categories] or None,
        house_number=item.house_number,
        house_letter=item.house_letter,
        preferred_postal_code=item.postal_code,
    )


def build_probes(item: Interpretation) -> list[Probe]:
    if not item.words:
        return [build_probe(item, [f"#{category}" for category in item.categories])]
    if item.allows_typo:
        return [build_probe(item, generate_typo_prefixes(item.key[:TYPO_KEY_LENGTH]))]
    probes = [build_probe(item, [item.key])]
    if len(item.words) > 1:
        # This finds the words in any order; the longest one is the most selective.
        probes.append(build_probe(item, [max(item.words, key=len)], item.words))
    return probes
