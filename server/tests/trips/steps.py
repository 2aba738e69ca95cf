from datetime import timedelta

from sqlalchemy import select

from kyytitori.models.fees import FeeEntry
from tests.support.rides import create_trip, get_json, post_status


async def create_booking(rider, driver, clock):
    pickup_time = clock.now() + timedelta(hours=5)
    return await create_trip(rider, driver, pickupTime=pickup_time.isoformat())


async def read_trip(actor, trip):
    return get_json(await actor.get(f"/trips/{trip['id']}"))


async def list_ids(actor, path, **params):
    return [item["id"] for item in get_json(await actor.get(path, params=params))["items"]]


async def post_cancellation(actor, trip, status):
    return await post_status(actor, trip, status, reason="Plans changed")


async def post_rating(rider, trip, stars=4, **fields):
    return await rider.post(f"/trips/{trip['id']}/rating", json={"stars": stars, **fields})


async def move_driver(driver, point):
    get_json(await driver.patch("/me/driver", json={"lastLat": point.lat, "lastLng": point.lng}))


async def list_rows(runtime, model):
    async with runtime.begin(read_only=True) as uow:
        return (await uow.session.scalars(select(model))).all()


async def list_fee_amounts(runtime):
    return [fee.amount_cents for fee in await list_rows(runtime, FeeEntry)]


def list_pushes(events, actor, notification_type):
    pushes = events.get_payloads("notification:new", actor.id)
    return [push for push in pushes if push["type"] == notification_type]


def get_refusal(response):
    return response.status_code, response.json()["code"]
