import asyncio
from uuid import uuid4

import pytest

from kyytitori.models.companies import CompanyStatus
from tests.support.office import deliver_mail
from tests.support.responses import get_json, list_items
from tests.support.rides import create_trip

DECISIONS = [
    (CompanyStatus.PENDING, "approve", "companyApproved"),
    (CompanyStatus.PENDING, "request-changes", "companyChangesRequested"),
    (CompanyStatus.APPROVED, "suspend", "companySuspended"),
    (CompanyStatus.SUSPENDED, "approve", "companyReinstated"),
]


async def post_decision(operator, company_id, decision, reason="Lupa <b>2027</b> 🚕"):
    path = f"/operator/companies/{company_id}/{decision}"
    return await operator.post(path, json={"reason": reason})


async def test_approval_needs_no_body(factory, operator):
    company = await factory.create_company(status=CompanyStatus.PENDING)

    response = await operator.post(f"/operator/companies/{company.id}/approve")

    assert response.json()["status"] == "approved"


@pytest.mark.parametrize("language", ["fi", "sv", "en"])
@pytest.mark.parametrize(("status", "decision"), [case[:2] for case in DECISIONS])
async def test_reason_is_emailed_to_the_admin(
    factory, runtime, operator, status, decision, language
):
    company = await factory.create_company(status=status)
    admin = await factory.create_admin(company.id, language=language)

    await post_decision(operator, company.id, decision)

    [mail] = await deliver_mail(runtime)
    assert mail.recipient == admin.email
    assert "Lupa <b>2027</b> 🚕" in mail.text.splitlines()


@pytest.mark.parametrize("language", ["fi", "sv", "en"])
async def test_suspension_email_gives_the_support_address(
    factory, runtime, settings, operator, language
):
    settings.support_email = "tuki@example.com"
    company = await factory.create_company()
    await factory.create_admin(company.id, language=language)

    await post_decision(operator, company.id, "suspend")

    [mail] = await deliver_mail(runtime)
    assert "tuki@example.com" in mail.text


@pytest.mark.parametrize(("status", "decision", "action"), DECISIONS)
async def test_decision_is_audited(factory, operator, status, decision, action):
    company = await factory.create_company(status=status)

    await post_decision(operator, company.id, decision, "Checked")

    [entry] = await list_items(operator, "/operator/audit-entries", targetId=str(company.id))
    assert (entry["operatorEmail"], entry["action"]) == (operator.email, action)
    assert (entry["companyName"], entry["reason"]) == (company.name, "Checked")


@pytest.mark.parametrize(
    ("status", "decision"),
    [
        (CompanyStatus.APPROVED, "approve"),
        (CompanyStatus.APPROVED, "request-changes"),
        (CompanyStatus.PENDING, "suspend"),
        (CompanyStatus.SUSPENDED, "suspend"),
    ],
)
async def test_decision_must_suit_the_status(factory, operator, status, decision):
    company = await factory.create_company(status=status)

    response = await post_decision(operator, company.id, decision)

    assert response.json()["code"] == "company_status_conflict"


async def test_unknown_company_is_not_found(operator):
    assert (await post_decision(operator, uuid4(), "approve")).status_code == 404


async def test_one_of_two_claims_to_a_business_id_is_approved(factory, operator):
    claim = {"status": CompanyStatus.PENDING, "business_id": "2077474-0"}
    companies = [await factory.create_company(**claim) for _ in range(2)]

    responses = await asyncio.gather(
        *(post_decision(operator, company.id, "approve") for company in companies)
    )

    assert {response.json().get("code") for response in responses} == {None, "business_id_taken"}


async def test_company_closed_by_data_deletion_cannot_be_reinstated(factory, operator):
    company = await factory.create_company(status=CompanyStatus.SUSPENDED, billing_email=None)

    response = await post_decision(operator, company.id, "approve")

    assert response.json()["code"] == "company_abandoned"


async def test_suspension_ends_availability(operator, driver):
    await post_decision(operator, driver.company_id, "suspend")

    assert get_json(await driver.get("/me/driver"))["available"] is False


@pytest.mark.parametrize(
    ("status", "expected_status"), [("assigned", "cancelledByDriver"), ("onboard", "onboard")]
)
async def test_suspension_cancels_only_assigned_trips(
    operator, rider, driver, status, expected_status
):
    trip = await create_trip(rider, driver, status=status)

    await post_decision(operator, driver.company_id, "suspend")

    assert get_json(await rider.get(f"/trips/{trip['id']}"))["status"] == expected_status


async def test_reinstating_clears_the_suspension_reason(operator, admin):
    await post_decision(operator, admin.company_id, "suspend")

    await post_decision(operator, admin.company_id, "approve")

    assert get_json(await admin.get(f"/companies/{admin.company_id}"))["statusReason"] is None
