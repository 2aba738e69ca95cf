"""The schedule. Every job is idempotent, so a late, repeated or interrupted run is harmless."""

import asyncio
from collections.abc import AsyncIterator, Awaitable, Callable
from contextlib import asynccontextmanager
from datetime import UTC, datetime, timedelta

from apscheduler.schedulers.asyncio import AsyncIOScheduler
from sqlalchemy import func, select

from kyytitori.core.metrics import JOB_FAILURES, JOB_SECONDS
from kyytitori.services.bookings import send_booking_reminders
from kyytitori.services.cleanup import delete_expired_records
from kyytitori.services.daily_metrics import refresh_daily_metrics
from kyytitori.services.deletions import process_due_deletions
from kyytitori.services.mail import deliver_queued_mail
from kyytitori.services.requests import expire_due_requests
from kyytitori.services.statements import issue_due_statements
from kyytitori.services.trip_closure import report_stuck_trips
from kyytitori.services.unit_of_work import Runtime

Job = Callable[[Runtime], Awaitable[object]]
WorkerTask = Callable[[], Awaitable[None]]

# Mail is last, so that run_all_jobs also delivers what the other jobs queue.
JOB_INTERVALS: dict[Job, timedelta] = {
    expire_due_requests: timedelta(seconds=5),
    send_booking_reminders: timedelta(seconds=30),
    report_stuck_trips: timedelta(minutes=5),
    process_due_deletions: timedelta(minutes=15),
    issue_due_statements: timedelta(minutes=15),
    refresh_daily_metrics: timedelta(minutes=5),
    delete_expired_records: timedelta(minutes=15),
    deliver_queued_mail: timedelta(seconds=5),
}


async def run_job(runtime: Runtime, job: Job, *, wait: bool = False) -> None:
    """Run `job` on one worker at a time. While another worker runs it, skip it unless `wait`."""
    lock_key = func.hashtextextended(f"job:{job.__name__}", 0)
    with JOB_FAILURES.labels(job.__name__).count_exceptions():
        async with runtime.database.lock_engine.begin() as connection:
            if wait:
                await connection.execute(select(func.pg_advisory_xact_lock(lock_key)))
            elif not await connection.scalar(select(func.pg_try_advisory_xact_lock(lock_key))):
                return
            with JOB_SECONDS.labels(job.__name__).time():
                await job(runtime)


async def run_all_jobs(runtime: Runtime) -> None:
    """Run every job to completion, whatever the schedule says."""
    for job in JOB_INTERVALS:
        await run_job(runtime, job, wait=True)


@asynccontextmanager
async def run_scheduler(
    runtime: Runtime, worker_tasks: dict[WorkerTask, timedelta]
) -> AsyncIterator[None]:
    """Run the jobs, at once and then at their intervals, and this worker's own `worker_tasks`."""
    scheduler = AsyncIOScheduler(
        timezone=UTC, job_defaults={"misfire_grace_time": None, "coalesce": True}
    )
    for job, interval in JOB_INTERVALS.items():
        scheduler.add_job(
            run_job,
            "interval",
            args=[runtime, job],
            name=job.__name__,
            seconds=interval.total_seconds(),
            next_run_time=datetime.now(UTC),
        )
    for task, interval in worker_tasks.items():
        scheduler.add_job(task, "interval", seconds=interval.total_seconds())
    scheduler.start()
    try:
        yield
    finally:
        scheduler.shutdown()
        # shutdown() only schedules the cancellation of the running jobs.
        await asyncio.sleep(0)
