from kyytitori.core.errors.base import ApiError


class OutsideFinlandError(ApiError):
    status_code = 422
    code = "outside_finland"
    detail = "Service only in Finland"


class PickupTooSoonError(ApiError):
    status_code = 422
    code = "pickup_too_soon"
    detail = "pickupTime must be at least 40 minutes ahead"


class PickupTooLateError(ApiError):
    status_code = 422
    code = "pickup_too_late"
    detail = "pickupTime must be at most 168 hours ahead"


class SamePickupAndDestinationError(ApiError):
    status_code = 422
    code = "same_pickup_and_destination"
    detail = "The pickup and the destination are the same point"


class OpenRequestExistsError(ApiError):
    code = "open_request_exists"
    detail = "The rider already has an open request"


class RequestClosedError(ApiError):
    code = "request_closed"
    detail = "The request is no longer open"


class OfferUnavailableError(ApiError):
    code = "offer_unavailable"
    detail = "Offer no longer available"


class OfferExistsError(ApiError):
    code = "offer_exists"
    detail = "The driver already has a sent offer on this request"


class PriceAgreementRequiredError(ApiError):
    status_code = 422
    code = "price_agreement_required"
    detail = "highPriceAgreed must be true for a price above 10000 cents"


class VehicleRequiredError(ApiError):
    code = "vehicle_required"
    detail = "The driver has no active vehicle"


class VehicleUnsuitableError(ApiError):
    status_code = 422
    code = "vehicle_unsuitable"
    detail = "The vehicle lacks the seats or features that the request needs"


class PositionRequiredError(ApiError):
    code = "position_required"
    detail = "The driver has no recent position"


class DriverUnavailableError(ApiError):
    code = "driver_unavailable"
    detail = "The driver is not available"


class ScheduleConflictError(ApiError):
    code = "schedule_conflict"
    detail = "The driver or the vehicle has an overlapping trip"


class ReturnPointTooCloseError(ApiError):
    status_code = 422
    code = "return_point_too_close"
    detail = "The return-to point must be more than 2 km from the driver's position"


class TripNotRepeatableError(ApiError):
    code = "trip_not_repeatable"
    detail = "Only a trip with status cancelledByDriver can be repeated"


class EtaTooLongError(ApiError):
    status_code = 422
    code = "eta_too_long"
    detail = "etaMin exceeds the time left until pickupTime"
