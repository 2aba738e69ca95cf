"""Socket.IO events. Each field name is an event name, and its type is the payload."""

from pydantic import BaseModel, Field

from kyytitori.schemas.companies import CompanyChanged
from kyytitori.schemas.notifications import PushNotification
from kyytitori.schemas.offers import DriverOffer, RiderOffer
from kyytitori.schemas.positions import PositionReport, TaxiPosition
from kyytitori.schemas.requests import DriverRequest, RequestClosed
from kyytitori.schemas.trips import AnyTrip


class ServerEvents(BaseModel):
    offer_new: RiderOffer = Field(alias="offer:new")
    offer_update: RiderOffer | DriverOffer = Field(alias="offer:update")
    request_new: DriverRequest = Field(alias="request:new")
    request_closed: RequestClosed = Field(alias="request:closed")
    request_expired: RequestClosed = Field(alias="request:expired")
    trip_status: AnyTrip = Field(alias="trip:status")
    driver_position: TaxiPosition = Field(alias="driver:position")
    notification_new: PushNotification = Field(alias="notification:new")
    company_changed: CompanyChanged = Field(alias="company:changed")


class ClientEvents(BaseModel):
    driver_position: PositionReport = Field(alias="driver:position")
