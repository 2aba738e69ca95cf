import logging
from email.message import EmailMessage
from email.utils import formatdate, make_msgid

import aiosmtplib
from email_validator import EmailNotValidError, validate_email

from kyytitori.core.errors.accounts import MailboxRejectedError
from kyytitori.core.errors.common import ServiceUnavailableError
from kyytitori.core.settings import Settings
from kyytitori.gateways.interfaces import Mail

logger = logging.getLogger(__name__)

# Below the app's request timeout, so that a sign-in gets a 503 before the app gives up.
SMTP_TIMEOUT_SECONDS = 8
# Bad address syntax, mailbox unavailable, user not local, mailbox name not allowed, null MX.
MAILBOX_REPLY_CODES = {501, 550, 551, 553, 556}
# The enhanced status of a policy refusal, such as a denied relay, which no recipient can correct.
POLICY_STATUS_PREFIX = "5.7."


def is_mailbox_rejected(error: Exception) -> bool:
    # The mailbox name is not ASCII, as in päivi@example.com, and the server lacks SMTPUTF8.
    if isinstance(error, aiosmtplib.SMTPNotSupported):
        return True
    return isinstance(error, aiosmtplib.SMTPRecipientsRefused) and all(
        reply.code in MAILBOX_REPLY_CODES and not reply.message.startswith(POLICY_STATUS_PREFIX)
        for reply in error.recipients
    )


class SmtpMailGateway:
    def __init__(self, settings: Settings) -> None:
        self._settings = settings

    async def send(self, mail: Mail) -> None:
        settings = self._settings
        password = settings.smtp_password
        try:
            await aiosmtplib.send(
                self._build_message(mail),
                hostname=settings.smtp_host,
                port=settings.smtp_port,
                username=settings.smtp_username,
                password=password.get_secret_value() if password else None,
                use_tls=settings.smtp_tls == "tls",
                # The default, None, continues in plaintext when the server offers no STARTTLS.
                start_tls=settings.smtp_tls == "starttls",
                timeout=SMTP_TIMEOUT_SECONDS,
            )
        except (aiosmtplib.SMTPException, OSError, EmailNotValidError) as error:
            # The server's reply can quote the recipient, so only the error's type is logged.
            logger.warning("SMTP delivery failed with %s", type(error).__name__)
            if is_mailbox_rejected(error):
                raise MailboxRejectedError from None
            raise ServiceUnavailableError from None

    def _build_message(self, mail: Mail) -> EmailMessage:
        message = EmailMessage()
        message["From"] = self._settings.mail_from
        # Punycode lets a domain such as pöllö.fi through a server that lacks SMTPUTF8.
        recipient = validate_email(mail.recipient, check_deliverability=False)
        message["To"] = recipient.ascii_email or recipient.normalized
        message["Subject"] = " ".join(mail.subject.splitlines())
        message["Date"] = formatdate(usegmt=True)
        message["Message-ID"] = make_msgid(domain=self._settings.public_url.host)
        message["Auto-Submitted"] = "auto-generated"
        message.set_content(mail.text)
        for attachment in mail.attachments:
            maintype, _, subtype = attachment.content_type.partition("/")
            message.add_attachment(
                attachment.content,
                maintype=maintype,
                subtype=subtype,
                filename=attachment.file_name,
            )
        return message
