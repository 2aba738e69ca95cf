import csv
from typing import NamedTuple

from pyproj import Transformer

from tests.support.factory import HELSINKI
from tests.support.responses import get_json

PLACE_HEADER = "name,name_sv,category,municipality_code,latitude,longitude,population"
ADDRESS_HEADER = (
    "X,Y,address_name_fin,address_name_swe,number_part_of_address_number,"
    "subdivision_letter_of_address_number,municipality_number,postal_code"
)
TO_ETRS_TM35FIN = Transformer.from_crs("EPSG:4326", "EPSG:3067", always_xy=True)


class Address(NamedTuple):
    street: str
    number: int | str
    letter: str = ""
    street_sv: str = ""
    municipality_code: str = "091"
    postal_code: str = "00100"
    lat: float = 60.18
    lng: float = 24.93


def write_address_file(path, addresses):
    with path.open("w", encoding="utf-8", newline="") as file:
        writer = csv.writer(file)
        writer.writerow(ADDRESS_HEADER.split(","))
        for item in addresses:
            position = TO_ETRS_TM35FIN.transform(item.lng, item.lat)
            house = (item.street, item.street_sv, item.number, item.letter)
            writer.writerow((*position, *house, item.municipality_code, item.postal_code))
    return path


def write_place_file(path, lines):
    path.write_text("\n".join([PLACE_HEADER, *lines]), encoding="utf-8")
    return path


async def search_places(user, query, *, near=HELSINKI):
    params = {"q": query} | (near._asdict() if near else {})
    return get_json(await user.get("/places", params=params))["items"]


async def search_labels(user, query, *, near=HELSINKI):
    return [item["label"] for item in await search_places(user, query, near=near)]


async def search_first_label(user, query, *, near=HELSINKI):
    return next(iter(await search_labels(user, query, near=near)), None)


async def look_up_point(user, point):
    return get_json(await user.get("/places/reverse", params=point._asdict()))
