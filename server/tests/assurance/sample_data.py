"""One record of every kind, and a client for every kind of caller."""

from dataclasses import dataclass
from datetime import timedelta

from sqlalchemy import text

from dev.databases import delete_user_data
from kyytitori.jobs import run_all_jobs
from kyytitori.models.base import Base
from kyytitori.models.companies import CompanyStatus
from kyytitori.services.unit_of_work import Runtime
from tests.support.accounts import (
    create_invite_code,
    post_license,
    post_place,
    read_code,
    request_code,
)
from tests.support.factory import PASILA
from tests.support.office import FEBRUARY_FIRST, create_review, post_report
from tests.support.responses import get_json, list_items
from tests.support.rides import (
    create_offer,
    create_request,
    create_trip,
    patch_position,
    post_status,
)

TABLE_NAMES = [name for name in Base.metadata.tables if not name.startswith("place")]
DUMP_TABLES = text(
    "SELECT "
    + ", ".join(
        f"(SELECT json_agg(t ORDER BY t::text)::text FROM {name} t) AS {name}"
        for name in TABLE_NAMES
    )
)
# One statement, because foreign keys are checked only at its end.
LOAD_TABLES = text(
    "WITH "
    + ", ".join(
        f"load_{name} AS (INSERT INTO {name} "
        f"SELECT * FROM json_populate_recordset(NULL::{name}, CAST(:{name} AS text)::json))"
        for name in TABLE_NAMES
    )
    + " SELECT"
)


async def dump_tables(database):
    async with database.read_engine.connect() as connection:
        return dict((await connection.execute(DUMP_TABLES)).mappings().one())


@dataclass
class SampleData:
    runtime: Runtime
    clients: dict
    # The IDs and codes that paths and bodies refer to, by name.
    values: dict
    tables: dict

    async def restore(self):
        """Undo every write since the data was created. Return whether there was any."""
        database = self.runtime.database
        if await dump_tables(database) == self.tables:
            return False
        await delete_user_data(database)
        async with database.engine.begin() as connection:
            await connection.execute(LOAD_TABLES, self.tables)
        return True


async def create_sample_data(factory):
    clients = await create_clients(factory)
    values = await create_past_records(factory.runtime, **clients)
    values |= await create_current_records(factory.runtime.gateways.clock, **clients)
    values |= await create_company_records(factory, **clients)
    values |= await create_account_records(factory, **clients)
    values = {name: str(value) for name, value in values.items()}
    return SampleData(factory.runtime, clients, values, await dump_tables(factory.runtime.database))


async def create_clients(factory):
    settings = factory.runtime.settings
    driver = await factory.create_driver()
    pending_company = await factory.create_company(status=CompanyStatus.PENDING)
    return {
        "anonymous": factory.create_client(),
        "new_user": await factory.create_user(),
        "rider": await factory.create_rider(),
        "other_rider": await factory.create_rider(),
        "driver": driver,
        "colleague": await factory.create_driver(company_id=driver.company_id),
        "other_driver": await factory.create_driver(),
        "admin": await factory.create_admin(driver.company_id),
        "other_admin": await factory.create_admin(pending_company.id),
        "operator": await factory.create_operator(),
        "exchange": factory.create_client(settings.relay_api_key.get_secret_value()),
        "monitor": factory.create_client(settings.metrics_token.get_secret_value()),
    }


async def create_past_records(runtime, *, rider, other_rider, driver, other_driver, operator, **_):
    """Create January's trips, and let the jobs issue a statement and report a stuck trip."""
    review = await create_review(rider, driver)
    await post_report(driver, f"/reviews/{review['id']}")
    await create_trip(other_rider, other_driver)
    runtime.gateways.clock.time = FEBRUARY_FIRST
    await run_all_jobs(runtime)
    stuck_report, review_report = await list_items(operator, "/operator/reports")
    (statement,) = await list_items(operator, "/operator/statements")
    return {
        "review_id": review["id"],
        "report_id": review_report["id"],
        "stuck_report_id": stuck_report["id"],
        "statement_id": statement["id"],
        "month": statement["month"],
    }


async def create_current_records(clock, *, rider, other_rider, driver, colleague, **_):
    """`rider` owns the trips and `other_rider` the open request; `driver` serves both."""
    await patch_position(driver, PASILA)
    completed_trip = await create_trip(rider, driver, status="completed")
    cancelled_trip = await create_trip(rider, driver)
    await post_status(driver, cancelled_trip, "cancelledByDriver", reason="Flat tyre")
    pickup_time = clock.now() + timedelta(minutes=40)
    booking = await create_trip(rider, driver, pickupTime=pickup_time.isoformat())
    call = get_json(await rider.post(f"/trips/{booking['id']}/call"))
    clock.advance(minutes=10)
    await patch_position(colleague, PASILA)
    pickup_time += timedelta(days=1)
    request = await create_request(other_rider, pickupTime=pickup_time.isoformat())
    return {
        "trip_id": booking["id"],
        "completed_trip_id": completed_trip["id"],
        "cancelled_trip_id": cancelled_trip["id"],
        "access_code": call["accessCode"],
        "request_id": request["id"],
        "offer_id": (await create_offer(driver, request))["id"],
    }


async def create_company_records(factory, *, driver, admin, other_admin, **_):
    get_json(await post_license(admin))
    return {
        "company_id": admin.company_id,
        "pending_company_id": other_admin.company_id,
        "driver_id": driver.id,
        "vehicle_id": (await factory.create_vehicle(admin.company_id)).id,
        "code": await create_invite_code(admin),
    }


async def create_account_records(factory, *, anonymous, rider, operator, **_):
    mail = factory.runtime.gateways.mail
    leaving_rider = await factory.create_rider()
    await anonymous.post("/deletion/code", data={"email": leaving_rider.email})
    return {
        "deletion_email": leaving_rider.email,
        "deletion_code": read_code(mail),
        "deletion_request_id": get_json(await leaving_rider.post("/me/deletion"))["id"],
        "rider_email": rider.email,
        "rider_code": await request_code(anonymous, mail, rider.email),
        "operator_email": operator.email,
        "operator_code": await request_code(anonymous, mail, operator.email, prefix="/operator"),
        "place_id": get_json(await post_place(rider))["id"],
        "file_format": "pdf",
        "weight": "Bold",
    }
