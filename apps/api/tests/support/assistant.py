"""A small account for the assistant's parser, and HTTP helpers for drafts."""

from datetime import datetime
from uuid import uuid4
from zoneinfo import ZoneInfo

from minuta.languages import Language
from minuta.nlp.assistant.types import KnownRecords, MessageContext, NamedRecord
from minuta.nlp.assistant.understanding import understand_message

LISBON = ZoneInfo("Europe/Lisbon")
MONDAY_MORNING = datetime(2027, 1, 11, 9, tzinfo=LISBON)

DEPOT_ROLLOUT = NamedRecord(uuid4(), "Depot rollout")
ALDER_RENEWAL = NamedRecord(uuid4(), "Alder renewal", "Alder Foods")
BIRCH_PILOT = NamedRecord(uuid4(), "Birch pilot", "Birch Labs")
BIRCH_EXPANSION = NamedRecord(uuid4(), "Birch expansion", "Birch Labs")
LEAD_SCORING = NamedRecord(uuid4(), "Lead scoring 2027", "Vega Energia")
ALDER_FOODS = NamedRecord(uuid4(), "Alder Foods")
ANA_SILVA = NamedRecord(uuid4(), "Ana Silva", "Alder Foods", "ana@alder.example")
ANA_TORRES = NamedRecord(uuid4(), "Ana Torres", "Birch Labs", "ana@birch.example")
RUI = NamedRecord(uuid4(), "Rui Costa", email="rui@cedar.example")
JOAO = NamedRecord(uuid4(), "João Muñoz", email="joao@cedar.example")
BILL = NamedRecord(uuid4(), "Bill Park")

RECORDS = KnownRecords(
    projects=[DEPOT_ROLLOUT],
    deals=[ALDER_RENEWAL, BIRCH_PILOT, BIRCH_EXPANSION, LEAD_SCORING],
    companies=[ALDER_FOODS],
    contacts=[ANA_SILVA, ANA_TORRES, RUI, JOAO, BILL],
)


def parse_actions(text, records=RECORDS):
    return understand_message(text, MessageContext(Language.EN, MONDAY_MORNING, "US", records))


def parse_action(text, records=RECORDS):
    [action] = parse_actions(text, records)
    return action


def list_candidate_labels(action, field_name):
    return [candidate.label for candidate in action.candidates[field_name]]


def create_drafts(client, text, **fields):
    response = client.post("/assistant/drafts", json={"text": text, **fields})
    assert response.status_code == 200, response.json
    return response.json["drafts"]


def create_draft(client, text="create a task to review the contract tomorrow"):
    [draft] = create_drafts(client, text)
    return draft


def create_email_draft(client, **fields):
    defaults = {"to": ["rui@cedar.example"], "subject": "Contract", "body": "It is ready."}
    return client.create_record("/assistant/drafts/email", **{**defaults, **fields})


def get_draft(client, draft):
    return client.get(f"/assistant/drafts/{draft['id']}").json


def update_payload(client, draft, **payload):
    return client.patch(f"/assistant/drafts/{draft['id']}", json={"payload": payload})


def confirm_draft(client, draft):
    path = f"/assistant/drafts/{draft['id']}/confirm"
    return client.post(path, json={"version": draft["version"]})


def discard_draft(client, draft):
    return client.post(f"/assistant/drafts/{draft['id']}/discard")
