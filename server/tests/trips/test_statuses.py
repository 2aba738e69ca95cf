import pytest

from kyytitori.services.mail import deliver_queued_mail
from tests.support.responses import get_error, get_json
from tests.support.rides import create_trip, post_status
from tests.trips.steps import (
    create_booking,
    list_fee_amounts,
    list_pushes,
    post_trip_cancellation,
    read_trip,
)


async def test_each_party_receives_every_status(rider, driver, completed_trip, events):
    for actor in (rider, driver):
        statuses = [event["status"] for event in events.get_payloads("trip:status", actor.id)]
        assert statuses == ["assigned", "arrived", "onboard", "completed"]


async def test_latest_event_equals_a_fresh_read(rider, driver, completed_trip, events):
    for actor in (rider, driver):
        latest_event = events.get_payloads("trip:status", actor.id)[-1]
        assert latest_event == await read_trip(actor, completed_trip)


async def test_each_status_has_a_higher_version(rider, completed_trip, events):
    versions = [event["version"] for event in events.get_payloads("trip:status", rider.id)]

    assert versions == sorted(set(versions))


@pytest.mark.parametrize("status", ["assigned", "onboard", "completed", "noShow"])
async def test_assigned_trip_cannot_skip_arrival(driver, trip, status):
    response = await post_status(driver, trip, status, expectedStatus="assigned")

    assert get_error(response) == (409, "transition_not_allowed")


@pytest.mark.parametrize("status", ["arrived", "cancelledByDriver"])
async def test_rider_cannot_set_a_driver_status(rider, trip, status):
    response = await post_trip_cancellation(rider, trip, status)

    assert get_error(response) == (409, "transition_not_allowed")


async def test_driver_cannot_cancel_as_the_rider(driver, trip):
    response = await post_trip_cancellation(driver, trip, "cancelledByRider")

    assert get_error(response) == (409, "transition_not_allowed")


async def test_outsider_cannot_change_the_status(factory, trip):
    response = await post_status(await factory.create_driver(), trip, "arrived")

    assert get_error(response) == (404, "not_found")


async def test_status_queued_before_a_cancellation_is_stale(rider, driver, trip):
    get_json(await post_trip_cancellation(rider, trip, "cancelledByRider"))

    assert get_error(await post_status(driver, trip, "arrived")) == (409, "stale_status")


async def test_replayed_status_returns_the_first_result(driver, trip):
    driver.headers["Idempotency-Key"] = "tap-1"
    first_result = get_json(await post_status(driver, trip, "arrived"))

    assert get_json(await post_status(driver, trip, "arrived")) == first_result


async def test_booking_cannot_be_marked_arrived_before_it_is_active(driver, booking, clock):
    clock.advance(hours=4, minutes=29)

    assert get_error(await post_status(driver, booking, "arrived")) == (409, "trip_not_active")


async def test_arrival_is_pushed_to_the_rider(rider, arrived_trip, events):
    (push,) = list_pushes(events, rider, "driverArrived")

    assert push["tripId"] == arrived_trip["id"]


async def test_completion_pushes_a_rating_prompt(rider, completed_trip, events):
    (push,) = list_pushes(events, rider, "ratingPrompt")

    assert push["tripId"] == completed_trip["id"]


@pytest.mark.parametrize("status", ["assigned", "arrived"])
async def test_rider_cancels_before_onboard_without_a_fee(rider, driver, runtime, status):
    trip = await create_trip(rider, driver, status=status)

    cancelled_trip = get_json(await post_trip_cancellation(rider, trip, "cancelledByRider"))

    assert cancelled_trip["cancellationReason"] == "Plans changed"
    assert await list_fee_amounts(runtime) == []


async def test_onboard_trip_cannot_be_cancelled(rider, driver, onboard_trip):
    for actor, status in [(rider, "cancelledByRider"), (driver, "cancelledByDriver")]:
        response = await post_trip_cancellation(actor, onboard_trip, status)
        assert get_error(response) == (409, "transition_not_allowed")


