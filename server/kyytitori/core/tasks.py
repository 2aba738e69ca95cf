import asyncio
from collections.abc import AsyncIterator, Callable, Coroutine
from contextlib import asynccontextmanager, suppress


@asynccontextmanager
async def run_in_background(
    function: Callable[[], Coroutine[None, None, None]],
) -> AsyncIterator[None]:
    """Run `function` as a task until the block ends."""
    task = asyncio.create_task(function())
    try:
        yield
    finally:
        task.cancel()
        with suppress(asyncio.CancelledError):
            await task
