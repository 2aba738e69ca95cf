from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.places import Place, PlaceDataset


async def list_datasets(session: AsyncSession) -> list[PlaceDataset]:
    """Return the imported datasets, the oldest first."""
    order = (PlaceDataset.imported_at, PlaceDataset.name)
    return list(await session.scalars(select(PlaceDataset).order_by(*order)))


async def has_places(session: AsyncSession) -> bool:
    return await session.scalar(select(Place.id).limit(1)) is not None
