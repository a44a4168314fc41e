"""Schemathesis generates valid and invalid requests for every operation in openapi.json.

For a deeper run: GENERATED_REQUEST_COUNT=200 pytest -m system tests/bad_input
"""

import os

import pytest
import schemathesis
from hypothesis import HealthCheck, Phase, given, settings
from hypothesis import strategies as st
from schemathesis import GenerationMode
from schemathesis.checks import not_a_server_error
from schemathesis.specs.openapi.checks import (
    content_type_conformance,
    response_schema_conformance,
    status_code_conformance,
)

from tests.support.api_client import build_bearer_header
from tests.support.operations import OPENAPI, OPERATIONS, build_valid_values

pytestmark = pytest.mark.system

REQUEST_COUNT = int(os.environ.get("GENERATED_REQUEST_COUNT", "15"))
REFRESH_TOKEN_PATHS = {"/auth/refresh", "/auth/logout"}
CHECKS = [
    not_a_server_error,
    status_code_conformance,
    content_type_conformance,
    response_schema_conformance,
]


@pytest.fixture(scope="module")
def api_schema(app):
    # The test supplies the token, because a generated one ends every request at the 401.
    config = schemathesis.Config.from_dict({"generation": {"with-security-parameters": False}})
    schema = schemathesis.openapi.from_dict(OPENAPI, config=config)
    schema.app = app
    return schema


def insert_valid_values(case, operation, record_ids, generated_name):
    """Replace what a generator cannot guess, such as ids, except in the field generated_name."""
    path_values = {"id": record_ids.get(operation.collection), "index": 0}
    for name in path_values.keys() & case.path_parameters.keys():
        case.path_parameters[name] = path_values[name]
    if isinstance(case.body, dict):
        for name, value in build_valid_values(record_ids).items():
            if case.body.get(name) is not None and name != generated_name:
                is_file = isinstance(value, tuple)
                case.body[name] = value[0].read() if is_file else value


@pytest.mark.parametrize("operation", OPERATIONS, ids=str)
# Examples share one account and change it, so a failing one cannot be shrunk.
@settings(
    max_examples=REQUEST_COUNT, phases=[Phase.generate], suppress_health_check=list(HealthCheck)
)
@given(data=st.data())
def test_response_is_documented_and_no_server_error(
    api_schema, client, record_ids, operation, data
):
    api_operation = api_schema[operation.path][operation.method]
    case = data.draw(st.one_of([api_operation.as_strategy(mode) for mode in GenerationMode]))
    if not data.draw(st.booleans(), label="is_fully_generated"):
        field_names = [None, *operation.body_schema.get("properties", {})]
        insert_valid_values(case, operation, record_ids, data.draw(st.sampled_from(field_names)))
    token = client.refresh_token if operation.path in REFRESH_TOKEN_PATHS else client.access_token

    response = case.call(headers=build_bearer_header(token))

    case.validate_response(response, checks=CHECKS)
