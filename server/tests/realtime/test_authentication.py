import pytest
from sqlalchemy import delete

from kyytitori.api import socket_handlers
from kyytitori.api.socket_handlers import SocketHandlers
from kyytitori.gateways.events import format_user_room
from kyytitori.models.auth import AuthSession
from kyytitori.models.users import User
from tests.support.servers import wait_until


@pytest.mark.parametrize(
    "auth", [None, {}, {"token": None}, {"token": "not-a-jwt"}, {"token": "\ud800"}, ["token"]]
)
async def test_handshake_without_a_valid_token_is_refused(server, auth):
    assert (await server.start_handshake(auth)).refusal == "unauthenticated"


async def test_operator_token_is_refused(server, operator):
    assert (await server.start_handshake({"token": operator.token})).refusal == "unauthenticated"


async def test_signed_out_token_is_refused(server, rider):
    await rider.post("/auth/logout")

    assert (await server.start_handshake({"token": rider.token})).refusal == "unauthenticated"


async def test_failed_handshake_leaves_no_room_membership(server, rider, monkeypatch):
    async def raise_outage(*arguments):
        raise ConnectionResetError

    monkeypatch.setattr(socket_handlers, "find_open_request_id", raise_outage)

    client = await server.start_handshake({"token": rider.token})

    assert client.refusal == "service_unavailable"
    assert server.events.list_local_sids(format_user_room(rider.id)) == []


async def test_origin_header_of_react_native_is_accepted(server, rider):
    await server.connect(rider, headers={"Origin": "http://localhost"})

    assert await server.events.is_connected(rider.id)


async def test_user_is_not_connected_after_the_socket_closes(server, rider):
    client = await server.connect(rider)

    await client.disconnect()

    await wait_until(lambda: not server.events.list_local_sids(None))
    assert not await server.events.is_connected(rider.id)


async def test_sign_out_closes_only_that_sessions_socket(server, factory, rider):
    other_device = await factory.sign_in(User(id=rider.id))
    client, other_client = await server.connect(rider), await server.connect(other_device)

    await rider.post("/auth/logout")

    await client.wait_until_disconnected()
    assert server.events.list_local_sids(None) == [other_client.get_sid()]


async def test_expired_token_loses_its_socket(server, rider, clock):
    client = await server.connect(rider)

    clock.advance(days=30)

    await client.wait_until_disconnected()
    assert not await server.events.is_connected(rider.id)


async def test_sweep_closes_a_socket_whose_revocation_was_missed(server, rider, runtime):
    handlers = SocketHandlers(runtime, server.events, positions=None)
    client = await server.connect(rider)
    async with runtime.begin() as uow:
        await uow.session.execute(delete(AuthSession))

    await handlers.disconnect_revoked_sockets()

    assert client.get_sid() not in server.events.list_local_sids(None)
