from tests.cluster.dependencies import find_postgres_program
from tests.cluster.processes import ApiProcess, run_command
from tests.support.accounts import PDF, post_license
from tests.support.responses import get_json, list_items
from tests.support.rides import create_trip


async def restore_backup(postgres, environment, directory):
    """Back up and restore as docs/deployment.md does, and return the copy's settings."""
    dump_path, archive_path = directory / "database.dump", directory / "storage.tar.gz"
    await run_command(
        find_postgres_program("pg_dump"),
        *("--format=custom", f"--file={dump_path}", environment["DATABASE_URL"]),
    )
    await run_command("tar", "-czf", archive_path, "-C", environment["STORAGE_DIRECTORY"], ".")

    database_url, storage_directory = await postgres.create_database(), directory / "storage"
    storage_directory.mkdir()
    await run_command(
        find_postgres_program("pg_restore"),
        *("--no-owner", "--single-transaction", f"--dbname={database_url}", dump_path),
    )
    await run_command("tar", "-xzf", archive_path, "-C", storage_directory)
    return {"DATABASE_URL": database_url, "STORAGE_DIRECTORY": str(storage_directory)}


async def test_restored_server_has_the_data_and_the_files(
    postgres, environment, rider, driver, admin, tmp_path
):
    old_trip = await create_trip(rider, driver, status="completed")
    get_json(await post_license(admin))

    restored_environment = environment | await restore_backup(postgres, environment, tmp_path)

    async with ApiProcess(restored_environment, tmp_path) as restored_server:
        rider.base_url = driver.base_url = admin.base_url = restored_server.url
        new_trip = await create_trip(rider, driver, status="completed")
        trips = await list_items(rider, "/trips")
        places = await list_items(rider, "/places", q="Tampere")
        license_response = await admin.get(f"/companies/{admin.company_id}/license")
    assert [trip["id"] for trip in trips] == [new_trip["id"], old_trip["id"]]
    assert places[0]["label"] == "Tampere"
    assert license_response.content == PDF
