"""The operations of the state machine. The server may refuse any of them, but must not fail."""

from datetime import UTC, datetime, timedelta

from dev.databases import delete_user_data
from kyytitori.jobs import run_all_jobs
from tests.assurance.event_cache import EventCache
from tests.assurance.invariants import INVARIANTS
from tests.assurance.snapshots import take_snapshot
from tests.support import rides
from tests.support.accounts import create_invite_code, post_join, remove_driver
from tests.support.factory import PASILA
from tests.support.responses import list_items

# Half an hour before the end of the month in Helsinki.
START_TIME = datetime(2027, 1, 31, 21, 30, tzinfo=UTC)
NEXT_STATUS = {previous: status for status, previous in rides.PREVIOUS_STATUS.items()}


def build_reference(row):
    return {"id": row.id, "status": row.status}


class Simulation:
    """Three riders, and three drivers of two companies. The first two drivers share a vehicle."""

    def __init__(self, factory):
        self.factory = factory
        self.runtime = factory.runtime
        self.clock = factory.runtime.gateways.clock

    async def start(self):
        factory = self.factory
        await delete_user_data(self.runtime.database)
        self.clock.time = START_TIME
        self.operator = await factory.create_operator()
        self.riders = [await factory.create_rider() for _ in range(3)]
        first = await factory.create_driver()
        self.drivers = [
            first,
            await factory.create_driver(company_id=first.company_id, vehicle_id=first.vehicle_id),
            await factory.create_driver(),
        ]
        self.admins = [await factory.create_admin(driver.company_id) for driver in self.drivers]
        self.clients = {client.id: client for client in self.riders + self.drivers}
        self.event_cache = EventCache(self.runtime.gateways.events, self.clients.values())

    async def run_and_check(self, operation):
        await operation
        self.snapshot = await take_snapshot(self.runtime.database)
        for check_invariant in INVARIANTS:
            check_invariant(self.snapshot)
        await self.event_cache.check_against(self.snapshot)
        # Gives the records of each step their own creation time.
        self.clock.advance(seconds=1)

    async def request_ride(self, rider_index, drop, lead_time_min):
        fields = {}
        if lead_time_min is not None:
            fields["pickupTime"] = (self.clock.now() + timedelta(minutes=lead_time_min)).isoformat()
        await rides.post_request(self.riders[rider_index], drop=drop, **fields)

    async def cancel_request(self, request):
        await rides.post_cancellation(self.clients[request.rider_id], build_reference(request))

    async def set_availability(self, driver_index, is_available):
        body = {"available": is_available, "lastLat": PASILA.lat, "lastLng": PASILA.lng}
        await self.drivers[driver_index].patch("/me/driver", json=body)

    async def send_offer(self, request, driver_index, price_cents, eta_min):
        await self.set_availability(driver_index, True)
        await rides.post_offer(
            self.drivers[driver_index],
            build_reference(request),
            priceCents=price_cents,
            etaMin=eta_min,
        )

    async def withdraw_offer(self, offer):
        await rides.post_withdrawal(self.clients[offer.driver_id], build_reference(offer))

    async def accept_offer(self, offer):
        rider = self.clients[self.snapshot.requests[offer.request_id].rider_id]
        await rides.post_acceptance(rider, build_reference(offer), highPriceAgreed=True)

    async def advance_trip(self, trip, discount_cents):
        await rides.post_status(
            self.clients[trip.driver_id],
            build_reference(trip),
            NEXT_STATUS.get(trip.status, "completed"),
            finalPriceCents=trip.price_cents - discount_cents,
        )

    async def cancel_trip(self, trip, status):
        client = self.clients[trip.rider_id if status == "cancelledByRider" else trip.driver_id]
        await rides.post_status(client, build_reference(trip), status, reason="Plans changed")

    async def rate_trip(self, trip, stars):
        await self.clients[trip.rider_id].post(f"/trips/{trip.id}/rating", json={"stars": stars})

    async def repeat_trip(self, trip):
        await self.clients[trip.rider_id].post(f"/trips/{trip.id}/repeat")

    async def toggle_membership(self, driver_index):
        driver, admin = self.drivers[driver_index], self.admins[driver_index]
        if self.snapshot.drivers[driver.id].removed_at is None:
            await remove_driver(admin, driver)
        else:
            await post_join(driver, await create_invite_code(admin))

    async def toggle_suspension(self, driver_index):
        company = self.snapshot.companies[self.drivers[driver_index].company_id]
        decision = "suspend" if company.status == "approved" else "approve"
        await self.operator.post(f"/operator/companies/{company.id}/{decision}")

    async def close_stuck_trips(self, final_price_cents):
        for report in await list_items(self.operator, "/operator/reports"):
            await self.operator.post(
                f"/operator/reports/{report['id']}/close-trip",
                json={"finalPriceCents": final_price_cents},
            )

    async def advance_clock(self, minutes, should_run_jobs):
        self.clock.advance(minutes=minutes)
        if should_run_jobs:
            await run_all_jobs(self.runtime)
