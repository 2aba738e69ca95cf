import pytest

from kyytitori.services.place_search.genitives import list_base_forms
from tests.places.support import search_first_label, search_labels, search_places
from tests.support.factory import TAMPERE

pytestmark = pytest.mark.usefixtures("invented_places")


@pytest.mark.parametrize(
    "query",
    [
        "Kuvitekauppa Satulampi",
        "Satulampi Kuvitekauppa",
        "Satulammin Kuvitekauppa",
        "kuvitekauppa satul",
        "Kuvitekauppa, Satulampi, Helsinki",
        "ruokakauppa Satulampi",
        "Kuvitekauppa Aino Esimerkin katu",
        "Kuvitekauppa, Aino Esimerkin katu 5, 00100 Helsinki",
    ],
)
async def test_landmark_selects_the_branch_near_it(rider, query):
    [result] = await search_places(rider, query)

    assert (result["name"], result["lat"]) == ("Kuvitekauppa", 60.2102)


async def test_genitive_of_a_town_selects_its_branch(rider):
    assert await search_labels(rider, "Tampereen Kuvitekauppa") == ["Kuvitekauppa, Tampere"]


async def test_district_selects_among_streets_of_one_name(rider):
    label = await search_first_label(rider, "Pilvenhattarantie 1 Hattula-Kuvitelma", near=TAMPERE)

    assert label == "Pilvenhattarantie 1, Helsinki"


async def test_unknown_venue_gives_its_district(rider):
    assert await search_labels(rider, "Hotelli Olematon Satulampi") == ["Satulampi, Helsinki"]


async def test_unknown_venue_gives_its_address(rider):
    labels = await search_labels(rider, "Olematon Oy, Sähköjäniksenkatu 1, 33100 Tampere")

    assert labels == ["Sähköjäniksenkatu 1, Tampere"]


async def test_unknown_street_does_not_give_its_town(rider):
    assert await search_labels(rider, "Olematonkatu 5 Tampere") == []


async def test_branches_in_one_town_are_told_apart_by_street(rider):
    assert await search_labels(rider, "Kuvitekauppa") == [
        "Kuvitekauppa (Pilvenhattarantie), Helsinki",
        "Kuvitekauppa (Aino Esimerkin katu), Helsinki",
        "Kuvitekauppa, Tampere",
    ]


@pytest.mark.parametrize(
    ("genitive", "name"),
    [
        ("kallion", "kallio"),
        ("kampin", "kamppi"),
        ("helsingin", "helsinki"),
        ("lahden", "lahti"),
        ("turun", "turku"),
        ("sornaisten", "sornainen"),
        ("seinajoen", "seinajoki"),
        ("mariehamns", "mariehamn"),
    ],
)
def test_name_is_recovered_from_its_genitive(genitive, name):
    assert name in list_base_forms(genitive)
