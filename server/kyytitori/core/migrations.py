from alembic import command
from alembic.config import Config
from alembic.migration import MigrationContext
from alembic.script import ScriptDirectory
from sqlalchemy import Connection
from sqlalchemy.ext.asyncio import AsyncEngine


def build_alembic_config(connection: Connection) -> Config:
    config = Config(attributes={"connection": connection})
    config.set_main_option("script_location", "kyytitori:migrations")
    return config


def has_pending_migrations(connection: Connection) -> bool:
    """Return False for a newer release's schema, which a rolling upgrade meets."""
    revision = MigrationContext.configure(connection).get_current_revision()
    scripts = ScriptDirectory.from_config(build_alembic_config(connection)).walk_revisions()
    return any(script.down_revision == revision for script in scripts)


async def upgrade_schema(engine: AsyncEngine) -> None:
    async with engine.begin() as connection:
        await connection.run_sync(
            lambda sync_connection: command.upgrade(build_alembic_config(sync_connection), "head")
        )
