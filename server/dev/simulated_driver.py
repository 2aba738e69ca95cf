"""A driver that uses the public API and the socket, as the app does."""

import asyncio
import random
from datetime import UTC, datetime
from typing import Any
from uuid import UUID

import httpx
import socketio

from dev.demo.accounts import DemoDriver
from dev.mail_sink import MailSink
from kyytitori.core.geometry import Point
from kyytitori.schemas.offers import MAX_PRICE_CENTS, OfferForm
from kyytitori.schemas.trips import DriverTrip

LEG_STEP_COUNT = 8
STEP_SECONDS = 1.5
BOARDING_SECONDS = 5


class SimulatedDriver:
    def __init__(self, demo: DemoDriver, api_url: str) -> None:
        self._demo = demo
        self._api_url = api_url
        self._client = httpx.AsyncClient(base_url=api_url, trust_env=False)
        self._socket = socketio.AsyncClient(handle_sigint=False)
        self._position = Point(0, 0)
        self._seen_request_ids: set[UUID] = set()

    async def _call_api(self, method: str, path: str, **body: object) -> Any:
        response = await self._client.request(method, path, json=body or None)
        return response.raise_for_status().json() if response.content else None

    async def sign_in(self, mail_sink: MailSink) -> None:
        email = self._demo.email
        await self._call_api("POST", "/auth/code", email=email)
        mail = next(mail for mail in mail_sink.mails if mail.recipient == email)
        mail_sink.mails.remove(mail)
        token = (await self._call_api("POST", "/auth/verify", email=email, code=mail.code))["token"]
        self._client.headers["Authorization"] = f"Bearer {token}"
        await self._socket.connect(self._api_url, auth={"token": token}, transports=["websocket"])

    async def close(self) -> None:
        await self._socket.shutdown()
        await self._client.aclose()

    async def offer_once(self, request_id: UUID, pickup: Point) -> None:
        """Move near `pickup`, wherever in Finland it is, and offer the company's tariff."""
        if request_id in self._seen_request_ids:
            return
        self._seen_request_ids.add(request_id)
        await asyncio.sleep(random.uniform(1, 5))
        self._position = Point(
            pickup.lat + random.uniform(0.003, 0.012), pickup.lng + random.uniform(-0.012, 0.012)
        )
        await self._call_api(
            "PATCH",
            "/me/driver",
            available=True,
            lastLat=self._position.lat,
            lastLng=self._position.lng,
        )
        form = OfferForm.model_validate(
            await self._call_api("GET", f"/me/driver/requests/{request_id}")
        )
        await self._call_api(
            "POST",
            f"/requests/{request_id}/offers",
            vehicleId=str(form.suitable_vehicle_ids[0]),
            priceCents=form.suggested_price_cents or MAX_PRICE_CENTS,
            etaMin=form.suggested_eta_min,
        )

    async def advance_trips(self) -> None:
        """Confirm bookings, and take each active trip to its next status."""
        now = datetime.now(UTC)
        for item in (await self._call_api("GET", "/me/current-trips"))["items"]:
            trip = DriverTrip.model_validate(item)
            if trip.can_confirm_from and trip.can_confirm_from <= now and not trip.confirmed_at:
                await self._call_api("POST", f"/trips/{trip.id}/confirm")
            if trip.active_from <= now:
                await self._advance_trip(trip)

    async def _advance_trip(self, trip: DriverTrip) -> None:
        change: dict[str, object]
        if trip.status == "assigned":
            await self._drive_to(Point(trip.pickup.lat or 0, trip.pickup.lng or 0))
            change = {"status": "arrived"}
        elif trip.status == "arrived":
            await asyncio.sleep(BOARDING_SECONDS)
            change = {"status": "onboard"}
        else:
            await self._drive_to(Point(trip.drop.lat or 0, trip.drop.lng or 0))
            change = {"status": "completed", "finalPriceCents": trip.price_cents}
        await self._call_api(
            "POST", f"/trips/{trip.id}/status", expectedStatus=trip.status, **change
        )

    async def _drive_to(self, target: Point) -> None:
        for remaining_steps in range(LEG_STEP_COUNT, 0, -1):
            lat, lng = self._position
            self._position = Point(
                lat + (target.lat - lat) / remaining_steps,
                lng + (target.lng - lng) / remaining_steps,
            )
            await self._socket.emit("driver:position", self._position._asdict())
            await asyncio.sleep(STEP_SECONDS)
