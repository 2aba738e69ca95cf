import pytest

from tests.support.office import deliver_mail
from tests.support.rides import create_trip


@pytest.fixture
async def trip(rider, driver):
    return await create_trip(rider, driver, status="completed", final_price_cents=3800)


async def post_summary(client, trip):
    return await client.post(f"/trips/{trip['id']}/summary-email")


@pytest.mark.parametrize(
    "expected_line",
    [
        "Company: Kallion Taksi Oy",
        "Business ID: 3000000-",
        "From: Mannerheimintie 1, Helsinki",
        "To: Hämeenkatu 1, Tampere",
        "Completed: 15.1.2027 12:00",
        "VAT 13.5 %: €4.52",
        "Total: €38.00",
        "The fare was paid to the driver in the car.",
    ],
)
async def test_summary_describes_the_trip(runtime, rider, trip, expected_line):
    await post_summary(rider, trip)

    [mail] = await deliver_mail(runtime)
    assert expected_line in mail.text


@pytest.mark.parametrize(("language", "subject"), [("fi", "Taksimatkasi"), ("sv", "Din taxiresa")])
async def test_summary_goes_to_the_rider_in_their_language(runtime, rider, trip, language, subject):
    await rider.patch("/me", json={"language": language})

    await post_summary(rider, trip)

    [mail] = await deliver_mail(runtime)
    assert (mail.recipient, mail.subject) == (rider.email, f"{subject} 15.1.2027")


async def test_unfinished_trip_has_no_summary(rider, driver):
    response = await post_summary(rider, await create_trip(rider, driver))

    assert response.json()["code"] == "trip_not_completed"


async def test_only_the_trips_rider_gets_a_summary(factory, driver, trip):
    for client in (driver, await factory.create_rider()):
        assert (await post_summary(client, trip)).status_code == 404


async def test_eleventh_summary_in_an_hour_is_rate_limited(rider, trip):
    status_codes = [(await post_summary(rider, trip)).status_code for _ in range(11)]

    assert status_codes == [204] * 10 + [429]
