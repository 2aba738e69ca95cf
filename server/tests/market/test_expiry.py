import pytest

from kyytitori.services.requests import expire_due_requests
from tests.market.helpers import (
    fetch_driver_offer,
    fetch_offer_status,
    fetch_request,
    list_request_offers,
    list_visible_requests,
    patch_driver,
)
from tests.support.responses import get_error, list_items
from tests.support.rides import (
    post_acceptance,
    post_cancellation,
    post_offer,
    post_request,
    post_withdrawal,
)


@pytest.fixture(params=["before_job", "after_job"])
async def expired_request(request, runtime, clock, open_request, offer):
    """A request with one offer, whose outcome must not depend on the expiry job."""
    clock.advance(minutes=10)
    if request.param == "after_job":
        await expire_due_requests(runtime)
    return open_request


async def test_request_reads_as_expired(rider, expired_request):
    request = await fetch_request(rider, expired_request)

    assert (request["status"], request["version"]) == ("expired", 2)


async def test_offer_reads_as_rejected(driver, offer, expired_request):
    expected = offer | {"status": "rejected", "requestStatus": "expired", "version": 2}

    assert await fetch_driver_offer(driver, offer) == expected


async def test_rider_has_no_open_request(rider, expired_request):
    assert await list_items(rider, "/requests") == []


async def test_rider_sees_no_offers(rider, expired_request):
    assert await list_request_offers(rider, expired_request) == []


async def test_driver_list_omits_request(driver, expired_request):
    assert await list_visible_requests(driver) == []


async def test_offer_cannot_be_accepted(rider, offer, expired_request):
    assert get_error(await post_acceptance(rider, offer)) == (409, "offer_unavailable")


async def test_offer_cannot_be_withdrawn(driver, offer, expired_request):
    assert get_error(await post_withdrawal(driver, offer)) == (409, "offer_unavailable")


async def test_going_unavailable_leaves_offer_rejected(driver, offer, expired_request):
    await patch_driver(driver, available=False)

    assert await fetch_offer_status(driver, offer) == "rejected"


async def test_new_offer_is_refused(other_driver, expired_request):
    assert get_error(await post_offer(other_driver, expired_request)) == (409, "request_closed")


async def test_request_cannot_be_cancelled(rider, expired_request):
    assert get_error(await post_cancellation(rider, expired_request)) == (409, "request_closed")


async def test_rider_can_request_again(rider, expired_request):
    assert (await post_request(rider)).is_success


async def test_job_tells_rider_and_drivers_once(runtime, rider, driver, expired_request, events):
    await expire_due_requests(runtime)

    expected = [{"requestId": expired_request["id"], "version": 2, "status": "expired"}]
    assert events.get_payloads("request:expired", rider.id) == expected
    assert events.get_payloads("request:expired", driver.id) == expected


async def test_job_leaves_request_open_until_expiry(runtime, rider, open_request, clock):
    clock.advance(minutes=9, seconds=59)

    await expire_due_requests(runtime)

    assert (await fetch_request(rider, open_request))["status"] == "open"
