import asyncio
from contextlib import suppress

from kyytitori.core.tasks import run_in_background


async def test_background_task_ends_although_it_swallows_a_cancellation():
    tasks = []

    async def swallow_first_cancellation():
        tasks.append(asyncio.current_task())
        with suppress(asyncio.CancelledError):
            await asyncio.Event().wait()
        await asyncio.Event().wait()

    async with asyncio.timeout(10), run_in_background(swallow_first_cancellation):
        await asyncio.sleep(0)

    assert tasks[0].cancelled()
