from typing import Annotated

from pydantic import Field

from kyytitori.core.errors import ERROR_CODES
from kyytitori.schemas.common import ApiModel


class FieldError(ApiModel):
    field: str
    code: str


class ErrorBody(ApiModel):
    code: Annotated[str, Field(json_schema_extra={"enum": [*ERROR_CODES]})]
    detail: str
    fields: list[FieldError] | None = None
