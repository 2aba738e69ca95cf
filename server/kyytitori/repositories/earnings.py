from datetime import datetime
from typing import Any
from uuid import UUID

from sqlalchemy import Select, select

from kyytitori.models.fees import FeeEntry
from kyytitori.models.offers import Offer
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip


def select_earnings(driver_id: UUID, *, since: datetime | None) -> Select[Any]:
    """Select the driver's completed trips with their fees."""
    return (
        select(
            Trip.id.label("trip_id"),
            Trip.completed_at,
            Trip.final_price_cents,
            FeeEntry.amount_cents.label("fee_cents"),
            TripRequest.pickup_area,
            TripRequest.drop_area,
            Offer.empty_km_saved,
        )
        .join_from(Trip, FeeEntry, FeeEntry.trip_id == Trip.id)
        .join(TripRequest, TripRequest.id == Trip.request_id)
        .join(Offer, Offer.id == Trip.offer_id)
        .where(
            Trip.driver_id == driver_id,
            Trip.completed_at.is_not(None) if since is None else Trip.completed_at >= since,
        )
    )
