"""Replaces and removes datasets. Each operation is one transaction that ends in a table swap."""

from collections.abc import Collection, Sequence
from pathlib import Path

from sqlalchemy import delete, func
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.core.bundled_data import DATA_DIRECTORY
from kyytitori.core.database import Database
from kyytitori.core.errors.places import PlaceImportError
from kyytitori.models.places import PlaceDataset
from kyytitori.repositories import place_import, place_staging
from kyytitori.repositories.place_datasets import has_places, list_datasets
from kyytitori.repositories.place_staging import ADDRESSES, PLACES, TERMS, Staging
from kyytitori.schemas.places import DataCredit
from kyytitori.services.place_import.indexing import index_places
from kyytitori.services.place_import.loading import (
    ADDRESS_DATASET,
    FileReport,
    ProgressCallback,
    ignore_progress,
    load_file,
)

BUNDLED_DATASET = "bundled"
ADDRESS_FILE_CREDITS = [DataCredit(source="Syke, Ryhti address data", license="CC BY 4.0")]


def derive_dataset_name(path: Path) -> str:
    """Name a place list after its file. The extension keeps it apart from the built-in names."""
    return path.name.lower().removesuffix(".gz").removesuffix(".csv") + ".csv"


async def begin_rebuild(session: AsyncSession) -> Staging:
    staging = await place_staging.begin_staging(await session.connection())
    await place_import.create_row_tables(staging)
    return staging


async def record_datasets(
    session: AsyncSession, reports: Sequence[FileReport], data_credits: Sequence[DataCredit]
) -> None:
    for name in dict.fromkeys(report.dataset for report in reports):
        dataset = await session.get(PlaceDataset, name) or PlaceDataset(name=name, credits=[])
        dataset.row_count = sum(item.imported_count for item in reports if item.dataset == name)
        dataset.imported_at = func.clock_timestamp()
        if new_credits := ADDRESS_FILE_CREDITS if name == ADDRESS_DATASET else data_credits:
            dataset.credits = [credit.model_dump() for credit in new_credits]
        session.add(dataset)
        await session.flush()


async def finish_rebuild(
    session: AsyncSession,
    staging: Staging,
    *,
    changed_datasets: Collection[str],
    on_progress: ProgressCallback = ignore_progress,
) -> None:
    """Merge the staged rows with the bundled and the unchanged datasets, and swap the tables."""
    imported_datasets = [dataset.name for dataset in await list_datasets(session)]
    has_address_file = ADDRESS_DATASET in imported_datasets
    replaces_addresses = ADDRESS_DATASET in changed_datasets or not has_address_file
    await place_import.keep_live_places(
        staging, except_datasets={BUNDLED_DATASET, *changed_datasets}
    )
    for file_name in ["places.csv"] if has_address_file else ["places.csv", "addresses.csv"]:
        await load_file(staging, DATA_DIRECTORY / file_name, place_dataset=BUNDLED_DATASET)

    tables = [PLACES, TERMS, ADDRESSES] if replaces_addresses else [PLACES, TERMS]
    for table in tables:
        await place_staging.create_staged_table(staging, table)
    if replaces_addresses:
        on_progress("Streets", completed=0, total=2)
        await place_import.insert_addresses(staging)
        on_progress("Streets", completed=1, total=2)
        await place_import.insert_streets(
            staging, dataset=ADDRESS_DATASET if has_address_file else BUNDLED_DATASET
        )
        on_progress("Streets", completed=2, total=2)
    await index_places(
        staging, datasets=[BUNDLED_DATASET, *imported_datasets], on_progress=on_progress
    )
    for index, table in enumerate(tables):
        await place_staging.index_staged_table(staging, table)
        on_progress("Database indexes", completed=index + 1, total=len(tables))
    await place_staging.swap_tables(staging, tables)


async def import_places(
    database: Database,
    paths: Sequence[Path],
    *,
    data_credits: Sequence[DataCredit] = (),
    on_progress: ProgressCallback = ignore_progress,
) -> list[FileReport]:
    """Import all of `paths`, or raise PlaceImportError and change nothing.

    Address files together replace all addresses. A place list replaces the earlier list of
    the same file name, and its credits too when `data_credits` is not empty.
    """
    async with database.create_session.begin() as session:
        staging = await begin_rebuild(session)
        reports = [
            await load_file(
                staging, path, place_dataset=derive_dataset_name(path), on_progress=on_progress
            )
            for path in paths
        ]
        await record_datasets(session, reports, data_credits)
        changed_datasets = {report.dataset for report in reports}
        await finish_rebuild(
            session, staging, changed_datasets=changed_datasets, on_progress=on_progress
        )
    return reports


async def remove_dataset(database: Database, name: str) -> None:
    """Remove an imported dataset. Removing the addresses restores the bundled ones."""
    async with database.create_session.begin() as session:
        staging = await begin_rebuild(session)
        statement = delete(PlaceDataset).where(PlaceDataset.name == name)
        if await session.scalar(statement.returning(PlaceDataset.name)) is None:
            raise PlaceImportError(f"No dataset is named {name!r}; see `kyytitori places list`")
        await finish_rebuild(session, staging, changed_datasets={name})


async def load_bundled_places(database: Database) -> None:
    """Load the bundled places, unless the database has places already."""
    async with database.create_read_session() as session:
        if await has_places(session):
            return
    await import_places(database, [])
