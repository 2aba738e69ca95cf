import asyncio
import ssl
from email import message_from_bytes, policy

import pytest
import trustme
from aiosmtpd.smtp import SMTP

from kyytitori.core.errors.accounts import MailboxRejectedError
from kyytitori.core.errors.common import ServiceUnavailableError
from kyytitori.gateways.interfaces import Attachment, Mail
from kyytitori.gateways.mail import SmtpMailGateway

MAIL = Mail("aino@example.com", "Hyvää matkaa 🚕", "Åsa Öhman <b>x</b> 45,50 €\n")


class Inbox:
    def __init__(self):
        self.messages = []
        self.reply = self.recipient_reply = "250 OK"

    async def handle_RCPT(self, server, session, envelope, address, options):  # noqa: N802
        envelope.rcpt_tos.append(address)
        return self.recipient_reply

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
def authority():
    return trustme.CA()


@pytest.fixture
def trust_authority(authority, monkeypatch):
    with authority.cert_pem.tempfile() as path:
        yield lambda: monkeypatch.setenv("SSL_CERT_FILE", path)


@pytest.fixture(params=["starttls", "tls"])
async def tls_gateway(request, create_gateway, inbox, authority):
    """A gateway whose server accepts mail only over TLS."""
    context = ssl.create_default_context(ssl.Purpose.CLIENT_AUTH)
    authority.issue_cert("127.0.0.1").configure_cert(context)
    is_implicit = request.param == "tls"
    options = {} if is_implicit else {"tls_context": context, "require_starttls": True}
    server = await asyncio.get_running_loop().create_server(
        lambda: SMTP(inbox, hostname="localhost", **options),
        "127.0.0.1",
        0,
        ssl=context if is_implicit else None,
    )
    yield create_gateway(smtp_port=server.sockets[0].getsockname()[1], smtp_tls=request.param)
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


async def test_mail_is_delivered_over_tls(tls_gateway, trust_authority, inbox):
    trust_authority()

    await tls_gateway.send(MAIL)

    assert [message["Subject"] for message in inbox.messages] == [MAIL.subject]


async def test_untrusted_certificate_is_refused(tls_gateway, inbox):
    with pytest.raises(ServiceUnavailableError):
        await tls_gateway.send(MAIL)

    assert inbox.messages == []


@pytest.mark.parametrize(
    ("reply", "error_class"),
    [
        ("550 5.1.1 User unknown", MailboxRejectedError),
        ("550 No such user", MailboxRejectedError),
        ("550 5.7.1 Relaying denied", ServiceUnavailableError),
        ("450 4.2.0 Try again later", ServiceUnavailableError),
    ],
)
async def test_only_unknown_mailbox_raises_mailbox_rejected(
    create_gateway, inbox, reply, error_class
):
    inbox.recipient_reply = reply

    with pytest.raises(error_class):
        await create_gateway().send(MAIL)


async def test_non_ascii_mailbox_is_rejected_by_server_without_smtputf8(create_gateway):
    with pytest.raises(MailboxRejectedError):
        await create_gateway().send(Mail("päivi@example.com", "Subject", "Text"))
