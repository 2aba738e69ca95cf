"""Addresses and venues of the OpenStreetMap extract of central Helsinki."""

import re
from collections.abc import Iterator
from pathlib import Path
from typing import NamedTuple

import osmium
import shapely
from pyproj import Transformer
from shapely.geometry.base import BaseGeometry

from scripts.bundled_data.gazetteer import Row

HELSINKI_CODE = "091"
MAIN_STREET_TYPES = {"primary", "primary_link", "secondary"}
STREET_TYPES = {"tertiary", "tertiary_link", "residential", "unclassified", "pedestrian"}

# The first matching tag gives the category.
CATEGORIES_BY_TAG = {
    ("station", "subway"): "metro_station",
    ("railway", "station"): "railway_station",
    ("place", "suburb"): "district",
    ("place", "square"): "other",
    ("railway", "tram_stop"): "tram_stop",
    ("amenity", "ferry_terminal"): "port",
    ("tourism", "hotel"): "hotel",
    ("tourism", "hostel"): "hotel",
    ("tourism", "museum"): "museum",
    ("tourism", "attraction"): "other",
    ("amenity", "restaurant"): "restaurant",
    ("amenity", "cafe"): "cafe",
    ("amenity", "bar"): "bar",
    ("amenity", "pub"): "bar",
    ("amenity", "nightclub"): "bar",
    ("amenity", "theatre"): "theatre",
    ("amenity", "cinema"): "cinema",
    ("amenity", "arts_centre"): "arts_centre",
    ("amenity", "library"): "library",
    ("amenity", "pharmacy"): "pharmacy",
    ("amenity", "clinic"): "health_centre",
    ("amenity", "place_of_worship"): "other",
    ("shop", "supermarket"): "grocery_store",
    ("shop", "department_store"): "shop",
    ("shop", "mall"): "shop",
    ("leisure", "park"): "other",
}


class OsmObject(NamedTuple):
    tags: dict[str, str]
    geometry: BaseGeometry


def read_osm_objects(path: Path) -> list[OsmObject]:
    """Read tagged nodes, ways and areas. A closed way appears both as a line and as an area."""
    objects = []
    for item in osmium.FileProcessor(path).with_areas():
        geometry: BaseGeometry | None = None
        if isinstance(item, osmium.osm.Node):
            geometry = shapely.Point(item.lon, item.lat)
        elif isinstance(item, osmium.osm.Way):
            # The extract omits the nodes outside its bounds.
            points = [(node.lon, node.lat) for node in item.nodes if node.location.valid()]
            geometry = shapely.LineString(points) if len(points) > 1 else None
        elif isinstance(item, osmium.osm.Area) and item.num_rings()[0] > 0:
            geometry = shapely.from_wkb(osmium.geom.WKBFactory().create_multipolygon(item))
        if geometry is not None and len(item.tags) > 0:
            objects.append(OsmObject(dict(item.tags), geometry))
    return objects


def build_venue_rows(objects: list[OsmObject]) -> list[Row]:
    rows = {}
    for tags, geometry in objects:
        categories = [
            category
            for (key, value), category in CATEGORIES_BY_TAG.items()
            if tags.get(key) == value
        ]
        if categories and "name" in tags:
            rows[categories[0], tags["name"]] = {
                "name": tags["name"],
                "name_sv": tags.get("name:sv", ""),
                "category": categories[0],
                "municipality_code": HELSINKI_CODE,
                "latitude": f"{geometry.centroid.y:.5f}",
                "longitude": f"{geometry.centroid.x:.5f}",
            }
    return [rows[key] for key in sorted(rows)]


def iterate_addresses(objects: list[OsmObject]) -> Iterator[tuple[str, str, str, OsmObject]]:
    """Yield street, number and letter; a street's own line has an empty number."""
    for item in objects:
        match = re.match(r"(\d+)([a-z]\b)?", item.tags.get("addr:housenumber", ""))
        if match and "addr:street" in item.tags:
            yield item.tags["addr:street"], match[1], match[2] or "", item
        elif item.tags.get("highway") in MAIN_STREET_TYPES | STREET_TYPES and "name" in item.tags:
            yield item.tags["name"], "", "", item


def build_address_rows(objects: list[OsmObject]) -> list[Row]:
    """Build one row per address, in the columns of the official address file."""
    swedish_names = {
        tags["name"]: tags.get("name:sv", "")
        for tags, _ in sorted(objects, key=lambda item: "name:sv" in item.tags)
        if "highway" in tags and "name" in tags
    }
    transformer = Transformer.from_crs("EPSG:4326", "EPSG:3067", always_xy=True)
    rows = {}
    # An object without a name is the building or its entrance, so it overwrites the tenants.
    addresses = sorted(iterate_addresses(objects), key=lambda item: "name" not in item[3].tags)
    for street, number, letter, (tags, geometry) in addresses:
        # This drops the misspelt street names of address tags.
        if street not in swedish_names:
            continue
        easting, northing = transformer.transform(geometry.centroid.x, geometry.centroid.y)
        rows[street, int(number or 0), letter] = {
            "X": f"{easting:.0f}",
            "Y": f"{northing:.0f}",
            "address_name_fin": street,
            "address_name_swe": swedish_names[street],
            "number_part_of_address_number": number,
            "subdivision_letter_of_address_number": letter,
            "municipality_number": HELSINKI_CODE,
            "postal_code": tags.get("addr:postcode", ""),
        }
    return [rows[key] for key in sorted(rows)]
