import asyncio

import pytest
from typer.testing import CliRunner

from kyytitori.cli import app
from tests.places.support import write_place_file

pytestmark = pytest.mark.usefixtures("without_datasets")


@pytest.fixture
def run_places_command(database_url):
    async def run_command(*arguments):
        # The command starts an event loop of its own.
        return await asyncio.to_thread(
            CliRunner().invoke,
            app,
            ["places", *map(str, arguments)],
            env={"DATABASE_URL": database_url},
        )

    return run_command


@pytest.fixture
def hotel_file(tmp_path):
    lines = ["Hotelli Unikeko,,hotel,091,60.18,24.93,", ",,hotel,091,60.18,24.93,"]
    return write_place_file(tmp_path / "hotels.csv", lines)


async def test_import_reports_imported_and_skipped_rows(run_places_command, hotel_file):
    result = await run_places_command("import", hotel_file)

    assert result.stdout.splitlines()[:2] == [
        "hotels.csv: 1 imported",
        "  1 skipped: no name (first on line 3)",
    ]


async def test_refused_import_exits_with_the_cause(run_places_command, tmp_path):
    result = await run_places_command("import", write_place_file(tmp_path / "empty.csv", []))

    assert (result.exit_code, result.stderr) == (
        1,
        "error: empty.csv: no rows below the header\nNothing was changed.\n",
    )


async def test_malformed_credit_is_refused(run_places_command, hotel_file):
    result = await run_places_command("import", hotel_file, "--credit", "Hotel register")

    assert result.exit_code == 2


async def test_list_shows_the_credit_of_a_dataset(run_places_command, hotel_file):
    await run_places_command("import", hotel_file, "--credit", "Hotel register=CC0")

    result = await run_places_command("list")

    assert "credit: Hotel register" in result.stdout


async def test_removed_dataset_is_not_listed(run_places_command, hotel_file):
    await run_places_command("import", hotel_file)

    await run_places_command("remove", "hotels.csv")

    assert (await run_places_command("list")).stdout == "Only the bundled places are in use.\n"
