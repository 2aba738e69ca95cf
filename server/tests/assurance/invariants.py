"""What must hold in the database after any sequence of operations."""

from collections import Counter
from decimal import ROUND_HALF_UP, Decimal
from itertools import combinations
from statistics import mean
from zoneinfo import ZoneInfo


def check_one_open_request_per_rider(snapshot):
    rider_ids = [row.rider_id for row in snapshot.requests.values() if row.status == "open"]
    assert len(rider_ids) == len(set(rider_ids))


def check_one_trip_per_accepted_request(snapshot):
    accepted_ids = [row.id for row in snapshot.requests.values() if row.status == "accepted"]
    assert Counter(trip.request_id for trip in snapshot.trips.values()) == Counter(accepted_ids)


def check_trips_match_accepted_offers(snapshot):
    def get_terms(row):
        return row.request_id, row.driver_id, row.vehicle_id, row.price_cents

    offers = [offer for offer in snapshot.offers.values() if offer.status == "accepted"]
    assert {trip.offer_id: get_terms(trip) for trip in snapshot.trips.values()} == {
        offer.id: get_terms(offer) for offer in offers
    }


def check_sent_offers_have_open_requests(snapshot):
    for offer in snapshot.offers.values():
        assert offer.status != "sent" or snapshot.requests[offer.request_id].status == "open"


def check_no_overlapping_trips(snapshot):
    unfinished_trips = [trip for trip in snapshot.trips.values() if trip.ended_at is None]
    for first, second in combinations(unfinished_trips, 2):
        if first.driver_id == second.driver_id or first.vehicle_id == second.vehicle_id:
            latest_departure = max(first.departure_at, second.departure_at)
            assert latest_departure >= min(first.estimated_drop_at, second.estimated_drop_at)


def check_one_fee_per_completed_trip(snapshot):
    def describe_expected_fee(trip):
        five_percent = (trip.final_price_cents * Decimal("0.05")).quantize(1, ROUND_HALF_UP)
        month = f"{trip.completed_at.astimezone(ZoneInfo('Europe/Helsinki')):%Y-%m}"
        return trip.id, trip.company_id, max(50, five_percent), month

    fees = [
        (fee.trip_id, fee.company_id, fee.amount_cents, fee.month) for fee in snapshot.fees.values()
    ]
    trips = [trip for trip in snapshot.trips.values() if trip.status == "completed"]
    assert Counter(fees) == Counter(map(describe_expected_fee, trips)), "wrong fees"


def check_statements_total_the_invoiced_fees(snapshot):
    invoiced_cents = Counter()
    for fee in snapshot.fees.values():
        if fee.invoiced:
            invoiced_cents[fee.company_id, fee.month] += fee.amount_cents
    assert dict(invoiced_cents) == {
        (row.company_id, row.month): row.fee_total_cents for row in snapshot.statements.values()
    }


def check_ratings_equal_their_mean(snapshot):
    for driver in snapshot.drivers.values():
        stars = [row.stars for row in snapshot.ratings.values() if row.driver_id == driver.user_id]
        expected_average = round(mean(stars), 2) if stars else None
        assert (driver.rating_count, driver.rating_avg) == (len(stars), expected_average)


def check_only_completed_trips_are_rated(snapshot):
    for rating in snapshot.ratings.values():
        assert snapshot.trips[rating.trip_id].status == "completed"


def check_stopped_drivers_have_no_new_work(snapshot):
    assigned_ids = {trip.driver_id for trip in snapshot.trips.values() if trip.status == "assigned"}
    for driver in snapshot.drivers.values():
        if driver.removed_at or snapshot.companies[driver.company_id].status != "approved":
            assert not driver.available
            assert driver.user_id not in assigned_ids


INVARIANTS = (
    check_one_open_request_per_rider,
    check_one_trip_per_accepted_request,
    check_trips_match_accepted_offers,
    check_sent_offers_have_open_requests,
    check_no_overlapping_trips,
    check_one_fee_per_completed_trip,
    check_statements_total_the_invoiced_fees,
    check_ratings_equal_their_mean,
    check_only_completed_trips_are_rated,
    check_stopped_drivers_have_no_new_work,
)
