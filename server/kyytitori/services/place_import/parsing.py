"""Validates the fields of the two file formats."""

import re
import unicodedata
from functools import cache, lru_cache
from hashlib import blake2b
from math import isfinite

from pyproj import Transformer

from kyytitori.core.municipalities import MUNICIPALITIES
from kyytitori.core.place_categories import CATEGORIES, STOP_CATEGORIES, refine_stop
from kyytitori.repositories.place_import import AddressRow, PlaceRow

ADDRESS_COLUMNS = (
    "x",
    "y",
    "address_name_fin",
    "address_name_swe",
    "number_part_of_address_number",
    "subdivision_letter_of_address_number",
    "municipality_number",
    "postal_code",
)
OPTIONAL_ADDRESS_COLUMNS = ("location_srid",)
PLACE_COLUMNS = ("name", "category", "municipality_code", "latitude", "longitude")
OPTIONAL_PLACE_COLUMNS = ("name_sv", "name_en", "population")
REQUIRED_COLUMNS = frozenset({*ADDRESS_COLUMNS, *PLACE_COLUMNS})

ADDRESS_SRID = 3067
# Finland's eastings start above this, and its northings far above.
MIN_COORDINATE_METRES = 10_000
MAX_SRID = 999_999
# With a house number and a municipality, a name still fits the 200 characters of a label.
MAX_NAME_LENGTH = 150
MAX_HOUSE_NUMBER = 99_999
MAX_POPULATION = 10_000_000
# Millions of rows repeat the same streets, house numbers and postal codes.
STREET_CACHE_SIZE = 300_000
VALUE_CACHE_SIZE = 10_000

CONTROL_CHARACTER_PATTERN = re.compile(r"[\x00-\x1f\x7f]")
DIGIT_GROUPING_PATTERN = re.compile(r"[\s.,](?=\d{3}[\s.,]\d)|\s(?=\d{3}$)")
# What a spreadsheet adds to an integer: spaces, thousands separators and zero decimals.
INTEGER_FORMATTING_PATTERN = re.compile(r"\s|[.,](?=\d{3}\b)|[.,]0{1,2}\s*$")


class InvalidRowError(ValueError):
    """The row is skipped. The message is the cause under which it is counted."""


def compute_id(*values: object) -> int:
    digest = blake2b(repr(values).encode(), digest_size=8).digest()
    return int.from_bytes(digest, signed=True)


def parse_name(value: str) -> str:
    name = unicodedata.normalize("NFC", " ".join(value.split()))
    if len(name) > MAX_NAME_LENGTH:
        raise InvalidRowError(f"name longer than {MAX_NAME_LENGTH} characters")
    if CONTROL_CHARACTER_PATTERN.search(name):
        raise InvalidRowError("control character in the name")
    return name


def parse_decimal(value: str) -> float:
    try:
        return float(value)
    except ValueError:
        return float(DIGIT_GROUPING_PATTERN.sub("", value).replace(",", "."))


def parse_coordinate(value: str) -> float:
    try:
        coordinate = parse_decimal(value)
    except ValueError as error:
        raise InvalidRowError("missing or non-numeric coordinate") from error
    if not isfinite(coordinate):
        raise InvalidRowError("missing or non-numeric coordinate")
    return coordinate


def parse_metres(value: str) -> float:
    """Read "358,546" as 358546: with a decimal separator it would be outside Finland."""
    metres = parse_coordinate(value)
    return round(metres * 1000) if 0 < metres < MIN_COORDINATE_METRES else metres


@lru_cache(maxsize=VALUE_CACHE_SIZE)
def parse_integer(value: str, *, column: str, maximum: int) -> int | None:
    digits = INTEGER_FORMATTING_PATTERN.sub("", value)
    if not digits:
        return None
    if not (digits.isdecimal() and len(digits) < 10 and int(digits) <= maximum):
        raise InvalidRowError(f"{column} is not an integer from 0 to {maximum}")
    return int(digits)


def parse_municipality_code(value: str) -> str:
    # A spreadsheet treats a code as a number, and drops its leading zeros.
    code = INTEGER_FORMATTING_PATTERN.sub("", value).zfill(3)
    if code not in MUNICIPALITIES:
        raise InvalidRowError("missing or unknown municipality code")
    return code


@lru_cache(maxsize=VALUE_CACHE_SIZE)
def parse_postal_code(value: str) -> str:
    code = INTEGER_FORMATTING_PATTERN.sub("", value)
    return code.zfill(5) if code.isdecimal() and len(code) <= 5 else ""


def parse_category(value: str) -> str:
    category = "_".join(value.lower().split()) or "other"
    if category not in CATEGORIES:
        raise InvalidRowError("unknown category; docs/data.md lists the categories")
    return category


@lru_cache(maxsize=STREET_CACHE_SIZE)
def parse_street(name_fi: str, name_sv: str, municipality_code: str) -> tuple[int, str, str, str]:
    name_fi, name_sv = parse_name(name_fi), parse_name(name_sv)
    if not (name_fi or name_sv):
        raise InvalidRowError("no street name")
    code = parse_municipality_code(municipality_code)
    return compute_id(code, (name_fi or name_sv).casefold()), name_fi, name_sv, code


@cache
def get_address_transformer() -> Transformer:
    return Transformer.from_crs(f"EPSG:{ADDRESS_SRID}", "EPSG:4326", always_xy=True)


def parse_address_row(fields: tuple[str, ...]) -> AddressRow:
    x, y, name_fi, name_sv, number, letter, municipality_code, postal_code, srid = fields
    street = parse_street(name_fi, name_sv, municipality_code)
    if parse_integer(srid, column="location_srid", maximum=MAX_SRID) not in (None, ADDRESS_SRID):
        raise InvalidRowError(f"location_srid is not {ADDRESS_SRID}")
    lng, lat = get_address_transformer().transform(parse_metres(x), parse_metres(y))
    letter = letter.strip().lower()
    return AddressRow(
        *street,
        parse_integer(number, column="house number", maximum=MAX_HOUSE_NUMBER),
        letter if len(letter) == 1 and letter.isalpha() else "",
        parse_postal_code(postal_code),
        round(lat, 5),
        round(lng, 5),
    )


def parse_place_row(fields: tuple[str, ...], *, dataset: str) -> PlaceRow:
    name, category, municipality_code, latitude, longitude, name_sv, name_en, population = fields
    name, name_sv, name_en = parse_name(name), parse_name(name_sv), parse_name(name_en)
    if not (name or name_sv):
        raise InvalidRowError("no name")
    category = parse_category(category)
    if category in STOP_CATEGORIES:
        name_sv, _ = refine_stop(name_sv, category)
        name, category = refine_stop(name, category)
    values = (
        dataset,
        category,
        name,
        name_sv,
        name_en,
        parse_municipality_code(municipality_code),
        parse_coordinate(latitude),
        parse_coordinate(longitude),
        parse_integer(population, column="population", maximum=MAX_POPULATION) or 0,
    )
    return PlaceRow(compute_id(*values), *values, [])
