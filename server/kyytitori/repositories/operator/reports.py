from typing import Any
from uuid import UUID

from sqlalchemy import Row, select
from sqlalchemy.ext.asyncio import AsyncSession
from sqlalchemy.orm import aliased

from kyytitori.core.errors.common import NotFoundError
from kyytitori.models.companies import Company
from kyytitori.models.offers import Offer
from kyytitori.models.ratings import Rating
from kyytitori.models.reports import Report
from kyytitori.models.requests import TripRequest
from kyytitori.models.trips import Trip
from kyytitori.models.users import User
from kyytitori.models.vehicles import Vehicle
from kyytitori.repositories.pagination import fetch_page
from kyytitori.schemas.common import Page
from kyytitori.schemas.operator.reports import OperatorReport, ReportQuery

SELECT_REPORTS = (
    select(
        *Report.__table__.columns,
        Trip.company_id,
        Company.name.label("company_name"),
        User.name.label("reporter_name"),
    )
    .join(Trip, Trip.id == Report.trip_id)
    .join(Company, Company.id == Trip.company_id)
    .outerjoin(User, User.id == Report.reporter_id)
)


async def list_reports(session: AsyncSession, query: ReportQuery) -> Page[OperatorReport]:
    statement = SELECT_REPORTS
    if query.status:
        is_open = Report.resolved_at.is_(None)
        statement = statement.where(is_open if query.status == "open" else ~is_open)
    if query.kind:
        statement = statement.where(Report.kind == query.kind)
    return await fetch_page(
        session,
        statement,
        query,
        time_column=Report.created_at,
        id_column=Report.id,
        build_item=OperatorReport.model_validate,
    )


async def get_report_row(session: AsyncSession, report_id: UUID) -> Row[Any]:
    """Return the report's columns with its trip, request, offer, parties and rating."""
    rider, driver = aliased(User, name="rider"), aliased(User, name="driver")
    result = await session.execute(
        SELECT_REPORTS.add_columns(
            Trip,
            TripRequest,
            Rating,
            rider,
            driver,
            Vehicle.plate,
            Offer.created_at.label("offered_at"),
        )
        .join(TripRequest, TripRequest.id == Trip.request_id)
        .join(Offer, Offer.id == Trip.offer_id)
        .join(Vehicle, Vehicle.id == Trip.vehicle_id)
        .join(rider, rider.id == Trip.rider_id)
        .join(driver, driver.id == Trip.driver_id)
        .outerjoin(Rating, Rating.trip_id == Trip.id)
        .where(Report.id == report_id)
    )
    row = result.first()
    if row is None:
        raise NotFoundError
    return row
