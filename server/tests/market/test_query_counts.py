import pytest
from sqlalchemy import Engine, event

from tests.market.helpers import move_north
from tests.support.factory import HELSINKI
from tests.support.responses import get_json
from tests.support.rides import create_offer, create_request, post_request


async def count_statements(call):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(Engine, "before_cursor_execute", record_statement)
    try:
        get_json(await call)
    finally:
        event.remove(Engine, "before_cursor_execute", record_statement)
    return len(statements)


@pytest.mark.parametrize("driver_count", [1, 6])
async def test_request_creation_runs_five_statements(factory, rider, driver_count):
    for distance_km in range(driver_count):
        await factory.create_driver(position=move_north(HELSINKI, distance_km))

    # The session, the rider's checks, the areas, the matching and the insert.
    assert await count_statements(post_request(rider)) == 5


@pytest.mark.parametrize("path", ["/me/driver/requests", "/me/driver/offers"])
async def test_driver_list_cost_is_independent_of_length(factory, driver, offer, path):
    short_list_count = await count_statements(driver.get(path))
    for _ in range(5):
        await create_offer(driver, await create_request(await factory.create_rider()))

    assert await count_statements(driver.get(path)) == short_list_count


async def test_rider_list_cost_is_independent_of_length(factory, rider, open_request, offer):
    path = f"/requests/{open_request['id']}/offers"
    short_list_count = await count_statements(rider.get(path))
    for _ in range(5):
        await create_offer(await factory.create_driver(), open_request)

    assert await count_statements(rider.get(path)) == short_list_count
