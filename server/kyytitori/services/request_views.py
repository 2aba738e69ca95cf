from collections.abc import Callable
from datetime import datetime
from typing import Any
from uuid import UUID

from kyytitori.core.errors.common import NotFoundError
from kyytitori.core.geometry import Point, build_optional_point, round_point
from kyytitori.models.requests import TripRequest
from kyytitori.repositories.matching import Match
from kyytitori.schemas.common import Stop
from kyytitori.schemas.requests import DriverRequest, Itinerary, ReturnRide, RiderRequest

SHARED_FIELD_NAMES = (*Itinerary.model_fields, "id", "expires_at", "created_at")


def get_shared_fields(request: TripRequest) -> dict[str, Any]:
    return {name: getattr(request, name) for name in SHARED_FIELD_NAMES}


def get_end_points(request: TripRequest) -> tuple[Point, Point]:
    """Return the pickup and the destination, which only the rider's data deletion removes."""
    pickup = build_optional_point(request.pickup_lat, request.pickup_lng)
    drop = build_optional_point(request.drop_lat, request.drop_lng)
    if pickup is None or drop is None:
        raise NotFoundError
    return pickup, drop


def build_rider_request(
    request: TripRequest, *, now: datetime, trip_id: UUID | None = None
) -> RiderRequest:
    pickup, drop = get_end_points(request)
    status = request.get_status_at(now)
    return RiderRequest(
        **get_shared_fields(request),
        status=status,
        # An overdue request shows the version that the expiry job will give it.
        version=request.version if status is request.status else request.version + 1,
        pickup_lat=pickup.lat,
        pickup_lng=pickup.lng,
        pickup_label=request.pickup_label,
        drop_lat=drop.lat,
        drop_lng=drop.lng,
        drop_label=request.drop_label,
        reached_driver_count=request.reached_driver_count,
        trip_id=trip_id,
    )


def build_driver_request(request: TripRequest, match: Match) -> DriverRequest:
    pickup, drop = map(round_point, get_end_points(request))
    return DriverRequest(
        **get_shared_fields(request),
        **build_match_fields(match, request.distance_km),
        version=request.version,
        pickup=Stop(label=request.pickup_area, lat=pickup.lat, lng=pickup.lng),
        drop=Stop(label=request.drop_area, lat=drop.lat, lng=drop.lng),
    )


def create_driver_request_builder(request: TripRequest) -> Callable[[Match], DriverRequest]:
    """Return a function for many views of `request`. Copying is faster than building each."""
    template = build_driver_request(request, Match(0, None, None))
    return lambda match: template.model_copy(update=build_match_fields(match, template.distance_km))


def build_match_fields(match: Match, distance_km: int) -> dict[str, Any]:
    return_ride = None
    if match.empty_km_saved is not None:
        # Each paid kilometre either replaces an empty one or lengthens the way back.
        detour_km = max(0, distance_km - match.empty_km_saved)
        return_ride = ReturnRide(detour_km=detour_km, empty_km_saved=match.empty_km_saved)
    return {
        "distance_to_pickup_km": match.distance_to_pickup_km,
        "return_ride": return_ride,
        "previous_price_cents": match.previous_price_cents,
    }
