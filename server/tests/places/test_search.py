import pytest

from kyytitori.models.users import Language
from tests.places.support import search_first_label, search_labels, search_places
from tests.support.factory import TAMPERE

pytestmark = pytest.mark.usefixtures("invented_places")


@pytest.mark.parametrize(
    "query",
    [
        "Pilvenhattarantie 1 Helsinki",
        "pilvenhattarantie 1, 00100",
        "Molntappsvägen 1 Helsingfors",
        "Helsinki Pilvenhattarantie 1",
        "1 Pilvenhattarantie, Helsinki, Finland",
        "Pilvenhattaran tie 1 Helsinki",
        "pilvenh 1 hels",
        "Pilvenhattarantie1,Helsinki",
        "Pilvenhattarantie 1 as. 4, 00100 Helsinki",
        "Pilvenhattarantie 1-3 Helsinki",
        "Pilvenhattarantie 1, Kluuvi, Helsinki",
        "Pilvenhattarantie 1 Helsnki",
        "Pilvenhattarantie 1 Hki",
    ],
)
async def test_address_forms_find_the_same_building_from_another_town(rider, query):
    assert await search_first_label(rider, query, near=TAMPERE) == "Pilvenhattarantie 1, Helsinki"


@pytest.mark.parametrize(
    "query", ["sahkojaniksenkatu 1 tampere", "SÄHKÖJÄNIKSENKATU 1 A 12, 33100 TAMPERE"]
)
async def test_letter_case_diacritics_and_flat_are_ignored(rider, query):
    assert await search_first_label(rider, query) == "Sähköjäniksenkatu 1, Tampere"


@pytest.mark.parametrize(
    "street", ["Ähköjäniksenkatu", "Sähköjänniksenkatu", "Sähköjäniksenkaty", "Sähköjänisken"]
)
async def test_one_typo_is_tolerated(rider, street):
    assert await search_first_label(rider, f"{street} 1") == "Sähköjäniksenkatu 1, Tampere"


async def test_result_describes_the_address(rider):
    [result, *_] = await search_places(rider, "Pilvenhattarantie 1 Helsinki")

    assert result == {
        "label": "Pilvenhattarantie 1, Helsinki",
        "name": "Pilvenhattarantie 1",
        "municipality": "Helsinki",
        "category": "address",
        "lat": 60.18,
        "lng": 24.93,
        "approximate": False,
        "distanceKm": 1.43,
    }


@pytest.mark.parametrize(
    ("house", "expected"), [("7 B", "7b"), ("7b 14", "7b"), ("7", "7a"), ("7 C 2", "7a")]
)
async def test_letter_selects_the_building(rider, house, expected):
    label = await search_first_label(rider, f"Pilvenhattarantie {house}")

    assert label == f"Pilvenhattarantie {expected}, Helsinki"


async def test_missing_number_gives_the_nearest_number_as_approximate(rider):
    [result] = await search_places(rider, "Pilvenhattarantie 18 Helsinki")

    assert (result["name"], result["approximate"]) == ("Pilvenhattarantie 20", True)


async def test_street_without_numbers_is_approximate(rider):
    [result] = await search_places(rider, "Numerotonpolku 2")

    assert (result["name"], result["approximate"]) == ("Numerotonpolku", True)


async def test_prefix_finds_the_street(rider):
    [result] = await search_places(rider, "sähköj")

    assert (result["name"], result["category"]) == ("Sähköjäniksenkatu", "street")


async def test_one_letter_finds_a_nearby_district(rider):
    assert "Kluuvi, Helsinki" in await search_labels(rider, "k")


async def test_two_letters_find_a_nearby_street(rider):
    assert "Pilvenhattarantie, Helsinki" in await search_labels(rider, "pi")


async def test_short_prefix_finds_a_distant_city(rider):
    assert "Oulu" in await search_labels(rider, "ou")


@pytest.mark.parametrize("query", ["esimerkin katu 5", "Esimerkin Aino 5", "ain esim 5"])
async def test_words_of_a_name_match_in_any_order(rider, query):
    assert await search_first_label(rider, query) == "Aino Esimerkin katu 5, Helsinki"


async def test_number_inside_a_street_name_is_not_the_house_number(rider):
    label = await search_first_label(rider, "Laituri 4 Kuvitesaari 6")

    assert label == "Laituri 4 Kuvitesaari 6, Helsinki"


