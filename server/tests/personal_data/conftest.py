import pytest

from tests.support.responses import get_json


@pytest.fixture
def delete_user(operator):
    """Return a function that requests a user's deletion and processes it as an operator."""

    async def request_and_process(user):
        deletion = get_json(await user.post("/me/deletion"))
        return await operator.post(f"/operator/deletion-requests/{deletion['id']}/process")

    return request_and_process
