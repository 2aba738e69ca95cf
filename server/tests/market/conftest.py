import pytest

from tests.support.rides import create_offer, create_request


@pytest.fixture
async def other_rider(factory):
    return await factory.create_rider(name="Liisa Korhonen")


@pytest.fixture
async def other_driver(factory):
    return await factory.create_driver(name="Sami Niemi")


@pytest.fixture
async def colleague(factory, driver):
    """A driver who shares `driver`'s company and vehicle."""
    return await factory.create_driver(company_id=driver.company_id, vehicle_id=driver.vehicle_id)


@pytest.fixture
async def open_request(rider, driver):
    """An immediate request that has reached `driver`."""
    return await create_request(rider)


@pytest.fixture
async def offer(driver, open_request):
    return await create_offer(driver, open_request)
