from datetime import timedelta
from math import ceil, floor
from uuid import UUID

from kyytitori.repositories.price_context import calculate_price_statistics
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.requests import get_request_for_rider
from kyytitori.schemas.requests import PriceContext, PriceRange
from kyytitori.services.unit_of_work import UnitOfWork

# Below these counts the range could reveal one company's prices.
MIN_TRIP_COUNT = 10
MIN_COMPANY_COUNT = 3
COMPARISON_PERIOD = timedelta(days=365)
DISTANCE_TOLERANCE_RATIO = 0.15
MAX_DISTANCE_TOLERANCE_KM = 25


async def get_price_context(uow: UnitOfWork, user: Principal, request_id: UUID) -> PriceContext:
    """Return the interquartile range of comparable final prices, widened to whole euros."""
    request = await get_request_for_rider(uow.session, request_id, user.user_id)
    tolerance_km = min(
        ceil(request.distance_km * DISTANCE_TOLERANCE_RATIO), MAX_DISTANCE_TOLERANCE_KM
    )
    statistics = await calculate_price_statistics(
        uow.session,
        region=request.region,
        min_km=request.distance_km - tolerance_km,
        max_km=request.distance_km + tolerance_km,
        since=uow.now - COMPARISON_PERIOD,
    )
    if statistics.trip_count < MIN_TRIP_COUNT or statistics.company_count < MIN_COMPANY_COUNT:
        return PriceContext(usual_range=None)
    return PriceContext(
        usual_range=PriceRange(
            low_cents=floor(statistics.lower_quartile_cents / 100) * 100,
            high_cents=ceil(statistics.upper_quartile_cents / 100) * 100,
            trip_count=statistics.trip_count,
        )
    )
