import asyncio
from unittest.mock import AsyncMock
from uuid import UUID

import pytest
from prometheus_client import REGISTRY

from kyytitori.models.deletions import DeletionRequest
from kyytitori.models.users import User
from kyytitori.services.deletions import process_deletion, process_due_deletions
from tests.support.accounts import find_stored_values, post_place, sign_in
from tests.support.responses import get_error, get_json, list_items
from tests.support.rides import (
    create_offer,
    create_request,
    create_trip,
    post_acceptance,
    post_offer,
    post_request,
)
from tests.support.rows import get_row, has_blocked_query
from tests.support.servers import wait_until


async def request_deletion(user):
    return get_json(await user.post("/me/deletion"))


async def is_deleted(runtime, user):
    return (await get_row(runtime, User, user.id)).deleted_at is not None


async def test_request_shows_as_pending(rider):
    await request_deletion(rider)

    assert get_json(await rider.get("/me"))["deletion"]["status"] == "pending"


async def test_repeated_request_keeps_deadline(rider, clock):
    first = await request_deletion(rider)
    clock.advance(days=1)

    assert await request_deletion(rider) == first


async def test_pending_deletion_blocks_new_request(rider):
    await request_deletion(rider)

    assert get_error(await post_request(rider)) == (409, "deletion_pending")


async def test_pending_deletion_blocks_new_offer(rider, driver):
    await request_deletion(driver)

    response = await post_offer(driver, await create_request(rider))

    assert get_error(response) == (409, "deletion_pending")


async def test_withdrawal_allows_requests_again(rider):
    await request_deletion(rider)

    await rider.delete("/me/deletion")

    assert (await post_request(rider)).is_success


async def test_processing_marks_request_done(rider, runtime, delete_user):
    deletion = await request_deletion(rider)

    await delete_user(rider)

    assert (await get_row(runtime, DeletionRequest, UUID(deletion["id"]))).status == "done"


async def test_processing_revokes_sessions(rider, events, delete_user):
    await delete_user(rider)

    assert (await rider.get("/me")).status_code == 401
    assert len(events.disconnected_session_ids) == 1


async def test_deleted_email_signs_in_to_new_account(rider, anonymous, mail, delete_user):
    await delete_user(rider)

    assert (await sign_in(anonymous, mail, rider.email))["user"]["id"] != str(rider.id)


@pytest.mark.parametrize("party", ["rider", "driver"])
async def test_unfinished_trip_blocks_processing(rider, driver, delete_user, party):
    await create_trip(rider, driver)

    response = await delete_user({"rider": rider, "driver": driver}[party])

    assert get_error(response) == (409, "deletion_blocked")


async def test_processing_cancels_open_request(rider, driver, delete_user):
    await create_request(rider)

    await delete_user(rider)

    assert await list_items(driver, "/me/driver/requests") == []


async def test_processing_withdraws_sent_offer(rider, driver, delete_user):
    request = await create_request(rider)
    await create_offer(driver, request)

    await delete_user(driver)

    assert await list_items(rider, f"/requests/{request['id']}/offers") == []


@pytest.mark.parametrize("party", ["rider", "driver"])
async def test_processing_against_acceptance_has_one_outcome(rider, driver, operator, party):
    offer = await create_offer(driver, await create_request(rider))
    deletion = await request_deletion({"rider": rider, "driver": driver}[party])

    responses = await asyncio.gather(
        operator.post(f"/operator/deletion-requests/{deletion['id']}/process"),
        post_acceptance(rider, offer),
    )

    assert sorted(response.is_success for response in responses) == [False, True]


async def test_write_during_processing_leaves_nothing(rider, operator, runtime):
    deletion = await request_deletion(rider)

    await asyncio.gather(
        operator.post(f"/operator/deletion-requests/{deletion['id']}/process"),
        *(post_place(rider, label=f"Kotikatu {index}") for index in range(5)),
    )

    assert await find_stored_values(runtime, ["Kotikatu"]) == set()


@pytest.mark.parametrize(("age_days", "expected"), [(27, False), (28, True)])
async def test_job_processes_request_on_day_28(rider, runtime, clock, age_days, expected):
    await request_deletion(rider)
    clock.advance(days=age_days)

    await process_due_deletions(runtime)

    assert await is_deleted(runtime, rider) is expected


async def test_job_skips_withdrawn_request(rider, runtime, clock):
    await request_deletion(rider)
    await rider.delete("/me/deletion")
    clock.advance(days=28)

    await process_due_deletions(runtime)

    assert not await is_deleted(runtime, rider)


async def test_abandoned_trip_does_not_delay_job(rider, driver, runtime, clock):
    await create_trip(rider, driver, status="onboard")
    await request_deletion(rider)
    clock.advance(days=28)

    await process_due_deletions(runtime)

    assert await is_deleted(runtime, rider)


@pytest.mark.parametrize(
    ("action", "body"),
    [("rating", {"stars": 5, "comment": "Kotikatu"}), ("report", {"description": "Kotikatu"})],
)
async def test_text_sent_during_processing_is_not_kept(rider, driver, runtime, action, body):
    trip = await create_trip(rider, driver, status="completed")
    deletion = await request_deletion(rider)

    async with runtime.begin() as uow:
        await process_deletion(uow, UUID(deletion["id"]))
        write = asyncio.create_task(rider.post(f"/trips/{trip['id']}/{action}", json=body))
        await wait_until(lambda: has_blocked_query(runtime))
    await write

    assert await find_stored_values(runtime, ["Kotikatu"]) == set()


async def test_failed_processing_counts_as_job_failure(rider, runtime, clock, monkeypatch):
    def read_failure_count():
        labels = {"job": "process_due_deletions"}
        return REGISTRY.get_sample_value("kyytitori_job_failures_total", labels) or 0

    await request_deletion(rider)
    clock.advance(days=28)
    monkeypatch.setattr(
        "kyytitori.services.deletions.erase_personal_data", AsyncMock(side_effect=OSError)
    )
    earlier_count = read_failure_count()

    await process_due_deletions(runtime)

    assert read_failure_count() == earlier_count + 1


async def test_failed_processing_does_not_stop_job(factory, runtime, clock, monkeypatch):
    for _ in range(2):
        await request_deletion(await factory.create_rider())
    clock.advance(days=28)
    erase = AsyncMock(side_effect=OSError)
    monkeypatch.setattr("kyytitori.services.deletions.erase_personal_data", erase)

    await process_due_deletions(runtime)

    assert erase.await_count == 2
