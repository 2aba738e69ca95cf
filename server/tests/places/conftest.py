import pytest
from sqlalchemy import text

from dev.databases import create_temporary_database, prepare_database
from kyytitori.core.database import Database
from kyytitori.services.place_import import import_places, load_bundled_places
from tests.places import invented_data
from tests.places.support import write_address_file, write_place_file


@pytest.fixture(scope="module")
async def database_url():
    """Imports replace the place tables, so each module has a database of its own."""
    async with create_temporary_database() as url:
        yield url


@pytest.fixture(scope="module")
async def migrated_database(database_url):
    database = Database(database_url)
    await prepare_database(database)
    yield database
    await database.dispose()


@pytest.fixture(scope="module")
async def invented_places(migrated_database, tmp_path_factory):
    directory = tmp_path_factory.mktemp("places")
    paths = [
        write_address_file(directory / "addresses.csv", invented_data.ADDRESSES),
        write_place_file(directory / "places.csv", invented_data.PLACES),
    ]
    await import_places(migrated_database, paths)


@pytest.fixture
async def without_datasets(database):
    """Undo the imports of the module's earlier tests."""
    async with database.engine.begin() as connection:
        result = await connection.execute(text("DELETE FROM place_datasets"))
        if result.rowcount > 0:
            await connection.execute(text("DELETE FROM places"))
    await load_bundled_places(database)
