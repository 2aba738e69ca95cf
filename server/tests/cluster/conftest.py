"""One deployment serves the whole run: `server` has two workers, and `other_server` has one."""

import asyncio
from contextlib import AsyncExitStack

import pytest

from kyytitori.core.clock import SystemClock
from kyytitori.core.settings import Settings
from tests.cluster.clients import RemoteFactory, RetryingTransport
from tests.cluster.dependencies import RedisProcess, SmtpServer, run_postgres
from tests.cluster.processes import ApiProcess


@pytest.fixture(scope="session")
async def postgres_process():
    async with run_postgres() as process:
        yield process


@pytest.fixture(scope="session")
async def redis_process(tmp_path_factory):
    async with RedisProcess(tmp_path_factory.mktemp("redis")) as process:
        yield process


@pytest.fixture(scope="session")
def smtp_server():
    server = SmtpServer()
    server.start()
    yield server
    server.stop()


@pytest.fixture(scope="session")
async def database_url(postgres_process):
    return await postgres_process.create_database()


@pytest.fixture(scope="session")
def environment(database_url, redis_process, smtp_server, tmp_path_factory):
    return {
        "DATABASE_URL": database_url,
        "REDIS_URL": redis_process.url,
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": str(smtp_server.port),
        "SMTP_TLS": "none",
        "MAIL_FROM": "Kyytitori <noreply@example.com>",
        "PUBLIC_URL": "https://api.example.com",
        "STORAGE_DIRECTORY": str(tmp_path_factory.mktemp("storage")),
        "JWT_SECRET": "cluster-secret-of-at-least-32-characters",
        "METRICS_TOKEN": "metrics-token-of-at-least-32-characters",
    }


@pytest.fixture(scope="session")
async def api_processes(migrated_database, environment, tmp_path_factory):
    processes = [
        ApiProcess(environment, tmp_path_factory.mktemp("server"), worker_count=2),
        ApiProcess(
            environment | {"TRUSTED_PROXIES": "192.0.2.0/24"},
            tmp_path_factory.mktemp("other_server"),
        ),
    ]
    async with AsyncExitStack() as stack:
        async with asyncio.TaskGroup() as group:
            for process in processes:
                group.create_task(stack.enter_async_context(process))
        yield processes


@pytest.fixture
async def server(api_processes):
    """Receives the HTTP requests of `factory`'s clients."""
    yield api_processes[0]
    await api_processes[0].close_sockets()


@pytest.fixture
async def other_server(api_processes):
    """Stands for a second machine, behind a proxy at another address than the tests'."""
    yield api_processes[1]
    await api_processes[1].close_sockets()


@pytest.fixture
async def postgres(postgres_process):
    """The test may stop it."""
    yield postgres_process
    if not postgres_process.is_running:
        await postgres_process.start()


@pytest.fixture
async def redis(redis_process, api_processes):
    """The test may stop it. Workers close their sockets on resubscribing, so that is awaited."""
    yield redis_process
    if not redis_process.is_running:
        await redis_process.start()
    await redis_process.wait_for_subscribers(sum(api.worker_count for api in api_processes))


@pytest.fixture
def smtp(smtp_server):
    """The test may stop it."""
    smtp_server.mails.clear()
    yield smtp_server
    if not smtp_server.is_running:
        smtp_server.start()


@pytest.fixture
def settings(environment):
    return Settings(**{name.lower(): value for name, value in environment.items()})


@pytest.fixture
def clock():
    return SystemClock()


@pytest.fixture
def factory(app, server):
    return RemoteFactory(app, server.url)


@pytest.fixture
def retrying_factory(app, server):
    return RemoteFactory(app, server.url, RetryingTransport())
