from datetime import timedelta

import pytest

from kyytitori.models.auth import AuthSession, RateLimitEvent, SignInCode
from kyytitori.models.companies import InviteCode
from kyytitori.models.idempotency import IdempotencyRecord
from kyytitori.models.mail import QueuedMail
from kyytitori.models.notifications import Notification, NotificationType
from kyytitori.services.cleanup import delete_expired_records
from kyytitori.services.notifications import email_if_disconnected
from tests.support.accounts import create_invite_code, post_code
from tests.support.rows import count_rows

LIFETIMES = [
    (SignInCode, timedelta(minutes=10)),
    (RateLimitEvent, timedelta(days=1)),
    (IdempotencyRecord, timedelta(days=1)),
    (InviteCode, timedelta(days=7)),
    (Notification, timedelta(days=7)),
    (QueuedMail, timedelta(days=14)),
    (AuthSession, timedelta(days=30)),
]


@pytest.fixture(autouse=True)
async def records(runtime, anonymous, admin):
    await post_code(anonymous)
    admin.headers["Idempotency-Key"] = "key-1"
    await create_invite_code(admin)
    async with runtime.begin() as uow:
        await uow.send_push(admin.id, NotificationType.NEW_OFFER)
        await email_if_disconnected(uow, admin.id, template="sign_in_code", context={"code": "1"})


@pytest.mark.parametrize(("model", "lifetime"), LIFETIMES)
async def test_record_is_kept_during_its_lifetime(runtime, clock, model, lifetime):
    clock.advance(seconds=lifetime.total_seconds() - 1)

    await delete_expired_records(runtime)

    assert await count_rows(runtime, model) > 0


@pytest.mark.parametrize(("model", "lifetime"), LIFETIMES)
async def test_record_is_deleted_after_its_lifetime(runtime, clock, model, lifetime):
    clock.advance(seconds=lifetime.total_seconds())

    await delete_expired_records(runtime)

    assert await count_rows(runtime, model) == 0
