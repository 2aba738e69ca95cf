import asyncio

from kyytitori.models.fees import FeeEntry
from kyytitori.models.offers import Offer
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip
from tests.support.rides import create_trip
from tests.support.rows import count_rows, list_rows
from tests.support.servers import wait_until

RIDER_COUNT = 4
RIDES_PER_RIDER = 3
WRITES_BEFORE_FAULT = 20


async def complete_rides(rider, driver):
    return [await create_trip(rider, driver, status="completed") for _ in range(RIDES_PER_RIDER)]


async def complete_rides_during_fault(factory, cause_fault):
    """Return the trips of concurrent riders, awaiting `cause_fault` while they are under way."""
    pairs = [
        (await factory.create_rider(), await factory.create_driver()) for _ in range(RIDER_COUNT)
    ]
    async with asyncio.TaskGroup() as group:
        tasks = [group.create_task(complete_rides(rider, driver)) for rider, driver in pairs]
        await wait_until(lambda: factory.transport.acknowledged_count >= WRITES_BEFORE_FAULT)
        await cause_fault()
    return [trip for task in tasks for trip in task.result()]


async def assert_stored_once(runtime, trips):
    """Assert that the database holds exactly the completed `trips`, with one of each record."""
    stored_statuses = {str(row.id): row.status for row in await list_rows(runtime, Trip)}
    assert stored_statuses == {trip["id"]: "completed" for trip in trips}
    for model in (TripRequest, Offer, FeeEntry):
        assert await count_rows(runtime, model) == len(trips)
