from typing import Any

import pytest
from fastapi import FastAPI
from sqlalchemy import func, select

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.error_handlers import add_error_handlers
from kyytitori.api.routing import create_router
from kyytitori.core.errors.common import WrongRoleError
from kyytitori.models.notifications import Notification, NotificationType

KEY = {"Idempotency-Key": "first-tap"}


@pytest.fixture
def api():
    router = create_router("test")

    @router.post("/notify/{name}")
    async def notify(name: str, user: CurrentUser, uow: Uow) -> dict[str, Any]:
        await uow.send_push(user.user_id, NotificationType.NEW_OFFER)
        if name == "refused":
            raise WrongRoleError
        return {"time": uow.now}

    app = FastAPI()
    app.include_router(router)
    add_error_handlers(app)
    return app


async def count_notifications(runtime):
    async with runtime.begin() as uow:
        return await uow.session.scalar(select(func.count(Notification.id)))


async def test_refused_write_stores_nothing(rider, runtime):
    await rider.post("/notify/refused")

    assert await count_notifications(runtime) == 0


async def test_refused_write_publishes_nothing(rider, events):
    await rider.post("/notify/refused")

    assert events.events == []


async def test_replay_returns_the_first_result(rider, clock):
    first = await rider.post("/notify/a", headers=KEY)
    clock.advance(hours=23)

    replay = await rider.post("/notify/a", headers=KEY)

    assert (replay.status_code, replay.json()) == (200, first.json())


async def test_key_is_scoped_to_the_route(rider, runtime):
    await rider.post("/notify/a", headers=KEY)
    await rider.post("/notify/b", headers=KEY)

    assert await count_notifications(runtime) == 2


async def test_key_is_scoped_to_the_user(rider, driver, runtime):
    await rider.post("/notify/a", headers=KEY)
    await driver.post("/notify/a", headers=KEY)

    assert await count_notifications(runtime) == 2


async def test_key_expires_after_24_hours(rider, runtime, clock):
    await rider.post("/notify/a", headers=KEY)
    clock.advance(hours=24)

    await rider.post("/notify/a", headers=KEY)

    assert await count_notifications(runtime) == 2
