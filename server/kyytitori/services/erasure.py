"""Clears a user's personal data from every table. Amounts, times and stars stay."""

from uuid import UUID

from sqlalchemy import Select, Text, cast, delete, exists, func, or_, select, union, update

from kyytitori.models.auth import AuthSession
from kyytitori.models.blocks import DriverBlock
from kyytitori.models.drivers import Driver
from kyytitori.models.idempotency import IdempotencyRecord
from kyytitori.models.mail import QueuedMail
from kyytitori.models.notifications import Notification
from kyytitori.models.offers import Offer
from kyytitori.models.operators import Operator
from kyytitori.models.ratings import Rating
from kyytitori.models.reports import Report
from kyytitori.models.requests import TripRequest
from kyytitori.models.saved_places import SavedPlace
from kyytitori.models.trips import Trip
from kyytitori.models.users import Role, User
from kyytitori.repositories.trips import is_party
from kyytitori.services.sessions import revoke_sessions
from kyytitori.services.sign_in_codes import delete_codes
from kyytitori.services.unit_of_work import UnitOfWork


def select_own_request_ids(user_id: UUID) -> Select[tuple[UUID]]:
    return select(TripRequest.id).where(TripRequest.rider_id == user_id)


def select_offered_request_ids(user_id: UUID) -> Select[tuple[UUID]]:
    return select(Offer.request_id).where(Offer.driver_id == user_id)


def select_trip_ids(user_id: UUID) -> Select[tuple[UUID]]:
    return select(Trip.id).where(is_party(user_id))


async def erase_personal_data(uow: UnitOfWork, user: User) -> None:
    """The caller holds the lock of `user`, who has no open request or unfinished trip."""
    await erase_driver(uow, user.id)
    await erase_requests(uow, user.id)
    await erase_trip_texts(uow, user.id)
    await delete_stored_responses(uow, user)
    await delete_queued_mail(uow, user)
    await delete_owned_records(uow, user.id)
    if user.email is not None:
        await delete_codes(uow, user.email)
    user.name = user.phone = ""
    user.email = user.auth_subject = user.role = user.company_id = None
    user.deleted_at = uow.now


async def erase_driver(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(
        update(Driver)
        .where(Driver.user_id == user_id)
        .values(
            vehicle_id=None,
            last_lat=None,
            last_lng=None,
            last_seen_at=None,
            return_to_lat=None,
            return_to_lng=None,
            return_to_label=None,
            removed_at=func.coalesce(Driver.removed_at, uow.now),
        )
    )


async def erase_requests(uow: UnitOfWork, user_id: UUID) -> None:
    await uow.session.execute(
        update(TripRequest)
        .where(TripRequest.rider_id == user_id)
        .values(
            pickup_lat=None,
            pickup_lng=None,
            pickup_label="",
            pickup_area="",
            drop_lat=None,
            drop_lng=None,
            drop_label="",
            drop_area="",
            notes="",
            # The need for a wheelchair or a child seat describes the rider.
            required_features=[],
            version=TripRequest.version + 1,
        )
    )


async def erase_trip_texts(uow: UnitOfWork, user_id: UUID) -> None:
    """Clear free text about the user's trips whoever wrote it, since it can name the user."""
    trip_ids = select_trip_ids(user_id)
    await uow.session.execute(
        update(Trip)
        .where(is_party(user_id))
        .values(cancellation_reason=None, version=Trip.version + 1)
    )
    await uow.session.execute(
        update(Rating).where(Rating.trip_id.in_(trip_ids)).values(comment=None)
    )
    for is_related in (Report.reporter_id == user_id, Report.trip_id.in_(trip_ids)):
        await uow.session.execute(
            update(Report).where(is_related).values(description="", resolution_note=None)
        )


async def delete_stored_responses(uow: UnitOfWork, user: User) -> None:
    """Delete the user's idempotent responses, and those of others that show the user's records."""
    other_owner_ids = union(
        select(Offer.driver_id).where(Offer.request_id.in_(select_own_request_ids(user.id))),
        select(TripRequest.rider_id).where(TripRequest.id.in_(select_offered_request_ids(user.id))),
        select(User.id).where(User.company_id == user.company_id, User.company_id.is_not(None)),
        select(Driver.user_id).where(Driver.company_id == user.company_id),
        select(Operator.id),
    )
    record_ids = union(
        select(User.id).where(User.id == user.id),
        select(User.company_id).where(User.id == user.id, User.role == Role.COMPANY_ADMIN),
        select_own_request_ids(user.id),
        select_trip_ids(user.id),
    ).subquery()
    # Splitting a JSON body at its quotation marks yields every ID in it as one item.
    body_item = func.unnest(
        func.string_to_array(func.convert_from(IdempotencyRecord.body, "UTF8"), '"')
    ).column_valued("body_item")
    shows_record = exists().where(body_item.in_(select(cast(record_ids.c.id, Text))))
    await uow.session.execute(
        delete(IdempotencyRecord).where(IdempotencyRecord.owner_id == user.id)
    )
    await uow.session.execute(
        delete(IdempotencyRecord).where(
            IdempotencyRecord.owner_id.in_(other_owner_ids), shows_record
        )
    )


async def delete_queued_mail(uow: UnitOfWork, user: User) -> None:
    await uow.session.execute(
        delete(QueuedMail).where(
            or_(
                QueuedMail.user_id == user.id,
                QueuedMail.recipient == user.email,
                QueuedMail.request_id.in_(select_own_request_ids(user.id)),
            )
        )
    )


async def delete_owned_records(uow: UnitOfWork, user_id: UUID) -> None:
    await revoke_sessions(uow, AuthSession.user_id == user_id)
    await uow.session.execute(delete(SavedPlace).where(SavedPlace.user_id == user_id))
    await uow.session.execute(delete(Notification).where(Notification.user_id == user_id))
    await uow.session.execute(
        delete(DriverBlock).where(
            or_(DriverBlock.rider_id == user_id, DriverBlock.driver_id == user_id)
        )
    )
