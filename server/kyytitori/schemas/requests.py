from datetime import datetime
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kyytitori.models.requests import RequestStatus
from kyytitori.models.vehicles import VehicleFeature
from kyytitori.schemas.common import MULTILINE, ApiModel, Instant, Label, Latitude, Longitude, Stop
from kyytitori.schemas.vehicles import VehicleFeatures


class CreateRequestBody(ApiModel):
    pickup_lat: Latitude
    pickup_lng: Longitude
    pickup_label: Label
    drop_lat: Latitude
    drop_lng: Longitude
    drop_label: Label
    pickup_time: Instant | None = Field(default=None, description="null means now.")
    passengers: Annotated[int, Field(ge=1, le=8)]
    notes: Annotated[str, Field(max_length=200), MULTILINE] | None = None
    required_features: VehicleFeatures = Field(default_factory=list)


class Itinerary(ApiModel):
    """The fields that every view of a request or a trip shares."""

    pickup_time: datetime | None
    passengers: int
    notes: str
    required_features: list[VehicleFeature]
    distance_km: int
    duration_min: int


class RiderRequest(Itinerary):
    id: UUID
    version: int
    status: RequestStatus
    pickup_lat: float
    pickup_lng: float
    pickup_label: str
    drop_lat: float
    drop_lng: float
    drop_label: str
    reached_driver_count: int
    trip_id: UUID | None
    expires_at: datetime
    created_at: datetime


class PriceRange(ApiModel):
    low_cents: int
    high_cents: int
    trip_count: int


class PriceContext(ApiModel):
    usual_range: PriceRange | None


class ReturnRide(ApiModel):
    detour_km: int
    empty_km_saved: int


class DriverRequest(Itinerary):
    """A row of the driver's list: areas and rounded points, never addresses."""

    id: UUID
    version: int
    pickup: Stop
    drop: Stop
    distance_to_pickup_km: int
    return_ride: ReturnRide | None
    previous_price_cents: int | None = Field(
        description="The driver's own price on the cancelled trip that this request repeats."
    )
    expires_at: datetime
    created_at: datetime


class RequestClosed(ApiModel):
    request_id: UUID
    version: int
    status: RequestStatus
