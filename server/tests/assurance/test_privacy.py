import logging
import re
from contextlib import contextmanager
from logging.handlers import BufferingHandler

import pytest
from structlog.testing import capture_logs

from dev.databases import delete_user_data
from kyytitori.core.logging import VERBOSE_LOGGER_NAMES
from tests.assurance.recorded_ride import (
    DRIVER_NAME,
    DROP,
    HOME,
    LOSING_PRICE_CENTS,
    PICKUP,
    RETURN_POINT,
    RIDER,
    TAXI_POSITION,
    WINNING_PRICE_CENTS,
    RecordedRide,
)
from tests.support.factory import DRIVER_PHONE
from tests.support.servers import run_server
from tests.support.stand_ins import ManualClock, RecordingMailGateway

RIDER_FIRST_NAME, RIDER_SURNAME = RIDER["name"].split()
DRIVER_FIRST_NAME, DRIVER_SURNAME = DRIVER_NAME.split()
ADDRESSES = {"Mannerheimintie 1", "Hämeenkatu 1", *PICKUP, *DROP}
RIDER_DETAILS = {RIDER_SURNAME, RIDER["phone"], RIDER["email"], HOME["label"], HOME["lat"]}
RIDER_VALUES = {RIDER_FIRST_NAME, *RIDER_DETAILS, *ADDRESSES}
DRIVER_LOCATIONS = {*TAXI_POSITION, *RETURN_POINT.values()}
PLATE_PREFIX = "KTX-"
OUTSIDERS = ["other_rider", "other_admin", "new_user", "losing_driver", "colleague"]


def find_values(text, values):
    """A price matches only as a whole JSON value, because its digits can occur in an ID."""
    return {
        value
        for value in values
        if (re.search(rf": ?{value}\b", text) if isinstance(value, int) else str(value) in text)
    }


@contextmanager
def capture_server_logs():
    """Yield the access log's entries, and the standard library's records as at LOG_LEVEL=DEBUG."""
    root_logger, handler = logging.getLogger(), BufferingHandler(capacity=1_000_000)
    previous_level = root_logger.level
    for name in VERBOSE_LOGGER_NAMES:
        logging.getLogger(name).setLevel(logging.WARNING)
    root_logger.setLevel(logging.DEBUG)
    root_logger.addHandler(handler)
    try:
        with capture_logs() as entries:
            yield entries, handler.buffer
    finally:
        root_logger.removeHandler(handler)
        root_logger.setLevel(previous_level)


@pytest.fixture(scope="module")
async def ride(module_settings, migrated_database):
    await delete_user_data(migrated_database)
    async with run_server(
        module_settings, clock=ManualClock(), mail=RecordingMailGateway()
    ) as server:
        ride = RecordedRide(server)
        with capture_server_logs() as (entries, records):
            await ride.play()
    messages = [record.getMessage() for record in records if record.name != "httpx"]
    ride.log_text = str(entries + messages)
    return ride


def test_recording_holds_the_riders_own_values(ride):
    assert find_values(ride.get_text("rider"), RIDER_VALUES) == RIDER_VALUES


def test_recording_holds_the_drivers_own_values(ride):
    values = {
        DRIVER_SURNAME,
        PLATE_PREFIX,
        WINNING_PRICE_CENTS,
        ride.driver.email,
        *DRIVER_LOCATIONS,
    }

    assert find_values(ride.get_text("driver"), values) == values


@pytest.mark.parametrize("name", [*OUTSIDERS, "admin"])
def test_third_party_receives_nothing_of_the_rider(ride, name):
    assert find_values(ride.get_text(name), {*RIDER_VALUES, ride.rider.id}) == set()


@pytest.mark.parametrize("name", OUTSIDERS)
def test_outsider_receives_nothing_of_the_driver_or_the_trip(ride, name):
    values = {DRIVER_FIRST_NAME, DRIVER_SURNAME, ride.driver.id, ride.driver.email}
    values |= {*DRIVER_LOCATIONS, WINNING_PRICE_CENTS, ride.values["trip_id"]}

    assert find_values(ride.get_text(name), values) == set()


def test_admin_receives_no_location_of_the_driver(ride):
    assert find_values(ride.get_text("admin"), DRIVER_LOCATIONS) == set()


@pytest.mark.parametrize("name", ["driver", "colleague", "admin"])
def test_competitor_never_receives_the_losing_price(ride, name):
    assert find_values(ride.get_text(name), {LOSING_PRICE_CENTS}) == set()


@pytest.mark.parametrize("phase", ["bidding", "ended"])
def test_driver_receives_nothing_of_the_rider_outside_the_trip(ride, phase):
    assert find_values(ride.get_text("driver", phase), {*RIDER_VALUES, ride.rider.id}) == set()


def test_driver_receives_only_the_first_name_and_addresses_during_the_trip(ride):
    values = find_values(ride.get_text("driver", "driving"), {*RIDER_VALUES, ride.rider.id})

    assert values == {RIDER_FIRST_NAME, *ADDRESSES}


def test_rider_never_receives_the_drivers_private_details(ride):
    values = {DRIVER_SURNAME, DRIVER_PHONE, ride.driver.email, *RETURN_POINT.values()}

    assert find_values(ride.get_text("rider"), values) == set()


def test_rider_receives_no_plate_before_acceptance(ride):
    assert find_values(ride.get_text("rider", "bidding"), {PLATE_PREFIX}) == set()


@pytest.mark.parametrize("phase", ["bidding", "ended"])
def test_rider_receives_no_position_outside_the_trip(ride, phase):
    assert find_values(ride.get_text("rider", phase), TAXI_POSITION) == set()


def test_logs_hold_no_personal_value(ride):
    values = {*RIDER_VALUES, *DRIVER_LOCATIONS, DRIVER_FIRST_NAME, DRIVER_SURNAME, DRIVER_PHONE}
    values |= {ride.driver.email, ride.rider.token, ride.driver.token}

    assert "/trips/{trip_id}/status" in ride.log_text
    assert find_values(ride.log_text, values) == set()
