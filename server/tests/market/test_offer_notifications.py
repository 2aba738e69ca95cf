import pytest

from kyytitori.models.users import Language, User
from kyytitori.services.mail import deliver_queued_mail
from tests.market.helpers import fetch_driver_offer, list_request_offers
from tests.support.responses import get_json
from tests.support.rides import (
    create_offer,
    create_request,
    create_trip,
    post_acceptance,
    post_offer,
    post_withdrawal,
)
from tests.support.rows import update_rows

PICKUP_TIME = "2027-01-16T02:30:00Z"


@pytest.fixture
def deliver_mail(runtime, mail):
    async def get_delivered_mail(recipient):
        await deliver_queued_mail(runtime)
        return [message for message in mail.sent if message.recipient == recipient.email]

    return get_delivered_mail


async def test_new_offer_event_equals_rider_list(rider, open_request, offer, events):
    assert events.get_payloads("offer:new", rider.id) == await list_request_offers(
        rider, open_request
    )


async def test_new_offer_reaches_other_devices_of_driver(driver, offer, events):
    assert events.get_payloads("offer:update", driver.id) == [offer]


async def test_new_offer_sends_push_to_rider(rider, open_request, offer, events):
    (push,) = events.get_payloads("notification:new", rider.id)

    assert (push["type"], push["requestId"]) == ("newOffer", open_request["id"])


async def test_refused_offer_publishes_nothing(driver, open_request, offer, events):
    events.events.clear()

    await post_offer(driver, open_request)

    assert events.events == []


async def test_withdrawal_reaches_rider(rider, driver, offer, events):
    await post_withdrawal(driver, offer)

    (update,) = events.get_payloads("offer:update", rider.id)
    assert (update["audience"], update["status"], update["version"]) == ("rider", "withdrawn", 2)


async def test_acceptance_sends_push_to_driver(rider, driver, offer, events):
    trip = get_json(await post_acceptance(rider, offer))

    (push,) = events.get_payloads("notification:new", driver.id)
    assert (push["type"], push["tripId"]) == ("offerAccepted", trip["id"])


async def test_acceptance_event_equals_driver_list(rider, driver, offer, events):
    await post_acceptance(rider, offer)

    latest_update = events.get_payloads("offer:update", driver.id)[-1]
    assert latest_update == await fetch_driver_offer(driver, offer)


async def test_acceptance_sends_trip_to_both_parties(rider, driver, offer, events):
    trip = get_json(await post_acceptance(rider, offer))

    assert events.get_payloads("trip:status", rider.id) == [trip]
    assert [view["id"] for view in events.get_payloads("trip:status", driver.id)] == [trip["id"]]


async def test_acceptance_closes_request_for_other_drivers(rider, other_driver, offer, events):
    await post_acceptance(rider, offer)

    (closure,) = events.get_payloads("request:closed", other_driver.id)
    assert closure["status"] == "accepted"


async def test_losing_driver_learns_nothing_of_winning_offer(
    rider, other_driver, open_request, offer, events
):
    await create_offer(other_driver, open_request, priceCents=5000)

    trip = get_json(await post_acceptance(rider, offer))

    received = str([event.payload for event in events.events if other_driver.id in event.user_ids])
    assert offer["id"] not in received
    assert trip["id"] not in received


async def test_only_first_scheduled_offer_is_mailed(rider, driver, other_driver, deliver_mail):
    request = await create_request(rider, pickupTime=PICKUP_TIME)
    await create_offer(driver, request, priceCents=4550)
    await create_offer(other_driver, request)

    (message,) = await deliver_mail(rider)

    assert "16.1.2027 04:30 for €45.50" in message.text


async def test_connected_users_get_no_mail(rider, driver, events, deliver_mail):
    events.connected_user_ids |= {rider.id, driver.id}

    await create_trip(rider, driver, pickupTime=PICKUP_TIME)

    assert await deliver_mail(rider) == await deliver_mail(driver) == []


async def test_immediate_trip_sends_no_mail(rider, driver, deliver_mail):
    await create_trip(rider, driver)

    assert await deliver_mail(rider) == await deliver_mail(driver) == []


@pytest.mark.parametrize(
    ("language", "expected_rider_subject", "expected_driver_subject"),
    [
        (
            Language.EN,
            "You have an offer for your taxi ride",
            "Your offer was accepted: pickup 16.1.2027 04:30",
        ),
        (
            Language.FI,
            "Olet saanut tarjouksen taksikyydistä",
            "Tarjouksesi hyväksyttiin: nouto 16.1.2027 04:30",
        ),
        (
            Language.SV,
            "Du har fått ett erbjudande på din taxiresa",
            "Ditt erbjudande godkändes: upphämtning 16.1.2027 04:30",
        ),
    ],
)
async def test_booking_mail_is_in_language_of_recipient(
    runtime, rider, driver, deliver_mail, language, expected_rider_subject, expected_driver_subject
):
    await update_rows(runtime, User, language=language)

    await create_trip(rider, driver, pickupTime=PICKUP_TIME)

    assert [message.subject for message in await deliver_mail(rider)] == [expected_rider_subject]
    assert [message.subject for message in await deliver_mail(driver)] == [expected_driver_subject]
