import asyncio
from datetime import UTC, datetime

from prometheus_client import REGISTRY
from sqlalchemy import select, update

from kyytitori.models.companies import Company
from kyytitori.models.fees import FeeEntry
from kyytitori.models.statements import Statement
from kyytitori.services.statements import issue_due_statements
from tests.support.office import FEBRUARY_FIRST, complete_trip, deliver_mail, issue_statements

HELSINKI_MIDNIGHT = datetime(2027, 1, 31, 22, 0, tzinfo=UTC)
MARCH_FIRST = datetime(2027, 3, 1, 4, 0, tzinfo=UTC)


async def load_statements(runtime):
    async with runtime.begin() as uow:
        return list(await uow.session.scalars(select(Statement).order_by(Statement.number)))


def get_failure_count():
    labels = {"job": "issue_due_statements"}
    return REGISTRY.get_sample_value("kyytitori_job_failures_total", labels) or 0


async def execute_statement(runtime, statement):
    async with runtime.begin() as uow:
        await uow.session.execute(statement)


async def complete_trip_in_past_month(factory, driver):
    """Store a January fee now, as a completion does that commits after the job has run."""
    trip = await complete_trip(factory, driver)
    await execute_statement(
        factory.runtime, update(FeeEntry).filter_by(trip_id=trip["id"]).values(month="2027-01")
    )


async def test_statement_sums_fees_and_vat_to_the_cent(factory, runtime, driver):
    for final_price_cents in (3800, 1050, 1010, 900):
        await complete_trip(factory, driver, final_price_cents)

    await issue_statements(runtime)

    [statement] = await load_statements(runtime)
    assert statement.fee_total_cents == 190 + 53 + 51 + 50
    assert (statement.vat_cents, statement.total_cents) == (88, 432)


async def test_running_month_is_not_issued(factory, runtime, driver):
    await complete_trip(factory, driver)

    await issue_due_statements(runtime)

    assert await load_statements(runtime) == []


async def test_company_without_fees_gets_no_statement(runtime, driver):
    await issue_statements(runtime)

    assert await load_statements(runtime) == []


async def test_issued_fees_are_marked_invoiced(factory, runtime, driver):
    await complete_trip(factory, driver)

    await issue_statements(runtime)

    async with runtime.begin() as uow:
        assert await uow.session.scalar(select(FeeEntry.invoiced)) is True


async def test_completion_after_helsinki_midnight_belongs_to_the_new_month(
    factory, runtime, clock, driver
):
    clock.time = datetime(2027, 1, 31, 22, 30, tzinfo=UTC)
    await complete_trip(factory, driver)

    await issue_statements(runtime, at=MARCH_FIRST)

    assert [statement.month for statement in await load_statements(runtime)] == ["2027-02"]


async def test_second_run_issues_nothing(factory, runtime, driver):
    await complete_trip(factory, driver)

    await issue_statements(runtime)
    await issue_statements(runtime)

    assert len(await load_statements(runtime)) == len(await deliver_mail(runtime)) == 1


async def test_two_workers_issue_each_statement_once_without_number_gaps(factory, runtime, clock):
    for _ in range(3):
        await complete_trip(factory, await factory.create_driver())
    clock.time = FEBRUARY_FIRST

    await asyncio.gather(issue_due_statements(runtime), issue_due_statements(runtime))

    assert [statement.number for statement in await load_statements(runtime)] == [1001, 1002, 1003]


async def test_late_run_issues_each_missed_month(factory, runtime, clock, driver):
    await complete_trip(factory, driver)
    clock.time = FEBRUARY_FIRST
    await complete_trip(factory, driver)

    await issue_statements(runtime, at=datetime(2027, 4, 20, tzinfo=UTC))

    months = [
        (statement.month, statement.trip_count) for statement in await load_statements(runtime)
    ]
    assert months == [("2027-01", 1), ("2027-02", 1)]


async def test_run_at_midnight_waits_for_completions_in_progress(factory, runtime, driver):
    await complete_trip(factory, driver)

    await issue_statements(runtime, at=HELSINKI_MIDNIGHT)

    assert await load_statements(runtime) == []


async def test_fee_committed_after_its_statement_goes_to_the_next_one(factory, runtime, driver):
    await complete_trip(factory, driver, 1000)
    await issue_statements(runtime)
    await complete_trip_in_past_month(factory, driver)

    await issue_statements(runtime)
    await issue_statements(runtime, at=MARCH_FIRST)

    totals = [(row.month, row.fee_total_cents) for row in await load_statements(runtime)]
    assert totals == [("2027-01", 50), ("2027-02", 190)]


async def test_failure_for_one_company_does_not_stop_the_others(factory, runtime):
    broken_trip = await complete_trip(factory, await factory.create_driver())
    driver = await factory.create_driver()
    await complete_trip(factory, driver)
    await execute_statement(
        runtime, update(FeeEntry).filter_by(trip_id=broken_trip["id"]).values(month="2026-13")
    )

    await issue_statements(runtime)

    [statement] = await load_statements(runtime)
    assert (statement.company_id, statement.number) == (driver.company_id, 1001)


async def test_failure_for_one_company_is_counted_in_the_metrics(factory, runtime, driver):
    await complete_trip(factory, driver)
    await execute_statement(runtime, update(FeeEntry).values(month="2026-13"))
    failure_count = get_failure_count()

    await issue_statements(runtime)

    assert get_failure_count() == failure_count + 1


async def test_statement_is_emailed_with_both_files(factory, runtime, driver):
    await complete_trip(factory, driver)

    await issue_statements(runtime)

    [mail] = await deliver_mail(runtime)
    assert mail.recipient == "billing@example.com"
    assert [file.file_name for file in mail.attachments] == [
        "kyytitori-1001.pdf",
        "kyytitori-1001.csv",
    ]


async def test_email_holds_the_payment_details(factory, runtime, driver, admin):
    await complete_trip(factory, driver)

    await issue_statements(runtime)

    [mail] = await deliver_mail(runtime)
    assert mail.subject == "Kyytitori statement 1001, 01/2027"
    for line in ("Total to pay: €2.38", "Due date: 15.02.2027", "Reference number: 10016"):
        assert line in mail.text.splitlines()


async def test_failed_email_is_retried(factory, runtime, clock, mail, driver):
    await complete_trip(factory, driver)
    await issue_statements(runtime)
    mail.is_available = False
    await deliver_mail(runtime)

    mail.is_available = True
    clock.advance(minutes=5)

    assert len(await deliver_mail(runtime)) == 1


async def test_company_without_billing_email_still_gets_a_statement(factory, runtime, driver):
    await complete_trip(factory, driver)
    await execute_statement(runtime, update(Company).values(billing_email=None))

    await issue_statements(runtime)

    assert len(await load_statements(runtime)) == 1
    assert await deliver_mail(runtime) == []
