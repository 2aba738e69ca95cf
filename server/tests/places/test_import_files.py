import gzip

import pytest

from kyytitori.core.errors.places import PlaceImportError
from kyytitori.services.place_import import import_places
from kyytitori.services.place_import.parsing import InvalidRowError, parse_integer, parse_metres
from tests.places.support import (
    PLACE_HEADER,
    Address,
    search_labels,
    search_places,
    write_address_file,
    write_place_file,
)

HOTEL = "Hotelli Yöunet,,hotel,091,60.18,24.93,"
CLEAN_LIST = f"{PLACE_HEADER}\n{HOTEL}\n"


@pytest.fixture
def import_bytes(database, tmp_path):
    async def import_file(content, file_name="list.csv"):
        path = tmp_path / file_name
        path.write_bytes(content)
        return await import_places(database, [path])

    return import_file


@pytest.mark.parametrize(
    "content",
    [
        pytest.param(
            "\ufeffname;category;municipality_code;latitude;longitude\r\n"
            ";;;;\r\n\r\nHotelli Yöunet;hotel;91;60,18;24,93\r\n;;;;\r\n",
            id="Finnish spreadsheet",
        ),
        pytest.param(
            "\nLongitude\t Latitude \tMunicipality code\tCATEGORY\tName\tNotes\n"
            "24.93\t 60.18 \t091\tHotel\t Hotelli\u00a0 Yöunet \tx\n",
            id="tabs, another column order and spaces",
        ),
        pytest.param(f'{PLACE_HEADER}\nHotelli Yöunet,,hotel,091,"60,18","24,93",', id="quotes"),
        pytest.param(f"sep=,\nHotels 2027\nName,Hotel register\n\n{CLEAN_LIST}", id="title rows"),
    ],
)
async def test_spreadsheet_form_imports_like_a_clean_list(import_bytes, rider, content):
    await import_bytes(content.encode())

    [result] = await search_places(rider, "yöunet")
    assert [result[key] for key in ("label", "category", "lat", "lng")] == [
        "Hotelli Yöunet, Helsinki",
        "hotel",
        60.18,
        24.93,
    ]


@pytest.mark.parametrize("value", ["12500", "12 500", "12,500", "12.500", "12500.0", "12 500,00"])
def test_formatted_integer_is_parsed(value):
    assert parse_integer(value, column="population", maximum=99_999) == 12500


@pytest.mark.parametrize("value", ["6673000,5", "6 673 000,5", "6,673,000.5", "6.673.000,500"])
def test_formatted_coordinate_is_parsed(value):
    assert parse_metres(value) == 6673000.5


@pytest.mark.parametrize("value", ["6673001", "6 673 001", "6,673,001", "6.673.001"])
def test_last_separator_of_whole_metres_is_not_a_decimal_separator(value):
    assert parse_metres(value) == 6673001


@pytest.mark.parametrize("value", ["12,5", "-1", "many", "100000"])
def test_invalid_integer_names_its_column(value):
    with pytest.raises(InvalidRowError, match="population is not an integer"):
        parse_integer(value, column="population", maximum=99_999)


async def test_gzipped_file_is_the_same_dataset_as_the_plain_file(import_bytes):
    [report] = await import_bytes(gzip.compress(CLEAN_LIST.encode()), "list.csv.gz")

    assert (report.dataset, report.imported_count) == ("list.csv", 1)


@pytest.mark.parametrize(
    ("content", "expected_message"),
    [
        (b"", "the file is empty"),
        (HOTEL.encode(), "no header in the first 50 lines"),
        (PLACE_HEADER.encode(), "no rows below the header"),
        (b"name,category,municipality_code,longitude\n", "line 1: .* lacks the columns latitude$"),
        (b"X,Y,address_name_fin\n1,2,a\n", "lacks the columns address_name_swe, "),
        (f"{PLACE_HEADER},name\n".encode(), "repeats the columns name"),
        (CLEAN_LIST.replace(".", ",").encode(), "line 2: 9 fields, but the header has 7"),
        (f'{CLEAN_LIST}"Unclosed,,hotel'.encode(), "line 3: malformed CSV"),
        (CLEAN_LIST.encode("cp1252"), "not UTF-8"),
        (CLEAN_LIST.replace("60.18,24.93", "24.93,60.18").encode(), "outside Finland .*line 2"),
    ],
)
async def test_wrong_file_is_refused_with_the_cause(import_bytes, content, expected_message):
    with pytest.raises(PlaceImportError, match=expected_message):
        await import_bytes(content)


async def test_truncated_download_is_refused(import_bytes):
    with pytest.raises(PlaceImportError, match="incomplete gzip"):
        await import_bytes(gzip.compress(CLEAN_LIST.encode())[:-10], "list.csv.gz")


async def test_missing_file_is_refused(database, tmp_path):
    with pytest.raises(PlaceImportError, match="No such file"):
        await import_places(database, [tmp_path / "missing.csv"])


async def test_skipped_rows_are_reported_by_cause(database, tmp_path):
    invalid_lines = [
        ",,hotel,091,60.18,24.93,",
        "A,,hotel,091,nan,24.93,",
        "B,,hotel,091,,24.93,",
        "C,,hotel,000,60.18,24.93,",
        "D,,hotel,091,59.43,24.75,",
    ]
    path = write_place_file(tmp_path / "list.csv", [*invalid_lines, *[HOTEL] * 5])

    [report] = await import_places(database, [path])

    assert report.describe_skipped_rows() == [
        "2 skipped: missing or non-numeric coordinate (first on line 3)",
        "1 skipped: no name (first on line 2)",
        "1 skipped: missing or unknown municipality code (first on line 5)",
        "1 skipped: coordinates outside Finland (first on line 6)",
    ]


async def test_official_layout_is_read_by_column_name(import_bytes, rider):
    content = (
        '"X","Y","Z","address_fin","address_number","address_name_fin","address_name_swe",'
        '"number_part_of_address_number","number_part_of_address_number2","municipality_number",'
        '"subdivision_letter_of_address_number","postal_code","location_srid"\n'
        '"385000","6673000","0","Unitie 12c-14","1","Unitie","","12","14","091",'
        '"c","00100","3067"\n'
    )

    await import_bytes(content.encode())

    assert await search_labels(rider, "Unitie 12") == ["Unitie 12c, Helsinki"]


async def test_buildings_that_share_an_address_are_one_result(database, rider, tmp_path):
    addresses = [Address("Unitie", 1), Address("Unitie", 1, street_sv="Sömnvägen", lat=60.1801)]
    await import_places(database, [write_address_file(tmp_path / "addresses.csv", addresses)])

    assert await search_labels(rider, "Unitie 1") == ["Unitie 1, Helsinki"]
