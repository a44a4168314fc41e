"""Bodies and values that a generator which follows the schema rarely produces."""

import pytest

from tests.support.operations import OPERATIONS, build_path, send_request

pytestmark = pytest.mark.system

BODY_OPERATIONS = [operation for operation in OPERATIONS if operation.content]
JSON_TYPE = "application/json"
MALFORMED_BODIES = {
    "nested arrays": (JSON_TYPE, "[" * 100_000 + "]" * 100_000),
    "nested objects": (JSON_TYPE, '{"payload":' * 900 + "1" + "}" * 900),
    "array": (JSON_TYPE, "[{}]"),
    "null": (JSON_TYPE, "null"),
    "long integer": (JSON_TYPE, '{"version": ' + "9" * 5000 + "}"),
    "surrogate key": (JSON_TYPE, '{"\\ud800": 1}'),
    "invalid UTF-8": (JSON_TYPE, b'{"title": "\xff"}'),
    "plain text": ("text/plain", "{}"),
    "form": ("application/x-www-form-urlencoded", "title=%ff&chunk=1&audio=1&file=1"),
    "no boundary": ("multipart/form-data", "--x"),
    "truncated multipart": ("multipart/form-data; boundary=x", "--x\r\nContent-Disposition: form"),
}
EXTREME_VALUES = {
    "date-time": [
        "0001-01-01T00:00:00+23:59",
        "1900-01-01T00:00:00+23:59",
        "2999-12-31T23:59:59.999999-23:59",
        "9999-12-31T23:59:59-23:59",
        "2027-01-11T10:00:00+01:02:03.5",
        "2016-12-31T23:59:60Z",
    ],
    "date": ["0001-01-01", "1900-01-01", "2999-12-31", "9999-12-31", "2027-W01-1"],
    "integer": [-1, 2**31, 2**63, 10**400, float("inf"), True],
    "number": [10**400, 5e-324, float("nan"), float("inf")],
    "string": ["\x00", "\u200b", "İß" * 60, "1e999999", "NaN", 10**400, True],
    "boolean": [[], {}],
    "uuid": [2**127, "00000000-0000-0000-0000-000000000000"],
}


def list_extreme_fields(operation):
    for field_name, schema in operation.body_schema["properties"].items():
        # The type of a nullable field is a list.
        kinds = [schema["format"]] if "format" in schema else schema.get("type", [])
        for kind, values in EXTREME_VALUES.items():
            if kind in kinds:
                yield from ({field_name: value} for value in values)


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=str)
def test_malformed_body_causes_no_server_error(client, record_ids, operation):
    path = build_path(operation, record_ids)

    responses = {
        name: client.open(path, method=operation.method, content_type=content_type, data=body)
        for name, (content_type, body) in MALFORMED_BODIES.items()
    }

    assert [name for name, response in responses.items() if response.status_code >= 500] == []


@pytest.mark.parametrize("operation", BODY_OPERATIONS, ids=str)
def test_extreme_value_causes_no_server_error(client, record_ids, operation):
    results = [
        (fields, send_request(client, operation, record_ids, **fields).status_code)
        for fields in list_extreme_fields(operation)
    ]

    assert [fields for fields, status_code in results if status_code >= 500] == []
