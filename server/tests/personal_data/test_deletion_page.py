from unittest.mock import AsyncMock

import pytest

from kyytitori.core.errors.accounts import MailboxRejectedError
from tests.support.accounts import EMAIL, build_wrong_code, post_verify, read_code, request_code
from tests.support.responses import get_json


async def submit_form(client, step, *, language="en", **fields):
    return await client.post(f"/deletion/{step}", params={"language": language}, data=fields)


async def get_deletion(user):
    return get_json(await user.get("/me"))["deletion"]


@pytest.fixture
async def code(anonymous, mail, rider):
    await submit_form(anonymous, "code", email=rider.email)
    return read_code(mail)


@pytest.mark.parametrize(
    ("language", "expected"),
    [("fi", "Poista tilisi"), ("sv", "Radera ditt konto"), ("en", "Delete your account")],
)
async def test_page_is_in_chosen_language(anonymous, language, expected):
    response = await anonymous.get("/deletion", params={"language": language})

    assert f"<h1>{expected}</h1>" in response.text


async def test_page_allows_no_script(anonymous):
    response = await anonymous.get("/deletion")

    assert response.headers["Content-Security-Policy"].startswith("default-src 'none'; style-src")
    assert "<script" not in response.text


@pytest.mark.parametrize("path", ["style.css", "fonts/Medium.ttf", "fonts/Bold.ttf"])
async def test_asset_is_served(anonymous, path):
    assert (await anonymous.get(f"/deletion/{path}")).status_code == 200


async def test_code_creates_pending_request(anonymous, rider, code):
    await submit_form(anonymous, "confirm", email=rider.email, code=f"{code[:3]} {code[3:]}")

    assert (await get_deletion(rider))["status"] == "pending"


@pytest.mark.parametrize("language", ["fi", "sv", "en"])
async def test_confirmation_shows_deadline(anonymous, rider, code, language):
    response = await submit_form(
        anonymous, "confirm", language=language, email=rider.email, code=code
    )

    assert "12.2.2027" in response.text


async def test_wrong_code_shows_error_and_creates_nothing(anonymous, rider, code):
    response = await submit_form(
        anonymous, "confirm", email=rider.email, code=build_wrong_code(code)
    )

    assert "That code is wrong" in response.text
    assert await get_deletion(rider) is None


async def test_deletion_code_does_not_sign_in(anonymous, rider, code):
    assert (await post_verify(anonymous, code, rider.email)).status_code == 400


async def test_sign_in_code_does_not_request_deletion(anonymous, mail, rider):
    code = await request_code(anonymous, mail, rider.email)

    await submit_form(anonymous, "confirm", email=rider.email, code=code)

    assert await get_deletion(rider) is None


async def test_known_and_unknown_emails_get_same_page(anonymous, rider):
    known = await submit_form(anonymous, "code", email=rider.email)
    unknown = await submit_form(anonymous, "code", email=EMAIL)

    assert known.text.replace(rider.email, EMAIL) == unknown.text


async def test_verified_email_without_account_is_told_so(anonymous, mail):
    await submit_form(anonymous, "code", email=EMAIL)

    response = await submit_form(anonymous, "confirm", email=EMAIL, code=read_code(mail))

    assert "Nothing to delete" in response.text


async def test_invalid_email_is_kept_as_text(anonymous):
    response = await submit_form(anonymous, "code", email='"><b>x</b>')

    assert "Check the email address" in response.text
    assert 'value="&#34;&gt;&lt;b&gt;x&lt;/b&gt;"' in response.text


async def test_early_resend_keeps_code_form(anonymous, rider, code):
    response = await submit_form(anonymous, "code", email=rider.email)

    assert (response.status_code, response.headers["Retry-After"]) == (429, "30")
    assert 'name="code"' in response.text


async def test_smtp_failure_is_explained(anonymous, mail):
    mail.is_available = False

    response = await submit_form(anonymous, "code", email=EMAIL)

    assert (response.status_code, "could not send" in response.text) == (503, True)


async def test_rejected_mailbox_is_explained(anonymous, mail):
    mail.send = AsyncMock(side_effect=MailboxRejectedError)

    response = await submit_form(anonymous, "code", email="aino@example.com")

    assert "This address cannot receive email" in response.text
