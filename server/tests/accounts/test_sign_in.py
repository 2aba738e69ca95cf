import asyncio
from collections import Counter
from unittest.mock import AsyncMock

import pytest

from kyytitori.core.errors.accounts import MailboxRejectedError
from kyytitori.models.users import User
from tests.support.accounts import (
    EMAIL,
    build_wrong_code,
    find_stored_values,
    post_code,
    post_verify,
    request_code,
    sign_in,
)
from tests.support.responses import get_error, get_field_errors
from tests.support.rows import count_rows


@pytest.fixture
async def code(anonymous, mail):
    return await request_code(anonymous, mail)


async def test_first_sign_in_creates_user_without_role(anonymous, mail):
    user = (await sign_in(anonymous, mail, language="sv"))["user"]

    assert (user["email"], user["role"], user["language"]) == (EMAIL, None, "sv")


async def test_token_authenticates_its_user(anonymous, mail, factory):
    result = await sign_in(anonymous, mail)

    response = await factory.create_client(result["token"]).get("/me")

    assert response.json() == result["user"]


async def test_typed_email_signs_in_to_same_account(anonymous, mail, factory):
    rider = await factory.create_rider(email=EMAIL)

    result = await sign_in(anonymous, mail, " Aino@Example.COM ")

    assert result["user"]["id"] == str(rider.id)


@pytest.mark.parametrize("email", ["aino", "aino@example", "a@example.com\nBcc: b@example.com"])
async def test_malformed_email_is_refused(anonymous, email):
    assert get_field_errors(await post_code(anonymous, email)) == {"email": "email_invalid"}


async def test_pasted_code_keeps_leading_zero(anonymous, monkeypatch):
    monkeypatch.setattr("secrets.randbelow", lambda limit: 12345)
    await post_code(anonymous)

    assert (await post_verify(anonymous, "012 345")).status_code == 200


@pytest.mark.parametrize(
    ("language", "expected"),
    [("fi", "kirjautumiskoodisi"), ("sv", "inloggningskod"), ("en", "sign-in code")],
)
async def test_code_mail_is_in_requested_language(anonymous, mail, language, expected):
    await post_code(anonymous, language=language)

    assert expected in mail.sent[0].subject


async def test_known_and_unknown_emails_get_same_response(anonymous, rider):
    known, unknown = await post_code(anonymous, rider.email), await post_code(anonymous)

    assert (known.status_code, known.content) == (unknown.status_code, unknown.content)


async def test_code_is_not_stored_in_clear(runtime, code):
    assert await find_stored_values(runtime, [code]) == set()


async def test_wrong_code_is_400(anonymous, code):
    response = await post_verify(anonymous, build_wrong_code(code))

    assert get_error(response) == (400, "code_invalid")


async def test_code_works_once(anonymous, code):
    await post_verify(anonymous, code)

    assert get_error(await post_verify(anonymous, code)) == (400, "code_expired")


async def test_code_does_not_work_for_another_email(anonymous, code):
    assert (await post_verify(anonymous, code, "eero@example.com")).status_code == 400


async def test_code_works_until_ten_minutes(anonymous, clock, code):
    clock.advance(minutes=9, seconds=59)

    assert (await post_verify(anonymous, code)).status_code == 200


async def test_code_expires_after_ten_minutes(anonymous, clock, code):
    clock.advance(minutes=10)

    assert get_error(await post_verify(anonymous, code)) == (400, "code_expired")


async def test_resend_replaces_code(anonymous, clock, monkeypatch, code):
    monkeypatch.setattr("secrets.randbelow", lambda limit: int(build_wrong_code(code)))
    clock.advance(seconds=30)
    await post_code(anonymous)

    assert get_error(await post_verify(anonymous, code)) == (400, "code_invalid")


@pytest.mark.parametrize(("failure_count", "expected_status"), [(4, 200), (5, 400)])
async def test_code_allows_five_tries(anonymous, code, failure_count, expected_status):
    for _ in range(failure_count):
        await post_verify(anonymous, build_wrong_code(code))

    assert (await post_verify(anonymous, code)).status_code == expected_status


async def test_resend_restores_tries(anonymous, mail, clock, code):
    for _ in range(5):
        await post_verify(anonymous, build_wrong_code(code))
    clock.advance(seconds=30)

    assert "token" in await sign_in(anonymous, mail)


async def test_parallel_guesses_get_five_tries_in_total(anonymous, code):
    responses = await asyncio.gather(
        *(post_verify(anonymous, build_wrong_code(code)) for _ in range(20))
    )

    error_codes = Counter(response.json()["code"] for response in responses)
    assert error_codes == {"code_invalid": 5, "code_expired": 15}


async def test_parallel_first_sign_ins_create_one_user(anonymous, runtime, code):
    responses = await asyncio.gather(*(post_verify(anonymous, code) for _ in range(5)))

    assert Counter(response.status_code for response in responses) == {200: 1, 400: 4}
    assert await count_rows(runtime, User) == 1


async def test_smtp_failure_is_503(anonymous, mail):
    mail.is_available = False

    assert get_error(await post_code(anonymous)) == (503, "service_unavailable")


async def test_smtp_failure_allows_immediate_retry(anonymous, mail):
    mail.is_available = False
    await post_code(anonymous)
    mail.is_available = True

    assert (await post_code(anonymous)).status_code == 204


async def test_smtp_failure_keeps_earlier_code(anonymous, mail, clock, code):
    mail.is_available = False
    clock.advance(seconds=30)
    await post_code(anonymous)

    assert (await post_verify(anonymous, code)).status_code == 200


async def test_no_connection_is_held_during_smtp(anonymous, mail, database, monkeypatch):
    connection_counts = []

    async def record_connection_count(message):
        connection_counts.append(database.engine.pool.checkedout())

    monkeypatch.setattr(mail, "send", record_connection_count)

    await post_code(anonymous)

    assert connection_counts == [0]


async def test_rejected_mailbox_is_422(anonymous, mail):
    mail.send = AsyncMock(side_effect=MailboxRejectedError)

    assert get_error(await post_code(anonymous)) == (422, "mailbox_rejected")
