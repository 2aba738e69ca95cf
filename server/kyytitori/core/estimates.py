"""Road distance and driving time, estimated without a directions provider."""

from math import ceil

from kyytitori.core.geometry import Point, calculate_haversine_km

ROAD_FACTOR = 1.25
URBAN_DISTANCE_KM = 8
URBAN_SPEED_KMH = 30
HIGHWAY_SPEED_KMH = 85


def estimate_road_km(start: Point, end: Point) -> float:
    return calculate_haversine_km(start, end) * ROAD_FACTOR


def estimate_duration_min(road_km: float) -> int:
    """Apply the urban speed to the first URBAN_DISTANCE_KM and the highway speed to the rest."""
    urban_km = min(road_km, URBAN_DISTANCE_KM)
    hours = urban_km / URBAN_SPEED_KMH + (road_km - urban_km) / HIGHWAY_SPEED_KMH
    return max(1, ceil(hours * 60))
