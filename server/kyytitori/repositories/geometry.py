"""SQL expressions for distances on the sphere."""

from typing import Any, NamedTuple

from sqlalchemy import ColumnElement, Double, SQLColumnExpression, and_, func, literal_column

from kyytitori.core.geometry import EARTH_RADIUS_KM, ROUNDING_STEPS_PER_DEGREE

# Lower bounds that hold up to Finland's northernmost point.
MIN_KM_PER_LAT_DEGREE = 111
MIN_KM_PER_LNG_DEGREE = 37
# A great circle within Finland runs less than this far north of both of its ends.
MAX_GREAT_CIRCLE_BULGE_KM = 15


class SqlPoint(NamedTuple):
    lat: SQLColumnExpression[Any]
    lng: SQLColumnExpression[Any]


def inline_number(value: float) -> ColumnElement[Any]:
    """Write a constant into the SQL text, which spares hot statements a hundred parameters."""
    return literal_column(repr(value), Double)


def build_rounded_point(point: SqlPoint) -> SqlPoint:
    steps = inline_number(ROUNDING_STEPS_PER_DEGREE)
    return SqlPoint(*(func.round(value * steps, type_=Double) / steps for value in point))


def build_haversine_km(start: SqlPoint, end: SqlPoint) -> ColumnElement[Any]:
    lat_term = build_haversine(end.lat - start.lat)
    lng_term = (
        build_cosine(start.lat) * build_cosine(end.lat) * build_haversine(end.lng - start.lng)
    )
    half_angle = func.asin(func.least(inline_number(1), func.sqrt(lat_term + lng_term)))
    return inline_number(2 * EARTH_RADIUS_KM) * half_angle


def build_within_radius_condition(
    point: SqlPoint, center: SqlPoint, radius_km: SQLColumnExpression[Any]
) -> ColumnElement[bool]:
    # The bounding box rejects most rows before any trigonometry.
    return and_(
        func.abs(point.lat - center.lat) * inline_number(MIN_KM_PER_LAT_DEGREE) <= radius_km,
        func.abs(point.lng - center.lng) * inline_number(MIN_KM_PER_LNG_DEGREE) <= radius_km,
        build_haversine_km(center, point) <= radius_km,
    )


def build_near_segment_condition(
    point: SqlPoint, start: SqlPoint, end: SqlPoint, *, max_distance_km: float
) -> ColumnElement[bool]:
    lat_margin = (max_distance_km + MAX_GREAT_CIRCLE_BULGE_KM) / MIN_KM_PER_LAT_DEGREE
    lng_margin = max_distance_km / MIN_KM_PER_LNG_DEGREE
    segment = func.lseg(build_projection(start, center=point), build_projection(end, center=point))
    distance_in_earth_radii = literal_column("point(0, 0)").op("<->", return_type=Double)(segment)
    return and_(
        build_between_condition(point.lat, start.lat, end.lat, margin=lat_margin),
        build_between_condition(point.lng, start.lng, end.lng, margin=lng_margin),
        distance_in_earth_radii <= inline_number(max_distance_km / EARTH_RADIUS_KM),
    )


def build_between_condition(
    value: SQLColumnExpression[Any], *bounds: SQLColumnExpression[Any], margin: float
) -> ColumnElement[bool]:
    return value.between(
        func.least(*bounds) - inline_number(margin), func.greatest(*bounds) + inline_number(margin)
    )


def build_projection(point: SqlPoint, *, center: SqlPoint) -> ColumnElement[Any]:
    """Project `point` orthographically: a great circle near `center` becomes a straight line."""
    lng_difference = point.lng - center.lng
    return func.point(
        build_cosine(point.lat) * build_sine(lng_difference),
        build_cosine(center.lat) * build_sine(point.lat)
        - build_sine(center.lat) * build_cosine(point.lat) * build_cosine(lng_difference),
    )


def build_haversine(degrees: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return (inline_number(1) - build_cosine(degrees)) * inline_number(0.5)


def build_sine(degrees: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return func.sin(func.radians(degrees), type_=Double)


def build_cosine(degrees: SQLColumnExpression[Any]) -> ColumnElement[Any]:
    return func.cos(func.radians(degrees), type_=Double)
