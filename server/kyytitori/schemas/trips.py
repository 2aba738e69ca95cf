from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kyytitori.models.trips import TripStatus
from kyytitori.schemas.common import MULTILINE, ApiModel, Location, PageQuery, Stop
from kyytitori.schemas.drivers import DriverSummary
from kyytitori.schemas.offers import MAX_PRICE_CENTS
from kyytitori.schemas.positions import TaxiPosition
from kyytitori.schemas.requests import Itinerary
from kyytitori.schemas.vehicles import CompanyVehicle


class TripBase(Itinerary):
    id: UUID
    version: int
    request_id: UUID
    offer_id: UUID
    status: TripStatus
    pickup: Stop
    drop: Stop
    vehicle: CompanyVehicle
    price_cents: int
    final_price_cents: int | None
    promised_pickup_at: datetime
    active_from: datetime = Field(description="Before this time the trip is a booking.")
    confirmed_at: datetime | None
    arrived_at: datetime | None
    onboard_at: datetime | None
    completed_at: datetime | None
    ended_at: datetime | None
    cancellation_reason: str | None
    created_at: datetime


class RiderTrip(TripBase):
    audience: Literal["rider"]
    driver: DriverSummary
    position: TaxiPosition | None
    is_return_ride: bool
    confirmation_due_at: datetime | None = Field(
        description="Scheduled trips only: warn from this time while confirmedAt is null."
    )
    rating_stars: int | None
    can_rate_until: datetime | None = Field(description="null unless completed and unrated.")


class DriverTrip(TripBase):
    """Holds addresses and the rider's first name until the trip ends, and areas afterwards."""

    audience: Literal["driver"]
    rider_first_name: str | None
    fee_cents: int | None
    can_confirm_from: datetime | None = Field(description="Scheduled trips only.")
    no_show_allowed_at: datetime | None
    return_suggestion: Location | None = Field(
        description="The pickup area of a completed trip that ended far from it."
    )


AnyTrip = Annotated[RiderTrip | DriverTrip, Field(discriminator="audience")]


TripGroup = Literal["unfinished", "completed", "cancelled"]


class TripsQuery(PageQuery):
    group: TripGroup | None = Field(default=None, description="`cancelled` includes no-shows.")


class ChangeTripStatusBody(ApiModel):
    status: TripStatus
    expected_status: TripStatus
    final_price_cents: Annotated[int, Field(ge=1, le=MAX_PRICE_CENTS)] | None = None
    reason: Annotated[str, Field(max_length=200), MULTILINE] | None = None


class RelayCall(ApiModel):
    phone_number: str
    access_code: str


class ResolveCallBody(ApiModel):
    access_code: Annotated[str, Field(pattern=r"^[0-9]{1,20}$")]


class CallDestination(ApiModel):
    phone_number: str
