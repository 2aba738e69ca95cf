import pytest

from kyytitori.core.geometry import Point
from kyytitori.models.users import Language
from tests.places.support import look_up_point

pytestmark = pytest.mark.usefixtures("invented_places")

BESIDE_NUMBER_7B = Point(60.1821, 24.9302)


async def test_point_is_named_by_the_nearest_address(rider):
    result = await look_up_point(rider, BESIDE_NUMBER_7B)

    assert (result["label"], result["approximate"]) == ("Pilvenhattarantie 7b, Helsinki", False)


async def test_result_keeps_the_given_coordinates(rider):
    result = await look_up_point(rider, BESIDE_NUMBER_7B)

    assert Point(result["lat"], result["lng"]) == BESIDE_NUMBER_7B


async def test_address_is_in_the_language_of_the_user(factory):
    rider = await factory.create_rider(language=Language.SV)

    result = await look_up_point(rider, BESIDE_NUMBER_7B)

    assert result["label"] == "Molntappsvägen 7b, Helsingfors"


async def test_point_far_from_any_address_is_near_a_locality(rider):
    result = await look_up_point(rider, Point(68.7, 27.6))

    assert (result["label"], result["approximate"]) == ("Ivalo, Inari", True)


async def test_point_at_a_station_is_named_by_the_station(rider):
    result = await look_up_point(rider, Point(61.4985, 23.774))

    assert result["label"] == "Tampere (railway station), Tampere"


async def test_point_at_a_building_beside_a_station_is_named_by_its_address(rider):
    result = await look_up_point(rider, Point(61.4993, 23.774))

    assert result["label"] == "Asemanvierus 1, Tampere"


async def test_point_outside_finland_is_refused(rider):
    response = await rider.get("/places/reverse", params={"lat": 59.437, "lng": 24.7536})

    assert (response.status_code, response.json()["code"]) == (422, "outside_finland")
