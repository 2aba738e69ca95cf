from kyytitori.core.errors.base import ApiError


class BusinessIdTakenError(ApiError):
    code = "business_id_taken"
    detail = "businessId belongs to an approved or suspended company"


class CompanyPendingError(ApiError):
    code = "company_pending"
    detail = "The company is waiting for approval"


class CompanySuspendedError(ApiError):
    code = "company_suspended"
    detail = "The company is suspended"


class InviteCodeInvalidError(ApiError):
    status_code = 400
    code = "invite_code_invalid"
    detail = "inviteCode is unknown, expired or already used"


class LicenseFileInvalidError(ApiError):
    status_code = 422
    code = "license_file_invalid"
    detail = "The file content is not PDF, JPEG or PNG"


class PlateTakenError(ApiError):
    code = "plate_taken"
    detail = "The company already has an active vehicle with this plate"


class VehicleInUseError(ApiError):
    code = "vehicle_in_use"
    detail = "The vehicle has an unfinished trip"
