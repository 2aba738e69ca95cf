"""Timed collections, which replace most of the automatic ones.

Sockets replace their futures and timers without raising the count that triggers a collection.
The young generation would grow to 100,000 objects, and collecting it would pause for 80 ms.
"""

import gc


async def collect_young_objects() -> None:
    gc.collect(generation=0)


async def collect_all_objects() -> None:
    gc.collect()
