import pytest

from kyytitori.core.geometry import Point
from kyytitori.models.blocks import DriverBlock
from tests.market.helpers import (
    build_return_fields,
    format_time_ahead,
    list_visible_requests,
    move_north,
    patch_driver,
)
from tests.support.factory import HELSINKI, HYVINKAA, PASILA, TAMPERE
from tests.support.rides import create_request, patch_position, post_cancellation

UTSJOKI = Point(69.85, 27.01)


@pytest.fixture
def is_reached(rider, events):
    """Create a request, and return whether it reaches the driver by both event and list."""

    async def check_driver(driver, **fields):
        await create_request(rider, **fields)
        listed_requests = await list_visible_requests(driver)
        assert events.get_payloads("request:new", driver.id) == listed_requests
        return bool(listed_requests)

    return check_driver


@pytest.mark.parametrize(("distance_km", "expected"), [(3, True), (19.9, True), (20.1, False)])
async def test_pickup_must_be_within_radius(factory, is_reached, distance_km, expected):
    driver = await factory.create_driver(position=move_north(HELSINKI, distance_km), radius_km=20)

    assert await is_reached(driver) is expected


@pytest.mark.parametrize(("lng_offset", "expected"), [(2.6, True), (2.63, False)])
async def test_radius_is_exact_east_to_west_in_lapland(factory, is_reached, lng_offset, expected):
    position = Point(UTSJOKI.lat, UTSJOKI.lng + lng_offset)
    driver = await factory.create_driver(position=position, radius_km=100)

    assert await is_reached(driver, pickup=UTSJOKI) is expected


async def test_unavailable_driver_is_not_reached(factory, is_reached):
    assert not await is_reached(await factory.create_driver(available=False))


@pytest.mark.parametrize(("age_seconds", "expected"), [(600, True), (601, False)])
async def test_driver_must_be_seen_within_10_minutes(
    driver, clock, is_reached, age_seconds, expected
):
    clock.advance(seconds=age_seconds)

    assert await is_reached(driver) is expected


@pytest.mark.parametrize(("lng_offset", "expected"), [(0, True), (0.175, True), (0.19, False)])
async def test_return_line_must_pass_within_10_km(factory, is_reached, lng_offset, expected):
    driver = await factory.create_driver(
        position=move_north(HELSINKI, 200), **build_return_fields(HELSINKI)
    )
    pickup = Point(HYVINKAA.lat, HYVINKAA.lng + lng_offset)

    assert await is_reached(driver, pickup=pickup) is expected


@pytest.mark.parametrize(("gap_km", "expected"), [(9.9, True), (10.1, False)])
async def test_return_line_ends_at_return_point(factory, is_reached, gap_km, expected):
    return_fields = build_return_fields(move_north(HELSINKI, gap_km))
    driver = await factory.create_driver(position=HYVINKAA, **return_fields)

    assert await is_reached(driver) is expected


async def test_return_line_starts_at_driver(factory, is_reached):
    return_fields = build_return_fields(move_north(HELSINKI, 200))
    driver = await factory.create_driver(position=HYVINKAA, **return_fields)

    assert not await is_reached(driver)


@pytest.mark.parametrize(("pickup_lat", "expected"), [(62.67, True), (62.46, False)])
async def test_return_line_follows_great_circle(factory, is_reached, pickup_lat, expected):
    # Halfway, the line runs 9 km north of the latitude of its ends.
    return_fields = build_return_fields(Point(62.5, 31))
    driver = await factory.create_driver(position=Point(62.5, 21.4), **return_fields)

    assert await is_reached(driver, pickup=Point(pickup_lat - 0.005, 26.2)) is expected


async def test_return_line_needs_availability(factory, is_reached):
    driver = await factory.create_driver(
        position=HYVINKAA, available=False, **build_return_fields(HELSINKI)
    )

    assert not await is_reached(driver)


async def test_return_line_needs_recent_position(factory, clock, is_reached):
    driver = await factory.create_driver(position=HYVINKAA, **build_return_fields(HELSINKI))
    clock.advance(minutes=11)

    assert not await is_reached(driver)


async def test_blocked_driver_is_not_reached(factory, rider, driver, is_reached):
    await factory.insert(DriverBlock, rider_id=rider.id, driver_id=driver.id)

    assert not await is_reached(driver)


async def test_block_by_another_rider_has_no_effect(factory, other_rider, driver, is_reached):
    await factory.insert(DriverBlock, rider_id=other_rider.id, driver_id=driver.id)

    assert await is_reached(driver)


@pytest.mark.parametrize(("passengers", "expected"), [(4, True), (5, False)])
async def test_company_needs_enough_seats(driver, is_reached, passengers, expected):
    assert await is_reached(driver, passengers=passengers) is expected


