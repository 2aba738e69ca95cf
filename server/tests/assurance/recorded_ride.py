"""One ride on the real server, recording everything that each user receives."""

import json
from collections import defaultdict
from datetime import timedelta
from uuid import uuid4

from kyytitori.core.geometry import Point
from kyytitori.jobs import run_all_jobs
from kyytitori.schemas.requests import RequestClosed
from tests.assurance.routes import CALLS
from tests.support.accounts import post_place
from tests.support.office import FEBRUARY_FIRST
from tests.support.responses import get_json
from tests.support.rides import create_offer, create_request, post_acceptance, post_status

PICKUP = Point(60.168621, 24.942137)
DROP = Point(61.498273, 23.771493)
TAXI_POSITION = Point(60.195627, 24.942139)
HOME = {"kind": "home", "label": "Salakuja 7, Espoo", "lat": 60.205513, "lng": 24.655917}
RETURN_POINT = {"returnToLat": 61.687213, "returnToLng": 27.273417, "returnToLabel": "Kotitie 3"}
RIDER = {"name": "Ilmatar Salaperäinen", "phone": "+358409990001", "email": "rider@example.org"}
DRIVER_NAME = "Väinämö Tuntematon"
WINNING_PRICE_CENTS = 9876
LOSING_PRICE_CENTS = 8765
UNRELATED_ROUTE_PREFIXES = ("GET /operator/", "GET /deletion", "GET /places")


class RecordedRide:
    """`received[phase, name]` is the text of the responses, events and mail that a user got."""

    def __init__(self, server):
        self.server = server
        self.runtime = server.factory.runtime
        self.received = defaultdict(str)
        self.values = defaultdict(uuid4, month="2027-01")

    def get_text(self, name, *phases):
        return "".join(
            text
            for (phase, recipient), text in self.received.items()
            if recipient == name and (phase in phases or not phases)
        )

    async def play(self):
        await self._create_users()
        offer = await self._collect_offers()
        await self._finish_phase("bidding")
        trip = await self._drive(offer)
        await self._finish_phase("driving")
        await self._complete(trip)
        await self._finish_phase("ended")

    async def _create_users(self):
        factory = self.server.factory
        self.rider = await factory.create_rider(**RIDER)
        self.driver = await factory.create_driver(name=DRIVER_NAME, position=TAXI_POSITION)
        self.clients = {
            "rider": self.rider,
            "driver": self.driver,
            "admin": await factory.create_admin(self.driver.company_id),
            "losing_driver": await factory.create_driver(),
            "colleague": await factory.create_driver(company_id=self.driver.company_id),
            "other_rider": await factory.create_rider(),
            "other_admin": await factory.create_admin(),
            "new_user": await factory.create_user(),
        }
        self.sockets = {
            name: await self.server.connect(self.clients[name]) for name in self.clients
        }
        self.responses = defaultdict(list)
        for name, client in self.clients.items():
            client.event_hooks["response"].append(self._build_recorder(name))
        self.values |= {"company_id": self.driver.company_id, "driver_id": self.driver.id}

    def _build_recorder(self, name):
        async def record_response(response):
            self.responses[name].append((await response.aread()).decode(errors="replace"))

        return record_response

    async def _collect_offers(self):
        get_json(await post_place(self.rider, **HOME))
        get_json(await self.driver.patch("/me/driver", json=RETURN_POINT))
        pickup_time = self.runtime.gateways.clock.now() + timedelta(minutes=40)
        request = await create_request(
            self.rider, pickup=PICKUP, drop=DROP, pickupTime=pickup_time.isoformat()
        )
        self.values["request_id"] = request["id"]
        await create_offer(self.clients["losing_driver"], request, priceCents=LOSING_PRICE_CENTS)
        return await create_offer(self.driver, request, priceCents=WINNING_PRICE_CENTS)

    async def _drive(self, offer):
        trip = get_json(await post_acceptance(self.rider, offer))
        self.values["trip_id"] = trip["id"]
        self.runtime.gateways.clock.advance(minutes=10)
        await self.sockets["driver"].emit("driver:position", TAXI_POSITION._asdict())
        await self.sockets["rider"].wait_for_event("driver:position")
        for party in (self.rider, self.driver):
            get_json(await party.post(f"/trips/{trip['id']}/call"))
        for status in ("arrived", "onboard"):
            get_json(await post_status(self.driver, trip, status))
        return trip

    async def _complete(self, trip):
        get_json(await post_status(self.driver, trip, "completed", finalPriceCents=9000))
        get_json(await self.rider.post(f"/trips/{trip['id']}/rating", json={"stars": 2}))
        await self.rider.post(f"/trips/{trip['id']}/summary-email")
        self.runtime.gateways.clock.time = FEBRUARY_FIRST
        await run_all_jobs(self.runtime)

    async def _finish_phase(self, phase):
        """Have every user read every route with the ride's IDs, then collect what they got."""
        mail = self.runtime.gateways.mail
        await self._wait_for_events()
        for name, client in self.clients.items():
            for route, call in CALLS.items():
                if route.startswith("GET") and not route.startswith(UNRELATED_ROUTE_PREFIXES):
                    path = route.removeprefix("GET ").format_map(self.values)
                    await client.get(path, params=call.params)
            events = json.dumps(self.sockets[name].payloads, ensure_ascii=False)
            mails = [message.text for message in mail.sent if message.recipient == client.email]
            self.received[phase, name] = "\n".join([*self.responses.pop(name), events, *mails])
            self.sockets[name].payloads.clear()
        mail.sent.clear()

    async def _wait_for_events(self):
        """A socket delivers in order, so a marker event arrives after all earlier ones."""
        marker = RequestClosed(request_id=uuid4(), version=1, status="expired")
        user_ids = [client.id for client in self.clients.values()]
        await self.server.events.publish("request:expired", marker, user_ids=user_ids)
        for socket in self.sockets.values():
            await socket.wait_for_event("request:expired")
