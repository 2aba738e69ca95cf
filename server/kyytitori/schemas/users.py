from datetime import datetime
from typing import Annotated, Literal
from uuid import UUID

from pydantic import Field

from kyytitori.models.deletions import DeletionStatus
from kyytitori.models.users import Language, Role
from kyytitori.schemas.common import SINGLE_LINE, ApiModel
from kyytitori.schemas.typed_input import Phone


class Deletion(ApiModel):
    id: UUID
    status: DeletionStatus
    created_at: datetime
    deadline: datetime


class Me(ApiModel):
    id: UUID
    email: str
    name: str
    phone: str
    language: Language
    role: Role | None
    company_id: UUID | None
    is_driver: bool = Field(description="True for a driver and for an admin who drives.")
    deletion: Deletion | None
    created_at: datetime


class UpdateMeBody(ApiModel):
    name: Annotated[str, Field(min_length=1, max_length=100), SINGLE_LINE] | None = None
    phone: Phone | None = None
    language: Language | None = None
    role: Literal["rider"] | None = None
