import pytest

from tests.support.responses import list_items
from tests.support.rides import create_trip

PATH = "/operator/deletion-requests"


async def request_deletion(user, operator):
    await user.post("/me/deletion")
    [deletion_request] = await list_items(operator, PATH, status="pending")
    return deletion_request


async def post_processing(operator, deletion_request):
    return await operator.post(f"{PATH}/{deletion_request['id']}/process")


@pytest.fixture
async def deletion_request(rider, operator):
    return await request_deletion(rider, operator)


async def test_pending_request_shows_its_deadline(deletion_request):
    assert deletion_request["deadlineAt"] == "2027-02-12T10:00:00Z"


async def test_processed_request_is_done_and_anonymous(operator, deletion_request):
    processed = (await post_processing(operator, deletion_request)).json()

    assert (processed["status"], processed["name"], processed["email"]) == ("done", "", None)


async def test_processed_request_leaves_the_pending_list(operator, deletion_request):
    await post_processing(operator, deletion_request)

    assert await list_items(operator, PATH, status="pending") == []


async def test_processing_is_audited(operator, deletion_request):
    await post_processing(operator, deletion_request)

    [entry] = await list_items(operator, "/operator/audit-entries", action="deletionProcessed")
    assert entry["targetId"] == deletion_request["id"]


async def test_unfinished_trip_blocks_processing(rider, driver, operator):
    await create_trip(rider, driver)
    deletion_request = await request_deletion(rider, operator)

    response = await post_processing(operator, deletion_request)

    assert deletion_request["hasUnfinishedTrip"] is True
    assert response.json()["code"] == "deletion_blocked"


async def test_withdrawn_request_cannot_be_processed(rider, operator, deletion_request):
    await rider.delete("/me/deletion")

    assert (await post_processing(operator, deletion_request)).status_code == 404
