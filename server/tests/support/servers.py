"""The real server on a loopback port, and Socket.IO clients for it."""

import asyncio
import socket
from collections import defaultdict
from contextlib import asynccontextmanager
from dataclasses import replace

import socketio
import uvicorn

from kyytitori.main import build_gateways, build_uvicorn_options, create_app
from tests.support.factory import Factory

WAIT_TIMEOUT_SECONDS = 20


async def wait_until(condition, *, timeout_seconds=WAIT_TIMEOUT_SECONDS):
    """Poll `condition`, which may be async, and return its first truthy result."""
    async with asyncio.timeout(timeout_seconds):
        while True:
            result = condition()
            if result := await result if asyncio.iscoroutine(result) else result:
                return result
            await asyncio.sleep(0.01)


class RecordingSocket(socketio.AsyncClient):
    def __init__(self):
        super().__init__(reconnection=False, handle_sigint=False)
        self.payloads = defaultdict(list)
        self.refusal = None
        self.on("*", lambda name, payload: self.payloads[name].append(payload))
        self.on("connect_error", lambda error: setattr(self, "refusal", error["message"]))

    async def wait_for_event(self, name):
        return (await wait_until(lambda: self.payloads[name]))[-1]

    async def wait_until_disconnected(self):
        await wait_until(lambda: not self.connected)


class SocketEndpoint:
    """Opens sockets to the server at `url`."""

    def __init__(self, url):
        self.url = url
        self.sockets = []

    async def start_handshake(self, auth, **options):
        """Return a socket that is either connected or has a `refusal`."""
        client = RecordingSocket()
        self.sockets.append(client)
        await client.connect(self.url, auth=auth, transports=["websocket"], wait=False, **options)
        await wait_until(lambda: client.namespaces or client.refusal)
        return client

    async def connect(self, actor, **options):
        client = await self.start_handshake({"token": actor.token}, **options)
        assert client.refusal is None
        return client

    async def close_sockets(self):
        while self.sockets:
            await self.sockets.pop().disconnect()


class RunningServer(SocketEndpoint):
    """`factory` creates clients whose writes go through this server's gateways."""

    def __init__(self, app, url):
        super().__init__(url)
        self.events = app.state.runtime.gateways.events
        self.factory = Factory(app)


@asynccontextmanager
async def run_server(settings, **stand_ins):
    app = create_app(settings, replace(build_gateways(settings), **stand_ins))
    server = uvicorn.Server(uvicorn.Config(app, **build_uvicorn_options(settings)))
    with socket.create_server(("127.0.0.1", 0)) as listener:
        running_server = RunningServer(app, f"http://127.0.0.1:{listener.getsockname()[1]}")
        task = asyncio.create_task(server.serve([listener]))
        await wait_until(lambda: server.started)
        try:
            yield running_server
        finally:
            await running_server.close_sockets()
            server.should_exit = True
            await task
