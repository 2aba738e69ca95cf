import pytest

from kyytitori.models.companies import CompanyStatus
from tests.support.accounts import create_invite_code, post_join, remove_driver


def get_recipient_ids(events):
    (event,) = (event for event in events.events if event.name == "company:changed")
    return event.user_ids


@pytest.fixture(autouse=True)
async def colleague(factory, driver):
    return await factory.create_driver(company_id=driver.company_id)


@pytest.mark.parametrize("decision", ["approve", "request-changes"])
async def test_decision_on_pending_company_reaches_its_admin(factory, operator, events, decision):
    company = await factory.create_company(status=CompanyStatus.PENDING)
    admin = await factory.create_admin(company.id)

    await operator.post(f"/operator/companies/{company.id}/{decision}", json={"reason": "Checked"})

    assert events.get_payloads("company:changed", admin.id) == [{"companyId": str(company.id)}]


async def test_suspension_reaches_only_members(rider, operator, admin, driver, colleague, events):
    await operator.post(f"/operator/companies/{admin.company_id}/suspend")

    assert get_recipient_ids(events) == {admin.id, driver.id, colleague.id}


async def test_removal_reaches_only_removed_driver(admin, driver, events):
    await remove_driver(admin, driver)

    assert get_recipient_ids(events) == {driver.id}


async def test_new_driver_is_announced_to_admin(admin, new_user, events):
    await post_join(new_user, await create_invite_code(admin))

    assert get_recipient_ids(events) == {admin.id}


async def test_vehicle_removal_reaches_only_its_drivers(admin, driver, company_path, events):
    await admin.delete(f"{company_path}/vehicles/{driver.vehicle_id}")

    assert get_recipient_ids(events) == {driver.id}
