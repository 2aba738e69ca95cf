import asyncio
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager, suppress

CANCELLATION_RETRY_SECONDS = 0.1


@asynccontextmanager
async def run_in_background(
    function: Callable[[], Coroutine[None, None, None]],
) -> AsyncIterator[None]:
    """Run `function` as a task until the block ends."""
    task = asyncio.create_task(function())
    try:
        yield
    finally:
        # Before Python 3.12, asyncio.wait_for swallows a cancellation that meets its result.
        while task.cancel():
            await asyncio.wait([task], timeout=CANCELLATION_RETRY_SECONDS)
        with suppress(asyncio.CancelledError):
            await task
