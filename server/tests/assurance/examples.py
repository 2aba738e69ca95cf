"""Runs Hypothesis, which is synchronous, against the asynchronous API."""

import asyncio
import os

from hypothesis import HealthCheck, settings

# For a longer search: EXAMPLE_MULTIPLIER=10 pytest tests/assurance
EXAMPLE_MULTIPLIER = int(os.environ.get("EXAMPLE_MULTIPLIER", 1))


def build_search_settings(example_count, **options):
    return settings(
        max_examples=example_count * EXAMPLE_MULTIPLIER,
        derandomize=True,
        deadline=None,
        suppress_health_check=list(HealthCheck),
        report_multiple_bugs=False,
        **options,
    )


async def run_in_thread(search):
    """Call `search(wait_for)`. `wait_for` runs a coroutine on the loop of the database pools."""
    loop = asyncio.get_running_loop()

    def wait_for(coroutine):
        return asyncio.run_coroutine_threadsafe(coroutine, loop).result()

    await asyncio.to_thread(search, wait_for)
