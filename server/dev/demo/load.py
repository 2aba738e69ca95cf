from datetime import datetime, timedelta
from random import Random
from statistics import mean
from uuid import UUID, uuid4

from sqlalchemy import select
from sqlalchemy.ext.asyncio import AsyncSession

from dev.demo.accounts import LOGIN_DRIVER, LOGINS, SIMULATED_DRIVERS, DemoDriver
from dev.demo.history import (
    AIRPORT,
    BASE_FARE_CENTS,
    KALLIO,
    STOPS,
    build_past_request,
    build_past_trip,
)
from kyytitori.core.database import Database
from kyytitori.models.base import Base
from kyytitori.models.companies import Company, CompanyStatus
from kyytitori.models.deletions import DeletionRequest
from kyytitori.models.drivers import Driver
from kyytitori.models.operators import Operator
from kyytitori.models.reports import Report, ReportKind
from kyytitori.models.saved_places import SavedPlace, SavedPlaceKind
from kyytitori.models.trips import Trip
from kyytitori.models.users import Language, Role, User
from kyytitori.models.vehicles import Vehicle
from kyytitori.services.areas import describe_areas

HISTORY_LENGTH = timedelta(days=45)
# The demo rider took one trip in this many.
RIDER_TRIP_INTERVAL = 30


async def insert_rows(session: AsyncSession, *rows: Base) -> None:
    session.add_all(rows)
    await session.flush()


def build_user(
    name: str, email: str, role: Role, *, now: datetime, company_id: UUID | None = None
) -> User:
    return User(
        id=uuid4(),
        auth_subject=str(uuid4()),
        name=name,
        email=email,
        role=role,
        company_id=company_id,
        phone="+358401234567",
        language=Language.EN,
        created_at=now - HISTORY_LENGTH,
    )


async def insert_driver(session: AsyncSession, demo: DemoDriver, *, now: datetime) -> Driver:
    company = Company(
        name=demo.company_name,
        business_id=demo.business_id,
        status=CompanyStatus.APPROVED,
        billing_email=f"billing.{demo.email}",
        address="Esimerkkitie 5, 00530 Helsinki",
        license_number=f"TL-{demo.business_id[:7]}",
        tariff_base_cents=BASE_FARE_CENTS,
        tariff_per_km_cents=demo.per_km_cents - 20,
        tariff_per_minute_cents=30,
        tariff_minimum_cents=1200,
        created_at=now - HISTORY_LENGTH,
    )
    await insert_rows(session, company)
    user = build_user(demo.name, demo.email, Role.DRIVER, now=now, company_id=company.id)
    vehicle = Vehicle(
        company_id=company.id,
        plate=demo.plate,
        model=demo.model,
        seats=demo.seats,
        features=list(demo.features),
        created_at=company.created_at,
    )
    await insert_rows(session, user, vehicle)
    driver = Driver(user_id=user.id, company_id=company.id, vehicle_id=vehicle.id)
    await insert_rows(session, driver)
    return driver


async def insert_history(
    session: AsyncSession, demo: DemoDriver, driver: Driver, riders: list[User], *, now: datetime
) -> None:
    random = Random(demo.email)
    areas = dict(zip(STOPS, await describe_areas(session, list(STOPS.values())), strict=True))
    past_trips = []
    for index in range(demo.trip_count):
        rider = riders[0] if index % RIDER_TRIP_INTERVAL == 3 else riders[1]
        # The exponent makes recent days busier.
        age = HISTORY_LENGTH * ((index + random.uniform(0.5, 1)) / demo.trip_count) ** 1.3
        request = build_past_request(random, areas, rider_id=rider.id, completed_at=now - age)
        past_trips.append(build_past_trip(random, request, driver, per_km_cents=demo.per_km_cents))
    await insert_rows(session, *(item.request for item in past_trips))
    await insert_rows(session, *(item.offer for item in past_trips))
    await insert_rows(session, *(item.trip for item in past_trips))
    await insert_rows(session, *(row for item in past_trips for row in (item.fee, item.rating)))
    if past_trips:
        driver.rating_count = len(past_trips)
        driver.rating_avg = round(mean(item.rating.stars for item in past_trips), 2)
        driver.on_time_percent = round(
            100 * mean(bool(item.trip.arrived_on_time) for item in past_trips[:100])
        )
        driver.cancelled_percent = 0


async def insert_operator_queues(session: AsyncSession, rider: User, *, now: datetime) -> None:
    """Add a pending company, a report and a deletion request for the back office."""
    company = Company(
        name="Lapin Kyyti Ky",
        business_id="9000006-2",
        billing_email="lapin.kyyti@example.com",
        address="Esimerkkitie 2, 96100 Rovaniemi",
        license_number="TL-9000006",
        created_at=now - timedelta(hours=5),
    )
    leaver = build_user("Pekka Salo", "pekka@example.com", Role.RIDER, now=now)
    await insert_rows(session, company, leaver)
    trip_id = await session.scalar(select(Trip.id).where(Trip.rider_id == rider.id).limit(1))
    await insert_rows(
        session,
        build_user(
            "Niila Aikio", "niila@example.com", Role.COMPANY_ADMIN, now=now, company_id=company.id
        ),
        DeletionRequest(user_id=leaver.id, created_at=now - timedelta(days=2)),
        Report(
            kind=ReportKind.TRIP,
            trip_id=trip_id,
            reporter_id=rider.id,
            description="I left my gloves on the back seat.",
            created_at=now,
        ),
    )


async def load_demo_data(database: Database, *, now: datetime) -> None:
    """Add the demo data, unless the database has it already."""
    async with database.create_session() as session, session.begin():
        if await session.scalar(select(Operator.id).where(Operator.email == LOGINS["Operator"])):
            return
        riders = [
            build_user("Aino Virtanen", LOGINS["Rider"], Role.RIDER, now=now),
            build_user("Olli Mäkinen", "olli@example.com", Role.RIDER, now=now),
        ]
        await insert_rows(session, *riders, Operator(email=LOGINS["Operator"], created_at=now))
        for kind, label in ((SavedPlaceKind.HOME, KALLIO), (SavedPlaceKind.WORK, AIRPORT)):
            session.add(
                SavedPlace(
                    user_id=riders[0].id,
                    kind=kind,
                    label=label,
                    **STOPS[label]._asdict(),
                    created_at=now,
                )
            )
        for demo in (LOGIN_DRIVER, *SIMULATED_DRIVERS):
            driver = await insert_driver(session, demo, now=now)
            await insert_history(session, demo, driver, riders, now=now)
            if demo is LOGIN_DRIVER:
                session.add(
                    build_user(
                        "Leena Koskinen",
                        LOGINS["Company admin"],
                        Role.COMPANY_ADMIN,
                        now=now,
                        company_id=driver.company_id,
                    )
                )
        await insert_operator_queues(session, riders[1], now=now)
