import asyncio
from unittest.mock import Mock

import httpx
import pytest

from kyytitori.services.operators import add_operator
from tests.support.accounts import EMAIL, post_code, post_verify, request_code, sign_in
from tests.support.responses import get_error
from tests.support.servers import WAIT_TIMEOUT_SECONDS, run_server, wait_until

PREFIX = "/operator"
OPERATOR_ROUTE = "/operator/deletion-requests"


async def test_added_operator_signs_in(database, anonymous, mail, factory):
    await add_operator(database, " Aino@Example.COM ")

    token = (await sign_in(anonymous, mail, prefix=PREFIX))["token"]

    assert (await factory.create_client(token).get(OPERATOR_ROUTE)).status_code == 200


async def test_adding_operator_twice_reports_existing_one(database):
    assert [await add_operator(database, EMAIL) for _ in range(2)] == [True, False]


async def test_adding_malformed_email_raises(database):
    with pytest.raises(ValueError, match="invalid email"):
        await add_operator(database, "aino")


async def test_unknown_email_gets_204_and_no_mail(anonymous, mail):
    response = await post_code(anonymous, prefix=PREFIX)

    assert (response.status_code, mail.sent) == (204, [])


async def test_wrong_code_does_not_reveal_operator(anonymous, operator):
    errors = []
    for email in (operator.email, EMAIL):
        await post_code(anonymous, email, prefix=PREFIX)
        errors.append(get_error(await post_verify(anonymous, "WRONG", email, prefix=PREFIX)))

    assert errors == [(400, "code_invalid")] * 2


async def test_guessed_code_of_unknown_email_is_refused(anonymous, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 123456)
    await post_code(anonymous, prefix=PREFIX)

    assert (await post_verify(anonymous, "123456", prefix=PREFIX)).status_code == 400


async def test_app_code_does_not_sign_in_operator(anonymous, mail, operator):
    code = await request_code(anonymous, mail, operator.email)

    assert (await post_verify(anonymous, code, operator.email, prefix=PREFIX)).status_code == 400


async def test_operator_token_is_invalid_on_app_routes(operator):
    assert (await operator.get("/me")).status_code == 401


async def test_app_token_is_invalid_on_operator_routes(rider):
    assert (await rider.get(OPERATOR_ROUTE)).status_code == 401


async def test_sign_out_revokes_operator_token(operator):
    await operator.post("/operator/auth/logout")

    assert (await operator.get(OPERATOR_ROUTE)).status_code == 401


async def test_smtp_failure_does_not_reveal_operator(anonymous, mail, operator):
    mail.is_available = False

    assert (await post_code(anonymous, operator.email, prefix=PREFIX)).status_code == 204


async def test_response_does_not_wait_for_smtp(settings, operator):
    stalled_mail = Mock(send=Mock(return_value=asyncio.Future()))
    async with (
        run_server(settings, mail=stalled_mail) as server,
        httpx.AsyncClient(
            base_url=server.url, timeout=WAIT_TIMEOUT_SECONDS, trust_env=False
        ) as client,
    ):
        response = await post_code(client, operator.email, prefix=PREFIX)
        await wait_until(lambda: stalled_mail.send.called)
        stalled_mail.send.return_value.set_result(None)

    assert response.status_code == 204
