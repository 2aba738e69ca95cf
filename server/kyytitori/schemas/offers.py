from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kyytitori.models.offers import OfferStatus
from kyytitori.models.requests import RequestStatus
from kyytitori.schemas.common import ApiModel
from kyytitori.schemas.drivers import DriverSummary
from kyytitori.schemas.requests import DriverRequest
from kyytitori.schemas.vehicles import VehicleDescription

MIN_PRICE_CENTS = 500
MAX_PRICE_CENTS = 100_000
MAX_ETA_MIN = 180


class CreateOfferBody(ApiModel):
    vehicle_id: UUID
    price_cents: Annotated[int, Field(ge=MIN_PRICE_CENTS, le=MAX_PRICE_CENTS)]
    eta_min: Annotated[int, Field(ge=1, le=MAX_ETA_MIN)]


class AcceptOfferBody(ApiModel):
    high_price_agreed: bool | None = None


class OfferBase(ApiModel):
    id: UUID
    version: int
    request_id: UUID
    status: OfferStatus
    price_cents: int
    eta_min: int
    created_at: datetime


class RiderOffer(OfferBase):
    audience: Literal["rider"]
    driver: DriverSummary
    vehicle: VehicleDescription
    is_return_ride: bool
    requires_price_agreement: bool


class DriverOffer(OfferBase):
    audience: Literal["driver"]
    vehicle_id: UUID
    request_status: RequestStatus
    pickup_area: str
    drop_area: str
    pickup_time: datetime | None
    expires_at: datetime
    trip_id: UUID | None


class OfferForm(ApiModel):
    """Everything that the Make offer screen starts from."""

    request: DriverRequest
    suggested_price_cents: int | None
    suggested_eta_min: int
    suitable_vehicle_ids: list[UUID]
    sent_offer: DriverOffer | None


class FeeEstimate(ApiModel):
    fee_cents: int
    net_cents: int
