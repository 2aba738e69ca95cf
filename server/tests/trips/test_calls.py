from dataclasses import replace

import pytest
from pydantic import SecretStr

from kyytitori.gateways import call_relay
from kyytitori.gateways.call_relay import ExchangeCallRelay
from tests.support.responses import get_error, get_json
from tests.trips.steps import post_trip_cancellation

RELAY_PHONE_NUMBER = "+358900000000"
RELAY_API_KEY = "relay-key-of-at-least-32-characters"


@pytest.fixture
def settings(settings):
    relay = {"relay_phone_number": RELAY_PHONE_NUMBER, "relay_api_key": SecretStr(RELAY_API_KEY)}
    return settings.model_copy(update=relay)


@pytest.fixture
def exchange(factory):
    return factory.create_client(RELAY_API_KEY)


async def post_call(actor, trip):
    return await actor.post(f"/trips/{trip['id']}/call")


async def post_resolution(client, call):
    return await client.post("/relay/resolve", json={"accessCode": call["accessCode"]})


async def test_caller_gets_the_relay_number(rider, trip):
    assert get_json(await post_call(rider, trip))["phoneNumber"] == RELAY_PHONE_NUMBER


async def test_exchange_resolves_each_code_to_the_other_party(rider, driver, trip, exchange):
    for caller, expected_number in [(rider, "+358507654321"), (driver, "+358401234567")]:
        call = get_json(await post_call(caller, trip))
        assert get_json(await post_resolution(exchange, call)) == {"phoneNumber": expected_number}


async def test_second_call_reuses_the_code(rider, trip):
    assert get_json(await post_call(rider, trip)) == get_json(await post_call(rider, trip))


async def test_code_in_use_is_not_issued_again(rider, driver, trip, monkeypatch):
    codes = iter(["11111111", "11111111", "22222222"])
    monkeypatch.setattr(call_relay, "generate_access_code", lambda: next(codes))
    await post_call(rider, trip)

    assert get_json(await post_call(driver, trip))["accessCode"] == "22222222"


async def test_code_ends_with_the_trip(rider, trip, exchange):
    call = get_json(await post_call(rider, trip))

    await post_trip_cancellation(rider, trip, "cancelledByRider")

    assert get_error(await post_resolution(exchange, call)) == (404, "not_found")


async def test_ended_trip_cannot_be_called(rider, completed_trip):
    assert get_error(await post_call(rider, completed_trip)) == (409, "calling_unavailable")


async def test_outsider_cannot_call(factory, trip):
    assert get_error(await post_call(await factory.create_rider(), trip)) == (404, "not_found")


async def test_only_the_exchange_resolves_a_code(rider, anonymous, operator, trip):
    call = get_json(await post_call(rider, trip))

    for client in (rider, anonymous, operator):
        assert get_error(await post_resolution(client, call)) == (401, "unauthenticated")


async def test_calling_is_unavailable_without_a_relay(app, runtime, gateways, rider, trip):
    app.state.runtime = replace(runtime, gateways=replace(gateways, calls=ExchangeCallRelay(None)))

    assert get_error(await post_call(rider, trip)) == (409, "calling_unavailable")
