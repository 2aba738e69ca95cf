from datetime import datetime
from typing import Annotated, Self
from uuid import UUID

from pydantic import Field, model_validator

from kyytitori.models.companies import CompanyStatus
from kyytitori.schemas.common import ApiModel, Label, Latitude, Longitude
from kyytitori.schemas.vehicles import CompanyVehicle


class DriverSummary(ApiModel):
    """What a rider sees of a driver."""

    id: UUID
    first_name: str
    company_name: str
    rating_avg: float | None
    rating_count: int
    on_time_percent: int | None
    cancelled_percent: int | None


class DriverSettings(ApiModel):
    company_id: UUID
    company_name: str
    company_status: CompanyStatus
    available: bool
    radius_km: int
    vehicle_id: UUID | None
    vehicles: list[CompanyVehicle] = Field(description="The company's active vehicles.")
    last_lat: float | None
    last_lng: float | None
    last_seen_at: datetime | None
    return_to_lat: float | None
    return_to_lng: float | None
    return_to_label: str | None
    rating_avg: float | None
    rating_count: int


class UpdateDriverBody(ApiModel):
    """Omitted fields keep their values. A null returnToLat and returnToLng clear the point."""

    available: bool | None = None
    radius_km: Annotated[int, Field(ge=5, le=100)] | None = None
    vehicle_id: UUID | None = None
    last_lat: Latitude | None = None
    last_lng: Longitude | None = None
    return_to_lat: Latitude | None = None
    return_to_lng: Longitude | None = None
    return_to_label: Label | None = None

    @model_validator(mode="after")
    def require_coordinate_pairs(self) -> Self:
        if (self.last_lat is None) != (self.last_lng is None):
            raise ValueError("lastLat and lastLng must be sent together")
        if (self.return_to_lat is None) != (self.return_to_lng is None):
            raise ValueError("returnToLat and returnToLng must be sent together")
        return self
