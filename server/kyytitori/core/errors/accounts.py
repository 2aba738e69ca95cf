from kyytitori.core.errors.base import ApiError


class CodeInvalidError(ApiError):
    status_code = 400
    code = "code_invalid"
    detail = "code does not match the latest sign-in code"


class CodeExpiredError(ApiError):
    status_code = 400
    code = "code_expired"
    detail = "The sign-in code has expired or has no attempts left"


class ProfileIncompleteError(ApiError):
    code = "profile_incomplete"
    detail = "name and phone must be set first"


class RoleChangeRefusedError(ApiError):
    code = "role_change_refused"
    detail = "The user has an unfinished request or trip, or belongs to a company"


class DeletionPendingError(ApiError):
    code = "deletion_pending"
    detail = "The user has a pending deletion request"


class SavedPlaceLimitError(ApiError):
    code = "saved_place_limit"
    detail = "The user has the maximum number of saved places"


class MailboxRejectedError(ApiError):
    status_code = 422
    code = "mailbox_rejected"
    detail = "The mail server reports that the recipient's mailbox does not exist"
