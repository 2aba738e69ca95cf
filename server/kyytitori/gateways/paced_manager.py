import asyncio
from itertools import count
from typing import Any, NamedTuple

import socketio

# These can have a thousand recipients. The lowest number is sent first, so a request never
# arrives after its own closure.
BULK_EVENT_PRIORITIES = {"request:new": 0, "request:closed": 1, "request:expired": 1}
SOCKETS_PER_BATCH = 24


class BulkEvent(NamedTuple):
    priority: int
    sequence_number: int
    name: str
    payload: object
    namespace: str
    rooms: list[str]


class PacedManager(socketio.AsyncManager):  # type: ignore[misc]
    """Sends bulk events in the background, a few sockets at a time.

    AsyncManager.emit starts a task for every recipient at once, which stalls all offers and
    other calls of the worker until the last of those tasks ends.
    """

    def __init__(self) -> None:
        super().__init__()
        self._bulk_events: asyncio.PriorityQueue[BulkEvent] = asyncio.PriorityQueue()
        self._sequence_numbers = count()

    async def emit(self, event: str, data: object, namespace: str, **options: Any) -> None:
        if event in BULK_EVENT_PRIORITIES:
            order = (BULK_EVENT_PRIORITIES[event], next(self._sequence_numbers))
            self._bulk_events.put_nowait(BulkEvent(*order, event, data, namespace, options["room"]))
        else:
            await super().emit(event, data, namespace, **options)

    async def send_bulk_events(self) -> None:
        while True:
            event = await self._bulk_events.get()
            sids = [sid for sid, _ in self.get_participants(event.namespace, event.rooms)]
            for start in range(0, len(sids), SOCKETS_PER_BATCH):
                batch = sids[start : start + SOCKETS_PER_BATCH]
                await super().emit(event.name, event.payload, event.namespace, room=batch)
