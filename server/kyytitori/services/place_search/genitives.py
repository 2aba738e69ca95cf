"""Recovers a place name from its Finnish or Swedish genitive, as search keys."""

MIN_GENITIVE_LENGTH = 5

# Finnish consonant gradation: Helsinki becomes Helsingin, and Kamppi becomes Kampin.
STRONG_GRADES = {
    "ng": "nk",
    "nn": "nt",
    "mm": "mp",
    "ll": "lt",
    "rr": "rt",
    "d": "t",
    "k": "kk",
    "p": "pp",
    "t": "tt",
}
BASE_VOWELS = {"a": "a", "e": "i", "i": "i", "o": "o", "u": "u", "y": "y"}
BASE_ENDINGS_BY_GENITIVE = {
    "n": "",
    "s": "",
    "in": "",
    "en": "i",
    "een": "e",
    "ksen": "s",
    "uden": "us",
    "sen": "nen",
    "sten": "nen",
    "veden": "vesi",
    "maen": "maki",
    "joen": "joki",
    "turun": "turku",
    **{
        f"{weak_grade}{vowel}n": strong_grade + base_vowel
        for weak_grade, strong_grade in STRONG_GRADES.items()
        for vowel, base_vowel in BASE_VOWELS.items()
    },
}


def list_base_forms(word: str) -> list[str]:
    """List the names whose genitive `word` can be: "kampin" gives "kamppi", among others."""
    if len(word) < MIN_GENITIVE_LENGTH:
        return []
    return [
        word.removesuffix(genitive) + base
        for genitive, base in BASE_ENDINGS_BY_GENITIVE.items()
        if word.endswith(genitive)
    ]
