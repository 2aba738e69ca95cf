from datetime import datetime
from typing import NamedTuple

from sqlalchemy import func, literal_column, select, true
from sqlalchemy.ext.asyncio import AsyncSession

from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip

MAX_SAMPLES_PER_KM = 40
MAX_SAMPLES = 120


class PriceStatistics(NamedTuple):
    """The quartiles are None when trip_count is 0."""

    trip_count: int
    company_count: int
    lower_quartile_cents: int
    upper_quartile_cents: int


async def calculate_price_statistics(
    session: AsyncSession, *, region: str, min_km: int, max_km: int, since: datetime
) -> PriceStatistics:
    """Summarize the final prices of the latest comparable trips.

    One limited index scan per whole kilometre keeps the work independent of the table size.
    """
    distances = func.generate_series(min_km, max_km).table_valued("km").render_derived()
    latest_per_km = (
        select(TripRequest.id, TripRequest.created_at)
        .where(
            TripRequest.status == literal_column("'accepted'"),
            TripRequest.region == region,
            TripRequest.distance_km == distances.c.km,
            TripRequest.created_at >= since,
        )
        .order_by(TripRequest.created_at.desc())
        .limit(MAX_SAMPLES_PER_KM)
        .lateral()
    )
    samples = (
        select(latest_per_km.c.id)
        .join_from(distances, latest_per_km, true())
        .order_by(latest_per_km.c.created_at.desc())
        .limit(MAX_SAMPLES)
    )
    result = await session.execute(
        select(
            func.count(),
            func.count(Trip.company_id.distinct()),
            func.percentile_disc(0.25).within_group(Trip.final_price_cents),
            func.percentile_disc(0.75).within_group(Trip.final_price_cents),
        ).where(Trip.request_id.in_(samples), Trip.final_price_cents.is_not(None))
    )
    return PriceStatistics(*result.one())
