import pytest

from tests.support.servers import run_server


@pytest.fixture
async def server(settings, database, clock, mail):
    async with run_server(settings, clock=clock, mail=mail) as server:
        yield server


@pytest.fixture
def factory(server):
    return server.factory