@pytest.mark.parametrize(
    ("fields", "expected"),
    [({"passengers": 4}, True), ({"passengers": 5}, False), ({"requiredFeatures": ["pet"]}, False)],
)
async def test_selected_vehicle_matches_only_what_it_fits(driver, is_reached, fields, expected):
    await patch_driver(driver, available=True)

    assert await is_reached(driver, **fields) is expected


async def test_larger_company_vehicle_can_provide_seats(factory, driver, is_reached):
    await factory.create_vehicle(driver.company_id, seats=8)
    await patch_driver(driver, available=True)

    assert await is_reached(driver, passengers=5)


async def test_seats_of_deselected_and_removed_vehicle_do_not_count(
    factory, admin, driver, is_reached
):
    van = await factory.create_vehicle(driver.company_id, seats=8)
    await patch_driver(driver, vehicleId=str(van.id), available=True)
    await patch_driver(driver, vehicleId=str(driver.vehicle_id))

    await admin.delete(f"/companies/{admin.company_id}/vehicles/{van.id}")

    assert not await is_reached(driver, passengers=5)


async def test_any_company_vehicle_can_provide_features(factory, driver, is_reached):
    await factory.create_vehicle(driver.company_id, features=["wheelchair", "pet"])

    assert await is_reached(driver, requiredFeatures=["wheelchair"])


async def test_one_vehicle_must_meet_every_requirement(factory, driver, is_reached):
    await factory.create_vehicle(driver.company_id, features=["wheelchair"])
    await factory.create_vehicle(driver.company_id, features=["pet"])

    assert not await is_reached(driver, requiredFeatures=["wheelchair", "pet"])


async def test_removed_vehicle_provides_no_features(factory, driver, clock, is_reached):
    await factory.create_vehicle(driver.company_id, features=["pet"], removed_at=clock.now())

    assert not await is_reached(driver, requiredFeatures=["pet"])


async def test_driver_who_becomes_eligible_later_sees_request(factory, rider):
    driver = await factory.create_driver(position=HYVINKAA)
    request = await create_request(rider)

    await patch_driver(driver, radiusKm=70)

    assert [item["id"] for item in await list_visible_requests(driver)] == [request["id"]]


async def test_driver_on_opposite_side_of_earth_sees_nothing(driver, open_request):
    await patch_position(driver, Point(-HELSINKI.lat, HELSINKI.lng - 180))

    assert await list_visible_requests(driver) == []


async def test_cancelled_request_is_not_listed(rider, driver, open_request):
    await post_cancellation(rider, open_request)

    assert await list_visible_requests(driver) == []


async def test_request_counts_reached_drivers(factory, rider):
    for position in (HELSINKI, PASILA, PASILA, TAMPERE):
        await factory.create_driver(position=position)

    assert (await create_request(rider))["reachedDriverCount"] == 3


async def test_drivers_with_equal_payload_share_one_event(factory, rider, events):
    for position in (HELSINKI, PASILA, PASILA, PASILA):
        await factory.create_driver(position=position)

    await create_request(rider)

    assert sorted(len(event.user_ids) for event in events.events) == [1, 3]


async def test_driver_sees_no_address(driver, open_request):
    response = await driver.get("/me/driver/requests")

    assert "Mannerheimintie" not in response.text
    assert response.json()["items"][0]["pickup"]["label"].endswith("Helsinki")


async def test_driver_sees_rounded_points(driver, open_request):
    (item,) = await list_visible_requests(driver)

    assert (item["pickup"]["lat"], item["pickup"]["lng"]) == (60.17, 24.94)
    assert (item["drop"]["lat"], item["drop"]["lng"]) == (61.5, 23.77)


async def test_distance_to_pickup_uses_rounded_point(factory, rider):
    # The exact pickup is 3.1 km from the driver, and the rounded one 3.6 km.
    pickup = Point(60.1745, 24.94)
    driver = await factory.create_driver(position=move_north(pickup, 3.1))
    await create_request(rider, pickup=pickup)

    (item,) = await list_visible_requests(driver)

    assert item["distanceToPickupKm"] == 4


async def test_list_orders_immediate_by_distance_then_scheduled(factory, driver, clock):
    pickup_time = format_time_ahead(clock, hours=2)
    scheduled = await create_request(
        await factory.create_rider(), pickup=PASILA, pickupTime=pickup_time
    )
    farther = await create_request(await factory.create_rider(), pickup=move_north(PASILA, 10))
    nearer = await create_request(await factory.create_rider(), pickup=HELSINKI)

    items = await list_visible_requests(driver)

    assert [item["id"] for item in items] == [nearer["id"], farther["id"], scheduled["id"]]
