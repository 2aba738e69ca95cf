import asyncio

import pytest
from sqlalchemy import text

from kyytitori.core.errors.places import PlaceImportError
from kyytitori.repositories import place_staging
from kyytitori.schemas.places import DataCredit
from kyytitori.services.place_import import import_places, remove_dataset
from tests.places.support import (
    Address,
    search_first_label,
    search_labels,
    write_address_file,
    write_place_file,
)
from tests.support.responses import get_json

pytestmark = pytest.mark.usefixtures("without_datasets")

HOTEL = "Hotelli Unikeko,,hotel,091,60.18,24.93,"
CAFE = "Kahvila Unikko,,cafe,091,60.19,24.93,"


@pytest.fixture
def address_file(tmp_path):
    return write_address_file(tmp_path / "addresses.csv", [Address("Unikuja", 1)])


@pytest.fixture
def hotel_file(tmp_path):
    return write_place_file(tmp_path / "hotels.csv", [HOTEL])


async def search_invented_labels(rider):
    return sorted(await search_labels(rider, "unik"))


async def list_credit_sources(client):
    return [item["source"] for item in get_json(await client.get("/places/credits"))["items"]]


@pytest.mark.parametrize("query", ["Tampere", "Helsinki Airport"])
async def test_address_import_keeps_bundled_towns_and_airports(
    database, rider, address_file, query
):
    await import_places(database, [address_file])

    assert (await search_first_label(rider, query)).startswith(query)


async def test_address_import_replaces_bundled_addresses(database, rider, address_file):
    await import_places(database, [address_file])

    assert await search_labels(rider, "Mannerheimintie 1") == []


async def test_repeated_import_adds_no_duplicates(database, rider, address_file, hotel_file):
    await import_places(database, [address_file, hotel_file])
    await import_places(database, [address_file, hotel_file, hotel_file])

    assert await search_invented_labels(rider) == ["Hotelli Unikeko, Helsinki", "Unikuja, Helsinki"]


async def test_newer_address_file_replaces_the_older_one(database, rider, address_file, tmp_path):
    await import_places(database, [address_file])

    await import_places(
        database, [write_address_file(tmp_path / "new.csv", [Address("Unikatu", 1)])]
    )

    assert await search_invented_labels(rider) == ["Unikatu, Helsinki"]


async def test_place_list_keeps_imported_addresses(database, rider, address_file, hotel_file):
    await import_places(database, [address_file])

    await import_places(database, [hotel_file])

    assert await search_labels(rider, "Unikuja 1") == ["Unikuja 1, Helsinki"]


async def test_place_list_replaces_the_list_of_the_same_file_name(database, rider, hotel_file):
    await import_places(database, [hotel_file])

    await import_places(database, [write_place_file(hotel_file, [CAFE])])

    assert await search_invented_labels(rider) == ["Kahvila Unikko, Helsinki"]


async def test_lists_of_different_file_names_are_merged(database, rider, hotel_file, tmp_path):
    await import_places(database, [hotel_file])

    await import_places(database, [write_place_file(tmp_path / "all.csv", [HOTEL, CAFE])])

    assert await search_invented_labels(rider) == [
        "Hotelli Unikeko, Helsinki",
        "Kahvila Unikko, Helsinki",
    ]


async def test_removing_a_list_reveals_the_copy_that_it_hid(database, rider, hotel_file, tmp_path):
    newer_file = write_place_file(tmp_path / "all.csv", [HOTEL, CAFE])
    await import_places(database, [hotel_file, newer_file])

    await remove_dataset(database, "all.csv")

    assert await search_invented_labels(rider) == ["Hotelli Unikeko, Helsinki"]


async def test_removing_the_addresses_restores_the_bundled_ones(database, rider, address_file):
    await import_places(database, [address_file])

    await remove_dataset(database, "addresses")

    assert await search_first_label(rider, "Mannerheimintie 1") == "Mannerheimintie 1, Helsinki"


async def test_removing_an_unknown_dataset_is_refused(database):
    with pytest.raises(PlaceImportError, match="No dataset is named 'hotels'"):
        await remove_dataset(database, "hotels")


async def test_one_bad_file_undoes_the_whole_import(database, rider, address_file, tmp_path):
    with pytest.raises(PlaceImportError):
        await import_places(database, [address_file, write_place_file(tmp_path / "empty.csv", [])])

    assert await search_invented_labels(rider) == []


@pytest.fixture
async def paused_import(database, address_file, monkeypatch):
    """An import task that has built its tables and waits just before the swap."""
    is_paused = asyncio.Event()

    async def pause(*_):
        is_paused.set()
        await asyncio.Future()

    with monkeypatch.context() as patch:
        patch.setattr(place_staging, "swap_tables", pause)
        task = asyncio.create_task(import_places(database, [address_file]))
        await is_paused.wait()
    yield task
    task.cancel()
    await asyncio.wait([task])


async def test_search_serves_the_old_data_during_an_import(rider, paused_import):
    assert await search_first_label(rider, "Mannerheimintie 1") == "Mannerheimintie 1, Helsinki"


async def test_interrupted_import_leaves_nothing_behind(database, rider, hotel_file, paused_import):
    paused_import.cancel()

    await import_places(database, [hotel_file])

    assert await search_invented_labels(rider) == ["Hotelli Unikeko, Helsinki"]


async def test_concurrent_imports_both_apply(database, rider, address_file, hotel_file):
    await asyncio.gather(*(import_places(database, [path]) for path in (address_file, hotel_file)))

    assert await search_invented_labels(rider) == ["Hotelli Unikeko, Helsinki", "Unikuja, Helsinki"]


async def test_import_gives_up_on_a_table_that_stays_locked(database, hotel_file, monkeypatch):
    monkeypatch.setattr(place_staging, "SWAP_ATTEMPT_COUNT", 1)

    async with database.engine.begin() as backup:
        await backup.execute(text("SELECT count(*) FROM places"))
        with pytest.raises(PlaceImportError, match="holds a lock"):
            await import_places(database, [hotel_file])


async def test_address_file_is_credited_once_imported(database, anonymous, address_file):
    sources_before = await list_credit_sources(anonymous)

    await import_places(database, [address_file])

    assert await list_credit_sources(anonymous) == ["Syke, Ryhti address data", *sources_before]


async def test_credit_of_a_list_survives_its_next_import(database, anonymous, hotel_file):
    credit = DataCredit(source="Hotel register", license="CC0")
    await import_places(database, [hotel_file], data_credits=[credit])

    await import_places(database, [hotel_file])

    assert "Hotel register" in await list_credit_sources(anonymous)
