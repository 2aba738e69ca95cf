import asyncio
from collections.abc import Collection
from uuid import UUID

from kyytitori.core.geometry import Point
from kyytitori.core.metrics import STORED_POSITIONS
from kyytitori.repositories.positions import (
    DriverPosition,
    clear_return_points,
    list_shared_positions,
    store_positions,
)
from kyytitori.services.drivers import should_clear_return_to
from kyytitori.services.trip_views import build_taxi_position
from kyytitori.services.unit_of_work import Runtime, UnitOfWork


async def forward_positions(uow: UnitOfWork, driver_ids: Collection[UUID]) -> None:
    for row in await list_shared_positions(uow.session, driver_ids, now=uow.now):
        position = build_taxi_position(row._asdict())
        uow.publish("driver:position", position, user_ids=[row.rider_id])


async def write_positions(uow: UnitOfWork, positions: dict[UUID, DriverPosition]) -> set[UUID]:
    """Return the IDs of the drivers whose positions were stored."""
    return_points = await store_positions(uow.session, positions.values(), now=uow.now)
    returned_driver_ids = [
        driver_id
        for driver_id, return_to in return_points.items()
        if return_to is not None and should_clear_return_to(positions[driver_id].point, return_to)
    ]
    if returned_driver_ids:
        await clear_return_points(uow.session, returned_driver_ids)
    await forward_positions(uow, return_points.keys())
    return set(return_points)


class PositionBatcher:
    """Keeps each driver's latest position in memory until the next flush."""

    def __init__(self, runtime: Runtime) -> None:
        self._runtime = runtime
        self._new_positions: dict[UUID, DriverPosition] = {}
        self._positions_to_retry: dict[UUID, DriverPosition] = {}
        # The flush at shutdown must wait for a cancelled one to release its row locks.
        self._flush_lock = asyncio.Lock()

    def add(self, driver_id: UUID, point: Point) -> None:
        now = self._runtime.gateways.clock.now()
        self._new_positions[driver_id] = DriverPosition(driver_id, point, now)

    async def flush(self) -> None:
        """Write the batch. A position gets a second attempt if its row is locked or this fails."""
        async with self._flush_lock:
            positions = self._positions_to_retry | self._new_positions
            self._positions_to_retry, self._new_positions = self._new_positions, {}
            if not positions:
                return
            async with self._runtime.begin() as uow:
                stored_ids = await write_positions(uow, positions)
            STORED_POSITIONS.inc(len(stored_ids))
            for driver_id in stored_ids:
                self._positions_to_retry.pop(driver_id, None)
