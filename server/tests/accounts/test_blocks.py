import pytest

from tests.support.responses import list_items
from tests.support.rides import create_offer, create_request, create_trip, post_offer


@pytest.fixture
async def blocked_driver(rider, driver):
    await create_trip(rider, driver, status="completed")
    assert (await rider.put(f"/me/blocks/{driver.id}")).status_code == 204
    return driver


async def test_block_list_shows_first_name_and_company(rider, blocked_driver):
    assert await list_items(rider, "/me/blocks") == [
        {
            "driverId": str(blocked_driver.id),
            "firstName": "Mikko",
            "companyName": "Kallion Taksi Oy",
        }
    ]


async def test_blocked_driver_does_not_see_riders_request(rider, blocked_driver):
    await create_request(rider)

    assert await list_items(blocked_driver, "/me/driver/requests") == []


async def test_blocked_driver_cannot_offer(rider, blocked_driver):
    assert (await post_offer(blocked_driver, await create_request(rider))).status_code == 404


async def test_unblocked_driver_sees_riders_request(rider, blocked_driver):
    await rider.delete(f"/me/blocks/{blocked_driver.id}")
    await create_request(rider)

    assert len(await list_items(blocked_driver, "/me/driver/requests")) == 1


async def test_another_rider_cannot_lift_block(rider, blocked_driver, factory):
    other_rider = await factory.create_rider()

    await other_rider.delete(f"/me/blocks/{blocked_driver.id}")

    assert len(await list_items(rider, "/me/blocks")) == 1


async def test_blocking_twice_keeps_one_block(rider, blocked_driver):
    await rider.put(f"/me/blocks/{blocked_driver.id}")

    assert len(await list_items(rider, "/me/blocks")) == 1


async def test_blocking_withdraws_open_offer(rider, driver):
    request = await create_request(rider)
    await create_offer(driver, request)

    await rider.put(f"/me/blocks/{driver.id}")

    assert await list_items(rider, f"/requests/{request['id']}/offers") == []


async def test_blocking_keeps_offers_to_other_riders(rider, driver, factory):
    other_rider = await factory.create_rider()
    other_request = await create_request(other_rider)
    await create_offer(driver, other_request)
    await create_offer(driver, await create_request(rider))

    await rider.put(f"/me/blocks/{driver.id}")

    assert len(await list_items(other_rider, f"/requests/{other_request['id']}/offers")) == 1


async def test_driver_without_offer_to_rider_cannot_be_blocked(rider, driver, factory):
    await create_offer(driver, await create_request(await factory.create_rider()))

    assert (await rider.put(f"/me/blocks/{driver.id}")).status_code == 404
