from concurrent.futures import ThreadPoolExecutor

import pytest

from minuta.contact_files.reader import MAX_CONTACT_COUNT, MAX_LINE_COUNT
from minuta.routes.contact_import import MAX_IMPORT_BYTES
from tests.support.api_client import create_signed_in_client, get_error, get_field_errors
from tests.support.contact_files import post_import

HEADER = "Name,Email,Phone,Company\n"
THREE_CONTACTS = HEADER + "Ana,ana@alder.example,,Alder\nRui,,415-555-0100,ALDER\nEva\n"


def list_contact_names(client):
    return [contact["fullName"] for contact in client.list_synced_records("contact")]


def test_preview_creates_nothing(client):
    post_import(client, THREE_CONTACTS, dryRun="true")

    assert client.list_changes() == []


def test_import_returns_what_the_preview_showed(client):
    preview = post_import(client, THREE_CONTACTS, dryRun="true").json

    assert post_import(client, THREE_CONTACTS, dryRun="false").json == preview


def test_rows_with_one_company_name_share_a_new_company(client):
    post_import(client, THREE_CONTACTS)

    [company] = client.list_synced_records("company")
    company_ids = [contact["companyId"] for contact in client.list_synced_records("contact")]
    assert company_ids == [company["id"], company["id"], None]


def test_existing_company_is_matched_by_name(client):
    company = client.create_company(name="São Bento, Ltda.")

    post_import(client, HEADER + "Ana,,,sao  bento ltda")

    assert client.list_synced_records("contact")[0]["companyId"] == company["id"]


def test_import_is_one_activity(client):
    post_import(client, THREE_CONTACTS)

    [activity] = client.list_synced_records("activity")
    assert (activity["entityType"], activity["recordCount"]) == ("contact", 3)


def test_second_import_changes_nothing(client):
    post_import(client, THREE_CONTACTS)
    cursor = client.get_cursor()

    result = post_import(client, THREE_CONTACTS).json

    assert result["duplicateCount"] == 3
    assert client.list_changes(cursor) == []


def test_concurrent_imports_add_each_contact_once(client):
    with ThreadPoolExecutor() as executor:
        list(executor.map(lambda _: post_import(client, THREE_CONTACTS), range(4)))

    assert list_contact_names(client) == ["Ana", "Rui", "Eva"]


def test_national_and_international_notation_are_one_phone(app):
    client = create_signed_in_client(app, region="BR")

    result = post_import(client, HEADER + "João,,+55 11 91234-5678\nJ. Muñoz,,(11) 91234-5678").json

    assert result["duplicates"] == [
        {
            "rowNumber": 3,
            "name": "J. Muñoz",
            "matchedField": "phone",
            "matchedName": "João",
            "matchedRowNumber": 2,
        }
    ]


@pytest.mark.parametrize(
    ("row", "expected_fields"),
    [
        ("R. Costa,RUI@alder.example", ["email"]),
        ("R. Costa,rui@birch.example; rui@alder.example", ["email"]),
        ("R. Costa,,(415) 555-0100", ["phone"]),
        ("RUI COSTA", ["name"]),
        ("Rui Costa,,415-555-0100 x12", ["name"]),
        ("Rui Costa,rui@birch.example", []),
    ],
)
def test_duplicate_of_an_account_contact_names_the_matched_field(client, row, expected_fields):
    client.create_contact(fullName="Rui Costa", email="rui@alder.example", phone="+14155550100")

    duplicates = post_import(client, HEADER + row).json["duplicates"]

    assert [duplicate["matchedField"] for duplicate in duplicates] == expected_fields


def test_extensions_of_one_switchboard_are_not_duplicates(client):
    post_import(client, HEADER + "Ana,,415-555-0100 x12\nRui,,415-555-0100 ext. 13")

    assert list_contact_names(client) == ["Ana", "Rui"]


def test_records_of_another_account_are_not_matched(client, other_client):
    post_import(other_client, THREE_CONTACTS)

    result = post_import(client, THREE_CONTACTS).json

    assert (result["duplicateCount"], result["newCompanyNames"]) == (0, ["Alder"])


def test_row_with_an_invalid_email_is_reported_and_the_others_are_imported(client):
    result = post_import(client, HEADER + "Ana,a@alder.example\nRui,rui@\nEva,e@alder.example").json

    assert result["rowErrors"] == [{"rowNumber": 3, "name": "Rui", "code": "invalid_email"}]
    assert list_contact_names(client) == ["Ana", "Eva"]


@pytest.mark.parametrize(
    ("content", "expected_code"),
    [
        pytest.param(b"", "unsupported_file", id="empty"),
        pytest.param(b"PK\x03\x04" + bytes(range(256)), "unsupported_file", id="binary"),
        pytest.param("Ana,ana@alder.example", "unsupported_file", id="no_header"),
        pytest.param(HEADER + '"Ana', "malformed_csv", id="unclosed_quote"),
        pytest.param(HEADER + "Ana\n" * (MAX_CONTACT_COUNT + 1), "too_many_contacts", id="rows"),
        pytest.param(HEADER + "\n" * MAX_LINE_COUNT, "too_many_contacts", id="lines"),
    ],
)
def test_unusable_file_is_a_field_error(client, content, expected_code):
    assert get_field_errors(post_import(client, content)) == {"file": [expected_code]}


def test_file_over_the_size_limit_is_refused(client):
    response = post_import(client, bytes(MAX_IMPORT_BYTES + 1))

    assert get_error(response) == (413, "payload_too_large")
