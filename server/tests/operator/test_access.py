import re
from uuid import uuid4

import pytest

from kyytitori.main import create_api

OPERATOR_ROUTES = [
    (method, path)
    for path, operations in create_api().openapi()["paths"].items()
    for method in operations
    if path.startswith("/operator/") and not path.startswith("/operator/auth/")
]


@pytest.mark.parametrize(("method", "path"), OPERATOR_ROUTES)
async def test_app_token_is_refused(rider, method, path):
    response = await rider.request(method, re.sub(r"{\w+}", str(uuid4()), path))

    assert response.status_code == 401
