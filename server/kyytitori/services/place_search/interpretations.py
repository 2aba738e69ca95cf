"""Lists the ways to read a query. "Nokia 3" may be a street's number 3 or a venue's name."""

from collections.abc import Callable, Iterator
from dataclasses import dataclass, replace
from itertools import islice

from kyytitori.core.municipalities import POSTAL_AREAS
from kyytitori.core.place_categories import LOCALITY_CATEGORIES
from kyytitori.core.search_text import split_words
from kyytitori.services.place_search import vocabulary
from kyytitori.services.place_search.genitives import list_base_forms

MAX_WORD_COUNT = 12
MAX_PHRASE_WORD_COUNT = 3
MAX_INTERPRETATION_COUNT = 24
MAX_TYPO_INTERPRETATION_COUNT = 4
MAX_LANDMARK_INTERPRETATION_COUNT = 32
# A shorter text is within one edit of too many names.
MIN_TYPO_KEY_LENGTH = 5
MIN_SPLIT_KEY_LENGTH = 3
MAX_HOUSE_NUMBER_LENGTH = 4
POSTAL_CODE_LENGTH = 5

POSTAL_CODE_BONUS = 15
CATEGORY_BONUS = 10
# "lentokenttä" alone means the airport, not the district of that name.
BARE_CATEGORY_BONUS = 25
INEXACT_TOWN_PENALTY = 12
IGNORED_WORDS_PENALTY = 35

Words = tuple[str, ...]


@dataclass(frozen=True)
class Interpretation:
    """`words` are the words left for the name; `bonus` is added to the score of each match."""

    words: Words
    municipality_codes: frozenset[str] = frozenset()
    categories: tuple[str, ...] = ()
    house_number: int | None = None
    house_letter: str = ""
    postal_code: str = ""
    requires_postal_code: bool = False
    allows_typo: bool = False
    bonus: int = 0
    # When set, `words` name a landmark, and these words name the place to find near it.
    nearby_words: Words = ()

    @property
    def key(self) -> str:
        return "".join(self.words)


def iterate_phrases(words: Words) -> Iterator[tuple[str, Words]]:
    """Yield the key of each short run of words, with the words around it; last words first."""
    for end in range(len(words), 0, -1):
        for start in range(max(0, end - MAX_PHRASE_WORD_COUNT), end):
            yield "".join(words[start:end]), words[:start] + words[end:]


def extract_towns(
    base: Interpretation, find_codes: Callable[[str], set[str]], *, penalty: int = 0
) -> Iterator[Interpretation]:
    for key, other_words in iterate_phrases(base.words):
        if codes := find_codes(key):
            yield replace(
                base, words=other_words, municipality_codes=frozenset(codes), bonus=-penalty
            )


def extract_unfinished_town(base: Interpretation) -> Iterator[Interpretation]:
    if len(base.words) < 2 or vocabulary.find_town_codes(base.words[-1]):
        return
    if codes := vocabulary.find_town_codes_by_prefix(base.words[-1]):
        yield replace(
            base,
            words=base.words[:-1],
            municipality_codes=frozenset(codes),
            bonus=-INEXACT_TOWN_PENALTY,
        )


def apply_postal_code(base: Interpretation) -> Iterator[Interpretation]:
    """A postal area can cross a municipal border, so the code also applies without the town."""
    area = POSTAL_AREAS.get(base.postal_code)
    if area is not None and not base.municipality_codes:
        yield replace(base, municipality_codes=frozenset({area.municipality_code}))
    else:
        yield base
    if base.postal_code:
        yield replace(
            base,
            municipality_codes=frozenset(),
            requires_postal_code=True,
            bonus=base.bonus + POSTAL_CODE_BONUS,
        )


def is_unit_word(word: str) -> bool:
    return word.isdigit() or len(word) == 1 or word in vocabulary.UNIT_WORDS


def extract_house_numbers(base: Interpretation) -> Iterator[Interpretation]:
    """Read each number as the house number, and drop the range, stair and flat that follow."""
    words = base.words
    for index, word in enumerate(words):
        if not word.isdigit() or len(word) > MAX_HOUSE_NUMBER_LENGTH:
            continue
        end = index + 1
        while end < len(words) and is_unit_word(words[end]):
            end += 1
        following_word = words[index + 1] if end > index + 1 else ""
        is_letter = len(following_word) == 1 and following_word.isalpha()
        yield replace(
            base,
            words=words[:index] + words[end:],
            house_number=int(word),
            house_letter=following_word if is_letter else "",
        )


def iterate_word_forms(words: Words) -> Iterator[Words]:
    """Yield `words`, and then `words` with the last word read as a genitive."""
    yield words
    for last_word in words[-1:]:
        for base_form in list_base_forms(last_word):
            yield (*words[:-1], base_form)


