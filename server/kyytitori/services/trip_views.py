"""What each party of a trip may see. A view takes its plain fields from the record by name."""

from datetime import datetime, timedelta
from uuid import UUID

from kyytitori.core.estimates import estimate_duration_min, estimate_road_km
from kyytitori.core.geometry import Point, round_point
from kyytitori.models.trips import (
    CONFIRMATION_WARNING_LEAD_TIME,
    RATING_PERIOD,
    REMINDER_LEAD_TIME,
    TripStatus,
)
from kyytitori.models.users import get_first_name
from kyytitori.repositories.trip_views import TripRecord
from kyytitori.schemas.common import Location, Stop
from kyytitori.schemas.drivers import DriverSummary
from kyytitori.schemas.positions import TaxiPosition
from kyytitori.schemas.trips import DriverTrip, RiderTrip
from kyytitori.schemas.vehicles import CompanyVehicle

NO_SHOW_WAIT = timedelta(minutes=5)
MIN_RETURN_SUGGESTION_KM = 30


def get_no_show_time(arrived_at: datetime, pickup_time: datetime | None) -> datetime:
    """`pickup_time` is None for an immediate trip."""
    return max(arrived_at, pickup_time or arrived_at) + NO_SHOW_WAIT


def build_address_stop(record: TripRecord, end: str) -> Stop:
    """`end` is "pickup" or "drop"."""
    return Stop(label=record[f"{end}_label"], lat=record[f"{end}_lat"], lng=record[f"{end}_lng"])


def build_area_stop(record: TripRecord, end: str) -> Stop:
    lat, lng = record[f"{end}_lat"], record[f"{end}_lng"]
    if lat is not None:
        lat, lng = round_point(Point(lat, lng))
    return Stop(label=record[f"{end}_area"], lat=lat, lng=lng)


def build_vehicle(record: TripRecord) -> CompanyVehicle:
    return CompanyVehicle(
        id=record["vehicle_id"],
        plate=record["plate"],
        model=record["model"],
        seats=record["seats"],
        features=record["features"],
    )


def build_driver_summary(record: TripRecord) -> DriverSummary:
    return DriverSummary(
        id=record["driver_id"],
        first_name=get_first_name(record["driver_name"]),
        company_name=record["company_name"],
        rating_avg=record["rating_avg"],
        rating_count=record["rating_count"],
        on_time_percent=record["on_time_percent"],
        cancelled_percent=record["cancelled_percent"],
    )


def estimate_eta_min(record: TripRecord) -> int:
    """Return the driving time to the pickup, or to the destination once the rider is on board."""
    end = "drop" if record["status"] is TripStatus.ONBOARD else "pickup"
    target = Point(record[f"{end}_lat"], record[f"{end}_lng"])
    if record["status"] is TripStatus.ARRIVED or target.lat is None:
        return 0
    taxi = Point(record["last_lat"], record["last_lng"])
    return estimate_duration_min(estimate_road_km(taxi, target))


def build_taxi_position(record: TripRecord) -> TaxiPosition:
    return TaxiPosition(
        trip_id=record["id"],
        lat=record["last_lat"],
        lng=record["last_lng"],
        eta_min=estimate_eta_min(record),
        recorded_at=record["last_seen_at"],
    )


def build_return_suggestion(record: TripRecord) -> Location | None:
    if (
        record["status"] is not TripStatus.COMPLETED
        or record["distance_km"] < MIN_RETURN_SUGGESTION_KM
        or record["pickup_lat"] is None
    ):
        return None
    return Location.model_validate(build_area_stop(record, "pickup"))


def build_rider_trip(record: TripRecord) -> RiderTrip:
    pickup_time = record["pickup_time"]
    is_rated = record["rating_stars"] is not None
    is_rateable = record["status"] is TripStatus.COMPLETED and not is_rated
    # A rating raises only the rider's version. The driver's would tie the review to this trip.
    version = record["version"] + 1 if is_rated else record["version"]
    return RiderTrip(
        **record | {"version": version},
        audience="rider",
        pickup=build_address_stop(record, "pickup"),
        drop=build_address_stop(record, "drop"),
        vehicle=build_vehicle(record),
        driver=build_driver_summary(record),
        position=build_taxi_position(record) if record["is_position_shared"] else None,
        is_return_ride=record["empty_km_saved"] is not None,
        confirmation_due_at=pickup_time - CONFIRMATION_WARNING_LEAD_TIME if pickup_time else None,
        can_rate_until=record["completed_at"] + RATING_PERIOD if is_rateable else None,
    )


def build_driver_trip(record: TripRecord) -> DriverTrip:
    pickup_time = record["pickup_time"]
    has_ended = record["ended_at"] is not None
    is_waiting = record["status"] is TripStatus.ARRIVED
    build_stop = build_area_stop if has_ended else build_address_stop
    return DriverTrip(
        # Notes can hold a door code or an address.
        **record | {"notes": "" if has_ended else record["notes"]},
        audience="driver",
        pickup=build_stop(record, "pickup"),
        drop=build_stop(record, "drop"),
        vehicle=build_vehicle(record),
        rider_first_name=None if has_ended else get_first_name(record["rider_name"]),
        can_confirm_from=record["active_from"] - REMINDER_LEAD_TIME if pickup_time else None,
        no_show_allowed_at=(
            get_no_show_time(record["arrived_at"], pickup_time) if is_waiting else None
        ),
        return_suggestion=build_return_suggestion(record),
    )


def build_trip_view(record: TripRecord, viewer_id: UUID) -> RiderTrip | DriverTrip:
    is_rider = record["rider_id"] == viewer_id
    return build_rider_trip(record) if is_rider else build_driver_trip(record)
