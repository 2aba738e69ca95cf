import pytest

from kyytitori.core.municipalities import MUNICIPALITIES, POSTAL_AREAS
from kyytitori.services.place_import import load_bundled_places
from tests.places.support import search_first_label, search_labels
from tests.support.responses import get_json


@pytest.mark.parametrize(
    ("query", "expected"),
    [
        ("Mannerheimintie 1", "Mannerheimintie 1, Helsinki"),
        ("Mannerheimvägen 1 Helsingfors", "Mannerheimintie 1, Helsinki"),
        ("Tampere", "Tampere"),
        ("Tammerfors", "Tampere"),
        ("Åbo", "Turku"),
        ("Vasa", "Vaasa"),
        ("Rovaniemi", "Rovaniemi"),
        ("Utsjoki", "Utsjoki"),
        ("Ivalo", "Ivalo, Inari"),
        ("Maarianhamina", "Mariehamn"),
        ("Helsinki Airport", "Helsinki Airport, Vantaa"),
        ("Helsinki-Vantaa", "Helsinki Airport, Vantaa"),
        ("rautatieasema", "Helsinki (railway station), Helsinki"),
    ],
)
async def test_bundled_place_is_the_first_result(rider, query, expected):
    assert await search_first_label(rider, query) == expected


async def test_loading_again_adds_nothing(database, rider):
    await load_bundled_places(database)

    assert (await search_labels(rider, "Utsjoki")) == ["Utsjoki"]


async def test_credits_are_public_and_name_the_bundled_sources(anonymous):
    items = get_json(await anonymous.get("/places/credits"))["items"]

    assert {"source": "© OpenStreetMap contributors", "license": "ODbL 1.0"} in items


def test_every_postal_area_has_a_known_municipality():
    assert {area.municipality_code for area in POSTAL_AREAS.values()} <= MUNICIPALITIES.keys()
