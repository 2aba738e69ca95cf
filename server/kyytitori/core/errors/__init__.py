from kyytitori.core.errors import accounts, common, companies, marketplace, operations, trips
from kyytitori.core.errors.base import ApiError

__all__ = ["ERROR_CODES", "accounts", "common", "companies", "marketplace", "operations", "trips"]

ERROR_CODES = sorted(error_class.code for error_class in ApiError.__subclasses__())
