import pytest

from dev.databases import create_temporary_database, delete_user_data, prepare_database
from kyytitori.core.database import Database
from kyytitori.gateways.call_relay import ExchangeCallRelay
from kyytitori.gateways.file_storage import DirectoryFileStorage
from kyytitori.gateways.interfaces import Gateways
from kyytitori.gateways.push import SocketPushGateway
from kyytitori.main import create_api
from kyytitori.services.unit_of_work import Runtime
from tests.support.factory import Factory
from tests.support.settings import build_settings
from tests.support.stand_ins import ManualClock, RecordingEventPublisher, RecordingMailGateway

# These tests need a redis-server executable, so they run only as `pytest tests/cluster`.
collect_ignore = ["cluster"]


@pytest.fixture(scope="session")
async def database_url():
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="session")
async def migrated_database(database_url):
    database = Database(database_url)
    await prepare_database(database)
    yield database
    await database.dispose()


@pytest.fixture
async def database(migrated_database):
    """The database with only its place data. Tests commit for real."""
    await delete_user_data(migrated_database)
    return migrated_database


@pytest.fixture
def settings(database_url, tmp_path):
    return build_settings(database_url, tmp_path / "storage")


@pytest.fixture
def clock():
    return ManualClock()


@pytest.fixture
def events():
    return RecordingEventPublisher()


@pytest.fixture
def mail():
    return RecordingMailGateway()


@pytest.fixture
def gateways(settings, clock, events, mail):
    files = DirectoryFileStorage(settings.storage_directory)
    return Gateways(
        clock=clock,
        events=events,
        mail=mail,
        push=SocketPushGateway(events),
        files=files,
        calls=ExchangeCallRelay(settings.relay_phone_number),
    )


@pytest.fixture
def runtime(settings, gateways, database):
    return Runtime(settings, gateways, database)


@pytest.fixture(scope="session")
def api():
    return create_api()


@pytest.fixture
def app(api, runtime):
    api.state.runtime = runtime
    return api


@pytest.fixture
def factory(app):
    return Factory(app)


@pytest.fixture
def anonymous(factory):
    return factory.create_client()


@pytest.fixture
async def rider(factory):
    return await factory.create_rider()


@pytest.fixture
async def driver(factory):
    return await factory.create_driver()


@pytest.fixture
async def admin(factory, driver):
    """The admin of `driver`'s company."""
    return await factory.create_admin(driver.company_id)


@pytest.fixture
async def operator(factory):
    return await factory.create_operator()


@pytest.fixture
def environment(database_url, tmp_path):
    """The variables of the console script."""
    return {
        "DATABASE_URL": database_url,
        "JWT_SECRET": "test-secret-of-at-least-32-characters",
        "PUBLIC_URL": "https://kyytitori.example.com",
        "SMTP_HOST": "127.0.0.1",
        "SMTP_PORT": "1025",
        "SMTP_TLS": "none",
        "MAIL_FROM": "noreply@example.com",
        "STORAGE_DIRECTORY": str(tmp_path),
        "REDIS_URL": "",
    }
