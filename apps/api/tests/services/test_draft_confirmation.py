from concurrent.futures import ThreadPoolExecutor

import pytest

from dev.mail.messages import build_mail
from dev.mail.smtp_server import DISCONNECTING_RECIPIENT, REFUSED_RECIPIENT
from tests.support.api_client import build_bearer_header, get_error, get_field_errors
from tests.support.assistant import (
    confirm_draft,
    create_draft,
    create_email_draft,
    discard_draft,
    update_payload,
)

DEVICE_COUNT = 4


def confirm_concurrently(client, draft):
    def post_confirmation(_device_index):
        return client.application.test_client().post(
            f"/assistant/drafts/{draft['id']}/confirm",
            headers=build_bearer_header(client.access_token),
        )

    with ThreadPoolExecutor(DEVICE_COUNT) as executor:
        for response in executor.map(post_confirmation, range(DEVICE_COUNT)):
            assert response.status_code == 200, response.json


@pytest.mark.parametrize(
    "text",
    [
        "create a task to review the contract tomorrow",
        "crie uma tarefa para revisar o contrato amanhã",
        "crea una tarea para revisar el contrato mañana",
    ],
)
def test_confirm_creates_the_task_of_the_payload(client, text):
    draft = confirm_draft(client, create_draft(client, text)).json

    [task] = client.list_synced_records("task")
    assert task == {**task, **draft["payload"], "id": draft["resultId"]}


def test_repeated_confirm_returns_the_same_result(client):
    draft = create_draft(client)
    first_response = confirm_draft(client, draft)

    assert confirm_draft(client, draft).json == first_response.json


def test_concurrent_confirms_create_one_task(client):
    confirm_concurrently(client, create_draft(client))

    assert len(client.list_synced_records("task")) == 1


def test_confirm_links_the_meeting_to_its_contact_and_company(client):
    contact = client.create_contact(fullName="Rui Costa")
    company = client.create_company(name="Alder Foods")
    draft = create_draft(client, "book a call with Rui and Alder Foods tomorrow at 10")

    meeting_id = confirm_draft(client, draft).json["resultId"]

    links = {(link["fromId"], link["toId"]) for link in client.list_synced_records("link")}
    assert links == {(meeting_id, contact["id"]), (meeting_id, company["id"])}


@pytest.mark.parametrize("text", ["remind me to call Rui", "book a call with Rui tomorrow at 10"])
def test_confirm_succeeds_after_a_linked_contact_was_deleted(client, text):
    contact = client.create_contact(fullName="Rui Costa")
    draft = create_draft(client, text)
    client.delete(f"/contacts/{contact['id']}")

    assert confirm_draft(client, draft).json["state"] == "confirmed"


def test_confirm_changes_only_the_stated_deal_fields(client):
    deal = client.create_deal(name="Alder renewal", value="100")
    draft = create_draft(client, "mark Alder as won")
    client.patch(f"/deals/{deal['id']}", json={"value": "250"})

    confirm_draft(client, draft)

    [deal] = client.list_synced_records("deal")
    assert (deal["stage"], deal["value"]) == ("won", "250.00")


def test_confirm_returns_422_when_the_deal_was_deleted(client):
    deal = client.create_deal(name="Alder renewal")
    draft = create_draft(client, "mark Alder as won")
    client.delete(f"/deals/{deal['id']}")

    assert get_field_errors(confirm_draft(client, draft)) == {"dealId": ["not_found"]}


def test_confirm_returns_422_for_invalid_fields(client):
    draft = create_draft(client, "create a task")

    assert get_field_errors(confirm_draft(client, draft)) == {"title": ["required"]}


def test_confirm_returns_409_when_discarded(client):
    draft = discard_draft(client, create_draft(client)).json

    assert get_error(confirm_draft(client, draft)) == (409, "draft_discarded")


def test_confirm_returns_409_for_a_stale_version(client):
    draft = create_draft(client)
    update_payload(client, draft, title="Edited on another device")

    assert get_error(confirm_draft(client, draft)) == (409, "draft_changed")


def test_confirm_of_an_email_returns_409_without_a_mailbox(client):
    response = confirm_draft(client, create_email_draft(client))

    assert get_error(response) == (409, "mailbox_not_connected")


def test_unconfirmed_email_is_not_sent(client, mailbox):
    create_draft(client, "email rui@cedar.example saying It is ready.")

    assert mailbox.list_sent_messages() == []


def test_concurrently_confirmed_email_arrives_once(client, mailbox):
    draft = create_draft(client, "email rui@cedar.example about the NDA saying It is ready.")

    confirm_concurrently(client, draft)

    [message] = mailbox.list_sent_messages()
    content = (message["To"], message["Subject"], message.get_content().strip())
    assert content == ("rui@cedar.example", "The NDA", "It is ready.")


@pytest.mark.usefixtures("mailbox")
def test_recipient_that_encodes_a_header_is_refused(client):
    draft = create_email_draft(client, to=["=?utf-8?q?rui=0d=0acc=3a_eva?=@elm.example"])

    assert get_field_errors(confirm_draft(client, draft)) == {"to": ["invalid_email"]}


def test_reply_is_sent_in_the_thread_of_its_item(client, mailbox):
    received_message = build_mail()
    draft = create_email_draft(client, replyToItemId=mailbox.receive_item(received_message)["id"])

    confirm_draft(client, draft)

    assert mailbox.list_sent_messages()[0]["In-Reply-To"] == received_message["Message-ID"]


@pytest.mark.usefixtures("mailbox")
def test_refused_email_fails_and_keeps_its_text(client):
    draft = create_email_draft(client, to=[REFUSED_RECIPIENT])

    failed_draft = confirm_draft(client, draft).json

    outcome = (failed_draft["state"], failed_draft["failureCode"], failed_draft["payload"])
    assert outcome == ("failed", "recipient_refused", draft["payload"])


@pytest.mark.usefixtures("mailbox")
def test_replay_of_a_failed_confirm_returns_409(client):
    draft = create_email_draft(client, to=[REFUSED_RECIPIENT])
    confirm_draft(client, draft)

    assert get_error(confirm_draft(client, draft)) == (409, "draft_changed")


@pytest.mark.usefixtures("mailbox")
@pytest.mark.parametrize("recipient", [DISCONNECTING_RECIPIENT, REFUSED_RECIPIENT])
def test_failed_email_is_not_resent_without_a_version(client, recipient):
    draft = create_email_draft(client, to=[recipient])
    confirm_draft(client, draft)

    response = client.post(f"/assistant/drafts/{draft['id']}/confirm")

    assert get_error(response) == (409, "draft_changed")


def test_failed_email_is_sent_after_a_correction_and_a_new_confirm(client, mailbox):
    draft = create_email_draft(client, to=[REFUSED_RECIPIENT])
    confirm_draft(client, draft)
    corrected_draft = update_payload(client, draft, to=["rui@cedar.example"]).json

    confirm_draft(client, corrected_draft)

    assert len(mailbox.list_sent_messages()) == 1
