from typing import Annotated

from pydantic import Field

from kyytitori.schemas.common import MULTILINE, ApiModel


class CreateReportBody(ApiModel):
    description: Annotated[str, Field(min_length=1, max_length=1000), MULTILINE]
