from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088


class Point(NamedTuple):
    lat: float
    lng: float


def calculate_haversine_km(start: Point, end: Point) -> float:
    haversine = (
        sin(radians(end.lat - start.lat) / 2) ** 2
        + cos(radians(start.lat))
        * cos(radians(end.lat))
        * sin(radians(end.lng - start.lng) / 2) ** 2
    )
    return 2 * EARTH_RADIUS_KM * asin(min(1.0, sqrt(haversine)))


def round_point(point: Point) -> Point:
    """Round to 0.01 degrees, the precision that a driver sees outside an accepted trip."""
    return Point(round(point.lat, 2), round(point.lng, 2))
