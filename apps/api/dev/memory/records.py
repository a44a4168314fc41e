"""The record routes and the change feed."""

from dataclasses import dataclass
from http import HTTPStatus
from typing import Any
from uuid import UUID

from flask_smorest import Blueprint

from dev.memory import writes
from dev.memory.auth import get_current_account
from minuta.models.base import RecordType, SyncedRecord
from minuta.schemas.base import ApiSchema, UpdateSchema
from minuta.schemas.companies import CompanyCreateSchema, CompanyUpdateSchema
from minuta.schemas.contacts import ContactCreateSchema, ContactUpdateSchema
from minuta.schemas.deals import DealCreateSchema, DealUpdateSchema
from minuta.schemas.inbox import InboxItemCreateSchema, InboxItemDetailSchema, InboxItemUpdateSchema
from minuta.schemas.links import LinkCreateSchema
from minuta.schemas.meetings import MeetingCreateSchema, MeetingUpdateSchema
from minuta.schemas.next_steps import NextStepCreateSchema, NextStepUpdateSchema
from minuta.schemas.projects import ProjectCreateSchema, ProjectUpdateSchema
from minuta.schemas.sync import RECORD_SCHEMAS, FeedPageSchema, FeedQuerySchema
from minuta.schemas.tasks import TaskCreateSchema, TaskUpdateSchema
from minuta.services.change_feed import FeedPage
from minuta.services.lookup import get_synced_models
from minuta.services.records import Fields


@dataclass(frozen=True)
class Collection:
    record_type: RecordType
    create_schema: type[ApiSchema]
    update_schema: type[ApiSchema]

    @property
    def model(self) -> type[SyncedRecord]:
        return get_synced_models()[self.record_type]


COLLECTIONS = {
    "projects": Collection(RecordType.PROJECT, ProjectCreateSchema, ProjectUpdateSchema),
    "tasks": Collection(RecordType.TASK, TaskCreateSchema, TaskUpdateSchema),
    "deals": Collection(RecordType.DEAL, DealCreateSchema, DealUpdateSchema),
    "companies": Collection(RecordType.COMPANY, CompanyCreateSchema, CompanyUpdateSchema),
    "contacts": Collection(RecordType.CONTACT, ContactCreateSchema, ContactUpdateSchema),
    "links": Collection(RecordType.LINK, LinkCreateSchema, UpdateSchema),
    "meetings": Collection(RecordType.MEETING, MeetingCreateSchema, MeetingUpdateSchema),
    "next-steps": Collection(RecordType.NEXT_STEP, NextStepCreateSchema, NextStepUpdateSchema),
    "inbox": Collection(RecordType.INBOX_ITEM, InboxItemCreateSchema, InboxItemUpdateSchema),
}
COLLECTION_RULE = f"/<any({', '.join(map(repr, COLLECTIONS))}):name>"
RECORD_RULE = f"{COLLECTION_RULE}/<uuid:id>"

blueprint = Blueprint("records", __name__)


@blueprint.get("/sync")
@blueprint.arguments(FeedQuerySchema, location="query")
@blueprint.response(200, FeedPageSchema)
def list_changes(query: Fields) -> FeedPage:
    account = get_current_account()
    changes = [change for change in account.changes.values() if change.version > query["cursor"]]
    changes.sort(key=lambda change: change.version)
    return FeedPage(changes, account.user.sync_version, has_more=False)


@blueprint.get(COLLECTION_RULE)
def list_records(name: str) -> dict[str, Any]:
    records = get_current_account().list_records(COLLECTIONS[name].model)
    return {"items": list(map(_dump_record, records)), "nextCursor": None}


@blueprint.post(COLLECTION_RULE)
def create_record(name: str) -> tuple[Any, HTTPStatus]:
    account, collection = get_current_account(), COLLECTIONS[name]
    fields = blueprint.ARGUMENTS_PARSER.parse(collection.create_schema())
    if fields.get("id") in account.changes:
        existing_record = account.get_record_for_write(collection.model, fields["id"])
        return _dump_record(existing_record), HTTPStatus.OK
    return _dump_record(writes.create_record(account, collection.model, fields)), HTTPStatus.CREATED


@blueprint.get(RECORD_RULE)
def get_record(name: str, id: UUID) -> Any:
    record = get_current_account().get_record(COLLECTIONS[name].model, id)
    return InboxItemDetailSchema().dump(record) if name == "inbox" else _dump_record(record)


@blueprint.patch(RECORD_RULE)
def update_record(name: str, id: UUID) -> Any:
    account, collection = get_current_account(), COLLECTIONS[name]
    fields = blueprint.ARGUMENTS_PARSER.parse(collection.update_schema())
    record = account.get_record_for_write(collection.model, id)
    return _dump_record(writes.update_record(account, record, fields))


@blueprint.delete(RECORD_RULE)
@blueprint.response(204)
def delete_record(name: str, id: UUID) -> None:
    account = get_current_account()
    if not account.has_tombstone(id):
        account.delete_record(account.get_record(COLLECTIONS[name].model, id))


def _dump_record(record: SyncedRecord) -> Any:
    return RECORD_SCHEMAS[record.record_type].dump(record)
