from typing import Annotated

from fastapi import Query

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.earnings import EarningsEntry, EarningsPeriod, EarningsQuery, EarningsSummary
from kyytitori.services import earnings

router = create_router("earnings")


@router.get("/me/driver/earnings")
async def list_earnings(
    query: Annotated[EarningsQuery, Query()], user: CurrentUser, uow: Uow
) -> Page[EarningsEntry]:
    return await earnings.list_earnings(uow, user, query)


@router.get("/me/driver/earnings/summary")
async def get_earnings_summary(
    period: EarningsPeriod, user: CurrentUser, uow: Uow
) -> EarningsSummary:
    return await earnings.get_earnings_summary(uow, user, period)
