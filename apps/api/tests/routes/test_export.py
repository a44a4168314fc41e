import csv
import json
from io import BytesIO, StringIO
from zipfile import ZipFile

import pytest

from dev.mail.servers import MAILBOX_PASSWORD
from minuta.services.lookup import get_synced_models
from tests.support.api_client import FAST_PASSWORD_HASH, create_signed_in_client
from tests.support.contact_files import post_import
from tests.support.reviews import create_ready_meeting, list_segments

LINES = [(1, "Good morning."), (2, "I will send the proposal on Friday.")]


def export_archive(client):
    with client.get("/account/export") as response:
        return ZipFile(BytesIO(response.data))


def read_csv_rows(archive, name):
    return list(csv.DictReader(StringIO(archive.read(name).decode("utf-8-sig"), newline="")))


def list_ids(records):
    return [record["id"] for record in records]


def list_document_names(archive):
    return [name for name in archive.namelist() if name.endswith(".md")]


def export_only_document(client):
    archive = export_archive(client)
    [name] = list_document_names(archive)
    return archive.read(name).decode()


def test_json_files_hold_every_record_of_the_change_feed(app, client):
    create_ready_meeting(app, client, LINES)
    client.create_link("task", client.create_task(), "deal", client.create_deal())

    archive = export_archive(client)

    for record_type, model in get_synced_models().items():
        records = json.loads(archive.read(f"json/{model.__tablename__}.json"))
        assert list_ids(records) == list_ids(client.list_synced_records(record_type))


def test_json_record_equals_the_api_response(client):
    deal = client.create_deal(value="10.50")

    assert json.loads(export_archive(client).read("json/deals.json")) == [deal]


def test_json_holds_the_transcripts(app, client):
    meeting = create_ready_meeting(app, client, LINES)

    [transcript] = json.loads(export_archive(client).read("json/transcripts.json"))

    assert transcript["segments"] == list_segments(client, meeting)


def test_inbox_item_is_exported_with_its_body(client):
    client.create_record("/inbox", sender="Rui", body="The whole message")

    [row] = read_csv_rows(export_archive(client), "csv/inbox_items.csv")

    assert row["body"] == "The whole message"


def test_formula_is_exported_as_text(client):
    client.create_contact(fullName="=1+1")

    [row] = read_csv_rows(export_archive(client), "csv/contacts.csv")

    assert row["fullName"] == "'=1+1"


@pytest.mark.parametrize(
    "fields",
    [
        {"fullName": "=1+1", "phone": "+5511912345678", "email": "+ana@alder.example"},
        {"fullName": "'=João  Muñoz", "notes": '- One; "two"\r\n\n  three\t\n'},
        {"fullName": "-", "notes": "BEGIN:VCARD"},
    ],
)
def test_exported_contact_imports_unchanged(client, other_client, fields):
    contact = client.create_contact(**fields)

    post_import(other_client, export_archive(client).read("csv/contacts.csv"))

    [imported_contact] = other_client.list_synced_records("contact")
    for name in ("fullName", "email", "phone", "notes"):
        assert imported_contact[name] == contact[name]


@pytest.mark.parametrize(
    "shared_fields", [{"phone": "+14155550100"}, {"email": "sales@alder.example"}, {}]
)
def test_exported_contacts_that_share_a_field_are_each_imported_once(
    client, other_client, shared_fields
):
    names = ["Ana Reis", "Rui Costa", "Rui Costa"]
    for name in names:
        client.create_contact(fullName=name, **shared_fields)
    content = export_archive(client).read("csv/contacts.csv")

    for _ in range(2):
        post_import(other_client, content)

    assert [row["fullName"] for row in other_client.list_synced_records("contact")] == names


def test_exported_contact_imports_with_its_company(client, other_client):
    client.create_contact(companyId=client.create_company(name="@Alder")["id"])

    result = post_import(other_client, export_archive(client).read("csv/contacts.csv")).json

    assert [(row["companyName"], row["notes"]) for row in result["contacts"]] == [("@Alder", "")]


def test_meeting_document_holds_the_notes_and_the_transcript(app, client):
    create_ready_meeting(app, client, LINES, notes="Bring the samples")

    document = export_only_document(client)

    assert "## Notes\n\nBring the samples" in document
    assert "**Speaker 2** (0:00:05): I will send the proposal on Friday." in document


def test_meeting_document_follows_the_language_and_time_zone(app):
    client = create_signed_in_client(app, locale="pt", time_zone="America/Sao_Paulo")
    client.create_meeting(title="Preços", startsAt="2027-01-11T01:00:00Z", notes="Levar amostras")

    assert export_only_document(client) == (
        "# Preços\n\n2027-01-10 22:00 (America/Sao_Paulo)\n\n## Notas\n\nLevar amostras\n"
    )


def test_markup_in_a_meeting_stays_text(client):
    client.create_meeting(title="<b>[Q1]</b>")

    assert export_only_document(client).startswith(r"# \<b>\[Q1\]\</b>")


def test_meeting_file_name_is_safe(client):
    meeting = client.create_meeting(title="../Reunião: A\\B?")

    names = list_document_names(export_archive(client))

    assert names == [f"meetings/2027-01-11-reuniao-a-b-{meeting['id']}.md"]


@pytest.mark.usefixtures("mailbox")
def test_archive_holds_no_secret(client):
    archive = export_archive(client)

    content = b"".join(map(archive.read, archive.namelist())).decode()
    for secret in (FAST_PASSWORD_HASH, MAILBOX_PASSWORD, client.refresh_token):
        assert secret not in content
