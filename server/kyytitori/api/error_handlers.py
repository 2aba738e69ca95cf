import logging

from fastapi import FastAPI, Request
from fastapi.exceptions import RequestValidationError
from fastapi.responses import JSONResponse
from starlette.exceptions import HTTPException

from kyytitori.core.database import DATABASE_ERRORS, is_database_unavailable
from kyytitori.core.errors.base import ApiError
from kyytitori.core.errors.common import (
    BadRequestError,
    NotFoundError,
    PayloadTooLargeError,
    ServiceUnavailableError,
    ValidationFailedError,
)
from kyytitori.schemas.errors import ErrorBody, FieldError

logger = logging.getLogger(__name__)

FRAMEWORK_ERRORS: dict[int, type[ApiError]] = {404: NotFoundError, 413: PayloadTooLargeError}


def build_error_response(error: ApiError, fields: list[FieldError] | None = None) -> JSONResponse:
    body = ErrorBody(code=error.code, detail=error.detail, fields=fields)
    return JSONResponse(body.model_dump(exclude_none=True), error.status_code, error.headers)


def add_error_handlers(app: FastAPI) -> None:
    @app.exception_handler(ApiError)
    async def handle_api_error(request: Request, error: ApiError) -> JSONResponse:
        return build_error_response(error)

    @app.exception_handler(RequestValidationError)
    async def handle_validation_error(
        request: Request, error: RequestValidationError
    ) -> JSONResponse:
        # The input is not echoed: NaN and lone surrogates cannot be serialized.
        fields = [
            FieldError(field=".".join(map(str, item["loc"][1:])), code=item["type"])
            for item in error.errors()
        ]
        return build_error_response(ValidationFailedError(), fields)

    @app.exception_handler(HTTPException)
    async def handle_framework_error(request: Request, error: HTTPException) -> JSONResponse:
        code = FRAMEWORK_ERRORS.get(error.status_code, BadRequestError).code
        return JSONResponse(
            {"code": code, "detail": error.detail}, error.status_code, error.headers
        )

    async def handle_database_error(request: Request, error: Exception) -> JSONResponse:
        if not is_database_unavailable(error):
            raise error
        logger.warning("database unavailable: %s", type(error).__name__)
        return build_error_response(ServiceUnavailableError())

    for error_class in DATABASE_ERRORS:
        app.add_exception_handler(error_class, handle_database_error)
