from typing import Any

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.services import exports

router = create_router("exports")


@router.get("/me/export")
async def export_personal_data(user: CurrentUser, uow: Uow) -> dict[str, Any]:
    return await exports.export_personal_data(uow, user.user_id)
