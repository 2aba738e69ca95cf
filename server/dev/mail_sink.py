import re
import socket
from collections import deque
from dataclasses import dataclass
from email import message_from_bytes, policy
from itertools import count

from aiosmtpd.controller import Controller
from aiosmtpd.smtp import SMTP, Envelope, Session

MAX_MAIL_COUNT = 200


@dataclass(frozen=True)
class ReceivedMail:
    id: int
    recipient: str
    subject: str
    text: str
    code: str | None


def find_free_port() -> int:
    with socket.create_server(("127.0.0.1", 0)) as server:
        port: int = server.getsockname()[1]
        return port


class MailSink:
    """A loopback SMTP server that keeps the latest mails, newest first, and prints them."""

    def __init__(self, *, is_quiet: bool = False) -> None:
        self.mails: deque[ReceivedMail] = deque(maxlen=MAX_MAIL_COUNT)
        self.controller = Controller(self, hostname="127.0.0.1", port=find_free_port())
        self._ids = count(1)
        self._is_quiet = is_quiet

    async def handle_DATA(self, server: SMTP, session: Session, envelope: Envelope) -> str:  # noqa: N802 - aiosmtpd's hook name
        message = message_from_bytes(envelope.original_content or b"", policy=policy.default)
        body = message.get_body(("plain",))
        text = body.get_content() if body else ""
        # Other mails can hold six-digit numbers too, but they have attachments.
        match = None if message.is_multipart() else re.search(r"\b\d{6}\b", text)
        mail = ReceivedMail(
            next(self._ids), envelope.rcpt_tos[0], message["Subject"], text, match and match[0]
        )
        self.mails.appendleft(mail)
        if not self._is_quiet:
            print(f"Mail to {mail.recipient}: {mail.code or mail.subject}", flush=True)
        return "250 OK"
