"""Past trips, which give the demo drivers ratings, punctuality, earnings and fees."""

from dataclasses import dataclass
from datetime import datetime, timedelta
from random import Random
from uuid import UUID, uuid4

from kyytitori.core.clock import format_month
from kyytitori.core.estimates import estimate_duration_min, estimate_road_km
from kyytitori.core.geometry import Point
from kyytitori.core.money import calculate_fee_cents
from kyytitori.models.drivers import Driver
from kyytitori.models.fees import FeeEntry
from kyytitori.models.offers import Offer, OfferStatus
from kyytitori.models.ratings import Rating
from kyytitori.models.requests import RequestStatus, TripRequest
from kyytitori.models.trips import Trip, TripStatus
from kyytitori.services.areas import Area

BASE_FARE_CENTS = 900
STOPS = {
    "Mannerheimintie 1, Helsinki": Point(60.16862, 24.94213),
    "Helsinki Airport, Vantaa": Point(60.3172, 24.9633),
    "Pasila, Helsinki": Point(60.1986, 24.9335),
    "Tapiola, Espoo": Point(60.1760, 24.8050),
    "Tikkurila, Vantaa": Point(60.2925, 25.0440),
    "Kallio, Helsinki": Point(60.1840, 24.9500),
    "Tampere": Point(61.49827, 23.77149),
}
CENTRE, AIRPORT, PASILA, TAPIOLA, TIKKURILA, KALLIO, TAMPERE = STOPS
ROUTE_WEIGHTS = {
    (CENTRE, AIRPORT): 5,
    (AIRPORT, KALLIO): 3,
    (TIKKURILA, PASILA): 3,
    (KALLIO, CENTRE): 3,
    (TAPIOLA, CENTRE): 3,
    (CENTRE, TAMPERE): 1,
}
COMMENTS = [
    "On time at five in the morning, and helped with the skis.",
    "Clean car and a calm drive.",
    "Siisti auto ja mukava kuljettaja.",
    "Hinta oli juuri se, mitä luvattiin.",
    "Trevlig förare och smidig resa.",
    "Waited for us when the train was late.",
    None,
    None,
]


@dataclass(frozen=True)
class PastTrip:
    request: TripRequest
    offer: Offer
    trip: Trip
    fee: FeeEntry
    rating: Rating


def calculate_fare_cents(distance_km: float, per_km_cents: int) -> int:
    """Return a fare in whole euros."""
    return round((BASE_FARE_CENTS + distance_km * per_km_cents) / 100) * 100


def build_past_request(
    random: Random, areas: dict[str, Area], *, rider_id: UUID, completed_at: datetime
) -> TripRequest:
    [(pickup, drop)] = random.choices(list(ROUTE_WEIGHTS), list(ROUTE_WEIGHTS.values()))
    distance_km = estimate_road_km(STOPS[pickup], STOPS[drop])
    duration_min = estimate_duration_min(distance_km)
    created_at = completed_at - timedelta(minutes=duration_min + 12)
    return TripRequest(
        id=uuid4(),
        rider_id=rider_id,
        pickup_lat=STOPS[pickup].lat,
        pickup_lng=STOPS[pickup].lng,
        pickup_label=pickup,
        pickup_area=areas[pickup].label,
        drop_lat=STOPS[drop].lat,
        drop_lng=STOPS[drop].lng,
        drop_label=drop,
        drop_area=areas[drop].label,
        region=areas[pickup].region,
        passengers=random.randint(1, 4),
        distance_km=round(distance_km),
        duration_min=duration_min,
        status=RequestStatus.ACCEPTED,
        expires_at=created_at + timedelta(minutes=10),
        created_at=created_at,
    )


def build_past_trip(
    random: Random, request: TripRequest, driver: Driver, *, per_km_cents: int
) -> PastTrip:
    price_cents = calculate_fare_cents(request.distance_km, per_km_cents + random.randint(-15, 25))
    accepted_at = request.created_at + timedelta(minutes=2)
    pickup_at = accepted_at + timedelta(minutes=8)
    completed_at = pickup_at + timedelta(minutes=request.duration_min)
    shared_columns = {
        "request_id": request.id,
        "driver_id": driver.user_id,
        "company_id": driver.company_id,
        "vehicle_id": driver.vehicle_id,
        "price_cents": price_cents,
    }
    offer = Offer(
        id=uuid4(),
        **shared_columns,
        eta_min=8,
        status=OfferStatus.ACCEPTED,
        empty_km_saved=request.distance_km if random.random() < 0.15 else None,
        created_at=request.created_at + timedelta(seconds=random.randint(15, 90)),
    )
    trip = Trip(
        id=uuid4(),
        **shared_columns,
        offer_id=offer.id,
        rider_id=request.rider_id,
        status=TripStatus.COMPLETED,
        final_price_cents=price_cents - random.choice([0, 0, 50, 200]),
        created_at=accepted_at,
        departure_at=accepted_at,
        active_from=accepted_at,
        promised_pickup_at=pickup_at,
        arrived_at=pickup_at,
        arrived_on_time=random.random() < 0.95,
        onboard_at=pickup_at,
        estimated_drop_at=completed_at,
        completed_at=completed_at,
        ended_at=completed_at,
    )
    fee = FeeEntry(
        trip_id=trip.id,
        company_id=driver.company_id,
        amount_cents=calculate_fee_cents(trip.final_price_cents or 0),
        month=format_month(completed_at),
    )
    [stars] = random.choices([5, 4, 3], [84, 13, 3])
    rating = Rating(
        trip_id=trip.id,
        driver_id=driver.user_id,
        stars=stars,
        comment=random.choice(COMMENTS) if stars > 3 else None,
        created_at=completed_at,
    )
    return PastTrip(request, offer, trip, fee, rating)
