"""One-time codes that prove access to a mailbox."""

import hmac
import secrets
from datetime import timedelta
from enum import StrEnum
from uuid import UUID

from sqlalchemy import delete
from sqlalchemy.dialects.postgresql import insert

from kyytitori.core.errors.accounts import CodeExpiredError, CodeInvalidError, MailboxRejectedError
from kyytitori.core.errors.common import ServiceUnavailableError
from kyytitori.core.hashing import calculate_hmac
from kyytitori.gateways.interfaces import Mail
from kyytitori.models.auth import SignInCode
from kyytitori.schemas.auth import RequestCodeBody
from kyytitori.services.mail import render_mail
from kyytitori.services.rate_limits import (
    RateLimit,
    check_rate_limits,
    delete_rate_limit_event,
    enforce_rate_limit,
    record_rate_limit_event,
    reset_rate_limit,
)
from kyytitori.services.unit_of_work import UnitOfWork

CODE_LIFETIME = timedelta(minutes=10)
MAX_FAILED_ATTEMPTS = 5
MAX_HOURLY_CODES_PER_IP_ADDRESS = 300
EMAIL_RATE_LIMITS = (
    RateLimit(1, timedelta(seconds=30)),
    RateLimit(5, timedelta(hours=1)),
    RateLimit(20, timedelta(days=1)),
)


class CodePurpose(StrEnum):
    """A code is valid for one purpose only. The value also names its mail template."""

    SIGN_IN = "sign_in_code"
    OPERATOR_SIGN_IN = "operator_sign_in_code"
    DELETION = "deletion_code"


def build_rate_limit_key(email: str) -> str:
    return f"code-email:{email}"


def hash_code(uow: UnitOfWork, email: str, purpose: CodePurpose, code: str) -> str:
    return calculate_hmac(f"{purpose}:{email}:{code}", secret=uow.settings.jwt_secret)


async def count_code_request(uow: UnitOfWork, email: str, *, ip_address: str) -> UUID:
    """Enforce the limits of the address and the email, and return the ID of the email's event."""
    await enforce_rate_limit(
        uow,
        f"code-ip:{ip_address}",
        limit=MAX_HOURLY_CODES_PER_IP_ADDRESS,
        window=timedelta(hours=1),
    )
    rate_limit_key = build_rate_limit_key(email)
    await check_rate_limits(uow, rate_limit_key, *EMAIL_RATE_LIMITS)
    return record_rate_limit_event(uow, rate_limit_key)


def generate_code(body: RequestCodeBody, purpose: CodePurpose) -> tuple[str, Mail]:
    """Return a random code and the mail that holds it."""
    code = f"{secrets.randbelow(1_000_000):06}"
    return code, render_mail(
        recipient=body.email, language=body.language, template=purpose, context={"code": code}
    )


async def issue_code(
    uow: UnitOfWork, body: RequestCodeBody, purpose: CodePurpose, *, ip_address: str
) -> None:
    """Mail a new code that replaces the earlier one. A failed delivery keeps the earlier one."""
    event_id = await count_code_request(uow, body.email, ip_address=ip_address)
    # Releases the locks and the connection for the duration of the SMTP exchange.
    await uow.commit()

    code, mail = generate_code(body, purpose)
    try:
        await uow.gateways.mail.send(mail)
    except (MailboxRejectedError, ServiceUnavailableError):
        await delete_rate_limit_event(uow, event_id)
        await uow.commit()
        raise
    await store_code(uow, body.email, purpose, code)


async def store_code(uow: UnitOfWork, email: str, purpose: CodePurpose, code: str) -> None:
    values = {
        "code_hash": hash_code(uow, email, purpose, code),
        "failed_attempt_count": 0,
        "expires_at": uow.now + CODE_LIFETIME,
    }
    await uow.session.execute(
        insert(SignInCode)
        .values(email=email, purpose=purpose, **values)
        .on_conflict_do_update(constraint="pk_sign_in_codes", set_=values)
    )


async def consume_code(uow: UnitOfWork, email: str, purpose: CodePurpose, code: str) -> None:
    """Delete the code if it matches. Otherwise commit the failed attempt and raise."""
    stored = await uow.session.get(SignInCode, (email, purpose), with_for_update=True)
    if (
        stored is None
        or stored.expires_at <= uow.now
        or stored.failed_attempt_count >= MAX_FAILED_ATTEMPTS
    ):
        raise CodeExpiredError
    if not hmac.compare_digest(stored.code_hash, hash_code(uow, email, purpose, code)):
        stored.failed_attempt_count += 1
        await uow.commit()
        raise CodeInvalidError
    await uow.session.delete(stored)
    await reset_rate_limit(uow, build_rate_limit_key(email))


async def delete_codes(uow: UnitOfWork, email: str) -> None:
    await uow.session.execute(delete(SignInCode).where(SignInCode.email == email))
    await reset_rate_limit(uow, build_rate_limit_key(email))
