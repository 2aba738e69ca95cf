from datetime import datetime
from uuid import UUID

from kyytitori.schemas.common import ApiModel, Latitude, Longitude


class PositionReport(ApiModel):
    lat: Latitude
    lng: Longitude


class TaxiPosition(ApiModel):
    trip_id: UUID
    lat: float
    lng: float
    eta_min: int
    recorded_at: datetime
