"""The categories of place files, with their weight in search ranking."""

import re
from math import log10
from typing import Literal, NamedTuple

PlaceCategory = Literal[
    "address",
    "street",
    "locality",
    "airport",
    "station",
    "port",
    "stop",
    "hospital",
    "hotel",
    "shop",
    "restaurant",
    "other",
]


class CategoryTraits(NamedTuple):
    api_category: PlaceCategory
    importance: float
    # Two places of one name are the same place within this distance.
    duplicate_radius_km: float = 0.2


CATEGORIES = {
    "airport": CategoryTraits("airport", 42, 4),
    "municipality": CategoryTraits("locality", 34, 10),
    "district": CategoryTraits("locality", 32, 4),
    "railway_station": CategoryTraits("station", 28, 1),
    "port": CategoryTraits("port", 26, 1),
    "metro_station": CategoryTraits("station", 24, 1),
    "bus_station": CategoryTraits("station", 24, 1),
    "hospital": CategoryTraits("hospital", 22, 1),
    "locality": CategoryTraits("locality", 18, 4),
    "hotel": CategoryTraits("hotel", 18),
    "street": CategoryTraits("street", 15),
    "station": CategoryTraits("station", 14, 1),
    "health_centre": CategoryTraits("hospital", 14),
    "theatre": CategoryTraits("other", 13),
    "cinema": CategoryTraits("other", 13),
    "arts_centre": CategoryTraits("other", 13),
    "museum": CategoryTraits("other", 12),
    "shop": CategoryTraits("shop", 12),
    "other": CategoryTraits("other", 12),
    "library": CategoryTraits("other", 10),
    "school": CategoryTraits("other", 10),
    "grocery_store": CategoryTraits("shop", 10),
    "pharmacy": CategoryTraits("shop", 10),
    "restaurant": CategoryTraits("restaurant", 10),
    "cafe": CategoryTraits("restaurant", 8),
    "bar": CategoryTraits("restaurant", 8),
    "airfield": CategoryTraits("airport", 8, 4),
    "transit_station": CategoryTraits("station", 6, 1),
    "ferry_stop": CategoryTraits("port", 6, 1),
    "tram_stop": CategoryTraits("stop", 5, 1),
    "bus_stop": CategoryTraits("stop", -5, 2),
    "stop": CategoryTraits("stop", -5, 2),
}

LOCALITY_CATEGORIES = ("municipality", "district", "locality")
STOP_CATEGORIES = ("transit_station", "tram_stop", "bus_stop", "stop")

# A point within this distance of a transport hub is described by the hub's name.
HUB_RADII_KM = {"airport": 1.0, "railway_station": 0.1, "metro_station": 0.1, "bus_station": 0.1}

# Public data lists these destinations only as transit stops.
CATEGORIES_BY_STOP_NAME = {
    "hospital": re.compile(r"(sairaala|sjukhus(et)?)$", re.IGNORECASE),
    "bus_station": re.compile(r"(linja-autoasema|matkakeskus|busstation)$", re.IGNORECASE),
    "port": re.compile(
        r"(satama|laiva|lautta|länsi|olympia|hansa|katajanokan )terminaali( \d)?$", re.IGNORECASE
    ),
}

# The initial of a compass direction in Finnish or Swedish, which tells a road's sides apart.
STOP_DIRECTION_PATTERN = re.compile(r",? [PEILNSVÖ]$")


def compute_importance(category: str, size: int) -> float:
    """Add 3 points per tenfold population or address count to the category's importance."""
    return CATEGORIES[category].importance + 3 * log10(max(size, 1))


def refine_stop(name: str, category: str) -> tuple[str, str]:
    """Return a stop's name without its direction, and the category that the name implies."""
    name = STOP_DIRECTION_PATTERN.sub("", name)
    implied = (key for key, pattern in CATEGORIES_BY_STOP_NAME.items() if pattern.search(name))
    return name, next(implied, category)
