"""A user's own data. Each section lists its columns, so a new column is never exported unseen."""

from typing import Any
from uuid import UUID

from pydantic.alias_generators import to_camel
from sqlalchemy import Select, case, select

from kyytitori.models.auth import AuthSession
from kyytitori.models.base import Base
from kyytitori.models.blocks import DriverBlock
from kyytitori.models.companies import Company
from kyytitori.models.drivers import Driver
from kyytitori.models.notifications import DeviceToken, Notification
from kyytitori.models.offers import Offer
from kyytitori.models.ratings import Rating
from kyytitori.models.reports import Report
from kyytitori.models.requests import TripRequest
from kyytitori.models.saved_places import SavedPlace
from kyytitori.models.trips import Trip, TripStatus
from kyytitori.models.users import Role, User
from kyytitori.services.unit_of_work import UnitOfWork
from kyytitori.services.users import get_me

TRIP_COLUMNS = """id request_id status price_cents final_price_cents high_price_agreed_at
    promised_pickup_at confirmed_at arrived_at onboard_at ended_at created_at"""
REQUEST_COLUMNS = """id status pickup_label pickup_lat pickup_lng drop_label drop_lat drop_lng
    pickup_time passengers notes required_features created_at"""
DRIVER_COLUMNS = """company_id vehicle_id available radius_km last_lat last_lng last_seen_at
    return_to_lat return_to_lng return_to_label rating_avg rating_count on_time_percent
    cancelled_percent removed_at"""
COMPANY_COLUMNS = """id name business_id status status_reason billing_email address license_number
    tariff_base_cents tariff_per_km_cents tariff_per_minute_cents tariff_minimum_cents created_at"""


def select_columns(model: type[Base], column_names: str) -> Select[Any]:
    """Select the whitespace-separated `column_names`, oldest row first where rows have a time."""
    columns = model.__table__.columns
    statement = select(*(columns[name] for name in column_names.split()))
    return statement.order_by(columns["created_at"]) if "created_at" in columns else statement


def select_trips(*, own_cancellation: TripStatus) -> Select[Any]:
    """The other party's cancellation reason is their text, so it is left out."""
    reason = case((Trip.status == own_cancellation, Trip.cancellation_reason))
    return select_columns(Trip, TRIP_COLUMNS).add_columns(reason.label("cancellation_reason"))


def build_account_sections(user_id: UUID) -> dict[str, Select[Any]]:
    sessions = select_columns(AuthSession, "created_at expires_at")
    devices = select_columns(DeviceToken, "token platform")
    notifications = select_columns(Notification, "type request_id trip_id created_at")
    reports = select_columns(Report, "kind description resolved_at created_at")
    companies = select_columns(Company, COMPANY_COLUMNS).join(User, User.company_id == Company.id)
    return {
        "sessions": sessions.where(AuthSession.user_id == user_id),
        "devices": devices.where(DeviceToken.user_id == user_id),
        "notifications": notifications.where(Notification.user_id == user_id),
        "reports": reports.where(Report.reporter_id == user_id),
        "companies": companies.where(User.id == user_id, User.role == Role.COMPANY_ADMIN),
    }


def build_rider_sections(user_id: UUID) -> dict[str, Select[Any]]:
    places = select_columns(SavedPlace, "kind label lat lng created_at")
    requests = select_columns(TripRequest, REQUEST_COLUMNS)
    trips = select_trips(own_cancellation=TripStatus.CANCELLED_BY_RIDER)
    ratings = select_columns(Rating, "trip_id stars comment created_at").join(Trip)
    blocks = select_columns(DriverBlock, "driver_id created_at")
    return {
        "savedPlaces": places.where(SavedPlace.user_id == user_id),
        "requests": requests.where(TripRequest.rider_id == user_id),
        "tripsAsRider": trips.where(Trip.rider_id == user_id),
        "ratingsGiven": ratings.where(Trip.rider_id == user_id),
        "blockedDrivers": blocks.where(DriverBlock.rider_id == user_id),
    }


def build_driver_sections(user_id: UUID) -> dict[str, Select[Any]]:
    offers = select_columns(Offer, "id request_id status price_cents eta_min created_at")
    trips = select_trips(own_cancellation=TripStatus.CANCELLED_BY_DRIVER)
    # Reviews are anonymous, so they carry no trip ID or time, and their order is arbitrary.
    visible_comment = case((~Rating.comment_hidden, Rating.comment)).label("comment")
    ratings = select(Rating.stars, visible_comment).order_by(Rating.id)
    return {
        "driverSettings": select_columns(Driver, DRIVER_COLUMNS).where(Driver.user_id == user_id),
        "offers": offers.where(Offer.driver_id == user_id),
        "tripsAsDriver": trips.add_columns(Trip.arrived_on_time).where(Trip.driver_id == user_id),
        "ratingsReceived": ratings.where(Rating.driver_id == user_id),
    }


async def export_personal_data(uow: UnitOfWork, user_id: UUID) -> dict[str, Any]:
    export: dict[str, Any] = {"exportedAt": uow.now, "profile": await get_me(uow, user_id)}
    sections = (
        build_account_sections(user_id)
        | build_rider_sections(user_id)
        | build_driver_sections(user_id)
    )
    for name, statement in sections.items():
        result = await uow.session.execute(statement)
        export[name] = [
            {to_camel(column_name): value for column_name, value in row.items()}
            for row in result.mappings()
        ]
    return export
