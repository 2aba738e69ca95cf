from typing import Annotated, Literal

from fastapi import Depends, Response
from fastapi.security import HTTPBearer
from prometheus_client import CONTENT_TYPE_LATEST
from sqlalchemy import select

from kyytitori.api.dependencies import Credentials, Uow, matches_secret
from kyytitori.api.routing import create_router
from kyytitori.core.errors.common import NotFoundError
from kyytitori.core.metrics import render_metrics
from kyytitori.schemas.common import ApiModel

router = create_router("service")

metrics_bearer = HTTPBearer(scheme_name="MetricsToken", auto_error=False)


class Health(ApiModel):
    status: Literal["ok"]


@router.get("/health")
async def get_health(uow: Uow) -> Health:
    await uow.session.execute(select(1))
    return Health(status="ok")


@router.get("/metrics", include_in_schema=False)
async def get_metrics(
    credentials: Annotated[Credentials, Depends(metrics_bearer)], uow: Uow
) -> Response:
    if not matches_secret(credentials, uow.settings.metrics_token):
        raise NotFoundError
    return Response(render_metrics(), media_type=CONTENT_TYPE_LATEST)
