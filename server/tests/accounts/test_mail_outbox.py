import asyncio
from datetime import UTC, datetime

import pytest

from kyytitori.core.templates import environment
from kyytitori.gateways.interfaces import Attachment
from kyytitori.models.users import Language
from kyytitori.services.mail import deliver_queued_mail, queue_mail
from kyytitori.services.notifications import email_if_disconnected
from tests.support.accounts import EMAIL

CONTENT = {"template": "sign_in_code", "context": {"code": "123456"}}


async def queue_code_mail(runtime, **options):
    async with runtime.begin() as uow:
        await queue_mail(uow, recipient=EMAIL, language=Language.EN, **CONTENT, **options)


async def fail_one_delivery(runtime, mail):
    mail.is_available = False
    await deliver_queued_mail(runtime)
    mail.is_available = True


async def notify_by_mail(runtime, user):
    async with runtime.begin() as uow:
        await email_if_disconnected(uow, user.id, **CONTENT)
    await deliver_queued_mail(runtime)


async def test_first_template_line_is_subject(runtime, mail):
    await queue_code_mail(runtime)

    await deliver_queued_mail(runtime)

    assert mail.sent[0].subject == "123456 is your Kyytitori sign-in code"


async def test_attachments_keep_content_and_order(runtime, mail):
    attachments = (
        Attachment("b.pdf", "application/pdf", b"\0"),
        Attachment("a.csv", "text/csv", b"1"),
    )
    await queue_code_mail(runtime, attachments=attachments)

    await deliver_queued_mail(runtime)

    assert mail.sent[0].attachments == attachments


async def test_delivered_mail_is_not_sent_again(runtime, mail, clock):
    await queue_code_mail(runtime)
    await deliver_queued_mail(runtime)
    clock.advance(hours=2)

    await deliver_queued_mail(runtime)

    assert len(mail.sent) == 1


async def test_mail_of_rolled_back_transaction_is_not_sent(runtime, mail):
    with pytest.raises(RuntimeError):
        async with runtime.begin() as uow:
            await queue_mail(uow, recipient=EMAIL, language=Language.EN, **CONTENT)
            raise RuntimeError

    await deliver_queued_mail(runtime)

    assert mail.sent == []


@pytest.mark.parametrize(("delay_seconds", "expected_count"), [(59, 0), (60, 1)])
async def test_failed_mail_is_retried_after_a_minute(
    runtime, mail, clock, delay_seconds, expected_count
):
    await queue_code_mail(runtime)
    await fail_one_delivery(runtime, mail)
    clock.advance(seconds=delay_seconds)

    await deliver_queued_mail(runtime)

    assert len(mail.sent) == expected_count


async def test_mail_survives_long_outage(runtime, mail, clock):
    await queue_code_mail(runtime)
    for _ in range(10):
        await fail_one_delivery(runtime, mail)
        clock.advance(hours=1)

    await deliver_queued_mail(runtime)

    assert len(mail.sent) == 1


async def test_parallel_workers_send_each_mail_once(runtime, mail):
    for _ in range(6):
        await queue_code_mail(runtime)

    await asyncio.gather(*(deliver_queued_mail(runtime) for _ in range(3)))

    assert len(mail.sent) == 6


async def test_disconnected_user_gets_mail_in_own_language(runtime, mail, factory):
    await notify_by_mail(runtime, await factory.create_rider(language=Language.SV))

    assert "inloggningskod" in mail.sent[0].subject


async def test_connected_user_gets_no_mail(runtime, mail, events, rider):
    events.connected_user_ids.add(rider.id)

    await notify_by_mail(runtime, rider)

    assert mail.sent == []


@pytest.mark.parametrize(
    ("language", "expected"), [("fi", "45,50\xa0€"), ("sv", "45,50\xa0€"), ("en", "€45.50")]
)
def test_money_filter_follows_language(language, expected):
    assert environment.from_string("{{ 4550 | money }}").render(language=language) == expected


def test_time_filter_uses_helsinki_time():
    instant = datetime(2027, 1, 31, 22, 30, tzinfo=UTC)

    text = environment.from_string("{{ instant | helsinki_time }}").render(instant=instant)

    assert text == "1.2.2027 00:30"


def test_every_mail_template_has_three_languages():
    names = set(environment.list_templates(filter_func=lambda name: name.startswith("mail/")))
    stems = {name.split(".")[0] for name in names if name.count(".") == 2}

    assert {f"{stem}.{language}.txt" for stem in stems for language in Language} <= names
