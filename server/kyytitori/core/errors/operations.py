from kyytitori.core.errors.base import ApiError


class CompanyStatusConflictError(ApiError):
    code = "company_status_conflict"
    detail = "The company's status does not allow this change"


class DeletionBlockedError(ApiError):
    code = "deletion_blocked"
    detail = "The user has an unfinished trip"
