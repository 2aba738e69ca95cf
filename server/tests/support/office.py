"""Steps that the tests of statements, reports and the back office share."""

from datetime import UTC, datetime

from kyytitori.services.mail import deliver_queued_mail
from kyytitori.services.statements import issue_due_statements
from tests.support.factory import PASILA
from tests.support.responses import get_json
from tests.support.rides import create_trip, patch_position

FEBRUARY_FIRST = datetime(2027, 2, 1, 4, 0, tzinfo=UTC)


async def deliver_mail(runtime):
    await deliver_queued_mail(runtime)
    return runtime.gateways.mail.sent


async def issue_statements(runtime, *, at=FEBRUARY_FIRST):
    runtime.gateways.clock.time = at
    await issue_due_statements(runtime)


async def complete_trip(factory, driver, final_price_cents=3800):
    """Complete a new rider's trip at the clock's current time."""
    await patch_position(driver, PASILA)
    rider = await factory.create_rider()
    return await create_trip(rider, driver, status="completed", final_price_cents=final_price_cents)


async def create_review(rider, driver, comment="Rude driver"):
    trip = await create_trip(rider, driver, status="completed")
    await rider.post(f"/trips/{trip['id']}/rating", json={"stars": 1, "comment": comment})
    return get_json(await driver.get(f"/drivers/{driver.id}"))["reviews"][0]


async def post_report(user, path, description="Left my bag in the car"):
    return await user.post(f"{path}/report", json={"description": description})
