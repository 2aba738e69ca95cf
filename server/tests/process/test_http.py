import socket
from dataclasses import replace

import pytest
from httpx import ASGITransport, AsyncClient
from pydantic import SecretStr
from sqlalchemy import exc, func, select, text
from sqlalchemy.ext.asyncio import async_sessionmaker, create_async_engine

from kyytitori.api.middleware import MAX_BODY_BYTES, MAX_UPLOAD_BODY_BYTES
from kyytitori.core.database import Database, is_database_unavailable
from kyytitori.services.licenses import MAX_LICENSE_BYTES

METRICS_TOKEN = "metrics-token-of-at-least-32-characters"


@pytest.fixture
def settings(settings):
    return settings.model_copy(update={"metrics_token": SecretStr(METRICS_TOKEN)})


@pytest.fixture
async def own_database(app, runtime, database_url):
    """Pools that the test may break."""
    database = Database(database_url)
    app.state.runtime = replace(runtime, database=database)
    yield database
    await database.dispose()


async def test_health_is_ok(anonymous):
    assert (await anonymous.get("/health")).json() == {"status": "ok"}


async def test_unreachable_database_gives_503(app, runtime, anonymous):
    with socket.socket() as closed_port:
        closed_port.bind(("127.0.0.1", 0))
        url = f"postgresql://127.0.0.1:{closed_port.getsockname()[1]}/kyytitori"
        app.state.runtime = replace(runtime, database=Database(url))

        response = await anonymous.get("/health")

    assert (response.status_code, response.json()["code"]) == (503, "service_unavailable")


async def test_terminated_connection_is_replaced(anonymous, own_database, database):
    async with own_database.read_engine.connect() as connection:
        backend_pid = await connection.scalar(select(func.pg_backend_pid()))
    async with database.read_engine.connect() as connection:
        await connection.execute(select(func.pg_terminate_backend(backend_pid, 5000)))

    assert (await anonymous.get("/health")).status_code == 200


async def test_exhausted_pool_gives_503(anonymous, own_database):
    engine = create_async_engine(
        own_database.engine.url, pool_size=1, max_overflow=0, pool_timeout=0.01
    )
    own_database.create_read_session = async_sessionmaker(engine)

    async with engine.connect():
        response = await anonymous.get("/health")
    await engine.dispose()

    assert response.status_code == 503


async def test_faulty_statement_is_not_an_outage(database):
    async with database.read_engine.connect() as connection:
        with pytest.raises(exc.DBAPIError) as raised:
            await connection.execute(text("SELECT 1 / 0"))

    assert not is_database_unavailable(raised.value)


@pytest.mark.parametrize("path", ["/health", "/me", "/missing"])
async def test_response_has_security_headers(anonymous, path):
    headers = (await anonymous.get(path)).headers

    assert (headers["x-content-type-options"], headers["cache-control"]) == ("nosniff", "no-store")


async def test_each_request_has_its_own_id(anonymous):
    first, second = await anonymous.get("/health"), await anonymous.get("/health")

    assert first.headers["x-request-id"] != second.headers["x-request-id"]


async def test_unexpected_error_has_a_request_id(app):
    app.state.runtime = None
    transport = ASGITransport(app, raise_app_exceptions=False)

    response = await AsyncClient(transport=transport).get("http://127.0.0.1/health")

    assert response.status_code == 500
    assert "x-request-id" in response.headers


async def test_oversized_json_is_refused(anonymous):
    response = await anonymous.post("/auth/code", json={"email": "x" * MAX_BODY_BYTES})

    assert (response.status_code, response.json()["code"]) == (413, "payload_too_large")


async def test_endless_chunked_body_is_refused(anonymous):
    async def generate_chunks():
        while True:
            yield b" " * 1024

    assert (await anonymous.post("/auth/code", content=generate_chunks())).status_code == 413


@pytest.mark.parametrize(
    ("size", "is_accepted"), [(MAX_LICENSE_BYTES, True), (MAX_UPLOAD_BODY_BYTES, False)]
)
async def test_licence_upload_has_its_own_limit(admin, size, is_accepted):
    files = {"file": ("licence.pdf", b"%PDF-1.7\n".ljust(size))}

    response = await admin.post(f"/companies/{admin.company_id}/license", files=files)

    assert response.is_success if is_accepted else response.status_code == 413


async def test_metrics_are_hidden_without_their_token(anonymous, rider, operator):
    for client in (anonymous, rider, operator):
        assert (await client.get("/metrics")).status_code == 404


async def test_metrics_are_labelled_with_route_templates(factory, rider):
    await rider.get(f"/trips/{rider.id}")

    metrics = (await factory.create_client(METRICS_TOKEN).get("/metrics")).text

    assert 'method="GET",route="/trips/{trip_id}",status="404"' in metrics
    assert str(rider.id) not in metrics
