"""When a trip starts and how long it occupies its driver and vehicle."""

from dataclasses import dataclass
from datetime import datetime, timedelta

MIN_ACTIVE_LEAD_TIME = timedelta(minutes=30)


@dataclass(frozen=True, slots=True)
class TripSchedule:
    is_immediate: bool
    active_from: datetime
    departure_at: datetime
    promised_pickup_at: datetime
    estimated_drop_at: datetime


def calculate_schedule(
    *, pickup_time: datetime | None, eta_min: int, duration_min: int, now: datetime
) -> TripSchedule:
    """Return the schedule of a trip that is accepted at `now`."""
    approach_time = timedelta(minutes=eta_min)
    if pickup_time is None:
        pickup_at = now + approach_time
        active_from = now
    else:
        pickup_at = pickup_time
        active_from = pickup_time - max(approach_time, MIN_ACTIVE_LEAD_TIME)
    return TripSchedule(
        is_immediate=pickup_time is None,
        active_from=active_from,
        departure_at=pickup_at - approach_time,
        promised_pickup_at=pickup_at,
        estimated_drop_at=pickup_at + timedelta(minutes=duration_min),
    )
