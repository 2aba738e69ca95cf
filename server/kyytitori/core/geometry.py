from math import asin, cos, radians, sin, sqrt
from typing import NamedTuple

EARTH_RADIUS_KM = 6371.0088
ROUNDING_STEPS_PER_DEGREE = 100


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
    # Scaling gives the same result as the SQL version; round(value, 2) differs on ties.
    return Point(
        *(round(value * ROUNDING_STEPS_PER_DEGREE) / ROUNDING_STEPS_PER_DEGREE for value in point)
    )


def build_optional_point(lat: float | None, lng: float | None) -> Point | None:
    return None if lat is None or lng is None else Point(lat, lng)
