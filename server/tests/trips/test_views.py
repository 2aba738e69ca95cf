import pytest
from sqlalchemy import delete, event

from kyytitori.models.auth import AuthSession
from tests.support.factory import HELSINKI, PASILA, TAMPERE
from tests.support.responses import get_error, get_json
from tests.support.rides import create_trip, patch_position, post_status
from tests.trips.steps import (
    create_booking,
    list_ids,
    post_rating,
    post_trip_cancellation,
    read_trip,
)


async def test_driver_sees_the_first_name_and_address_during_the_trip(driver, trip):
    view = await read_trip(driver, trip)

    assert view["riderFirstName"] == "Aino"
    assert view["pickup"] == {"label": "Mannerheimintie 1, Helsinki", **HELSINKI._asdict()}


async def test_driver_sees_only_areas_after_the_trip(driver, completed_trip):
    response = await driver.get(f"/trips/{completed_trip['id']}")

    assert (response.json()["pickup"]["lat"], response.json()["drop"]["lng"]) == (60.17, 23.77)
    for private_value in ("Aino", "Mannerheimintie", "Hämeenkatu", str(HELSINKI.lat)):
        assert private_value not in response.text


async def test_driver_never_receives_the_riders_contact_details(rider, driver, trip):
    response = await driver.get(f"/trips/{trip['id']}")

    for private_value in ("Virtanen", "+358401234567", rider.email, str(rider.id)):
        assert private_value not in response.text


async def test_rider_never_receives_the_drivers_contact_details(rider, driver, trip):
    response = await rider.get(f"/trips/{trip['id']}")

    for private_value in ("Laine", "+358507654321", driver.email):
        assert private_value not in response.text


async def test_rider_sees_the_plate_after_acceptance(trip):
    assert trip["vehicle"]["plate"].startswith("KTX-")


async def test_foreign_trip_is_not_found(factory, admin, trip):
    for outsider in (await factory.create_rider(), await factory.create_driver(), admin):
        assert get_error(await outsider.get(f"/trips/{trip['id']}")) == (404, "not_found")


async def test_trip_needs_an_app_token(anonymous, operator, trip):
    for client in (anonymous, operator):
        assert get_error(await client.get(f"/trips/{trip['id']}")) == (401, "unauthenticated")


async def test_revoked_session_cannot_read_its_trip(rider, trip, runtime):
    async with runtime.begin() as uow:
        await uow.session.execute(delete(AuthSession).filter_by(user_id=rider.id))

    assert get_error(await rider.get(f"/trips/{trip['id']}")) == (401, "unauthenticated")


async def test_reading_a_trip_runs_one_statement(rider, trip, database):
    statements = []

    def record_statement(connection, cursor, statement, *arguments):
        statements.append(statement)

    event.listen(database.read_engine.sync_engine, "before_cursor_execute", record_statement)
    await read_trip(rider, trip)
    event.remove(database.read_engine.sync_engine, "before_cursor_execute", record_statement)

    assert len(statements) == 1


async def test_rider_sees_the_position_and_the_eta_to_the_pickup(trip):
    assert (trip["position"]["lat"], trip["position"]["etaMin"]) == (PASILA.lat, 8)


async def test_eta_on_board_is_to_the_destination(rider, driver, onboard_trip):
    await patch_position(driver, TAMPERE)

    assert (await read_trip(rider, onboard_trip))["position"]["etaMin"] == 1


async def test_booking_has_no_position(booking):
    assert booking["position"] is None


async def test_position_from_before_activation_stays_private(rider, booking, clock):
    clock.advance(hours=4, minutes=30)

    assert (await read_trip(rider, booking))["position"] is None


async def test_active_booking_shows_a_new_position(rider, driver, booking, clock):
    clock.advance(hours=4, minutes=30)
    await patch_position(driver, HELSINKI)

    assert (await read_trip(rider, booking))["position"]["lat"] == HELSINKI.lat


@pytest.mark.parametrize("other_status", ["arrived", "onboard"])
async def test_position_is_hidden_while_the_driver_serves_another_rider(
    factory, rider, driver, booking, clock, other_status
):
    await create_trip(await factory.create_rider(), driver, status=other_status)
    clock.advance(hours=4, minutes=30)
    await patch_position(driver, HELSINKI)

    assert (await read_trip(rider, booking))["position"] is None


async def test_ended_trip_has_no_position(rider, completed_trip):
    assert (await read_trip(rider, completed_trip))["position"] is None


async def test_stuck_trip_has_no_position(rider, onboard_trip, clock):
    clock.advance(hours=24, minutes=8)

    assert (await read_trip(rider, onboard_trip))["position"] is None


async def test_long_trip_suggests_returning_to_the_pickup_area(completed_trip):
    assert completed_trip["returnSuggestion"] == completed_trip["pickup"]


async def test_short_trip_has_no_return_suggestion(rider, driver):
    trip = await create_trip(rider, driver, status="completed", drop=PASILA)

    assert trip["returnSuggestion"] is None


async def test_list_pages_through_trips_by_latest_pickup(rider, driver, completed_trip, clock):
    booking = await create_booking(rider, driver, clock)

    first_page = get_json(await rider.get("/trips", params={"limit": 1}))
    second_page_ids = await list_ids(rider, "/trips", cursor=first_page["nextCursor"])

    assert first_page["items"] == [booking]
    assert second_page_ids == [completed_trip["id"]]


async def test_list_holds_only_the_users_own_trips(factory, driver, trip):
    assert await list_ids(driver, "/trips") == [trip["id"]]
    assert await list_ids(await factory.create_rider(), "/trips") == []


async def test_list_filters_by_group(rider, driver, completed_trip):
    cancelled_trip = await create_trip(rider, driver)
    await post_trip_cancellation(rider, cancelled_trip, "cancelledByRider")
    unfinished_trip = await create_trip(rider, driver)

    assert await list_ids(rider, "/trips", group="completed") == [completed_trip["id"]]
    assert await list_ids(rider, "/trips", group="cancelled") == [cancelled_trip["id"]]
    assert await list_ids(rider, "/trips", group="unfinished") == [unfinished_trip["id"]]


async def test_current_trips_start_with_the_earliest_pickup(rider, driver, booking, trip):
    for actor in (rider, driver):
        assert await list_ids(actor, "/me/current-trips") == [trip["id"], booking["id"]]


async def test_unrated_trip_is_current_only_for_the_rider(rider, driver, completed_trip):
    assert await list_ids(rider, "/me/current-trips") == [completed_trip["id"]]
    assert await list_ids(driver, "/me/current-trips") == []


async def test_rated_trip_is_not_current(rider, completed_trip):
    await post_rating(rider, completed_trip)

    assert await list_ids(rider, "/me/current-trips") == []


async def test_unrated_trip_is_not_current_after_seven_days(rider, completed_trip, clock):
    clock.advance(days=7, seconds=1)

    assert await list_ids(rider, "/me/current-trips") == []


async def test_cancelled_trip_is_not_current(rider, trip):
    await post_status(rider, trip, "cancelledByRider", reason="Plans changed")

    assert await list_ids(rider, "/me/current-trips") == []


@pytest.mark.parametrize(("status", "expected"), [("onboard", "Door code 4711"), ("completed", "")])
async def test_driver_sees_the_notes_until_the_trip_ends(rider, driver, status, expected):
    trip = await create_trip(rider, driver, status=status, notes="Door code 4711")

    assert (await read_trip(driver, trip))["notes"] == expected
