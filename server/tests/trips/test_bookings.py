from kyytitori.services.bookings import send_booking_reminders
from tests.support.responses import get_error, get_json
from tests.support.rides import post_status
from tests.trips.steps import list_pushes, post_trip_cancellation, read_trip


async def post_confirmation(actor, trip):
    return await actor.post(f"/trips/{trip['id']}/confirm")


async def test_driver_is_not_reminded_early(driver, booking, clock, runtime, events):
    clock.advance(hours=2, minutes=59)

    await send_booking_reminders(runtime)

    assert list_pushes(events, driver, "confirmationReminder") == []


async def test_driver_is_reminded_once_two_hours_before(driver, booking, clock, runtime, events):
    clock.advance(hours=3)

    await send_booking_reminders(runtime)
    await send_booking_reminders(runtime)

    (push,) = list_pushes(events, driver, "confirmationReminder")
    assert push["tripId"] == booking["id"]


async def test_reminder_keeps_the_trips_version(rider, booking, clock, runtime):
    clock.advance(hours=3)

    await send_booking_reminders(runtime)

    assert await read_trip(rider, booking) == booking


async def test_immediate_trip_has_no_reminders(trip, runtime, events):
    events.events.clear()

    await send_booking_reminders(runtime)

    assert events.events == []


async def test_cancelled_booking_has_no_reminders(rider, booking, clock, runtime, events):
    await post_trip_cancellation(rider, booking, "cancelledByRider")
    events.events.clear()
    clock.advance(hours=5)

    await send_booking_reminders(runtime)

    assert events.events == []


async def test_rider_receives_the_confirmation(rider, driver, booking, clock, events):
    clock.advance(hours=3)

    get_json(await post_confirmation(driver, booking))

    assert events.get_payloads("trip:status", rider.id)[-1]["confirmedAt"] == "2027-01-15T13:00:00Z"


async def test_second_confirmation_keeps_the_first_time(driver, booking, clock):
    clock.advance(hours=3)
    confirmed_trip = get_json(await post_confirmation(driver, booking))
    clock.advance(minutes=1)

    assert get_json(await post_confirmation(driver, booking)) == confirmed_trip


async def test_booking_cannot_be_confirmed_before_the_reminder(driver, booking, clock):
    clock.advance(hours=2, minutes=59)

    assert get_error(await post_confirmation(driver, booking)) == (409, "confirmation_too_early")


async def test_rider_cannot_confirm(rider, booking, clock):
    clock.advance(hours=3)

    assert get_error(await post_confirmation(rider, booking)) == (409, "transition_not_allowed")


async def test_immediate_trip_cannot_be_confirmed(driver, trip):
    assert get_error(await post_confirmation(driver, trip)) == (409, "transition_not_allowed")


async def test_cancelled_booking_cannot_be_confirmed(rider, driver, booking, clock):
    await post_trip_cancellation(rider, booking, "cancelledByRider")
    clock.advance(hours=3)

    assert get_error(await post_confirmation(driver, booking)) == (409, "transition_not_allowed")


async def test_arrival_confirms_the_booking(driver, booking, clock):
    clock.advance(hours=4, minutes=30)

    arrived_trip = get_json(await post_status(driver, booking, "arrived"))

    assert arrived_trip["confirmedAt"] == arrived_trip["arrivedAt"]


async def test_rider_is_not_warned_early(rider, booking, clock, runtime, events):
    clock.advance(hours=4, minutes=29)

    await send_booking_reminders(runtime)

    assert list_pushes(events, rider, "confirmationMissing") == []


async def test_rider_is_warned_once_30_minutes_before(rider, booking, clock, runtime, events):
    clock.advance(hours=4, minutes=30)

    await send_booking_reminders(runtime)
    await send_booking_reminders(runtime)

    assert len(list_pushes(events, rider, "confirmationMissing")) == 1


async def test_confirmed_booking_has_no_warning(rider, driver, booking, clock, runtime, events):
    clock.advance(hours=4, minutes=30)
    await post_confirmation(driver, booking)

    await send_booking_reminders(runtime)

    assert list_pushes(events, rider, "confirmationMissing") == []
