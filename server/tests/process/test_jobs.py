import asyncio
from datetime import timedelta

import pytest

from kyytitori.jobs import run_all_jobs, run_job, run_scheduler
from tests.support.rides import create_request
from tests.support.servers import wait_until


async def test_job_is_skipped_while_another_worker_runs_it(runtime):
    run_count = 0

    async def start_second_run(runtime):
        nonlocal run_count
        run_count += 1
        await run_job(runtime, start_second_run)

    await run_job(runtime, start_second_run)

    assert run_count == 1


async def test_failed_job_releases_its_lock(runtime):
    async def raise_error(runtime):
        raise RuntimeError

    for _ in range(2):
        with pytest.raises(RuntimeError):
            await run_job(runtime, raise_error)


async def test_parallel_runs_expire_a_request_once(runtime, rider, clock, events):
    await create_request(rider)
    clock.advance(minutes=10)

    await asyncio.gather(run_all_jobs(runtime), run_all_jobs(runtime))

    assert len(events.get_payloads("request:expired", rider.id)) == 1


async def test_scheduler_runs_every_job_at_start_up(runtime, monkeypatch):
    started = asyncio.Event()

    async def run_daily_job(runtime):
        started.set()

    monkeypatch.setattr("kyytitori.jobs.JOB_INTERVALS", {run_daily_job: timedelta(days=1)})

    async with run_scheduler(runtime, {}):
        assert await wait_until(started.is_set)
