import json
import logging

import pytest
from sqlalchemy.exc import IntegrityError
from structlog.contextvars import merge_contextvars
from structlog.testing import capture_logs

from kyytitori.core.logging import create_json_formatter


def format_exception(message, error):
    exc_info = (type(error), error, error.__traceback__)
    record = logging.LogRecord("test", logging.ERROR, __file__, 1, message, None, exc_info)
    return create_json_formatter().format(record)


async def test_database_error_is_logged_without_its_values(factory, rider):
    with pytest.raises(IntegrityError, match=rider.email) as raised:
        await factory.create_rider(email=rider.email)

    line = format_exception("write failed", raised.value)

    assert rider.email not in line
    assert json.loads(line)["exceptions"][0]["sqlstate"] == "23505"


def test_exception_text_appended_by_asyncio_is_dropped():
    line = format_exception("Task failed\nexception=ValueError('Aino')", ValueError("Aino"))

    assert json.loads(line)["event"] == "Task failed"


async def test_access_log_has_the_request_id(anonymous):
    with capture_logs(processors=[merge_contextvars]) as entries:
        response = await anonymous.get("/health")

    assert [entry["request_id"] for entry in entries] == [response.headers["x-request-id"]]


async def test_access_log_has_no_query_string(rider):
    with capture_logs() as entries:
        await rider.get("/places", params={"q": "Mannerheimintie"})

    assert entries[0]["route"] == "/places"
    assert "Mannerheimintie" not in str(entries)
