import asyncio
from email import message_from_bytes, policy

import pytest
from aiosmtpd.smtp import SMTP

from kyytitori.core.errors.common import ServiceUnavailableError
from kyytitori.gateways.interfaces import Attachment, Mail
from kyytitori.gateways.mail import SmtpMailGateway

MAIL = Mail("aino@example.com", "Hyvää matkaa 🚕", "Åsa Öhman <b>x</b> 45,50 €\n")


class Inbox:
    def __init__(self):
        self.messages = []
        self.reply = "250 OK"

    async def handle_DATA(self, server, session, envelope):  # noqa: N802 - aiosmtpd's hook name
        self.messages.append(message_from_bytes(envelope.content, policy=policy.default))
        return self.reply


@pytest.fixture
def inbox():
    return Inbox()


@pytest.fixture
async def plaintext_server(inbox):
    loop = asyncio.get_running_loop()
    server = await loop.create_server(lambda: SMTP(inbox, hostname="localhost"), "127.0.0.1", 0)
    yield server
    server.close()


@pytest.fixture
def create_gateway(settings, plaintext_server):
    port = plaintext_server.sockets[0].getsockname()[1]
    return lambda **values: SmtpMailGateway(
        settings.model_copy(update={"smtp_port": port} | values)
    )


async def test_text_arrives_as_written(create_gateway, inbox):
    await create_gateway().send(MAIL)

    (message,) = inbox.messages
    assert (message["To"], message["Subject"]) == (MAIL.recipient, MAIL.subject)
    assert message.get_content().splitlines() == MAIL.text.splitlines()


async def test_attachment_arrives_unchanged(create_gateway, inbox):
    attachment = Attachment("statement.csv", "text/csv", b"\xef\xbb\xbfa;b\r\n")

    await create_gateway().send(Mail(MAIL.recipient, "Statement", "Text", (attachment,)))

    (part,) = inbox.messages[0].iter_attachments()
    received = Attachment(
        part.get_filename(), part.get_content_type(), part.get_payload(decode=True)
    )
    assert received == attachment


async def test_non_ascii_domain_is_sent_as_punycode(create_gateway, inbox):
    await create_gateway().send(Mail("aino@pöllö.example.com", "Subject", "Text"))

    assert inbox.messages[0]["To"] == "aino@xn--pll-snac.example.com"


async def test_line_break_in_subject_adds_no_header(create_gateway, inbox):
    await create_gateway().send(Mail(MAIL.recipient, "Hei\r\nBcc: eero@example.com", "Text"))

    assert inbox.messages[0]["Subject"] == "Hei Bcc: eero@example.com"


@pytest.mark.parametrize("smtp_tls", ["starttls", "tls"])
async def test_required_tls_never_falls_back_to_plaintext(create_gateway, inbox, smtp_tls):
    with pytest.raises(ServiceUnavailableError):
        await create_gateway(smtp_tls=smtp_tls).send(MAIL)

    assert inbox.messages == []


async def test_stopped_server_raises_service_unavailable(create_gateway, plaintext_server):
    plaintext_server.close()

    with pytest.raises(ServiceUnavailableError):
        await create_gateway().send(MAIL)


async def test_refusal_is_logged_without_recipient(create_gateway, inbox, caplog):
    inbox.reply = f"550 {MAIL.recipient} is unknown"

    with pytest.raises(ServiceUnavailableError):
        await create_gateway().send(MAIL)

    messages = [record.message for record in caplog.records if record.name.startswith("kyytitori")]
    assert messages == ["SMTP delivery failed with SMTPDataError"]
