from dataclasses import replace

import pytest

from kyytitori.core.database import Database
from kyytitori.models.requests import TripRequest
from tests.cluster.ride_load import assert_stored_once, complete_rides_during_fault
from tests.support.factory import HELSINKI, Factory
from tests.support.responses import get_error
from tests.support.rides import create_request, create_trip, post_request
from tests.support.rows import update_rows
from tests.support.servers import wait_until

UNAVAILABLE = (503, "service_unavailable")


@pytest.fixture
async def client_with_short_timeout(app, runtime, database_url):
    """A client of an in-process server whose statements time out after a second."""
    database = Database(database_url, statement_timeout_seconds=1)
    app.state.runtime = replace(runtime, database=database)
    yield Factory(app).create_client()
    await database.dispose()


async def test_crash_under_load_loses_and_doubles_no_write(postgres, retrying_factory, runtime):
    failures = retrying_factory.transport.failures

    async def crash_postgres():
        await postgres.stop()
        await wait_until(lambda: failures)
        await postgres.start()

    trips = await complete_rides_during_fault(retrying_factory, crash_postgres)

    assert set(failures) == {"service_unavailable"}
    await assert_stored_once(runtime, trips)


async def test_requests_get_503_during_the_outage(postgres, rider):
    await postgres.stop()

    responses = [await rider.get("/health"), await rider.get("/me"), await post_request(rider)]

    assert [*map(get_error, responses)] == [UNAVAILABLE] * 3


async def test_handshake_is_refused_as_unavailable_during_the_outage(postgres, server, rider):
    await postgres.stop()

    client = await server.start_handshake({"token": rider.token})

    assert client.refusal == "service_unavailable"


async def test_first_write_after_a_restart_succeeds(postgres, other_server, rider):
    rider.base_url = other_server.url
    await rider.patch("/me", json={"name": "Aino Laine"})
    await postgres.stop()
    await postgres.start()

    assert (await post_request(rider)).is_success


async def test_jobs_resume_after_failing(postgres, server, other_server, runtime, clock, rider):
    request = await create_request(rider)
    client = await server.connect(rider)
    log_length = len(other_server.read_log())
    await postgres.stop()
    await wait_until(lambda: "expire_due_requests" in other_server.read_log()[log_length:])
    await postgres.start()

    await update_rows(runtime, TripRequest, expires_at=clock.now())

    assert (await client.wait_for_event("request:expired"))["requestId"] == request["id"]


async def test_positions_resume_after_a_failed_flush(postgres, other_server, rider, driver):
    await create_trip(rider, driver)
    rider_client = await other_server.connect(rider)
    driver_client = await other_server.connect(driver)
    log_length = len(other_server.read_log())
    await postgres.stop()
    await driver_client.emit("driver:position", {"lat": 60.18, "lng": 24.94})
    await wait_until(lambda: "PositionBatcher.flush" in other_server.read_log()[log_length:])
    await postgres.start()

    await driver_client.emit("driver:position", HELSINKI._asdict())

    positions = rider_client.payloads["driver:position"]
    assert await wait_until(lambda: positions and positions[-1]["lat"] == HELSINKI.lat)


async def test_unanswered_statement_gives_503(postgres, client_with_short_timeout):
    await client_with_short_timeout.get("/health")
    postgres.freeze()
    try:
        response = await client_with_short_timeout.get("/health")
    finally:
        await postgres.stop()

    assert get_error(response) == UNAVAILABLE
