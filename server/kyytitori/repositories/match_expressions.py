"""The matching rules, as SQL expressions on Driver and a `request` table or subquery."""

from typing import Any

from sqlalchemy import (
    ColumnElement,
    FromClause,
    Integer,
    Label,
    all_,
    and_,
    bindparam,
    case,
    exists,
    func,
    literal_column,
    or_,
    select,
)

from kyytitori.core.estimates import ROAD_FACTOR
from kyytitori.models.blocks import DriverBlock
from kyytitori.models.drivers import Driver
from kyytitori.models.offers import Offer, OfferStatus
from kyytitori.models.trips import Trip
from kyytitori.models.vehicles import Vehicle
from kyytitori.repositories.geometry import (
    SqlPoint,
    build_haversine_km,
    build_near_segment_condition,
    build_rounded_point,
    build_within_radius_condition,
    inline_number,
)

MAX_RETURN_LINE_DISTANCE_KM = 10

POSITION = SqlPoint(Driver.last_lat, Driver.last_lng)
RETURN_POINT = SqlPoint(Driver.return_to_lat, Driver.return_to_lng)


def build_suitable_vehicle_condition(request: FromClause) -> ColumnElement[bool]:
    return and_(
        Vehicle.removed_at.is_(None),
        Vehicle.seats >= request.c.passengers,
        Vehicle.features.contains(request.c.required_features),
    )


def build_suitable_fleet_condition(request: FromClause) -> ColumnElement[bool]:
    # Most requests fit the driver's selected vehicle, which spares one lookup per driver.
    fits_selected_vehicle = and_(
        Driver.vehicle_seats >= request.c.passengers,
        func.cardinality(request.c.required_features) == 0,
    )
    suitable_vehicles = (
        select(Vehicle.id)
        .where(Vehicle.company_id == Driver.company_id, build_suitable_vehicle_condition(request))
        # OFFSET keeps the planner from hashing the vehicles of every company in the country.
        .offset(literal_column("0"))
    )
    return or_(fits_selected_vehicle, suitable_vehicles.exists())


def build_match_condition(request: FromClause) -> ColumnElement[bool]:
    """Return whether Driver may see `request`. The statement needs a `seen_since` parameter.

    The company's status needs no check, because suspension and removal end availability.
    """
    pickup = SqlPoint(request.c.pickup_lat, request.c.pickup_lng)
    is_on_return_line = build_near_segment_condition(
        pickup, POSITION, RETURN_POINT, max_distance_km=MAX_RETURN_LINE_DISTANCE_KM
    )
    return and_(
        Driver.available,
        Driver.last_seen_at >= bindparam("seen_since"),
        or_(
            build_within_radius_condition(pickup, POSITION, Driver.radius_km),
            and_(Driver.return_to_lat.is_not(None), is_on_return_line),
        ),
        Driver.user_id != all_(request.c.excluded_driver_ids),
        ~exists().where(
            DriverBlock.rider_id == request.c.rider_id, DriverBlock.driver_id == Driver.user_id
        ),
        build_suitable_fleet_condition(request),
    )


def build_match_columns(request: FromClause) -> list[Label[Any]]:
    """Return the fields of Match. They use the rounded points, so they reveal no address."""
    pickup = build_rounded_point(SqlPoint(request.c.pickup_lat, request.c.pickup_lng))
    drop = build_rounded_point(SqlPoint(request.c.drop_lat, request.c.drop_lng))
    approach_km = build_haversine_km(POSITION, pickup)
    empty_km_without_ride = build_haversine_km(POSITION, RETURN_POINT)
    empty_km_with_ride = approach_km + build_haversine_km(drop, RETURN_POINT)
    saved_km = func.round((empty_km_without_ride - empty_km_with_ride) * inline_number(ROAD_FACTOR))
    positive_saved_km = func.nullif(func.greatest(saved_km, 0), 0).cast(Integer)
    previous_price_cents = (
        select(Offer.price_cents)
        .join(Trip, Trip.request_id == Offer.request_id)
        .where(
            Trip.id == request.c.repeats_trip_id,
            Offer.driver_id == Driver.user_id,
            Offer.status == OfferStatus.REJECTED,
        )
        .scalar_subquery()
    )
    return [
        func.round(approach_km).cast(Integer).label("distance_to_pickup_km"),
        case((Driver.return_to_lat.is_not(None), positive_saved_km)).label("empty_km_saved"),
        case((request.c.repeats_trip_id.is_not(None), previous_price_cents)).label(
            "previous_price_cents"
        ),
    ]
