"""Each scan first proves that the values are stored, so that it cannot pass vacuously."""

from datetime import timedelta
from uuid import UUID, uuid4

import pytest

from kyytitori.core.geometry import Point
from kyytitori.models.blocks import DriverBlock
from kyytitori.models.idempotency import IdempotencyRecord
from kyytitori.models.notifications import Notification
from kyytitori.models.requests import TripRequest
from kyytitori.models.users import User
from tests.support.accounts import find_stored_values, post_code, post_place
from tests.support.office import create_review, deliver_mail, post_report
from tests.support.responses import get_json, list_items
from tests.support.rides import (
    create_offer,
    create_request,
    create_trip,
    post_acceptance,
    post_status,
)
from tests.support.rows import count_rows, get_row

PICKUP = Point(60.184371, 24.950417)
SHARED_TEXTS = ["review text", "rider report", "driver report", "operator note", "cancel reason"]


def send_idempotency_keys(client):
    async def add_key(request):
        request.headers["Idempotency-Key"] = str(uuid4())

    client.event_hooks["request"].append(add_key)


async def get_account_values(runtime, client):
    user = await get_row(runtime, User, client.id)
    return [*user.name.split(), user.phone, user.email, user.auth_subject]


async def use_account(anonymous, user, device_token):
    await post_code(anonymous, user.email)
    await user.patch("/me", json={"language": "fi"})
    await user.post("/me/device-tokens", json={"token": device_token, "platform": "ios"})


@pytest.fixture
async def trip(anonymous, rider, driver, operator, clock):
    """A completed trip in a history that leaves personal data wherever the API can put it."""
    for client in (rider, driver, operator):
        send_idempotency_keys(client)
    await use_account(anonymous, rider, "rider device")
    await use_account(anonymous, driver, "driver device")
    await post_place(rider, label="Kotikatu 3", lat=60.212345)
    route = {"pickup": PICKUP, "notes": "Door code 4711"}

    pickup_time = (clock.now() + timedelta(days=1)).isoformat()
    booking = await create_trip(rider, driver, pickupTime=pickup_time, **route)
    get_json(await post_status(rider, booking, "cancelledByRider", reason="cancel reason"))

    trip = await create_trip(rider, driver, status="completed", **route)
    path = f"/trips/{trip['id']}"
    await rider.post(f"{path}/rating", json={"stars": 4, "comment": "review text"})
    await rider.post(f"{path}/summary-email")
    await post_report(rider, path, "rider report")
    await post_report(driver, path, "driver report")
    report, *_ = await list_items(operator, "/operator/reports")
    await operator.post(f"/operator/reports/{report['id']}/resolve", json={"note": "operator note"})

    return_to = {"returnToLat": 60.451813, "returnToLng": 22.266630, "returnToLabel": "Mökkitie 9"}
    await driver.patch("/me/driver", json=return_to)
    await create_offer(driver, await create_request(rider, **route))
    return trip


async def assert_deletion_erases(runtime, delete_user, user, values):
    assert {value for _, value in await find_stored_values(runtime, values)} == set(values)

    assert (await delete_user(user)).is_success

    assert await find_stored_values(runtime, values) == set()


async def test_no_value_of_deleted_rider_remains(runtime, delete_user, rider, trip):
    request = await get_row(runtime, TripRequest, UUID(trip["requestId"]))
    values = [
        *await get_account_values(runtime, rider),
        *SHARED_TEXTS,
        *(request.pickup_label, request.pickup_area, str(PICKUP.lat), str(PICKUP.lng)),
        *(request.drop_label, request.drop_area, str(request.drop_lat), str(request.drop_lng)),
        *("Door code 4711", "Kotikatu 3", "60.212345", "rider device"),
    ]

    await assert_deletion_erases(runtime, delete_user, rider, values)


async def test_no_value_of_deleted_driver_remains(runtime, delete_user, driver, trip):
    values = [
        *await get_account_values(runtime, driver),
        *SHARED_TEXTS,
        *("60.19562", "60.451813", "22.26663", "Mökkitie 9", "driver device"),
    ]

    await assert_deletion_erases(runtime, delete_user, driver, values)


async def test_deleted_riders_vehicle_needs_are_cleared(runtime, delete_user, rider):
    await create_request(rider, requiredFeatures=["wheelchair"])

    await assert_deletion_erases(runtime, delete_user, rider, ["wheelchair"])


async def test_driver_keeps_amounts_of_deleted_riders_trip(delete_user, rider, driver, trip):
    await delete_user(rider)

    (entry,) = await list_items(driver, "/me/driver/earnings")

    assert (entry["finalPriceCents"], entry["feeCents"]) == (3800, 190)


async def test_driver_keeps_stars_of_deleted_rider(delete_user, rider, driver, trip):
    await delete_user(rider)

    settings = get_json(await driver.get("/me/driver"))

    assert (settings["ratingAvg"], settings["ratingCount"]) == (4, 1)


async def test_driver_reads_trip_of_deleted_rider(delete_user, rider, driver, trip):
    await delete_user(rider)

    pickup = get_json(await driver.get(f"/trips/{trip['id']}"))["pickup"]

    assert pickup == {"label": "", "lat": None, "lng": None}


async def test_rider_keeps_route_of_deleted_drivers_trip(delete_user, rider, driver, trip):
    await delete_user(driver)

    stored_trip = get_json(await rider.get(f"/trips/{trip['id']}"))

    assert (stored_trip["driver"]["firstName"], stored_trip["pickup"]["lat"]) == ("", PICKUP.lat)


async def test_unrelated_stored_response_of_other_party_stays(runtime, delete_user, rider, driver):
    await create_trip(rider, driver, status="completed")
    await driver.patch("/me", json={"language": "sv"}, headers={"Idempotency-Key": "key-1"})

    await delete_user(rider)

    assert await count_rows(runtime, IdempotencyRecord) == 1


async def test_deleted_driver_leaves_block_list(delete_user, rider, driver, trip):
    await rider.put(f"/me/blocks/{driver.id}")

    await delete_user(driver)

    assert await list_items(rider, "/me/blocks") == []


async def test_mail_to_winner_survives_deletion_of_losing_driver(
    runtime, delete_user, factory, rider, driver
):
    losing_driver = await factory.create_driver()
    request = await create_request(rider, pickupTime="2027-01-16T02:30:00Z")
    await create_offer(losing_driver, request)
    await post_acceptance(rider, await create_offer(driver, request))

    get_json(await delete_user(losing_driver))

    assert driver.email in [message.recipient for message in await deliver_mail(runtime)]


async def test_report_on_another_riders_review_is_cleared(
    runtime, delete_user, factory, rider, driver
):
    review = await create_review(await factory.create_rider(), driver)
    await post_report(rider, f"/reviews/{review['id']}", "rider report")

    await assert_deletion_erases(runtime, delete_user, rider, ["rider report"])


async def test_deleted_riders_notifications_are_deleted(runtime, delete_user, rider, driver):
    await create_offer(driver, await create_request(rider))
    assert await count_rows(runtime, Notification) == 1

    await delete_user(rider)

    assert await count_rows(runtime, Notification) == 0


async def test_deleted_riders_blocks_are_deleted(runtime, delete_user, factory, rider, driver):
    await factory.insert(DriverBlock, rider_id=rider.id, driver_id=driver.id)

    await delete_user(rider)

    assert await count_rows(runtime, DriverBlock) == 0
