from collections.abc import Sequence
from datetime import datetime, timedelta
from functools import partial
from uuid import UUID, uuid4

from kyytitori.core.border import is_inside_finland
from kyytitori.core.errors.accounts import DeletionPendingError
from kyytitori.core.errors.common import NotFoundError, RateLimitedError, WrongRoleError
from kyytitori.core.errors.marketplace import (
    OpenRequestExistsError,
    OutsideFinlandError,
    PickupTooLateError,
    PickupTooSoonError,
    SamePickupAndDestinationError,
    TripNotRepeatableError,
)
from kyytitori.core.estimates import estimate_duration_min, estimate_road_km
from kyytitori.core.geometry import Point, calculate_haversine_km, round_point
from kyytitori.models.requests import RequestStatus, TripRequest
from kyytitori.models.trips import Trip, TripStatus
from kyytitori.models.users import Role
from kyytitori.repositories.matching import match_drivers
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.requests import insert_open_request, lock_rider_state
from kyytitori.schemas.requests import CreateRequestBody, RiderRequest
from kyytitori.services.areas import describe_areas
from kyytitori.services.request_views import build_rider_request, create_driver_request_builder
from kyytitori.services.requests import expire_if_overdue
from kyytitori.services.unit_of_work import UnitOfWork

IMMEDIATE_REQUEST_LIFETIME = timedelta(minutes=10)
SCHEDULED_EXPIRY_LEAD_TIME = timedelta(minutes=30)
MIN_PICKUP_LEAD_TIME = timedelta(minutes=40)
MAX_PICKUP_LEAD_TIME = timedelta(hours=168)
MIN_TRIP_DISTANCE_KM = 0.02
MAX_REQUESTS_PER_WINDOW = 30
RATE_LIMIT_WINDOW = timedelta(hours=1)


async def create_request(
    uow: UnitOfWork,
    user: Principal,
    body: CreateRequestBody,
    *,
    repeats_trip_id: UUID | None = None,
    excluded_driver_ids: Sequence[UUID] = (),
) -> RiderRequest:
    await require_eligible_rider(uow, user.user_id)
    request = await build_request(uow, user.user_id, body)
    request.repeats_trip_id = repeats_trip_id
    request.excluded_driver_ids = list(excluded_driver_ids)
    driver_groups = await match_drivers(uow.session, request, now=uow.now)
    request.reached_driver_count = sum(map(len, driver_groups.values()))
    await insert_open_request(uow.session, request)

    events = uow.gateways.events
    uow.call_after_commit(
        partial(events.join_request_room, rider_id=user.user_id, request_id=request.id)
    )
    build_view = create_driver_request_builder(request)
    uow.call_after_commit(
        partial(events.publish_to_groups, "request:new", build_view, user_ids_by_key=driver_groups)
    )
    return build_rider_request(request, now=uow.now)


async def repeat_request(uow: UnitOfWork, user: Principal, trip_id: UUID) -> RiderRequest:
    """Request a driver-cancelled trip again, from everyone except that driver."""
    trip = await uow.session.get(Trip, trip_id)
    if trip is None or trip.rider_id != user.user_id:
        raise NotFoundError
    if trip.status is not TripStatus.CANCELLED_BY_DRIVER:
        raise TripNotRepeatableError
    original = await uow.session.get_one(TripRequest, trip.request_id)
    body = CreateRequestBody.model_validate(original)
    if body.pickup_time is not None and body.pickup_time < uow.now + MIN_PICKUP_LEAD_TIME:
        body.pickup_time = None
    return await create_request(
        uow,
        user,
        body,
        repeats_trip_id=trip.id,
        excluded_driver_ids=[*original.excluded_driver_ids, trip.driver_id],
    )


async def require_eligible_rider(uow: UnitOfWork, rider_id: UUID) -> None:
    rider = await lock_rider_state(uow.session, rider_id, nth=MAX_REQUESTS_PER_WINDOW)
    if rider.role is not Role.RIDER:
        raise WrongRoleError
    if rider.has_deletion_request:
        raise DeletionPendingError
    if (
        rider.open_request_id is not None
        and await expire_if_overdue(uow, rider.open_request_id) is RequestStatus.OPEN
    ):
        raise OpenRequestExistsError
    if rider.nth_latest_request_at is not None:
        retry_after = rider.nth_latest_request_at + RATE_LIMIT_WINDOW - uow.now
        if retry_after > timedelta():
            raise RateLimitedError(retry_after)


async def build_request(uow: UnitOfWork, rider_id: UUID, body: CreateRequestBody) -> TripRequest:
    pickup = Point(body.pickup_lat, body.pickup_lng)
    drop = Point(body.drop_lat, body.drop_lng)
    validate_route(pickup, drop)
    validate_pickup_time(body.pickup_time, uow.now)
    pickup_area, drop_area = await describe_areas(uow.session, [pickup, drop])
    road_km = estimate_road_km(round_point(pickup), round_point(drop))
    return TripRequest(
        id=uuid4(),
        rider_id=rider_id,
        pickup_lat=pickup.lat,
        pickup_lng=pickup.lng,
        pickup_label=body.pickup_label,
        pickup_area=pickup_area.label,
        drop_lat=drop.lat,
        drop_lng=drop.lng,
        drop_label=body.drop_label,
        drop_area=drop_area.label,
        region=pickup_area.region,
        pickup_time=body.pickup_time,
        passengers=body.passengers,
        notes=body.notes or "",
        required_features=body.required_features,
        distance_km=max(1, round(road_km)),
        duration_min=estimate_duration_min(road_km),
        status=RequestStatus.OPEN,
        version=1,
        expires_at=calculate_expiry(body.pickup_time, uow.now),
        created_at=uow.now,
    )


def validate_route(pickup: Point, drop: Point) -> None:
    if not (is_inside_finland(pickup) and is_inside_finland(drop)):
        raise OutsideFinlandError
    if calculate_haversine_km(pickup, drop) < MIN_TRIP_DISTANCE_KM:
        raise SamePickupAndDestinationError


def validate_pickup_time(pickup_time: datetime | None, now: datetime) -> None:
    if pickup_time is None:
        return
    if pickup_time < now + MIN_PICKUP_LEAD_TIME:
        raise PickupTooSoonError
    if pickup_time > now + MAX_PICKUP_LEAD_TIME:
        raise PickupTooLateError


def calculate_expiry(pickup_time: datetime | None, now: datetime) -> datetime:
    if pickup_time is None:
        return now + IMMEDIATE_REQUEST_LIFETIME
    return pickup_time - SCHEDULED_EXPIRY_LEAD_TIME
