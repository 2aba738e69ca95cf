from uuid import uuid4

import jwt
import pytest

from kyytitori.models.notifications import DeviceToken
from tests.support.accounts import find_stored_values, sign_in
from tests.support.responses import get_error, get_json
from tests.support.rows import count_rows


def read_payload(token):
    return jwt.decode(token, options={"verify_signature": False})


async def test_token_expires_after_30_days(rider, clock):
    clock.advance(days=30)

    assert get_error(await rider.get("/me")) == (401, "unauthenticated")


async def test_renewed_token_lasts_30_more_days(rider, factory, clock):
    clock.advance(days=29)
    token = get_json(await rider.post("/auth/renew"))["token"]
    clock.advance(days=29)

    assert (await factory.create_client(token).get("/me")).status_code == 200


async def test_renewal_without_token_is_401(anonymous):
    assert (await anonymous.post("/auth/renew")).status_code == 401


async def test_renewed_token_is_not_stored_as_idempotent_response(rider, runtime):
    response = await rider.post("/auth/renew", headers={"Idempotency-Key": str(uuid4())})

    assert await find_stored_values(runtime, [response.json()["token"]]) == set()


@pytest.mark.parametrize("token", ["x", "a.b.c", "e30.e30."])
async def test_malformed_token_is_401(factory, token):
    assert (await factory.create_client(token).get("/me")).status_code == 401


async def test_token_signed_with_another_key_is_401(rider, factory):
    key = jwt.Key.from_secret("another-secret-of-at-least-32-characters", "HS256")
    token = jwt.encode(read_payload(rider.token), key, algorithm="HS256")

    assert (await factory.create_client(token).get("/me")).status_code == 401


async def test_sign_out_revokes_token(rider):
    await rider.post("/auth/logout")

    assert (await rider.get("/me")).status_code == 401


async def test_sign_out_revokes_renewed_token(rider, factory):
    token = get_json(await rider.post("/auth/renew"))["token"]

    await rider.post("/auth/logout")

    assert (await factory.create_client(token).get("/me")).status_code == 401


async def test_sign_out_closes_sockets_of_session(rider, events):
    await rider.post("/auth/logout")

    assert list(map(str, events.disconnected_session_ids)) == [read_payload(rider.token)["sid"]]


async def test_sign_out_removes_device_token(rider, runtime):
    await rider.post("/me/device-tokens", json={"token": "device-1", "platform": "ios"})

    await rider.post("/auth/logout")

    assert await count_rows(runtime, DeviceToken) == 0


async def test_sign_out_keeps_other_devices_signed_in(rider, anonymous, mail, factory):
    other_device = factory.create_client((await sign_in(anonymous, mail, rider.email))["token"])

    await rider.post("/auth/logout")

    assert (await other_device.get("/me")).status_code == 200
