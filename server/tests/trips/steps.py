from datetime import timedelta

from kyytitori.models.fees import FeeEntry
from tests.support.responses import get_json, list_items
from tests.support.rides import create_trip, post_status
from tests.support.rows import list_rows


async def create_booking(rider, driver, clock):
    pickup_time = clock.now() + timedelta(hours=5)
    return await create_trip(rider, driver, pickupTime=pickup_time.isoformat())


async def read_trip(actor, trip):
    return get_json(await actor.get(f"/trips/{trip['id']}"))


async def list_ids(actor, path, **params):
    return [item["id"] for item in await list_items(actor, path, **params)]


async def post_trip_cancellation(actor, trip, status):
    return await post_status(actor, trip, status, reason="Plans changed")


async def post_rating(rider, trip, stars=4, **fields):
    return await rider.post(f"/trips/{trip['id']}/rating", json={"stars": stars, **fields})


async def list_fee_amounts(runtime):
    return [fee.amount_cents for fee in await list_rows(runtime, FeeEntry)]


def list_pushes(events, actor, notification_type):
    pushes = events.get_payloads("notification:new", actor.id)
    return [push for push in pushes if push["type"] == notification_type]
