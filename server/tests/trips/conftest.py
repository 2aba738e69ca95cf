import pytest

from tests.support.rides import create_trip
from tests.trips.steps import create_booking


@pytest.fixture
async def trip(rider, driver):
    return await create_trip(rider, driver)


@pytest.fixture
async def arrived_trip(rider, driver):
    return await create_trip(rider, driver, status="arrived")


@pytest.fixture
async def onboard_trip(rider, driver):
    return await create_trip(rider, driver, status="onboard")


@pytest.fixture
async def completed_trip(rider, driver):
    return await create_trip(rider, driver, status="completed")


@pytest.fixture
async def booking(rider, driver, clock):
    """A trip whose pickup is in five hours."""
    return await create_booking(rider, driver, clock)
