"""The mail outbox: a mail is stored with the write that causes it and sent at least once."""

import logging
from collections.abc import Mapping, Sequence
from datetime import datetime, timedelta
from uuid import UUID

from sqlalchemy import delete, select

from kyytitori.core.errors.accounts import MailboxRejectedError
from kyytitori.core.errors.common import ServiceUnavailableError
from kyytitori.core.templates import render_template
from kyytitori.gateways.interfaces import Attachment, Mail, MailGateway
from kyytitori.models.mail import QueuedAttachment, QueuedMail
from kyytitori.models.users import Language
from kyytitori.services.unit_of_work import Runtime, UnitOfWork

logger = logging.getLogger(__name__)

RETRY_DELAYS = [timedelta(minutes=minutes) for minutes in (1, 2, 5, 15, 60)]


def render_mail(
    *, recipient: str, language: Language, template: str, context: Mapping[str, object]
) -> Mail:
    """Render templates/mail/<template>.<language>.txt, whose first line is the subject."""
    content = render_template(f"mail/{template}.{language}.txt", language=language, **context)
    subject, _, text = content.partition("\n")
    return Mail(recipient=recipient, subject=subject, text=f"{text.strip()}\n")


async def queue_mail(
    uow: UnitOfWork,
    *,
    recipient: str,
    language: Language,
    template: str,
    context: Mapping[str, object],
    attachments: Sequence[Attachment] = (),
    user_id: UUID | None = None,
    request_id: UUID | None = None,
) -> None:
    """Deleting the data of `user_id`, or of the rider of `request_id`, drops the unsent mail."""
    mail = render_mail(recipient=recipient, language=language, template=template, context=context)
    queued_mail = QueuedMail(
        user_id=user_id,
        request_id=request_id,
        recipient=recipient,
        subject=mail.subject,
        text=mail.text,
        next_attempt_at=uow.now,
        created_at=uow.now,
    )
    uow.session.add(queued_mail)
    await uow.session.flush()
    uow.session.add_all(
        QueuedAttachment(
            mail_id=queued_mail.id,
            position=position,
            file_name=attachment.file_name,
            content_type=attachment.content_type,
            content=attachment.content,
        )
        for position, attachment in enumerate(attachments)
    )


async def claim_next_mail(runtime: Runtime, *, due_at: datetime) -> tuple[UUID, Mail] | None:
    """Schedule a due mail's retry in advance, so that no lock is needed while it is sent."""
    async with runtime.begin() as uow:
        row = await uow.session.scalar(
            select(QueuedMail)
            .where(QueuedMail.next_attempt_at <= due_at)
            .order_by(QueuedMail.next_attempt_at)
            .limit(1)
            .with_for_update(skip_locked=True)
        )
        if row is None:
            return None
        row.next_attempt_at = uow.now + RETRY_DELAYS[min(row.attempt_count, len(RETRY_DELAYS) - 1)]
        row.attempt_count += 1
        attachment_rows = await uow.session.execute(
            select(
                QueuedAttachment.file_name, QueuedAttachment.content_type, QueuedAttachment.content
            )
            .where(QueuedAttachment.mail_id == row.id)
            .order_by(QueuedAttachment.position)
        )
        attachments = tuple(Attachment(*values) for values in attachment_rows)
        return row.id, Mail(row.recipient, row.subject, row.text, attachments)


async def try_send_mail(gateway: MailGateway, mail: Mail) -> bool:
    """Return whether the mail server accepted `mail`. The gateway logs the cause of a failure."""
    try:
        await gateway.send(mail)
    except (MailboxRejectedError, ServiceUnavailableError):
        return False
    return True


async def deliver_queued_mail(runtime: Runtime) -> None:
    started_at = runtime.gateways.clock.now()
    while claimed := await claim_next_mail(runtime, due_at=started_at):
        mail_id, mail = claimed
        if not await try_send_mail(runtime.gateways.mail, mail):
            logger.warning("delivery of queued mail %s failed and will be retried", mail_id)
            continue
        async with runtime.begin() as uow:
            await uow.session.execute(delete(QueuedMail).where(QueuedMail.id == mail_id))
