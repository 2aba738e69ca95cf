from kyytitori.core.errors.base import ApiError


class StaleStatusError(ApiError):
    code = "stale_status"
    detail = "expectedStatus differs from the trip's status"


class TransitionNotAllowedError(ApiError):
    code = "transition_not_allowed"
    detail = "The caller cannot move the trip to this status"


class TripNotActiveError(ApiError):
    code = "trip_not_active"
    detail = "A booking cannot be marked arrived before activeFrom"


class ConfirmationTooEarlyError(ApiError):
    code = "confirmation_too_early"
    detail = "A booking cannot be confirmed before canConfirmFrom"


class FinalPriceRequiredError(ApiError):
    status_code = 422
    code = "final_price_required"
    detail = "finalPriceCents is required to complete a trip"


class FinalPriceExceedsOfferError(ApiError):
    status_code = 422
    code = "final_price_exceeds_offer"
    detail = "finalPriceCents exceeds the offer's priceCents"


class ReasonRequiredError(ApiError):
    status_code = 422
    code = "reason_required"
    detail = "reason is required to cancel a trip"


class NoShowTooEarlyError(ApiError):
    code = "no_show_too_early"
    detail = "A no-show needs 5 minutes past the later of arrival and pickup time"


class TripNotCompletedError(ApiError):
    code = "trip_not_completed"
    detail = "The trip is not completed"


class AlreadyRatedError(ApiError):
    code = "already_rated"
    detail = "The trip already has a rating"


class RatingPeriodOverError(ApiError):
    code = "rating_period_over"
    detail = "The trip was completed more than 7 days ago"


class CallingUnavailableError(ApiError):
    code = "calling_unavailable"
    detail = "No call relay is configured, or the trip has ended"
