from kyytitori.core.errors.base import ApiError


class CompanyStatusConflictError(ApiError):
    code = "company_status_conflict"
    detail = "The company's status does not allow this change"


class DeletionBlockedError(ApiError):
    code = "deletion_blocked"
    detail = "The user has an unfinished trip"


class CompanyAbandonedError(ApiError):
    code = "company_abandoned"
    detail = "The company has no admin and no billing email"


class ReportResolvedError(ApiError):
    code = "report_resolved"
    detail = "The report is already resolved"


class ReportKindConflictError(ApiError):
    code = "report_kind_conflict"
    detail = "The report's kind does not allow this action"


class StuckTripUnfinishedError(ApiError):
    code = "stuck_trip_unfinished"
    detail = "The stuck trip must be completed or cancelled before its report is resolved"
