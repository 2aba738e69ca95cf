import asyncio
from contextlib import suppress
from uuid import UUID

import httpx
from sqlalchemy import select

from dev.demo.accounts import SIMULATED_DRIVERS, DemoDriver
from dev.mail_sink import MailSink
from dev.simulated_driver import SimulatedDriver
from kyytitori.core.geometry import Point
from kyytitori.models.requests import RequestStatus, TripRequest
from kyytitori.services.unit_of_work import Runtime

POLL_SECONDS = 1


class Simulation:
    """Runs the simulated drivers and tells them where the open requests are."""

    def __init__(self, runtime: Runtime, mail_sink: MailSink) -> None:
        self.is_enabled = True
        self._runtime = runtime
        self._mail_sink = mail_sink

    async def run(self) -> None:
        await asyncio.gather(*(self._run_driver(demo) for demo in SIMULATED_DRIVERS))

    async def _list_open_pickups(self) -> dict[UUID, Point]:
        async with self._runtime.begin(read_only=True) as uow:
            rows = await uow.session.execute(
                select(TripRequest.id, TripRequest.pickup_lat, TripRequest.pickup_lng).where(
                    TripRequest.status == RequestStatus.OPEN
                )
            )
        return {request_id: Point(lat, lng) for request_id, lat, lng in rows}

    async def _run_driver(self, demo: DemoDriver) -> None:
        driver = SimulatedDriver(demo, str(self._runtime.settings.public_url))
        try:
            await driver.sign_in(self._mail_sink)
            while True:
                await asyncio.sleep(POLL_SECONDS)
                # A refusal is normal: the rider can cancel, or need another kind of vehicle.
                with suppress(httpx.HTTPError):
                    await driver.advance_trips()
                    if self.is_enabled:
                        for request_id, pickup in (await self._list_open_pickups()).items():
                            await driver.offer_once(request_id, pickup)
        finally:
            await driver.close()
