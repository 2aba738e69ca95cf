import asyncio
import logging
from itertools import count
from typing import Any, NamedTuple

import engineio
import socketio
from starlette.types import Send

logger = logging.getLogger(__name__)

# These can have a thousand recipients. The lowest number is sent first, so a request never
# arrives after its own closure.
BULK_EVENT_PRIORITIES = {"request:new": 0, "request:closed": 1, "request:expired": 1}
SOCKETS_PER_LOOP_ITERATION = 8


class BulkEvent(NamedTuple):
    priority: int
    sequence_number: int
    name: str
    payload: object
    namespace: str
    rooms: list[str]


def encode_event(event: BulkEvent) -> str:
    message = socketio.packet.Packet(data=[event.name, event.payload]).encode()
    return str(engineio.packet.Packet(engineio.packet.MESSAGE, message).encode())


async def write_frame(send: Send, text: str) -> None:
    """Write to the websocket itself: Engine.IO's queue adds a task and a timer per message."""
    try:
        await send({"type": "websocket.send", "text": text})
    except (OSError, RuntimeError):
        # uvicorn raises these for a socket that has just closed.
        return
    except Exception:
        # An exception in the task group would end the delivery to every socket.
        logger.exception("writing a bulk event failed")


class PacedManager(socketio.AsyncManager):  # type: ignore[misc]
    """Sends bulk events in the background, a few sockets at a time.

    AsyncManager.emit starts a task for every recipient at once, which stalls all offers and
    other calls of the worker until the last of those tasks ends.
    """

    def __init__(self) -> None:
        super().__init__()
        self._bulk_events: asyncio.PriorityQueue[BulkEvent] = asyncio.PriorityQueue()
        self._sequence_numbers = count()
        self._write_numbers = count()

    async def emit(self, event: str, data: object, namespace: str, **options: Any) -> None:
        if event in BULK_EVENT_PRIORITIES:
            order = (BULK_EVENT_PRIORITIES[event], next(self._sequence_numbers))
            self._bulk_events.put_nowait(BulkEvent(*order, event, data, namespace, options["room"]))
        else:
            await super().emit(event, data, namespace, **options)

    async def send_bulk_events(self) -> None:
        # Each write is a task, so that a socket with a full buffer delays no other socket.
        async with asyncio.TaskGroup() as writes:
            while True:
                event = await self._bulk_events.get()
                if sids := [sid for sid, _ in self.get_participants(event.namespace, event.rooms)]:
                    await self._start_writes(writes, sids, encode_event(event))

    async def _start_writes(self, writes: asyncio.TaskGroup, sids: list[str], text: str) -> None:
        for sid in sids:
            if next(self._write_numbers) % SOCKETS_PER_LOOP_ITERATION == 0:
                await asyncio.sleep(0)
            if environ := self.server.get_environ(sid):
                writes.create_task(write_frame(environ["asgi.send"], text))
