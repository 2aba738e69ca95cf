from uuid import UUID

from kyytitori.schemas.common import ApiModel


class BlockedDriver(ApiModel):
    driver_id: UUID
    first_name: str
    company_name: str
