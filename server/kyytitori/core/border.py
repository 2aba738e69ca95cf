from collections.abc import Sequence

import shapely

from kyytitori.core.bundled_data import DATA_DIRECTORY
from kyytitori.core.geometry import Point

# A prepared geometry is not thread-safe: call these functions on the event loop only.
BORDER = shapely.from_wkt((DATA_DIRECTORY / "border.wkt").read_text("utf-8"))
shapely.prepare(BORDER)


def is_inside_finland(point: Point) -> bool:
    """Finland includes Åland and the territorial waters."""
    return bool(shapely.contains_xy(BORDER, point.lng, point.lat))


def are_inside_finland(lats: Sequence[float], lngs: Sequence[float]) -> list[bool]:
    """The vectorized form of `is_inside_finland`, for imports."""
    results: list[bool] = shapely.contains_xy(BORDER, lngs, lats).tolist()
    return results
