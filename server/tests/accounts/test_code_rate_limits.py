import asyncio
from collections import Counter

from httpx import ASGITransport, AsyncClient

from kyytitori.services.rate_limits import record_rate_limit_event
from tests.support.accounts import EMAIL, find_stored_values, post_code, sign_in
from tests.support.responses import get_error


async def request_codes(client, clock, count, **interval):
    for _ in range(count):
        assert (await post_code(client)).status_code == 204
        clock.advance(**interval)


async def record_requests_from_loopback(runtime, count):
    async with runtime.begin() as uow:
        for _ in range(count):
            record_rate_limit_event(uow, "code-ip:127.0.0.1")


async def test_second_code_within_30_seconds_is_refused(anonymous, clock):
    await request_codes(anonymous, clock, 1, seconds=10)

    response = await post_code(anonymous)

    assert get_error(response) == (429, "rate_limited")
    assert response.headers["Retry-After"] == "20"


async def test_sixth_code_in_an_hour_is_refused(anonymous, clock):
    await request_codes(anonymous, clock, 5, minutes=1)

    assert (await post_code(anonymous)).headers["Retry-After"] == str(55 * 60)


async def test_twenty_first_code_in_a_day_is_refused(anonymous, clock):
    await request_codes(anonymous, clock, 20, hours=1)

    assert (await post_code(anonymous)).headers["Retry-After"] == str(4 * 3600)


async def test_refused_request_does_not_extend_the_wait(anonymous, clock):
    await request_codes(anonymous, clock, 1, seconds=29)
    await post_code(anonymous)
    clock.advance(seconds=1)

    assert (await post_code(anonymous)).status_code == 204


async def test_successful_sign_in_resets_email_limits(anonymous, mail, clock):
    await request_codes(anonymous, clock, 4, minutes=1)
    await sign_in(anonymous, mail)

    assert (await post_code(anonymous)).status_code == 204


async def test_limit_of_one_email_does_not_affect_another(anonymous):
    await post_code(anonymous)

    assert (await post_code(anonymous, "eero@example.com")).status_code == 204


async def test_parallel_requests_send_one_code(anonymous, mail):
    responses = await asyncio.gather(*(post_code(anonymous) for _ in range(8)))

    assert Counter(response.status_code for response in responses) == {204: 1, 429: 7}
    assert len(mail.sent) == 1


async def test_ip_address_gets_300_codes_an_hour(anonymous, runtime):
    await record_requests_from_loopback(runtime, 299)

    responses = [await post_code(anonymous, email) for email in (EMAIL, "eero@example.com")]

    assert [response.status_code for response in responses] == [204, 429]


async def test_limit_of_one_ip_address_does_not_affect_another(app, runtime):
    await record_requests_from_loopback(runtime, 300)
    client = AsyncClient(
        transport=ASGITransport(app, client=("127.0.0.2", 1234)), base_url="http://127.0.0.1"
    )

    assert (await post_code(client)).status_code == 204


async def test_rate_limit_keys_hold_no_email_or_ip_address(anonymous, runtime):
    await post_code(anonymous)

    assert await find_stored_values(runtime, [EMAIL, "127.0.0.1"]) == {("sign_in_codes", EMAIL)}
