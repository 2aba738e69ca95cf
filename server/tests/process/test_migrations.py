from alembic import command
from alembic.autogenerate import compare_metadata
from alembic.migration import MigrationContext
from sqlalchemy import inspect, select, text

from dev.databases import create_temporary_database
from kyytitori.core.database import create_engine
from kyytitori.core.migrations import build_alembic_config, upgrade_schema
from kyytitori.models.base import Base
from kyytitori.models.operators import Operator


def list_differences(connection):
    return compare_metadata(MigrationContext.configure(connection), Base.metadata)


def downgrade_and_list_tables(connection):
    command.downgrade(build_alembic_config(connection), "base")
    return inspect(connection).get_table_names()


def upgrade_with_an_operator(connection):
    config = build_alembic_config(connection)
    command.upgrade(config, "0001")
    connection.execute(
        text("INSERT INTO operators VALUES (gen_random_uuid(), 'olli@example.com', now())")
    )
    command.upgrade(config, "head")
    return connection.execute(select(Operator.email, Operator.removed_at)).all()


async def test_migrations_match_the_models(database):
    async with database.engine.connect() as connection:
        assert await connection.run_sync(list_differences) == []


async def test_downgrade_removes_every_table():
    async with create_temporary_database() as url:
        engine = create_engine(url)
        await upgrade_schema(engine)
        async with engine.begin() as connection:
            table_names = await connection.run_sync(downgrade_and_list_tables)
        await engine.dispose()

    assert table_names == ["alembic_version"]


async def test_operator_of_the_first_schema_keeps_access():
    async with create_temporary_database() as url:
        engine = create_engine(url)
        async with engine.begin() as connection:
            operators = await connection.run_sync(upgrade_with_an_operator)
        await engine.dispose()

    assert operators == [("olli@example.com", None)]
