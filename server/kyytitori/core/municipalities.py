"""The bundled registers of municipalities and postal codes."""

from typing import NamedTuple

from kyytitori.core.bundled_data import read_bundled_csv


class Municipality(NamedTuple):
    code: str
    name_fi: str
    name_sv: str
    majority_language: str
    region: str


class PostalArea(NamedTuple):
    code: str
    name_fi: str
    name_sv: str
    municipality_code: str


MUNICIPALITIES = {
    row["code"]: Municipality(**row) for row in read_bundled_csv("municipalities.csv")
}
POSTAL_AREAS = {row["code"]: PostalArea(**row) for row in read_bundled_csv("postal_codes.csv")}
