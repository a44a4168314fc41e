"""The operations of openapi.json, and the records and values that make a request to each valid."""

import json
from dataclasses import dataclass
from hashlib import sha256
from io import BytesIO
from uuid import uuid4

from dev.environment import API_DIRECTORY
from tests.support.api_client import PASSWORD, generate_email
from tests.support.assistant import create_drafts
from tests.support.reviews import PROPOSAL_AAC, create_ready_meeting

OPENAPI = json.loads((API_DIRECTORY / "openapi.json").read_text())
PRIVATE_WORD = "Zanzibar"
# The collection that each UUID field of a request refers to, or None for a client's own key.
COLLECTION_BY_FIELD = {
    "assigneeContactId": "/contacts",
    "companyId": "/companies",
    "contactId": "/contacts",
    "dealId": "/deals",
    "fromId": "/tasks",
    "linkedId": "/deals",
    "meetingId": "/meetings",
    "mergedIntoId": "/speakers",
    "projectId": "/projects",
    "replyToItemId": "/inbox",
    "sourceStepId": "/next-steps",
    "toId": "/deals",
    **dict.fromkeys(["id", "requestId", "transcriptId", "uploadId"]),
}


@dataclass
class Operation:
    method: str
    path: str
    definition: dict

    def __str__(self):
        return f"{self.method} {self.path}"

    @property
    def collection(self):
        return self.path.partition("/{id}")[0]

    @property
    def content(self):
        return self.definition.get("requestBody", {}).get("content", {})

    @property
    def body_schema(self):
        for media_type in self.content.values():
            return OPENAPI["components"]["schemas"][media_type["schema"]["$ref"].split("/")[-1]]
        return {}


OPERATIONS = [
    Operation(method, path, definition)
    for path, path_item in OPENAPI["paths"].items()
    for method, definition in path_item.items()
    if method != "parameters"
]


def create_records(app, client, name):
    """Create one record of each type, and return their ids by collection path."""
    task, deal = client.create_task(title=name), client.create_deal(name=name)
    meeting = create_ready_meeting(app, client, [(1, f"We visited {name}.")], title=name)
    records = {
        "/tasks": task,
        "/deals": deal,
        "/meetings": meeting,
        "/projects": client.create_project(name=name),
        "/companies": client.create_company(name=name),
        "/contacts": client.create_contact(fullName=name, email="rui@alder.example"),
        "/links": client.create_link("task", task, "deal", deal),
        "/next-steps": client.create_next_step(meeting, title=name),
        "/speakers": client.list_synced_records("speaker")[0],
        "/inbox": client.create_record("/inbox", sender=name, subject=name),
        "/assistant/drafts": create_drafts(client, f"create a task to visit {name}")[0],
    }
    return {path: record["id"] for path, record in records.items()}


def build_valid_values(record_ids):
    """Return a valid value by field name, for the required fields of the requests."""
    return {
        **dict.fromkeys(["name", "fullName", "displayName", "title", "sender"], "Changed"),
        **dict.fromkeys(["password", "currentPassword", "newPassword"], PASSWORD),
        **{name: record_ids[path] for name, path in COLLECTION_BY_FIELD.items() if path},
        "email": generate_email(),
        "locale": "en",
        "timeZone": "Pacific/Kiritimati",
        "text": f"mark the {PRIVATE_WORD.lower()} deal as won",
        "startsAt": "2027-01-11T10:00:00Z",
        "fromType": "task",
        "toType": "deal",
        "file": (BytesIO(b"Name,Email\nRui,rui@alder.example\n"), "contacts.csv"),
        "uploadId": str(uuid4()),
        "offset": 0,
        "payload": {},
        "totalBytes": len(PROPOSAL_AAC),
        "chunk": (BytesIO(PROPOSAL_AAC), "chunk"),
        "chunkSha256": sha256(PROPOSAL_AAC).hexdigest(),
    }


def build_path(operation, record_ids):
    return operation.path.format(id=record_ids.get(operation.collection), index=0, token="unknown")


def send_request(client, operation, record_ids, **fields):
    """Send a valid request for operation about the records of record_ids."""
    valid_values = build_valid_values(record_ids)
    required_names = valid_values.keys() & operation.body_schema.get("required", [])
    body = {name: valid_values[name] for name in required_names} | fields
    return client.open(
        build_path(operation, record_ids),
        method=operation.method,
        query_string={"q": PRIVATE_WORD.lower()},
        **{"json" if "application/json" in operation.content else "data": body},
    )
