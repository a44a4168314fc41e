from datetime import timedelta
from uuid import UUID

import pytest

from minuta.extensions import db
from minuta.models.assistant_draft import AssistantDraft, DraftState
from minuta.services.drafts import SENDING_TIMEOUT, expire_drafts
from tests.support.api_client import get_error, get_field_errors
from tests.support.assistant import (
    confirm_draft,
    create_draft,
    create_email_draft,
    discard_draft,
    get_draft,
    update_payload,
)


def backdate_draft(app, draft, age, state=DraftState.DRAFT):
    with app.app_context():
        record = db.session.get_one(AssistantDraft, UUID(draft["id"]))
        record.created_at -= age
        record.updated_at -= age
        record.state = state
        db.session.commit()


def test_list_returns_the_stored_drafts(client):
    draft = create_draft(client)

    assert client.get("/assistant/drafts").json["items"] == [draft]


def test_edit_changes_only_the_given_fields(client):
    draft = create_draft(client)

    response = update_payload(client, draft, title="Sign it")

    assert response.json["payload"] == {**draft["payload"], "title": "Sign it"}


def test_due_time_replaces_the_due_date(client):
    response = update_payload(client, create_draft(client), dueAt="2027-02-01T09:00:00Z")

    assert response.json["payload"]["dueDate"] is None


def test_invalid_value_is_stored_with_its_error(client):
    draft = update_payload(client, create_email_draft(client), to=["rui@"]).json

    assert (draft["payload"]["to"], draft["fieldErrors"]) == (["rui@"], {"to": ["invalid_email"]})


def test_correction_clears_the_error(client):
    draft = create_draft(client, "create a task")

    assert update_payload(client, draft, title="Sign it").json["fieldErrors"] == {}


def test_typed_deal_value_is_normalized(client):
    draft = create_draft(client, "update the Alder deal")

    assert update_payload(client, draft, value="1.234,56").json["payload"]["value"] == "1234.56"


@pytest.mark.parametrize(
    ("payload", "expected_errors"),
    [
        ({"title": 5}, {"title": ["invalid"]}),
        ({"priority": "extreme"}, {"priority": ["invalid"]}),
        ({"stage": "won"}, {"stage": ["unknown_field"]}),
    ],
)
def test_value_of_the_wrong_type_returns_422(client, payload, expected_errors):
    response = update_payload(client, create_draft(client), **payload)

    assert get_field_errors(response) == expected_errors


def test_deal_of_another_user_is_marked_and_not_revealed(client, other_client):
    draft = create_draft(client, "move the Alder deal to won")

    draft = update_payload(client, draft, dealId=other_client.create_deal()["id"]).json

    assert (draft["fieldErrors"], draft["previousValues"]) == ({"dealId": ["not_found"]}, None)


def test_choosing_nobody_resolves_an_ambiguous_contact(client):
    client.create_contact(fullName="Ana Silva")
    client.create_contact(fullName="Ana Torres")
    draft = create_draft(client, "remind me to call Ana")

    draft = update_payload(client, draft, contactId=None).json

    assert (draft["candidates"], draft["fieldErrors"]) == ({}, {})


def test_choosing_one_recipient_keeps_the_other_name_ambiguous(client):
    for index, name in enumerate(["Ana Silva", "Ana Torres", "Rui Costa", "Rui Lopes"]):
        client.create_contact(fullName=name, email=f"contact{index}@cedar.example")
    draft = create_draft(client, "email Ana and Rui saying hello")

    draft = update_payload(client, draft, to=["contact0@cedar.example"]).json

    assert {candidate["mention"] for candidate in draft["candidates"]["to"]} == {"Rui"}


def test_discard_leaves_only_a_discarded_draft(client):
    discard_draft(client, create_draft(client))

    assert [change["record"]["state"] for change in client.list_changes()] == ["discarded"]


def test_repeated_discard_changes_nothing(client):
    draft = discard_draft(client, create_draft(client)).json

    assert discard_draft(client, draft).json == draft


@pytest.mark.parametrize("send_request", [discard_draft, update_payload])
def test_confirmed_draft_cannot_change(client, send_request):
    draft = confirm_draft(client, create_draft(client)).json

    assert get_error(send_request(client, draft)) == (409, "draft_confirmed")


def test_confirm_returns_409_when_expired_before_the_job_ran(app, client):
    draft = create_draft(client)
    backdate_draft(app, draft, timedelta(hours=24))

    assert get_error(confirm_draft(client, draft)) == (409, "draft_expired")


@pytest.mark.parametrize(
    ("state", "age", "expected_outcome"),
    [
        (DraftState.DRAFT, timedelta(hours=23), ("draft", None)),
        (DraftState.DRAFT, timedelta(hours=24), ("discarded", None)),
        (DraftState.CONFIRMED, timedelta(hours=24), ("confirmed", None)),
        (DraftState.SENDING, timedelta(minutes=1), ("sending", None)),
        (DraftState.SENDING, SENDING_TIMEOUT, ("failed", "delivery_unknown")),
    ],
)
def test_expiry_depends_on_state_and_age(app, client, state, age, expected_outcome):
    draft = create_email_draft(client)
    backdate_draft(app, draft, age, state)

    with app.app_context():
        expire_drafts()

    draft = get_draft(client, draft)
    assert (draft["state"], draft["failureCode"]) == expected_outcome
