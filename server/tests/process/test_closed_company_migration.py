import pytest
from alembic import command
from sqlalchemy import text

from kyytitori.core.migrations import build_alembic_config
from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.vehicles import Vehicle
from tests.support.responses import get_json
from tests.support.rows import count_rows, list_rows, update_rows


def apply_migration(connection):
    config = build_alembic_config(connection)
    command.downgrade(config, "0002")
    command.upgrade(config, "head")


@pytest.fixture
def migrate(database):
    async def migrate():
        async with database.engine.begin() as connection:
            await connection.run_sync(apply_migration)

    return migrate


@pytest.fixture
async def driver_without_admin(runtime, driver):
    async with runtime.begin() as uow:
        await uow.session.execute(
            text("UPDATE users SET role = NULL, company_id = NULL WHERE role = 'companyAdmin'")
        )
    return driver


async def test_driver_of_a_closed_company_returns_to_the_role_choice(
    migrate, runtime, driver_without_admin
):
    await migrate()

    assert get_json(await driver_without_admin.get("/me"))["role"] is None
    assert [row.removed_at is not None for row in await list_rows(runtime, Driver)] == [True]


async def test_closed_unapproved_company_is_erased(migrate, runtime, driver_without_admin):
    await update_rows(runtime, Company, business_id="")

    await migrate()

    (company,) = await list_rows(runtime, Company)
    assert (company.name, company.address, company.license_number) == ("Deleted company", "", "")
    assert await count_rows(runtime, Vehicle) == 0


async def test_company_with_an_admin_is_unchanged(migrate, factory, admin):
    driver = await factory.create_driver(company_id=admin.company_id)
    calls = [(driver, "/me"), (driver, "/me/driver"), (admin, f"/companies/{admin.company_id}")]
    before = [get_json(await client.get(path)) for client, path in calls]

    await migrate()

    assert [get_json(await client.get(path)) for client, path in calls] == before
