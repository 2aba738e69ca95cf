import asyncio
import logging
from typing import Any

import socketio
from socketio.packet import EVENT

logger = logging.getLogger(__name__)

CLOSURE_EVENTS = {"request:closed", "request:expired"}
# These can have a thousand recipients.
BULK_EVENTS = {"request:new", *CLOSURE_EVENTS}
PACKETS_PER_BATCH = 8
MAX_CLOSURE_DELAY_SECONDS = 1

# The encoded packets that wait for each socket, oldest first, by Engine.IO session ID.
Outboxes = dict[str, list[str]]


class PacedManager(socketio.AsyncManager):  # type: ignore[misc]
    """Sends bulk events in the background, a few packets at a time, and other events at once.

    AsyncManager.emit starts a task for every recipient and waits for all of them. That stalls
    the worker's offers behind a large request, and the Redis subscription behind every event.
    """

    def __init__(self) -> None:
        super().__init__()
        self._outboxes: Outboxes = {}
        self._due_outboxes: asyncio.Queue[Outboxes] = asyncio.Queue()

    async def emit(self, event: str, data: object, namespace: str, **options: Any) -> None:
        """`data` is one JSON value. The `callback` and `skip_sid` options are not supported."""
        eio_sids = [eio_sid for _, eio_sid in self.get_participants(namespace, options["room"])]
        if not eio_sids:
            return
        packet = self.server.packet_class(EVENT, [event, data], namespace, binary=False).encode()
        if event not in BULK_EVENTS:
            for eio_sid in eio_sids:
                await self._send_packets(eio_sid, [packet])
            return

        outboxes = {eio_sid: self._outboxes.setdefault(eio_sid, []) for eio_sid in eio_sids}
        for outbox in outboxes.values():
            outbox.append(packet)
        if event in CLOSURE_EVENTS and len(outboxes) > PACKETS_PER_BATCH:
            # Waking a socket's writer costs more than a packet does, and in a busy area the next
            # request wakes it within the delay anyway.
            asyncio.get_running_loop().call_later(
                MAX_CLOSURE_DELAY_SECONDS, self._due_outboxes.put_nowait, outboxes
            )
        else:
            self._due_outboxes.put_nowait(outboxes)

    async def send_bulk_events(self) -> None:
        packet_count = 0
        while True:
            for eio_sid, outbox in (await self._due_outboxes.get()).items():
                # An outbox that was sent for another event is no longer in self._outboxes.
                if self._outboxes.get(eio_sid) is outbox:
                    await self._send_packets(eio_sid, self._outboxes.pop(eio_sid))
                    packet_count += len(outbox)
                while packet_count >= PACKETS_PER_BATCH:
                    packet_count -= PACKETS_PER_BATCH
                    await asyncio.sleep(0)

    async def _send_packets(self, eio_sid: str, packets: list[str]) -> None:
        try:
            for packet in packets:
                await self.server.eio.send(eio_sid, packet)
        except Exception:
            # One faulty socket must not stop the delivery to the others.
            logger.exception("sending events to a socket failed")
