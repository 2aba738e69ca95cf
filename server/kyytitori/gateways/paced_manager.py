import asyncio
from itertools import count
from typing import Any, NamedTuple

import engineio
import socketio

# These can have a thousand recipients. The lowest number is sent first, so a request never
# arrives after its own closure.
BULK_EVENT_PRIORITIES = {"request:new": 0, "request:closed": 1, "request:expired": 1}
SOCKETS_PER_LOOP_ITERATION = 4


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
            participants = self.get_participants(event.namespace, event.rooms)
            if engine_sids := [engine_sid for _, engine_sid in participants]:
                await self._send_to_sockets(event, engine_sids)

    async def _send_to_sockets(self, event: BulkEvent, engine_sids: list[str]) -> None:
        message = socketio.packet.Packet(data=[event.name, event.payload]).encode()
        packet = engineio.packet.Packet(engineio.packet.MESSAGE, message)
        for index, engine_sid in enumerate(engine_sids):
            if index % SOCKETS_PER_LOOP_ITERATION == 0:
                await asyncio.sleep(0)
            await self.server.eio.send_packet(engine_sid, packet)
