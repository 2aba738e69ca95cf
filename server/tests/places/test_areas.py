import pytest

from kyytitori.core.geometry import Point
from kyytitori.services.areas import describe_areas
from tests.support.factory import HELSINKI, TAMPERE

pytestmark = pytest.mark.usefixtures("invented_places")


@pytest.fixture
async def session(database):
    async with database.create_read_session() as session:
        yield session


async def test_areas_follow_the_order_of_the_points(session):
    areas = await describe_areas(session, [TAMPERE, HELSINKI])

    assert areas == [("Tampere", "Pirkanmaa"), ("Kluuvi, Helsinki", "Helsinki-Uusimaa")]


async def test_address_and_restaurant_are_described_only_by_their_district(session):
    [area] = await describe_areas(session, [Point(60.1801, 24.9301)])

    assert area.label == "Hattula-Kuvitelma, Helsinki"


async def test_airport_is_described_by_name(session):
    [area] = await describe_areas(session, [Point(60.32, 24.97)])

    assert area.label == "Helsinki-Vantaan lentoasema, Vantaa"


async def test_station_is_described_by_name(session):
    [area] = await describe_areas(session, [Point(61.4985, 23.774)])

    assert area.label == "Tampere (rautatieasema), Tampere"


async def test_area_is_in_the_municipality_of_the_address_not_of_the_nearest_district(session):
    [area] = await describe_areas(session, [Point(60.19, 24.84)])

    assert area.label == "Otaniemi, Espoo"


async def test_area_is_in_the_majority_language_of_the_municipality(session):
    [area] = await describe_areas(session, [Point(60.1, 19.94)])

    assert area.label == "Mariehamn"
