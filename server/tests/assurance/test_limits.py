import pytest

from tests.assurance.openapi import OPERATIONS
from tests.assurance.routes import CALLS
from tests.support.responses import get_error, get_field_errors

PAGED_ROUTES = [
    route
    for route, operation in OPERATIONS.items()
    if any(parameter["name"] == "cursor" for parameter in operation.get("parameters", []))
]


async def get_page(sample_data, route, **params):
    client = sample_data.clients[CALLS[route].caller_names.split()[0]]
    return await client.get(route.split()[1].format(**sample_data.values), params=params)


@pytest.mark.parametrize("route", PAGED_ROUTES)
async def test_page_of_more_than_100_items_is_refused(sample_data, route):
    response = await get_page(sample_data, route, limit=101)

    assert get_field_errors(response) == {"limit": "less_than_equal"}


@pytest.mark.parametrize("route", PAGED_ROUTES)
async def test_malformed_cursor_is_refused(sample_data, route):
    response = await get_page(sample_data, route, cursor="2027-01-15_x")

    assert get_error(response) == (400, "invalid_cursor")


async def test_oversized_body_is_refused_on_every_route(sample_data):
    routes = [route for route, call in CALLS.items() if call.json or call.data]

    for route in routes:
        method, path = route.split()
        option = "json" if CALLS[route].json else "data"
        response = await sample_data.clients["anonymous"].request(
            method, path.format(**sample_data.values), **{option: {"text": "x" * 32 * 1024}}
        )

        assert get_error(response) == (413, "payload_too_large"), route
