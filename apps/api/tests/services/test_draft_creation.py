from datetime import UTC, datetime
from uuid import uuid4

import pytest
import time_machine

from dev.mail.messages import build_mail
from tests.support.api_client import create_signed_in_client, get_field_errors
from tests.support.assistant import create_draft, create_drafts, create_email_draft

TWO_REQUESTS = "remind me to print the contract and book a call tomorrow at 10"


@pytest.mark.parametrize(
    "text",
    [
        "create a task to review the contract tomorrow",
        "crie uma tarefa para revisar o contrato amanhã",
        "crea una tarea para revisar el contrato mañana",
    ],
)
@time_machine.travel(datetime(2027, 1, 12, 1, 30, tzinfo=UTC))
def test_tomorrow_is_the_next_local_date(app, text):
    client = create_signed_in_client(app, time_zone="America/Sao_Paulo")

    payload = create_draft(client, text)["payload"]

    assert (payload["dueDate"], payload["dueAt"]) == ("2027-01-12", "2027-01-13T02:59:00.000Z")


def test_request_writes_nothing_but_its_drafts(client):
    drafts = create_drafts(client, TWO_REQUESTS)

    assert [change["record"] for change in client.list_changes()] == drafts


def test_drafts_of_one_message_share_a_request_id_in_order(client):
    request_id = str(uuid4())

    drafts = create_drafts(client, TWO_REQUESTS, requestId=request_id)

    positions = [(draft["requestId"], draft["requestIndex"]) for draft in drafts]
    assert positions == [(request_id, 0), (request_id, 1)]


def test_repeated_request_returns_the_same_drafts(client):
    drafts = create_drafts(client, TWO_REQUESTS)

    assert create_drafts(client, TWO_REQUESTS, requestId=drafts[0]["requestId"]) == drafts


@pytest.mark.parametrize("text", ["what is due today?", "?!", "100% (a|b) \\"])
def test_other_utterance_returns_no_drafts(client, text):
    assert create_drafts(client, text) == []


@pytest.mark.parametrize(
    ("text", "expected_code"), [(" ", "required"), ("a" * 2001, "too_long")], ids=["blank", "long"]
)
def test_invalid_text_returns_422(client, text, expected_code):
    response = client.post("/assistant/drafts", json={"text": text})

    assert get_field_errors(response) == {"text": [expected_code]}


def test_requests_are_rate_limited_per_user(client, other_client):
    create_draft(other_client)

    headers = client.post("/assistant/drafts", json={"text": "hello"}).headers

    assert int(headers["X-RateLimit-Remaining"]) == int(headers["X-RateLimit-Limit"]) - 1


@pytest.mark.parametrize(
    ("text", "expected_errors"),
    [
        ("create a task", {"title": ["required"]}),
        ("schedule a meeting on Friday", {"startsAt": ["required"]}),
        ("schedule a call tomorrow at 9 for 2 minutes", {"durationMin": ["out_of_range"]}),
        ("send an email", {"to": ["required"], "subject": ["required"], "body": ["required"]}),
        ("email Zed saying hello", {"to": ["invalid_email"]}),
        ("move the Zeta deal to won", {"dealId": ["required"]}),
        ("update the Alder deal", {"stage": ["required"]}),
        ("set the Alder deal to -500", {"value": ["negative_amount"]}),
        ("raise the Alder deal by 5k", {"value": ["required"]}),
    ],
)
def test_missing_or_invalid_field_is_marked(client, text, expected_errors):
    client.create_deal(name="Alder renewal")

    assert create_draft(client, text)["fieldErrors"] == expected_errors


def test_ambiguous_contact_blocks_the_draft(client):
    client.create_contact(fullName="Ana Silva")
    client.create_contact(fullName="Ana Torres")

    draft = create_draft(client, "remind me to call Ana")

    assert draft["fieldErrors"] == {"contactId": ["ambiguous"]}


def test_ambiguous_deal_of_a_task_is_only_offered(client):
    client.create_deal(name="Birch pilot")
    client.create_deal(name="Birch expansion")

    draft = create_draft(client, "remind me to call Birch")

    assert (len(draft["candidates"]["dealId"]), draft["fieldErrors"]) == (2, {})


def test_deal_draft_holds_the_previous_values(client):
    values = {
        "name": "Alder renewal",
        "stage": "proposal",
        "value": "900.00",
        "currency": "EUR",
        "expectedClose": "2027-03-01",
    }
    client.create_deal(**values)

    assert create_draft(client, "mark Alder as won")["previousValues"] == values


@pytest.mark.parametrize("subject", ["Pricing", "Re: Pricing"])
def test_reply_is_addressed_to_the_sender_with_one_prefix(client, mailbox, subject):
    item = mailbox.receive_item(build_mail(subject=subject))

    payload = client.create_record("/assistant/drafts/email", replyToItemId=item["id"])["payload"]

    assert (payload["to"], payload["subject"]) == ([item["senderAddress"]], "Re: Pricing")


def test_repeated_email_draft_returns_the_first(client):
    draft = create_email_draft(client, id=str(uuid4()))

    response = client.post("/assistant/drafts/email", json={"id": draft["id"]})

    assert (response.status_code, response.json) == (200, draft)
