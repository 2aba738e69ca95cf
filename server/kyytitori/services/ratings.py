from uuid import UUID

from kyytitori.core.errors.common import WrongRoleError
from kyytitori.core.errors.trips import (
    AlreadyRatedError,
    RatingPeriodOverError,
    TripNotCompletedError,
)
from kyytitori.core.periods import get_helsinki_date
from kyytitori.models.drivers import Driver
from kyytitori.models.ratings import Rating
from kyytitori.models.trips import RATING_PERIOD, Trip
from kyytitori.repositories.principals import Principal
from kyytitori.repositories.ratings import (
    count_ratings_by_stars,
    get_visible_driver,
    has_rating,
    list_latest_ratings,
)
from kyytitori.repositories.trip_views import get_trip_record
from kyytitori.repositories.trips import is_party, lock_driver_and_trip
from kyytitori.repositories.users import lock_current_user
from kyytitori.schemas.ratings import CreateRatingBody, DriverProfile, Review
from kyytitori.schemas.trips import RiderTrip
from kyytitori.services.driver_views import build_driver_summary
from kyytitori.services.trip_views import build_rider_trip
from kyytitori.services.unit_of_work import UnitOfWork

MAX_REVIEW_COUNT = 20


async def update_rating_average(uow: UnitOfWork, driver: Driver) -> None:
    counts = await count_ratings_by_stars(uow.session, driver.user_id)
    star_total = sum(stars * count for stars, count in counts.items())
    driver.rating_count = sum(counts.values())
    driver.rating_avg = round(star_total / driver.rating_count, 2)


async def rate_trip(
    uow: UnitOfWork, user: Principal, trip_id: UUID, body: CreateRatingBody
) -> RiderTrip:
    await lock_current_user(uow.session, user.user_id)
    driver, trip = await lock_driver_and_trip(
        uow.session, Trip.id == trip_id, is_party(user.user_id)
    )
    if user.user_id != trip.rider_id:
        raise WrongRoleError
    if trip.completed_at is None:
        raise TripNotCompletedError
    if await has_rating(uow.session, trip.id):
        raise AlreadyRatedError
    if uow.now > trip.completed_at + RATING_PERIOD:
        raise RatingPeriodOverError
    uow.session.add(
        Rating(
            trip_id=trip.id,
            driver_id=trip.driver_id,
            stars=body.stars,
            comment=body.comment or None,
            created_at=uow.now,
        )
    )
    await update_rating_average(uow, driver)
    await uow.session.flush()
    rider_trip = build_rider_trip(await get_trip_record(uow.session, trip.id, now=uow.now))
    # An event to the driver would tie the anonymous review to this trip.
    uow.publish("trip:status", rider_trip, user_ids=[trip.rider_id])
    return rider_trip


def build_review(rating: Rating) -> Review:
    return Review(
        id=rating.id,
        stars=rating.stars,
        comment=None if rating.comment_hidden else rating.comment,
        created_on=get_helsinki_date(rating.created_at),
    )


async def get_driver_profile(uow: UnitOfWork, user: Principal, driver_id: UUID) -> DriverProfile:
    driver, name, company_name = await get_visible_driver(uow.session, driver_id, user.user_id)
    summary = build_driver_summary(driver, driver_name=name, company_name=company_name)
    counts = await count_ratings_by_stars(uow.session, driver_id)
    ratings = await list_latest_ratings(uow.session, driver_id, limit=MAX_REVIEW_COUNT)
    return DriverProfile(
        **dict(summary),
        star_counts=list(counts.values()),
        reviews=[build_review(rating) for rating in ratings],
    )
