"""No route reads, changes or references another user's data.

The cases are enumerated from openapi.json. A new route with an id, or a new reference field,
fails here until the tables here and in tests/support/operations.py describe it.
"""

from io import BytesIO
from uuid import uuid4
from zipfile import ZipFile

import pytest

from tests.support.api_client import create_signed_in_client, get_field_errors
from tests.support.mail import connect_mailbox
from tests.support.operations import (
    COLLECTION_BY_FIELD,
    OPERATIONS,
    PRIVATE_WORD,
    create_records,
    send_request,
)
from tests.support.reviews import get_review

PUBLIC_RULES = {
    "/auth/login",
    "/auth/password-reset",
    "/auth/password-reset/<token>",
    "/auth/register",
    "/health",
    "/oauth/authorize",
    "/oauth/token",
    "/static/<path:filename>",
}
PRIVATE_OPERATIONS = [
    operation for operation in OPERATIONS if operation.definition.get("security") != []
]
RECORD_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if "{id}" in operation.path]
ACCOUNT_OPERATIONS = [operation for operation in PRIVATE_OPERATIONS if "{id}" not in operation.path]
REFERENCE_FIELDS = [
    (operation, field_name)
    for operation in PRIVATE_OPERATIONS
    for field_name, schema in operation.body_schema.get("properties", {}).items()
    if schema.get("format") == "uuid" and COLLECTION_BY_FIELD[field_name]
]


def read_body(response):
    if response.mimetype != "application/zip":
        return response.text
    with ZipFile(BytesIO(response.data)) as archive:
        return "".join(archive.read(name).decode() for name in archive.namelist())


class ForeignAccount:
    def __init__(self, app, mail_servers):
        self.client = create_signed_in_client(app)
        self.record_ids = create_records(app, self.client, PRIVATE_WORD)
        connect_mailbox(self.client, mail_servers)
        self.private_values = [PRIVATE_WORD, self.client.email, *self.record_ids.values()]

    def read_state(self):
        return [
            self.client.list_changes(),
            get_review(self.client, {"id": self.record_ids["/meetings"]}),
            self.client.get("/account").json,
            self.client.get("/mailbox").json,
        ]


@pytest.fixture(scope="module")
def foreign_account(app, mail_servers):
    return ForeignAccount(app, mail_servers)


@pytest.fixture
def own_ids(app, client):
    return create_records(app, client, "Lisbon")


def test_every_route_that_is_not_public_needs_a_token(app, anonymous_client):
    status_codes = {
        anonymous_client.open(rule.build({"id": uuid4(), "index": 0})[1], method=method).status_code
        for rule in app.url_map.iter_rules()
        if rule.rule not in PUBLIC_RULES
        for method in rule.methods - {"OPTIONS"}
    }

    assert status_codes == {401}


@pytest.mark.parametrize("operation", RECORD_OPERATIONS, ids=str)
def test_foreign_record_is_not_found_and_unchanged(client, foreign_account, operation):
    expected_state = foreign_account.read_state()

    response = send_request(client, operation, foreign_account.record_ids)

    assert response.status_code == 404
    assert foreign_account.read_state() == expected_state


@pytest.mark.parametrize("operation", ACCOUNT_OPERATIONS, ids=str)
def test_foreign_account_is_not_revealed_or_changed(client, own_ids, foreign_account, operation):
    expected_state = foreign_account.read_state()

    body = read_body(send_request(client, operation, own_ids))

    assert [value for value in foreign_account.private_values if value in body] == []
    assert foreign_account.read_state() == expected_state


@pytest.mark.parametrize(("operation", "field_name"), REFERENCE_FIELDS, ids=str)
def test_reference_to_a_foreign_record_is_refused(
    client, own_ids, foreign_account, operation, field_name
):
    fields = {field_name: foreign_account.record_ids[COLLECTION_BY_FIELD[field_name]]}
    if field_name == "linkedId":
        fields["linkedType"] = "deal"

    response = send_request(client, operation, own_ids, **fields)

    assert get_field_errors(response) == {field_name: ["not_found"]}
