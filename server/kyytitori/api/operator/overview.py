from typing import Annotated

from fastapi import Query

from kyytitori.api.dependencies import CurrentOperator, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.operator.overview import Overview, Workload
from kyytitori.services.daily_metrics import MAX_CHART_DAYS
from kyytitori.services.operator import overview

router = create_router("operator overview", prefix="/operator")


@router.get("/workload")
async def get_workload(operator: CurrentOperator, uow: Uow) -> Workload:
    return await overview.get_workload(uow)


@router.get("/overview")
async def get_overview(
    operator: CurrentOperator, uow: Uow, days: Annotated[int, Query(ge=1, le=MAX_CHART_DAYS)] = 30
) -> Overview:
    return await overview.get_overview(uow, day_count=days)
