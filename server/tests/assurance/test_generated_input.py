"""Schemathesis generates valid and invalid input, and every kind of caller sends it."""

import pytest
import requests
import schemathesis
from hypothesis import given
from hypothesis import strategies as st
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.assurance.examples import build_search_settings, run_in_thread
from tests.assurance.openapi import DOCUMENT, OPERATIONS
from tests.assurance.routes import CALLS

CALLER_KINDS = ("anonymous", "rider", "driver", "admin", "operator")
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def schema():
    schema = schemathesis.openapi.from_dict(DOCUMENT)
    schema.config.generation.update(with_security_parameters=False)
    return schema


@st.composite
def generate_cases(draw, operation, call, values):
    """Replace some generated values with real ones, so that a case can reach the services."""
    positive_cases = operation.as_strategy(schemathesis.GenerationMode.POSITIVE)
    negative_cases = operation.as_strategy(schemathesis.GenerationMode.NEGATIVE)
    has_input = bool(operation.body or operation.query or operation.path_parameters)
    case = draw(positive_cases | negative_cases if has_input else positive_cases)
    options = call.build_options(values)
    for fields, real_fields in (
        (case.path_parameters, call.get_path_parameters(values)),
        (case.query, options.get("params", {})),
        (case.body, options.get("json", {})),
    ):
        for name in fields if isinstance(fields, dict) else ():
            if name in real_fields and draw(st.integers(0, 3)) < 3:
                fields[name] = real_fields[name]
    return case


async def send_case(sample_data, case, caller_name):
    request = requests.Request(**case.as_transport_kwargs(base_url="http://127.0.0.1")).prepare()
    response = await sample_data.clients[caller_name].request(
        request.method, request.url, content=request.body, headers=dict(request.headers)
    )
    if request.method != "GET" and response.is_success:
        await sample_data.restore()
    return response


@pytest.mark.parametrize("route", OPERATIONS)
async def test_response_is_documented_and_no_server_error(schema, sample_data, route):
    method, path = route.split()
    call = CALLS[route]
    caller_names = dict.fromkeys([*CALLER_KINDS, call.caller_names.split()[0]])

    @build_search_settings(example_count=6)
    @given(case=generate_cases(schema[path][method], call, sample_data.values))
    def search(wait_for, case):
        for name in caller_names:
            case.validate_response(wait_for(send_case(sample_data, case, name)), checks=CHECKS)

    await run_in_thread(search)
