"""Text normalization shared by the search index and by queries.

It is done in Python because `lower()` in a database with locale C ignores å, ä and ö.
"""

import re
import unicodedata
from string import ascii_lowercase

WORD_PATTERN = re.compile(r"[a-z]+|[0-9]+")
# Diacritics and apostrophes are dropped. The letters are those that NFKD does not decompose.
FOLDED_CHARACTERS = {
    **dict.fromkeys(range(0x300, 0x370)),
    **str.maketrans({"'": None, "’": None, "ø": "o", "æ": "a", "đ": "d", "ŋ": "n", "ŧ": "t"}),
}


def split_words(text: str) -> list[str]:
    """Split into lower-case ASCII words and numbers: "Hämeenkatu 1A" is hameenkatu, 1, a."""
    folded = unicodedata.normalize("NFKD", text).casefold().translate(FOLDED_CHARACTERS)
    return WORD_PATTERN.findall(folded)


def build_search_key(text: str) -> str:
    """Join the words, so that "Mannerheimin tie" and "Mannerheimintie" have one key."""
    return "".join(split_words(text))


def generate_typo_prefixes(key: str) -> list[str]:
    """Return prefixes that together match every text starting within one edit of `key`.

    An edit is a deletion, insertion, substitution or transposition. Deleting the last
    character already covers the other edits at that index.
    """
    prefixes = {key[:-1]}
    for index in range(len(key) - 1):
        head, character, tail = key[:index], key[index], key[index + 1 :]
        prefixes.add(head + tail)
        prefixes.add(head + tail[0] + character + tail[1:])
        for letter in ascii_lowercase:
            prefixes.add(head + letter + tail)
            prefixes.add(head + letter + character + tail)
    return sorted(prefixes)
