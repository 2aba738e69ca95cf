from typing import Annotated

from fastapi import Query

from kyytitori.api.dependencies import CurrentUser, Uow
from kyytitori.api.routing import create_router
from kyytitori.schemas.common import Page
from kyytitori.schemas.earnings import EarningsEntry, EarningsPeriod, EarningsQuery, EarningsSummary

router = create_router("earnings")


@router.get("/me/driver/earnings")
async def list_earnings(
    query: Annotated[EarningsQuery, Query()], user: CurrentUser, uow: Uow
) -> Page[EarningsEntry]:
    raise NotImplementedError


@router.get("/me/driver/earnings/summary")
async def get_earnings_summary(
    period: EarningsPeriod, user: CurrentUser, uow: Uow
) -> EarningsSummary:
    raise NotImplementedError
