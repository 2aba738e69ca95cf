"""The names of places in a user's language."""

from kyytitori.core.geometry import Point, calculate_haversine_km
from kyytitori.core.municipalities import MUNICIPALITIES
from kyytitori.core.place_categories import CATEGORIES
from kyytitori.models.users import Language
from kyytitori.repositories.places import FoundPlace
from kyytitori.schemas.places import PlaceResult

# The data names a station after its town or district alone.
STATION_NAME_FORMATS = {
    "railway_station": {
        "fi": "{} (rautatieasema)",
        "sv": "{} (järnvägsstation)",
        "en": "{} (railway station)",
    },
    "metro_station": {
        "fi": "{} (metroasema)",
        "sv": "{} (metrostation)",
        "en": "{} (metro station)",
    },
}
STATION_NAME_ENDINGS = ("asema", "station")


def prefers_swedish(municipality_code: str, language: Language) -> bool:
    """English uses the names of the municipality's majority language, as its signs do."""
    if language is Language.EN:
        return MUNICIPALITIES[municipality_code].majority_language == Language.SV
    return language is Language.SV


def format_municipality(municipality_code: str, language: Language) -> str:
    municipality = MUNICIPALITIES[municipality_code]
    is_swedish = prefers_swedish(municipality_code, language)
    return municipality.name_sv if is_swedish else municipality.name_fi


def select_translation(place: FoundPlace, language: Language) -> str:
    if language is Language.EN and place.name_en:
        return place.name_en
    if prefers_swedish(place.municipality_code, language):
        return place.name_sv or place.name_fi
    return place.name_fi or place.name_sv


def format_name(place: FoundPlace, language: Language, street: FoundPlace | None = None) -> str:
    """`street` tells `place` apart from others of its name: "Lidl (Hämeentie)"."""
    if place.category == "municipality":
        return format_municipality(place.municipality_code, language)
    name = select_translation(place, language)
    if street is not None:
        return f"{name} ({select_translation(street, language)})"
    if place.number is not None:
        return f"{name} {place.number}{place.letter}"
    if place.category in STATION_NAME_FORMATS and not name.lower().endswith(STATION_NAME_ENDINGS):
        return STATION_NAME_FORMATS[place.category][language].format(name)
    return name


def format_label(place: FoundPlace, language: Language, street: FoundPlace | None = None) -> str:
    name = format_name(place, language, street)
    municipality = format_municipality(place.municipality_code, language)
    return name if name == municipality else f"{name}, {municipality}"


def build_place_result(
    place: FoundPlace,
    language: Language,
    *,
    origin: Point | None,
    approximate: bool,
    street: FoundPlace | None = None,
) -> PlaceResult:
    distance_km = None if origin is None else calculate_haversine_km(origin, place.point)
    return PlaceResult(
        label=format_label(place, language, street),
        name=format_name(place, language, street),
        municipality=format_municipality(place.municipality_code, language),
        category=CATEGORIES[place.category].api_category if place.number is None else "address",
        lat=place.lat,
        lng=place.lng,
        approximate=approximate,
        distance_km=None if distance_km is None else round(distance_km, 2),
    )
