from datetime import timedelta
from math import ceil

from kyytitori.core.errors.base import ApiError


class BadRequestError(ApiError):
    status_code = 400
    code = "bad_request"
    detail = "The request is malformed"


class InvalidCursorError(ApiError):
    status_code = 400
    code = "invalid_cursor"
    detail = "cursor is not a value returned as nextCursor"


class InvalidIdempotencyKeyError(ApiError):
    status_code = 400
    code = "invalid_idempotency_key"
    detail = "Idempotency-Key must be at most 100 printable characters"


class UnauthenticatedError(ApiError):
    status_code = 401
    code = "unauthenticated"
    detail = "The bearer token is missing, invalid, expired or revoked"


class WrongRoleError(ApiError):
    status_code = 403
    code = "wrong_role"
    detail = "The user's role does not allow this operation"


class NotFoundError(ApiError):
    status_code = 404
    code = "not_found"
    detail = "The record does not exist or belongs to another user"


class PayloadTooLargeError(ApiError):
    status_code = 413
    code = "payload_too_large"
    detail = "The request body exceeds the size limit"


class ValidationFailedError(ApiError):
    status_code = 422
    code = "validation_failed"
    detail = "The fields listed in `fields` are invalid"


class ServiceUnavailableError(ApiError):
    status_code = 503
    code = "service_unavailable"
    detail = "A dependency is unavailable; retry later"


class RateLimitedError(ApiError):
    status_code = 429
    code = "rate_limited"
    detail = "Too many attempts; retry after the number of seconds in Retry-After"

    def __init__(self, retry_after: timedelta) -> None:
        super().__init__()
        self.headers["Retry-After"] = str(max(1, ceil(retry_after.total_seconds())))
