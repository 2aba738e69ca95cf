"""The SQL that turns the rows of imported files into streets, addresses and places."""

from collections.abc import Collection
from typing import NamedTuple

from sqlalchemy import text

from kyytitori.repositories.place_staging import STAGING_SCHEMA, Staging

ADDRESS_ROWS = "address_rows"
PLACE_ROWS = "place_rows"


class AddressRow(NamedTuple):
    street_id: int
    name_fi: str
    name_sv: str
    municipality_code: str
    number: int | None
    letter: str
    postal_code: str
    lat: float
    lng: float


class PlaceRow(NamedTuple):
    """The columns of `places`, in order, except `is_duplicate`."""

    id: int
    dataset: str
    category: str
    name_fi: str
    name_sv: str
    name_en: str
    municipality_code: str
    lat: float
    lng: float
    size: int
    postal_codes: list[str]


PLACE_COLUMNS = ", ".join(PlaceRow._fields)


async def create_row_tables(staging: Staging) -> None:
    await staging.execute(f"""
        CREATE UNLOGGED TABLE {STAGING_SCHEMA}.{ADDRESS_ROWS} (
            street_id bigint, name_fi text COLLATE "C", name_sv text COLLATE "C",
            municipality_code text COLLATE "C", number integer, letter text COLLATE "C",
            postal_code text COLLATE "C", lat float8, lng float8
        )""")
    await staging.execute(f"""
        CREATE UNLOGGED TABLE {STAGING_SCHEMA}.{PLACE_ROWS} AS
        SELECT {PLACE_COLUMNS} FROM places WITH NO DATA""")
    await staging.execute(f"CREATE INDEX ON {STAGING_SCHEMA}.{PLACE_ROWS} (municipality_code)")


async def keep_live_places(staging: Staging, *, except_datasets: Collection[str]) -> None:
    await staging.execute(
        f"""INSERT INTO {STAGING_SCHEMA}.{PLACE_ROWS}
        SELECT {PLACE_COLUMNS} FROM places WHERE dataset <> ALL(:datasets)""",
        datasets=list(except_datasets),
    )


async def insert_addresses(staging: Staging) -> None:
    """Keep one point of an address that several buildings share."""
    await staging.execute(f"""
        INSERT INTO {STAGING_SCHEMA}.place_addresses
        SELECT DISTINCT ON (street_id, number, letter, postal_code)
            street_id, number, letter, postal_code, lat, lng
        FROM {STAGING_SCHEMA}.{ADDRESS_ROWS}
        WHERE number IS NOT NULL
        ORDER BY street_id, number, letter, postal_code, lat, lng""")


async def insert_streets(staging: Staging, *, dataset: str) -> None:
    """Locate a street at its median house number; the mean of a curved street lies off it."""
    await staging.execute(
        f"""INSERT INTO {STAGING_SCHEMA}.{PLACE_ROWS}
        SELECT street_id, :dataset, 'street', max(name_fi), max(name_sv), '',
            max(municipality_code),
            (array_agg(lat))[(count(*) + 1) / 2], (array_agg(lng))[(count(*) + 1) / 2],
            count(*), array_remove(array_agg(DISTINCT postal_code), '')
        FROM (
            SELECT * FROM {STAGING_SCHEMA}.{ADDRESS_ROWS} ORDER BY street_id, number, lat, lng
        ) AS sorted_rows
        GROUP BY street_id""",
        dataset=dataset,
    )


async def list_municipality_codes(staging: Staging) -> list[str]:
    await staging.execute(f"ANALYZE {STAGING_SCHEMA}.{PLACE_ROWS}")
    statement = f"SELECT DISTINCT municipality_code FROM {STAGING_SCHEMA}.{PLACE_ROWS} ORDER BY 1"
    return list(await staging.connection.scalars(text(statement)))


async def list_place_rows(staging: Staging, municipality_code: str) -> list[PlaceRow]:
    """Return a municipality's staged places. Identical rows have one ID and appear once."""
    result = await staging.connection.execute(
        text(f"""SELECT DISTINCT ON (id) {PLACE_COLUMNS} FROM {STAGING_SCHEMA}.{PLACE_ROWS}
            WHERE municipality_code = :municipality_code ORDER BY id"""),
        {"municipality_code": municipality_code},
    )
    return [PlaceRow(*row) for row in result]
