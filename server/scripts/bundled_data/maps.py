"""The border polygon and the geography of the browser preview's map."""

import json
from collections import defaultdict
from pathlib import Path

import shapely
from shapely.geometry import mapping, shape
from shapely.geometry.base import BaseGeometry

from scripts.bundled_data.gazetteer import Row
from scripts.bundled_data.helsinki import MAIN_STREET_TYPES, STREET_TYPES, OsmObject

FINLAND_CODES = {"FIN", "ALA"}
NEIGHBOUR_CODES = {"SWE", "NOR", "RUS", "EST"}

# Bounds, tolerance in degrees, and the smallest island or lake in square degrees; finest first.
LAND_ZONES = [
    (shapely.box(24.75, 60.12, 25.15, 60.26), 0.00012, 2e-7),
    (shapely.box(24.2, 59.9, 25.7, 60.5), 0.001, 2e-5),
    (shapely.box(19.3, 59.7, 31.7, 66.5), 0.007, 8e-4),
    (shapely.box(10.0, 57.4, 41.0, 71.5), 0.03, 8e-3),
]


def read_countries(path: Path, codes: set[str]) -> list[BaseGeometry]:
    features = json.loads(path.read_text("utf-8"))["features"]
    return [shape(item["geometry"]) for item in features if item["properties"]["A3"] in codes]


def build_border(path: Path) -> str:
    """Return Finland with Åland and their territorial waters, as well-known text."""
    countries = shapely.union_all([item.buffer(0) for item in read_countries(path, FINLAND_CODES)])
    # Exterior rings only: the seam between the two countries leaves slivers.
    border = shapely.MultiPolygon(
        [shapely.Polygon(part.exterior) for part in shapely.get_parts(countries)]
    )
    return shapely.to_wkt(border.simplify(0.0001), rounding_precision=5)


def drop_small_rings(geometry: BaseGeometry, minimum_area: float) -> BaseGeometry:
    return shapely.MultiPolygon(
        [
            shapely.Polygon(
                part.exterior,
                [ring for ring in part.interiors if shapely.Polygon(ring).area >= minimum_area],
            )
            for part in shapely.get_parts(geometry)
            if part.area >= minimum_area
        ]
    )


def build_land(path: Path) -> BaseGeometry:
    countries = read_countries(path, FINLAND_CODES | NEIGHBOUR_CODES)
    pieces = []
    finer_bounds = shapely.Polygon()
    for bounds, tolerance, minimum_area in LAND_ZONES:
        for country in countries:
            clipped = shapely.clip_by_rect(country, *bounds.bounds)
            simplified = drop_small_rings(clipped, minimum_area).simplify(tolerance / 4).buffer(0)
            # The buffer closes the gaps between countries and zones, and the narrowest rivers.
            pieces.append(
                drop_small_rings(simplified.buffer(tolerance / 3, quad_segs=1), minimum_area)
                .simplify(tolerance)
                .buffer(0)
                .difference(finer_bounds)
            )
        finer_bounds = bounds
    return shapely.union_all(pieces)


def classify_osm_object(item: OsmObject) -> str | None:
    tags, geometry = item
    if isinstance(geometry, shapely.MultiPolygon):
        if "building" in tags and tags.get("location") != "underground":
            return "building"
        if tags.get("natural") == "water":
            return "water"
        if tags.get("leisure") in {"park", "garden"} or tags.get("landuse") == "grass":
            return "park"
    elif isinstance(geometry, shapely.LineString) and not {"tunnel", "area"} & tags.keys():
        if tags.get("highway") in MAIN_STREET_TYPES:
            return "mainStreet"
        if tags.get("highway") in STREET_TYPES:
            return "street"
        if tags.get("railway") == "rail":
            return "rail"
    return None


def build_feature(geometry: BaseGeometry, **properties: object) -> dict[str, object]:
    rounded = shapely.transform(geometry, lambda coordinates: coordinates.round(5))
    return {"type": "Feature", "properties": properties, "geometry": mapping(rounded)}


def build_preview_map(
    land_path: Path, osm_objects: list[OsmObject], towns: list[Row]
) -> dict[str, object]:
    geometries_by_kind = defaultdict(list)
    for item in osm_objects:
        if kind := classify_osm_object(item):
            geometries_by_kind[kind].append(item.geometry.simplify(0.00001))
    features = [
        build_feature(part, kind="land") for part in shapely.get_parts(build_land(land_path))
    ]
    features += [
        build_feature(geometry, kind=kind)
        for kind, geometries in sorted(geometries_by_kind.items())
        for geometry in geometries
    ]
    features += [
        build_feature(
            shapely.Point(float(town["longitude"]), float(town["latitude"])),
            kind="town",
            name=town["name"],
            population=int(town["population"] or 0),
        )
        for town in towns
        if town["category"] == "municipality"
    ]
    return {"type": "FeatureCollection", "features": features}
