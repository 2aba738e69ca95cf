"""The server as pip installs it outside the checkout. pip needs its package index."""

import shutil
import sys
from dataclasses import replace
from importlib.metadata import distributions
from pathlib import Path

import pytest

from kyytitori.core.database import Database
from tests.cluster.clients import RemoteFactory, sign_in_by_mail
from tests.cluster.processes import ApiProcess, run_command
from tests.cluster.ride_load import assert_stored_once
from tests.support.responses import get_json
from tests.support.rides import create_trip

SERVER_DIRECTORY = Path(__file__).parents[2]
LIST_INSTALLED_FILES = """
from importlib.metadata import files
print(*(path for path in files("kyytitori") if not path.parts[0].endswith(".dist-info")))
"""


@pytest.fixture(scope="module")
async def repository(tmp_path_factory):
    """A git repository of the current files of server/, whether committed or not."""
    directory = tmp_path_factory.mktemp("repository")
    ignore_generated = shutil.ignore_patterns(".*", "__pycache__", "dist")
    shutil.copytree(SERVER_DIRECTORY, directory / "server", ignore=ignore_generated)
    git = ["git", "-C", directory, "-c", "user.name=Test", "-c", "user.email=test@example.com"]
    await run_command(*git, "init", "--template=")
    await run_command(*git, "add", ".")
    await run_command(*git, "commit", "--no-verify", "--no-gpg-sign", "--message=Add the server")
    return directory


@pytest.fixture(scope="module")
async def bin_directory(tmp_path_factory):
    """A virtual environment that both installations share, so the dependencies install once."""
    directory = tmp_path_factory.mktemp("virtual_environment")
    await run_command(sys.executable, "-m", "venv", directory)
    return directory / "bin"


@pytest.fixture(scope="module")
def constraints_path(tmp_path_factory):
    """The locked versions, so that a new release of a dependency cannot change the result."""
    path = tmp_path_factory.mktemp("constraints") / "constraints.txt"
    path.write_text("".join(f"{item.name}=={item.version}\n" for item in distributions()))
    return path


@pytest.fixture(scope="module", params=["wheel", "git"])
async def script(request, repository, bin_directory, constraints_path, tmp_path_factory):
    """The installed console script."""
    pip = bin_directory / "pip"
    if request.param == "wheel":
        wheel_directory = tmp_path_factory.mktemp("wheel")
        await run_command(pip, "wheel", "--no-deps", repository / "server", cwd=wheel_directory)
        [requirement] = wheel_directory.iterdir()
    else:
        requirement = f"git+{repository.as_uri()}#subdirectory=server"
    await run_command(pip, "install", "--no-compile", "-c", constraints_path, requirement)
    yield bin_directory / "kyytitori"
    await run_command(pip, "uninstall", "--yes", "kyytitori")


@pytest.fixture
async def empty_database_url(postgres):
    return await postgres.create_database()


@pytest.fixture
async def runtime(runtime, empty_database_url):
    database = Database(empty_database_url)
    yield replace(runtime, database=database)
    await database.dispose()


async def test_installation_holds_the_whole_package_and_nothing_of_dev(script, repository):
    output = await run_command(script.with_name("python"), "-I", "-c", LIST_INSTALLED_FILES)

    source_directory = repository / "server"
    package_files = {
        str(path.relative_to(source_directory))
        for path in source_directory.glob("kyytitori/**/*")
        if path.is_file()
    }
    assert set(output.split()) == package_files | {"../../../bin/kyytitori"}


async def test_installation_migrates_and_completes_a_ride(
    script, app, runtime, smtp, environment, empty_database_url, tmp_path
):
    environment = environment | {"DATABASE_URL": empty_database_url, "REDIS_URL": ""}
    await run_command(script, "migrate", env=environment, cwd=tmp_path)

    async with ApiProcess(environment, tmp_path, program=[script]) as server:
        factory = RemoteFactory(app, server.url)
        session = await sign_in_by_mail(factory.create_client(), smtp)
        rider = factory.create_client(session["token"])
        profile = {"name": "Aino Virtanen", "phone": "040 123 4567", "role": "rider"}
        get_json(await rider.patch("/me", json=profile))
        trip = await create_trip(rider, await factory.create_driver(), status="completed")

    await assert_stored_once(runtime, [trip])
