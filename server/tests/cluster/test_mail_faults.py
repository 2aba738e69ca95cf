from kyytitori.models.mail import QueuedMail
from tests.cluster.clients import sign_in_by_mail
from tests.support.accounts import EMAIL, post_code
from tests.support.responses import get_error
from tests.support.rides import create_trip
from tests.support.rows import count_rows, update_rows
from tests.support.servers import wait_until


async def test_code_request_gets_503_during_the_outage(smtp, anonymous):
    smtp.stop()

    assert get_error(await post_code(anonymous)) == (503, "service_unavailable")


async def test_sign_in_works_at_once_after_the_outage(smtp, anonymous):
    smtp.stop()
    await post_code(anonymous)
    smtp.start()

    assert (await sign_in_by_mail(anonymous, smtp))["user"]["email"] == EMAIL


async def test_mail_queued_during_the_outage_is_sent_once(
    smtp, api_processes, runtime, clock, rider, driver
):
    def count_failed_deliveries():
        return sum(process.read_log().count("will be retried") for process in api_processes)

    async def is_outbox_empty():
        return await count_rows(runtime, QueuedMail) == 0

    trip = await create_trip(rider, driver, status="completed")
    earlier_failure_count = count_failed_deliveries()
    smtp.stop()
    assert (await rider.post(f"/trips/{trip['id']}/summary-email")).is_success
    await wait_until(lambda: count_failed_deliveries() > earlier_failure_count)

    smtp.start()
    # Skips the minute until the first retry.
    await update_rows(runtime, QueuedMail, next_attempt_at=clock.now())
    await wait_until(is_outbox_empty)

    assert [mail.recipient for mail in smtp.mails] == [rider.email]
