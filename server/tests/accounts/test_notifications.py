import asyncio

import pytest

from kyytitori.models.notifications import DeviceToken, NotificationType
from tests.support.responses import list_items
from tests.support.rows import count_rows, get_row


async def register_token(user, token="device-1"):
    return await user.post("/me/device-tokens", json={"token": token, "platform": "android"})


async def send_push(runtime, user, notification_type=NotificationType.NEW_OFFER):
    async with runtime.begin() as uow:
        await uow.send_push(user.id, notification_type)


async def acknowledge_notification(user, notification):
    await user.post("/me/notifications/acknowledge", json={"ids": [notification["id"]]})


@pytest.fixture
async def notification(runtime, rider, events):
    await send_push(runtime, rider)
    (payload,) = events.get_payloads("notification:new", rider.id)
    return payload


async def test_notification_stays_pending_until_acknowledged(rider, notification):
    assert await list_items(rider, "/me/notifications") == [notification]


async def test_notification_holds_type_and_ids_only(notification):
    assert set(notification) == {"id", "type", "requestId", "tripId", "createdAt"}


async def test_acknowledged_notification_is_not_listed(rider, notification):
    await acknowledge_notification(rider, notification)

    assert await list_items(rider, "/me/notifications") == []


async def test_foreign_notification_cannot_be_acknowledged(rider, driver, notification):
    await acknowledge_notification(driver, notification)

    assert await list_items(rider, "/me/notifications") == [notification]


async def test_foreign_notification_is_not_listed(driver, notification):
    assert await list_items(driver, "/me/notifications") == []


async def test_notifications_are_listed_oldest_first(runtime, rider, clock, notification):
    clock.advance(minutes=1)
    await send_push(runtime, rider, NotificationType.DRIVER_ARRIVED)

    items = await list_items(rider, "/me/notifications")

    assert [item["type"] for item in items] == ["newOffer", "driverArrived"]


async def test_device_token_moves_to_latest_user(runtime, rider, driver):
    await register_token(rider)
    await register_token(driver)

    assert (await get_row(runtime, DeviceToken, "device-1")).user_id == driver.id


async def test_new_device_token_replaces_sessions_earlier_one(runtime, rider):
    await register_token(rider, "device-1")
    await register_token(rider, "device-2")

    assert await count_rows(runtime, DeviceToken) == 1


async def test_parallel_registrations_of_one_token_succeed(rider):
    responses = await asyncio.gather(*(register_token(rider) for _ in range(4)))

    assert {response.status_code for response in responses} == {204}


async def test_registration_against_sign_out_leaves_no_token(runtime, rider):
    await asyncio.gather(rider.post("/auth/logout"), register_token(rider))

    assert await count_rows(runtime, DeviceToken) == 0
