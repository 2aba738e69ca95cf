import re
from uuid import uuid4

import pytest

from kyytitori.api.routers import collect_routers
from kyytitori.main import build_gateways, create_api, create_app
from tests.assurance.openapi import OPERATIONS
from tests.assurance.routes import CALLS, CALLS_OUTSIDE_OPENAPI, EVERYONE, USERS
from tests.support.responses import list_items

CALLERS_BY_SECURITY_SCHEME = {
    "UserToken": USERS,
    "OperatorToken": "operator",
    "RelayApiKey": "exchange",
}
SECURED_ROUTES = [route for route, operation in OPERATIONS.items() if "security" in operation]
APP_RECORD_ROUTES = [route for route in OPERATIONS if "_id}" in route and "/operator/" not in route]
COMPANY_MEMBER_ROUTES = [
    route for route in OPERATIONS if re.search(r"{company_id}/.*{(\w+_id|code)}", route)
]
OPERATOR_WRITE_ROUTES = [
    route for route in OPERATIONS if re.match("POST /operator/(?!auth)", route)
]


def test_every_route_has_an_entry():
    assert CALLS.keys() == OPERATIONS.keys() | CALLS_OUTSIDE_OPENAPI.keys()


def test_every_route_outside_openapi_is_listed():
    routes = {
        f"{method} {route.path}"
        for router in collect_routers()
        for route in router.routes
        for method in route.methods
    }

    assert routes - OPERATIONS.keys() == CALLS_OUTSIDE_OPENAPI.keys()


def test_socket_is_the_only_route_outside_the_routers(module_settings):
    app = create_app(module_settings, build_gateways(module_settings))

    added_routes = app.routes[len(create_api().routes) :]

    assert [route.path for route in added_routes] == ["/socket.io/"]


@pytest.mark.parametrize("route", CALLS)
async def test_only_the_listed_callers_succeed_or_write(sample_data, route):
    call = CALLS[route]
    accepted_names = []
    for name in EVERYONE.split():
        response = await call.send(sample_data.clients[name], route, sample_data.values)
        has_written = not route.startswith("GET") and await sample_data.restore()
        assert not response.is_server_error
        if response.is_success or has_written:
            accepted_names.append(name)

    assert set(accepted_names) == set(call.caller_names.split())


@pytest.mark.parametrize("route", SECURED_ROUTES)
async def test_missing_or_other_kind_of_token_is_401(sample_data, route):
    ((scheme_name,),) = OPERATIONS[route]["security"]
    token_holders = CALLERS_BY_SECURITY_SCHEME[scheme_name].split()

    for name in {"anonymous", "admin", "operator", "exchange"}.difference(token_holders):
        response = await CALLS[route].send(sample_data.clients[name], route, sample_data.values)

        assert response.status_code == 401, name


@pytest.mark.parametrize("route", APP_RECORD_ROUTES)
async def test_foreign_record_looks_like_a_missing_one(sample_data, route):
    call = CALLS[route]
    missing_ids = {name: uuid4() for name in sample_data.values if name.endswith("_id")}
    outsider_names = {"new_user", "other_rider", "other_driver", "other_admin"}

    for name in outsider_names.difference(call.caller_names.split()):
        client = sample_data.clients[name]
        foreign = await call.send(client, route, sample_data.values)
        missing = await call.send(client, route, sample_data.values | missing_ids)

        assert (foreign.status_code, foreign.text) == (missing.status_code, missing.text), name


@pytest.mark.parametrize("route", COMPANY_MEMBER_ROUTES)
async def test_own_company_id_does_not_reach_another_companys_record(sample_data, route):
    other_admin = sample_data.clients["other_admin"]
    values = sample_data.values | {"company_id": other_admin.company_id}

    assert (await CALLS[route].send(other_admin, route, values)).status_code == 404


@pytest.mark.parametrize("route", OPERATOR_WRITE_ROUTES)
async def test_operator_write_is_audited(sample_data, route):
    operator = sample_data.clients["operator"]
    if route.endswith("/mark-unpaid"):
        await operator.post(f"/operator/statements/{sample_data.values['statement_id']}/mark-paid")
    earlier_entries = await list_items(operator, "/operator/audit-entries")

    await CALLS[route].send(operator, route, sample_data.values)
    entries = await list_items(operator, "/operator/audit-entries")
    await sample_data.restore()

    assert len(entries) == len(earlier_entries) + 1
