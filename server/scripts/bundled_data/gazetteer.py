"""Municipalities, postal codes, towns and airports."""

from pathlib import Path
from typing import NamedTuple

import airportsdata

Row = dict[str, str]

STREET_ADDRESS_TYPE_CODE = "1"
SWEDISH_MAJORITY_CODES = {"3", "4"}

# ICAO code: municipality code, then the Finnish, Swedish and English stems of the name.
# airportsdata has neither municipalities nor translations.
PASSENGER_AIRPORTS = {
    "EFET": ("047", "Enontekiön", "Enontekis", "Enontekiö"),
    "EFHK": ("092", "Helsinki-Vantaan", "Helsingfors-Vanda", "Helsinki"),
    "EFIV": ("148", "Ivalon", "Ivalo", "Ivalo"),
    "EFJO": ("426", "Joensuun", "Joensuu", "Joensuu"),
    "EFJY": ("179", "Jyväskylän", "Jyväskylä", "Jyväskylä"),
    "EFKE": ("240", "Kemi-Tornion", "Kemi-Torneå", "Kemi-Tornio"),
    "EFKI": ("205", "Kajaanin", "Kajana", "Kajaani"),
    "EFKK": ("288", "Kokkola-Pietarsaaren", "Karleby-Jakobstad", "Kokkola-Pietarsaari"),
    "EFKS": ("305", "Kuusamon", "Kuusamo", "Kuusamo"),
    "EFKT": ("261", "Kittilän", "Kittilä", "Kittilä"),
    "EFKU": ("749", "Kuopion", "Kuopio", "Kuopio"),
    "EFLP": ("405", "Lappeenrannan", "Villmanstrands", "Lappeenranta"),
    "EFMA": ("170", "Maarianhaminan", "Mariehamns", "Mariehamn"),
    "EFOU": ("564", "Oulun", "Uleåborgs", "Oulu"),
    "EFPO": ("609", "Porin", "Björneborgs", "Pori"),
    "EFRO": ("698", "Rovaniemen", "Rovaniemi", "Rovaniemi"),
    "EFSA": ("740", "Savonlinnan", "Nyslotts", "Savonlinna"),
    "EFTP": ("604", "Tampere-Pirkkalan", "Tammerfors-Birkala", "Tampere-Pirkkala"),
    "EFTU": ("853", "Turun", "Åbo", "Turku"),
    "EFVA": ("905", "Vaasan", "Vasa", "Vaasa"),
}


class Town(NamedTuple):
    name: str
    latitude: str
    longitude: str
    feature_code: str
    municipality_code: str
    population: int


def build_municipality_rows(postal_records: list[Row]) -> list[Row]:
    rows = {
        record["municipal_code"]: {
            "code": record["municipal_code"],
            "name_fi": record["municipal_name_fi"],
            "name_sv": record["municipal_name_sv"] or record["municipal_name_fi"],
            "majority_language": (
                "sv" if record["municipal_language_ratio_code"] in SWEDISH_MAJORITY_CODES else "fi"
            ),
            "region": record["ad_area_fi"],
        }
        for record in postal_records
        if record["type_code"] == STREET_ADDRESS_TYPE_CODE
    }
    return [rows[code] for code in sorted(rows)]


def build_postal_code_rows(postal_records: list[Row]) -> list[Row]:
    return [
        {
            "code": record["postcode"],
            "name_fi": record["postcode_fi_name"],
            "name_sv": record["postcode_sv_name"],
            "municipality_code": record["municipal_code"],
        }
        for record in sorted(postal_records, key=lambda record: record["postcode"])
        if record["type_code"] == STREET_ADDRESS_TYPE_CODE
    ]


def read_towns(path: Path) -> list[Town]:
    """Read the GeoNames rows of Finland and Åland, whose municipality columns differ."""
    municipality_columns = {"FI": 12, "AX": 11}
    with path.open(encoding="utf-8") as file:
        return [
            Town(row[1], row[4], row[5], row[7], row[municipality_columns[row[8]]], int(row[14]))
            for row in (line.split("\t") for line in file)
            if row[8] in municipality_columns
        ]


def build_town_row(town: Town, category: str, name: str, name_sv: str = "") -> Row:
    return {
        "name": name,
        "name_sv": name_sv,
        "category": category,
        "municipality_code": town.municipality_code,
        "latitude": town.latitude,
        "longitude": town.longitude,
        "population": str(town.population or ""),
    }


def build_town_rows(path: Path, municipalities: list[Row]) -> list[Row]:
    """Locate each municipality at the town of its name, or else at its largest town."""
    all_towns = read_towns(path)
    rows = []
    for municipality in municipalities:
        names = (municipality["name_fi"], municipality["name_sv"])
        towns = [town for town in all_towns if town.municipality_code == municipality["code"]]
        if not towns:
            raise ValueError(f"GeoNames has no town in municipality {municipality['code']}")
        centre = max(towns, key=lambda town: (town.name in names, town.population))
        rows.append(build_town_row(centre, "municipality", *names))
        rows.extend(
            build_town_row(
                town, "district" if town.feature_code == "PPLX" else "locality", town.name
            )
            for town in towns
            if town.name not in names
        )
    return rows


def build_airport_rows() -> list[Row]:
    airports = airportsdata.load()
    return [
        {
            "name": f"{stem_fi} lentoasema",
            "name_sv": f"{stem_sv} flygplats",
            "name_en": f"{stem_en} Airport",
            "category": "airport",
            "municipality_code": municipality_code,
            "latitude": str(airports[icao]["lat"]),
            "longitude": str(airports[icao]["lon"]),
        }
        for icao, (municipality_code, stem_fi, stem_sv, stem_en) in PASSENGER_AIRPORTS.items()
    ]