@pytest.mark.parametrize("street", ["Mökinrinne", "Mokinrinne"])
async def test_typed_diacritics_decide_between_two_streets(rider, street):
    assert await search_first_label(rider, f"{street} 2") == f"{street} 2, Helsinki"


async def test_common_street_has_one_row_per_municipality_nearest_first(rider):
    labels = await search_labels(rider, "Satukuja")

    assert labels == ["Satukuja, Helsinki", "Satukuja, Vihti", "Satukuja, Tampere"]


async def test_search_without_a_position_has_no_distance(rider):
    [result] = await search_places(rider, "Sagotorgsgatan 15 Mariehamn", near=None)

    assert result["distanceKm"] is None


async def test_post_office_name_selects_its_municipality(rider):
    assert await search_first_label(rider, "Satukuja 3 Nummela") == "Satukuja 3, Vihti"


async def test_postal_code_applies_across_a_municipal_border(rider):
    label = await search_first_label(rider, "Rajanylityspolku 2, 01300 Vantaa")

    assert label == "Rajanylityspolku 2, Helsinki"


async def test_postal_code_alone_finds_its_town(rider):
    assert await search_first_label(rider, "33100") == "Tampere"


@pytest.mark.parametrize(
    ("language", "expected"),
    [
        (Language.FI, "Hattula-Kuvitelma, Helsinki"),
        (Language.SV, "Fantasiböle, Helsingfors"),
        (Language.EN, "Hattula-Kuvitelma, Helsinki"),
    ],
)
async def test_district_is_named_in_the_language_of_the_user(factory, language, expected):
    rider = await factory.create_rider(language=language)

    assert await search_first_label(rider, "Fantasiböle") == expected


async def test_english_uses_swedish_names_in_a_swedish_speaking_municipality(rider):
    assert await search_first_label(rider, "sagotorgs 15") == "Sagotorgsgatan 15, Mariehamn"


@pytest.mark.parametrize("query", ["lentoasema", "lentokenttä", "airport", "flygplats", "lentoke"])
async def test_category_word_finds_the_nearest_airport(rider, query):
    assert await search_first_label(rider, query) == "Helsinki Airport, Vantaa"


@pytest.mark.parametrize(
    "query",
    [
        "Tampere rautatieasema",
        "Tampereen rautatieasema",
        "Tammerfors järnvägsstation",
        "railway station Tampere",
        "Tampere (railway station), Tampere",
    ],
)
async def test_town_and_category_word_find_the_station(rider, query):
    assert await search_first_label(rider, query) == "Tampere (railway station), Tampere"


@pytest.mark.parametrize(
    "query", ["Tampereen keskusta", "Tampere city centre", "Tammerfors centrum"]
)
async def test_centre_of_a_town_is_the_town(rider, query):
    assert await search_first_label(rider, query) == "Tampere"


async def test_hospital_listed_only_as_a_stop_is_a_hospital(rider):
    [result] = await search_places(rider, "sjukhus")

    assert (result["name"], result["category"]) == ("Kuvitelman sairaala", "hospital")


async def test_stops_on_both_sides_of_a_road_are_one_result(rider):
    assert await search_labels(rider, "Peikkometsä") == ["Peikkometsä, Helsinki"]


async def test_airport_of_two_datasets_is_one_result(rider):
    assert await search_labels(rider, "airport Vantaa") == ["Helsinki Airport, Vantaa"]


@pytest.mark.parametrize("query", ["", "   ", "?!,.", "%", "_", "\\", "🚕", "qqqzzzxxx", "99999"])
async def test_query_without_a_match_gives_an_empty_list(rider, query):
    assert await search_places(rider, query) == []


async def test_sql_and_markup_characters_are_only_separators(rider):
    assert await search_first_label(rider, "<Tampere>'; --%") == "Tampere"


@pytest.mark.parametrize("query", ["a" * 201, "Tampere\x00"])
async def test_oversized_or_unstorable_query_is_refused(rider, query):
    response = await rider.get("/places", params={"q": query})

    assert (response.status_code, response.json()["code"]) == (422, "validation_failed")


async def test_search_requires_sign_in(anonymous):
    response = await anonymous.get("/places", params={"q": "Tampere"})

    assert response.status_code == 401
