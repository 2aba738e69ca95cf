from datetime import datetime
from uuid import UUID

from pydantic import Field

from kyytitori.models.deletions import DeletionStatus
from kyytitori.models.users import Role
from kyytitori.schemas.common import ApiModel, PageQuery


class DeletionQuery(PageQuery):
    status: DeletionStatus | None = None


class OperatorDeletionRequest(ApiModel):
    id: UUID
    user_id: UUID
    name: str
    email: str | None
    role: Role | None
    status: DeletionStatus
    has_unfinished_trip: bool
    deadline_at: datetime = Field(description="When the job processes a pending request.")
    processed_at: datetime | None
    created_at: datetime
