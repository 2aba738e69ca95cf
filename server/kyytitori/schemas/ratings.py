from datetime import date
from typing import Annotated
from uuid import UUID

from pydantic import Field

from kyytitori.schemas.common import MULTILINE, ApiModel
from kyytitori.schemas.drivers import DriverSummary


class CreateRatingBody(ApiModel):
    stars: Annotated[int, Field(ge=1, le=5)]
    comment: Annotated[str, Field(max_length=500), MULTILINE] | None = None


class Review(ApiModel):
    id: UUID
    stars: int
    comment: str | None
    created_on: date


class DriverProfile(DriverSummary):
    star_counts: list[int] = Field(description="Index 0 counts the one-star ratings.")
    reviews: list[Review]
