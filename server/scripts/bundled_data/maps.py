"""The border polygon and the geography of the browser preview's map."""

import json
from collections import defaultdict
from itertools import pairwise
from pathlib import Path
from typing import NamedTuple

import shapely
from shapely.geometry import mapping, shape
from shapely.geometry.base import BaseGeometry

from scripts.bundled_data.gazetteer import Row
from scripts.bundled_data.helsinki import MAIN_STREET_TYPES, STREET_TYPES, OsmObject

FINLAND_CODES = {"FIN", "ALA"}
NEIGHBOUR_CODES = {"SWE", "NOR", "RUS", "EST"}


class LandZone(NamedTuple):
    bounds: shapely.Polygon
    tolerance_degrees: float
    # Smaller islands and lakes are dropped.
    minimum_area_square_degrees: float
    smoothing_pass_count: int


# Finest first.
LAND_ZONES = [
    LandZone(shapely.box(24.2, 59.9, 25.7, 60.5), 0.0001, 2e-6, 3),
    LandZone(shapely.box(19.3, 59.7, 31.7, 66.5), 0.007, 8e-4, 0),
    LandZone(shapely.box(10.0, 57.4, 41.0, 71.5), 0.03, 8e-3, 0),
]
# Simplifying cuts corners, so a zone is processed with this margin and trimmed afterwards.
ZONE_MARGIN_DEGREES = 0.3
# Smaller lakes are mere triangles in the source.
MINIMUM_LAKE_AREA_SQUARE_DEGREES = 8e-4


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
    lake_area = max(minimum_area, MINIMUM_LAKE_AREA_SQUARE_DEGREES)
    return shapely.MultiPolygon(
        [
            shapely.Polygon(
                part.exterior,
                [ring for ring in part.interiors if shapely.Polygon(ring).area >= lake_area],
            )
            for part in shapely.get_parts(geometry)
            if part.area >= minimum_area
        ]
    )


def cut_corners(ring: shapely.LinearRing) -> list[tuple[float, float]]:
    """One pass of Chaikin's algorithm."""
    return [
        (x + (next_x - x) * share, y + (next_y - y) * share)
        for (x, y), (next_x, next_y) in pairwise(ring.coords)
        for share in (0.25, 0.75)
    ]


def smooth_polygons(geometry: BaseGeometry) -> BaseGeometry:
    return shapely.MultiPolygon(
        [
            (cut_corners(part.exterior), [cut_corners(ring) for ring in part.interiors])
            for part in shapely.get_parts(geometry)
        ]
    )


def generalize_land(country: BaseGeometry, zone: LandZone) -> BaseGeometry:
    bounds, tolerance, minimum_area, smoothing_pass_count = zone
    land = shapely.clip_by_rect(country, *bounds.buffer(ZONE_MARGIN_DEGREES).bounds)
    land = drop_small_rings(land, minimum_area)
    # The source's coastline is angular at street level.
    for _ in range(smoothing_pass_count):
        land = smooth_polygons(land.segmentize(0.005))
    # The buffer closes the gaps between countries, and the narrowest rivers.
    land = land.simplify(tolerance / 4).buffer(0).buffer(tolerance / 3, quad_segs=1)
    return drop_small_rings(land, minimum_area).simplify(tolerance).buffer(0).intersection(bounds)


def build_land(path: Path) -> BaseGeometry:
    countries = read_countries(path, FINLAND_CODES | NEIGHBOUR_CODES)
    finer_bounds = [shapely.Polygon(), *(zone.bounds for zone in LAND_ZONES)]
    return shapely.union_all(
        [
            generalize_land(country, zone).difference(excluded_bounds)
            for zone, excluded_bounds in zip(LAND_ZONES, finer_bounds, strict=False)
            for country in countries
        ]
    )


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
