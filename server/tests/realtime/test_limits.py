import json

import pytest
from websockets.asyncio.client import connect

from kyytitori.api import socket_limits
from kyytitori.gateways.events import MAX_MESSAGE_BYTES
from kyytitori.services.positions import PositionBatcher
from tests.support.servers import wait_until

VALID_POSITION = '["driver:position",{"lat":60.2,"lng":24.9}]'

MALFORMED_PACKETS = [
    "",
    "9",
    "42",
    "42[]",
    b"\x00\xff",
    '42["join","user:1"]',
    '42["disconnect","client disconnect"]',
    '42["connect",{},{}]',
    '451-["driver:position",{"_placeholder":true,"num":0}]',
    '42["driver:position",',
    '42["driver:position",null]',
    '42["driver:position",{"lat":91,"lng":25}]',
    '42["driver:position",{"lat":NaN,"lng":25}]',
    '42["driver:position",{"lat":"north","lng":25}]',
    '42["driver:position",{"lat":60,"lng":25},1]',
]


@pytest.fixture
def accepted_points(monkeypatch):
    points = []
    monkeypatch.setattr(PositionBatcher, "add", lambda self, user_id, point: points.append(point))
    return points


@pytest.fixture
async def anonymous_websocket(server):
    url = f"{server.url.replace('http', 'ws')}/socket.io/?EIO=4&transport=websocket"
    async with connect(url, proxy=None) as websocket:
        await websocket.recv()
        yield websocket


@pytest.fixture
async def websocket(anonymous_websocket, driver):
    await anonymous_websocket.send(f"40{json.dumps({'token': driver.token})}")
    await anonymous_websocket.recv()
    return anonymous_websocket


async def test_malformed_packets_are_ignored(websocket, accepted_points):
    for packet in MALFORMED_PACKETS:
        await websocket.send(packet)

    await websocket.send(f"421{VALID_POSITION}")

    assert await websocket.recv() == "431[]"
    assert accepted_points == [(60.2, 24.9)]


async def test_position_before_the_handshake_is_ignored(anonymous_websocket, accepted_points):
    await anonymous_websocket.send(f"42{VALID_POSITION}")

    await anonymous_websocket.send("40")

    assert "unauthenticated" in await anonymous_websocket.recv()
    assert accepted_points == []


async def test_oversized_message_closes_the_socket(websocket):
    await websocket.send("4" * (MAX_MESSAGE_BYTES + 1))

    assert await wait_until(lambda: websocket.close_code) == 1009


async def test_message_flood_closes_the_socket(websocket, accepted_points, monkeypatch):
    monkeypatch.setattr(socket_limits, "MAX_MESSAGES_PER_SECOND", 0)

    await websocket.send(f"42{VALID_POSITION}")

    await wait_until(lambda: websocket.close_code)
    assert accepted_points == []


async def test_rate_limit_restarts_each_second(monkeypatch):
    async def receive():
        return {"type": "websocket.receive", "text": "3"}

    monkeypatch.setattr(socket_limits, "monotonic", lambda: 0)
    receiver = socket_limits.LimitedReceiver({}, receive)
    messages = [await receiver() for _ in range(50)]
    monkeypatch.setattr(socket_limits, "monotonic", lambda: 1)

    messages += [await receiver() for _ in range(51)]

    assert messages.index(socket_limits.POLICY_VIOLATION) == 100


async def test_socket_that_never_authenticates_is_closed(anonymous_websocket, monkeypatch):
    monkeypatch.setattr(socket_limits, "HANDSHAKE_TIMEOUT_SECONDS", 0)

    await anonymous_websocket.send("3")

    assert await wait_until(lambda: anonymous_websocket.close_code) == 1000


async def test_polling_transport_is_not_served(anonymous):
    assert (await anonymous.get("/socket.io/?EIO=4&transport=polling")).status_code == 404
