from collections.abc import Awaitable, Callable, Sequence
from pathlib import Path
from typing import Annotated

import typer
from rich.console import Console
from rich.markup import escape
from rich.progress import Progress, TaskID

from kyytitori.cli.common import exit_with_error, run_with_database
from kyytitori.core.database import Database
from kyytitori.core.errors.places import PlaceImportError
from kyytitori.repositories.place_datasets import list_datasets
from kyytitori.schemas.places import DataCredit
from kyytitori.services.place_import import import_places, remove_dataset

app = typer.Typer(help="Manage the address data.", no_args_is_help=True)


def parse_credit(value: str) -> DataCredit:
    source, _, license_name = (part.strip() for part in value.rpartition("="))
    if not (source and license_name):
        raise typer.BadParameter('expected SOURCE=LICENSE, such as "HSL=CC BY 4.0"')
    return DataCredit(source=source, license=license_name)


async def import_files(
    database: Database, paths: Sequence[Path], data_credits: Sequence[DataCredit]
) -> None:
    console = Console(stderr=True)
    with Progress(console=console, disable=not console.is_terminal) as progress:
        task_ids: dict[str, TaskID] = {}

        def show_progress(step: str, *, completed: int, total: int) -> None:
            if step not in task_ids:
                task_ids[step] = progress.add_task(escape(step))
            progress.update(task_ids[step], completed=completed, total=total)

        reports = await import_places(
            database, paths, data_credits=data_credits, on_progress=show_progress
        )
    for report in reports:
        typer.echo(f"{report.path.name}: {report.imported_count:,} imported")
        for line in report.describe_skipped_rows():
            typer.echo(f"  {line}")
    await print_datasets(database)


async def print_datasets(database: Database) -> None:
    async with database.create_read_session() as session:
        datasets = await list_datasets(session)
    typer.echo("Imported datasets in use:" if datasets else "Only the bundled places are in use.")
    for dataset in datasets:
        sources = ", ".join(credit["source"] for credit in dataset.credits)
        typer.echo(
            f"  {dataset.name}: {dataset.row_count:,} rows, {dataset.imported_at:%Y-%m-%d}, "
            f"credit: {sources or 'none (set it with --credit)'}"
        )


def run_command(command: Callable[[Database], Awaitable[None]]) -> None:
    try:
        run_with_database(command)
    except PlaceImportError as error:
        exit_with_error(f"{error}\nNothing was changed.")


@app.command("import")
def import_datasets(
    files: Annotated[list[Path], typer.Argument(metavar="FILE...")],
    credit: Annotated[
        list[DataCredit] | None,
        typer.Option(
            parser=parse_credit,
            metavar="SOURCE=LICENSE",
            help="A credit that the app shows for these place lists. Repeatable.",
        ),
    ] = None,
) -> None:
    """Import Ryhti address files and place lists, gzipped or not.

    Address files replace all addresses. A place list replaces the list of the same file name.
    """
    run_command(lambda database: import_files(database, files, credit or []))


@app.command("list")
def show_datasets() -> None:
    """List the imported datasets."""
    run_command(print_datasets)


@app.command("remove")
def delete_dataset(name: str) -> None:
    """Remove the dataset NAME, as `list` shows it."""
    run_command(lambda database: remove_dataset(database, name))
    typer.echo(f"Removed {name}.")