@pytest.mark.parametrize("reason", [None, "", "  \n"])
async def test_cancellation_needs_a_reason(rider, trip, reason):
    response = await post_status(rider, trip, "cancelledByRider", reason=reason)

    assert get_error(response) == (422, "reason_required")


async def test_driver_cancellation_is_pushed_only_to_the_rider(rider, driver, trip, events):
    await post_trip_cancellation(driver, trip, "cancelledByDriver")

    assert len(list_pushes(events, rider, "tripCancelled")) == 1
    assert list_pushes(events, driver, "tripCancelled") == []


async def test_rider_cancellation_is_pushed_only_to_the_driver(rider, driver, trip, events):
    await post_trip_cancellation(rider, trip, "cancelledByRider")

    assert len(list_pushes(events, driver, "tripCancelled")) == 1
    assert list_pushes(events, rider, "tripCancelled") == []


async def list_mail_subjects(runtime, mail, actor):
    await deliver_queued_mail(runtime)
    return [sent.subject for sent in mail.sent if sent.recipient == actor.email]


@pytest.mark.parametrize(
    ("language", "expected_subject"),
    [
        ("en", "Booking cancelled: 15.1.2027 17:00"),
        ("fi", "Ennakkotilaus peruttu: 15.1.2027 17:00"),
        ("sv", "Bokningen har avbokats: 15.1.2027 17:00"),
    ],
)
async def test_disconnected_rider_is_emailed_about_a_cancelled_booking(
    factory, driver, clock, runtime, mail, language, expected_subject
):
    rider = await factory.create_rider(language=language)
    booking = await create_booking(rider, driver, clock)

    await post_trip_cancellation(driver, booking, "cancelledByDriver")

    assert expected_subject in await list_mail_subjects(runtime, mail, rider)


async def test_connected_rider_is_not_emailed(rider, driver, clock, events, runtime, mail):
    events.connected_user_ids.add(rider.id)
    booking = await create_booking(rider, driver, clock)

    get_json(await post_trip_cancellation(driver, booking, "cancelledByDriver"))

    assert await list_mail_subjects(runtime, mail, rider) == []


async def test_cancelled_immediate_trip_is_not_emailed(rider, driver, trip, runtime, mail):
    get_json(await post_trip_cancellation(driver, trip, "cancelledByDriver"))

    assert await list_mail_subjects(runtime, mail, rider) == []


async def test_no_show_is_refused_within_five_minutes_of_arrival(driver, arrived_trip, clock):
    clock.advance(minutes=4, seconds=59)

    response = await post_status(driver, arrived_trip, "noShow")

    assert get_error(response) == (409, "no_show_too_early")


async def test_no_show_after_five_minutes_has_no_fee(driver, arrived_trip, clock, runtime):
    clock.advance(minutes=5)

    assert get_json(await post_status(driver, arrived_trip, "noShow"))["status"] == "noShow"
    assert await list_fee_amounts(runtime) == []


async def test_no_show_after_an_early_arrival_counts_from_the_pickup_time(driver, booking, clock):
    clock.advance(hours=4, minutes=40)
    arrived_trip = get_json(await post_status(driver, booking, "arrived"))
    clock.advance(minutes=24)

    response = await post_status(driver, arrived_trip, "noShow")

    assert arrived_trip["noShowAllowedAt"] == "2027-01-15T15:05:00Z"
    assert get_error(response) == (409, "no_show_too_early")


async def test_no_show_is_not_emailed_as_a_cancelled_booking(
    rider, driver, booking, clock, runtime, mail
):
    clock.advance(hours=5)
    arrived_trip = get_json(await post_status(driver, booking, "arrived"))
    clock.advance(minutes=5)

    get_json(await post_status(driver, arrived_trip, "noShow"))

    subjects = await list_mail_subjects(runtime, mail, rider)
    assert "Booking cancelled: 15.1.2027 17:00" not in subjects
