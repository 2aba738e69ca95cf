"""Query words that are not part of a place's name, as search keys in three languages."""

from collections import defaultdict

from rapidfuzz import process
from rapidfuzz.distance import OSA

from kyytitori.core.municipalities import MUNICIPALITIES, POSTAL_AREAS
from kyytitori.core.search_text import build_search_key

COUNTRY_WORDS = frozenset({"suomi", "finland"})
CENTRE_WORDS = frozenset({"keskusta", "centrum", "centre", "center", "citycentre", "citycenter"})
TOWNS_BY_ABBREVIATION = {
    "hki": "helsinki",
    "hfors": "helsinki",
    "tre": "tampere",
    "tku": "turku",
    "jkl": "jyvaskyla",
    "lpr": "lappeenranta",
}

# The words that introduce a stair or a flat after the house number.
UNIT_WORDS = frozenset(
    {"as", "asunto", "rappu", "porras", "krs", "bst", "bostad", "lgh", "trappa", "apt", "flat"}
)

STATIONS = ("railway_station", "metro_station", "bus_station", "transit_station", "station")
WORDS_BY_CATEGORIES = {
    ("airport",): "lentoasema lentokentta flygplats flygfalt flygstation airport",
    ("railway_station",): (
        "rautatieasema paarautatieasema junaasema jarnvagsstation tagstation centralstation "
        "railwaystation trainstation centralrailwaystation"
    ),
    ("metro_station",): "metro metroasema metrostation",
    ("bus_station",): "linjaautoasema bussiasema matkakeskus busstation resecentrum",
    STATIONS: "asema station",
    ("port", "ferry_stop"): "satama laivaterminaali hamn farjeterminal port harbour ferryterminal",
    ("bus_stop", "tram_stop", "stop"): "pysakki bussipysakki hallplats busshallplats busstop",
    ("hospital",): "sairaala sjukhus hospital",
    ("health_centre",): "terveysasema terveyskeskus halsostation halsocentral healthcentre",
    ("hotel",): "hotelli hotell hotel",
    ("pharmacy",): "apteekki apotek pharmacy",
    ("grocery_store", "shop"): "kauppa ruokakauppa butik mataffar shop supermarket",
    ("restaurant",): "ravintola restaurang restaurant",
    ("cafe",): "kahvila kafe cafe",
    ("bar",): "baari pubi bar pub",
    ("library",): "kirjasto bibliotek library",
    ("school",): "koulu skola school",
    ("museum",): "museo museum",
    ("theatre",): "teatteri teater theatre",
    ("cinema",): "elokuvateatteri biograf cinema",
}
CATEGORIES_BY_WORD = {
    word: categories for categories, words in WORDS_BY_CATEGORIES.items() for word in words.split()
}
MIN_CATEGORY_PREFIX_LENGTH = 6


CODES_BY_MUNICIPALITY = {
    build_search_key(name): {municipality.code}
    for municipality in MUNICIPALITIES.values()
    for name in (municipality.name_fi, municipality.name_sv)
}


def index_town_names() -> dict[str, set[str]]:
    """Map municipality and post office names to municipality codes. Municipalities win."""
    codes_by_key = defaultdict(set)
    for area in POSTAL_AREAS.values():
        for name in filter(None, (area.name_fi, area.name_sv)):
            codes_by_key[build_search_key(name)].add(area.municipality_code)
    return codes_by_key | CODES_BY_MUNICIPALITY


CODES_BY_TOWN = index_town_names()
TOWN_KEYS = list(CODES_BY_TOWN)


def find_categories(key: str) -> tuple[str, ...]:
    """Return the categories that `key` names or, when it is long enough, begins to name."""
    if key in CATEGORIES_BY_WORD or len(key) < MIN_CATEGORY_PREFIX_LENGTH:
        return CATEGORIES_BY_WORD.get(key, ())
    return next((value for word, value in CATEGORIES_BY_WORD.items() if word.startswith(key)), ())


def is_municipality_name(key: str) -> bool:
    return key in CODES_BY_MUNICIPALITY


def find_town_codes(key: str) -> set[str]:
    return CODES_BY_TOWN.get(TOWNS_BY_ABBREVIATION.get(key, key), set())


def find_town_codes_by_prefix(prefix: str) -> set[str]:
    return {code for key in TOWN_KEYS if key.startswith(prefix) for code in CODES_BY_TOWN[key]}


def find_town_codes_with_typo(key: str) -> set[str]:
    matches = process.extract(key, TOWN_KEYS, scorer=OSA.distance, score_cutoff=1, limit=None)
    return {code for town_key, _, _ in matches for code in CODES_BY_TOWN[town_key]}
