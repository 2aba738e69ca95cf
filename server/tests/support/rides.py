"""Steps of a ride through the public API. A `post_` function returns the raw response."""

from tests.support.factory import HELSINKI, TAMPERE
from tests.support.responses import get_json

PREVIOUS_STATUS = {"arrived": "assigned", "onboard": "arrived", "completed": "onboard"}


def build_request_body(pickup=HELSINKI, drop=TAMPERE):
    return {
        "pickupLat": pickup.lat,
        "pickupLng": pickup.lng,
        "pickupLabel": "Mannerheimintie 1, Helsinki",
        "dropLat": drop.lat,
        "dropLng": drop.lng,
        "dropLabel": "Hämeenkatu 1, Tampere",
        "passengers": 1,
    }


async def patch_position(driver, position):
    body = {"lastLat": position.lat, "lastLng": position.lng}
    return get_json(await driver.patch("/me/driver", json=body))


async def post_request(rider, *, pickup=HELSINKI, drop=TAMPERE, headers=None, **fields):
    body = build_request_body(pickup, drop) | fields
    return await rider.post("/requests", json=body, headers=headers)


async def post_offer(driver, request, **fields):
    body = {"vehicleId": str(driver.vehicle_id), "priceCents": 4000, "etaMin": 8}
    return await driver.post(f"/requests/{request['id']}/offers", json=body | fields)


async def post_acceptance(rider, offer, **fields):
    return await rider.post(f"/offers/{offer['id']}/accept", json=fields)


async def post_withdrawal(driver, offer):
    return await driver.post(f"/offers/{offer['id']}/withdraw")


async def post_cancellation(rider, request):
    return await rider.post(f"/requests/{request['id']}/cancel")


async def post_status(actor, trip, status, **fields):
    body = {"status": status, "expectedStatus": PREVIOUS_STATUS.get(status, trip["status"])}
    return await actor.post(f"/trips/{trip['id']}/status", json=body | fields)


async def create_request(rider, **fields):
    return get_json(await post_request(rider, **fields))


async def create_offer(driver, request, **fields):
    return get_json(await post_offer(driver, request, **fields))


async def create_trip(rider, driver, *, status="assigned", final_price_cents=3800, **fields):
    """Request a ride, accept an offer of 4000 cents and advance the trip to `status`."""
    offer = await create_offer(driver, await create_request(rider, **fields))
    trip = get_json(await post_acceptance(rider, offer))
    for next_status in PREVIOUS_STATUS:
        if trip["status"] == status:
            break
        price = {"finalPriceCents": final_price_cents} if next_status == "completed" else {}
        trip = get_json(await post_status(driver, trip, next_status, **price))
    return trip