def extract_categories(base: Interpretation) -> Iterator[Interpretation]:
    for key, other_words in iterate_phrases(base.words):
        if categories := vocabulary.find_categories(key):
            is_bare = not other_words and not base.municipality_codes
            bonus = base.bonus + (BARE_CATEGORY_BONUS if is_bare else CATEGORY_BONUS)
            for words in iterate_word_forms(other_words):
                yield replace(base, words=words, categories=categories, bonus=bonus)


def extract_centre(base: Interpretation) -> Iterator[Interpretation]:
    """Read "Tampereen keskusta" as the locality itself."""
    for key, other_words in iterate_phrases(base.words):
        if key in vocabulary.CENTRE_WORDS and other_words:
            for words in iterate_word_forms(other_words):
                yield replace(base, words=words, categories=LOCALITY_CATEGORIES)


def expand_interpretations(bases: list[Interpretation]) -> list[Interpretation]:
    """Add the readings of postal code, house number and category; drop the empty readings."""
    expanded = dict.fromkeys(
        item
        for base in bases
        for located in apply_postal_code(base)
        for item in (*extract_house_numbers(located), located, *extract_categories(located))
        if item.words or item.categories
    )
    return list(islice(expanded, MAX_INTERPRETATION_COUNT))


def parse_query(query: str) -> Interpretation:
    """Take out the parts that have one meaning only: the postal code and the country."""
    words = split_words(query)[:MAX_WORD_COUNT]
    if len(words) > 1 and words[-1] in vocabulary.COUNTRY_WORDS:
        words.pop()
    postal_codes = [word for word in words if word.isdigit() and len(word) == POSTAL_CODE_LENGTH]
    other_words = tuple(word for word in words if word not in postal_codes)
    postal_code = next(iter(postal_codes), "")
    if not other_words and postal_code in POSTAL_AREAS:
        other_words = tuple(split_words(POSTAL_AREAS[postal_code].name_fi))
    return Interpretation(other_words, postal_code=postal_code)


def list_strict_interpretations(query: Interpretation) -> list[Interpretation]:
    towns = extract_towns(query, vocabulary.find_town_codes)
    return [
        *expand_interpretations([*towns, *extract_unfinished_town(query), query]),
        *extract_centre(query),
    ]


def split_landmarks(base: Interpretation) -> Iterator[Interpretation]:
    """Read the last words ("Lidl Kallio") or the first ("Kallion Lidl") as a landmark."""
    for index in range(1, len(base.words)):
        head, tail = base.words[:index], base.words[index:]
        is_too_short = min(len("".join(head)), len("".join(tail))) < MIN_SPLIT_KEY_LENGTH
        if is_too_short or tail[0].isdigit():
            continue
        for landmark_words, nearby_words in ((tail, head), (head, tail)):
            # The strict interpretations have read a municipality's name already.
            if not vocabulary.is_municipality_name("".join(landmark_words)):
                for words in iterate_word_forms(landmark_words):
                    yield replace(base, words=words, nearby_words=nearby_words)


def list_landmark_interpretations(query: Interpretation) -> list[Interpretation]:
    bases = [*extract_towns(query, vocabulary.find_town_codes), query]
    landmarks = dict.fromkeys(
        item
        for base in bases
        for split in split_landmarks(base)
        for item in (*extract_house_numbers(split), split)
    )
    return list(islice(landmarks, MAX_LANDMARK_INTERPRETATION_COUNT))


def drop_words_after_number(base: Interpretation) -> Iterator[Interpretation]:
    """Ignore a district, a company or a door code that follows the house number."""
    end = next((index for index, word in enumerate(base.words) if word.isdigit()), 0)
    while 0 < end < len(base.words) and is_unit_word(base.words[end]):
        end += 1
    if 0 < end < len(base.words):
        yield replace(base, words=base.words[:end], bonus=base.bonus - IGNORED_WORDS_PENALTY)


def list_lenient_interpretations(query: Interpretation) -> list[Interpretation]:
    """List the readings with a typo in the name or the town, or with words ignored."""
    name_typos = [
        replace(item, allows_typo=True)
        for item in list_strict_interpretations(query)
        if item.key.isalpha() and len(item.key) >= MIN_TYPO_KEY_LENGTH
    ]
    town_typos = extract_towns(
        query, vocabulary.find_town_codes_with_typo, penalty=INEXACT_TOWN_PENALTY
    )
    bases = list(extract_towns(query, vocabulary.find_town_codes)) or [query]
    truncated = [item for base in bases for item in drop_words_after_number(base)]
    return [
        *name_typos[:MAX_TYPO_INTERPRETATION_COUNT],
        *expand_interpretations([*town_typos, *truncated]),
    ]
