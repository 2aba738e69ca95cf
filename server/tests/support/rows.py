"""Direct database access, for what the API does not expose."""

from sqlalchemy import func, select, text, update


async def count_rows(runtime, model):
    async with runtime.begin(read_only=True) as uow:
        return await uow.session.scalar(select(func.count()).select_from(model))


async def get_row(runtime, model, row_id):
    async with runtime.begin(read_only=True) as uow:
        return await uow.session.get_one(model, row_id)


async def list_rows(runtime, model):
    async with runtime.begin(read_only=True) as uow:
        return (await uow.session.scalars(select(model))).all()


async def update_rows(runtime, model, **values):
    async with runtime.begin() as uow:
        await uow.session.execute(update(model).values(**values))


async def has_blocked_query(runtime):
    async with runtime.begin(read_only=True) as uow:
        return await uow.session.scalar(
            text(
                "SELECT count(*) FROM pg_stat_activity "
                "WHERE datname = current_database() AND wait_event_type = 'Lock'"
            )
        )
