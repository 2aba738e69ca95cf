from datetime import datetime, timedelta
from math import degrees

from kyytitori.core.geometry import EARTH_RADIUS_KM, Point
from tests.support.responses import get_json, list_items


def format_time_ahead(clock, **duration):
    return (clock.now() + timedelta(**duration)).isoformat()


def parse_time(record, field_name):
    return datetime.fromisoformat(record[field_name])


def move_north(point, distance_km):
    return Point(point.lat + degrees(distance_km / EARTH_RADIUS_KM), point.lng)


def build_return_fields(point):
    return {"return_to_lat": point.lat, "return_to_lng": point.lng}


async def patch_driver(driver, **fields):
    return await driver.patch("/me/driver", json=fields)


async def fetch_request(rider, request):
    return get_json(await rider.get(f"/requests/{request['id']}"))


async def fetch_offer_form(driver, request):
    return await driver.get(f"/me/driver/requests/{request['id']}")


async def list_visible_requests(driver):
    return await list_items(driver, "/me/driver/requests")


async def list_request_offers(rider, request):
    return await list_items(rider, f"/requests/{request['id']}/offers")


async def fetch_driver_offer(driver, offer):
    offers = await list_items(driver, "/me/driver/offers")
    return next(item for item in offers if item["id"] == offer["id"])


async def fetch_offer_status(driver, offer):
    return (await fetch_driver_offer(driver, offer))["status"]
