from typing import Any

from marshmallow import fields

from minuta.models.base import RecordType, SyncedRecord
from minuta.schemas.activities import ActivitySchema
from minuta.schemas.base import ApiSchema, RecordSchema, ResponseSchema, get_component_name
from minuta.schemas.companies import CompanySchema
from minuta.schemas.contacts import ContactSchema
from minuta.schemas.deals import DealSchema
from minuta.schemas.drafts import AssistantDraftSchema
from minuta.schemas.fields import require_range
from minuta.schemas.inbox import InboxItemSchema
from minuta.schemas.links import LinkSchema
from minuta.schemas.meetings import MeetingSchema
from minuta.schemas.next_steps import NextStepSchema
from minuta.schemas.projects import ProjectSchema
from minuta.schemas.speakers import SpeakerSchema
from minuta.schemas.summaries import SummarySchema
from minuta.schemas.tasks import TaskSchema

MAX_FEED_PAGE_SIZE = 1000
MAX_SAFE_JSON_INTEGER = 2**53 - 1

RECORD_SCHEMAS: dict[RecordType, RecordSchema] = {
    RecordType.PROJECT: ProjectSchema(),
    RecordType.TASK: TaskSchema(),
    RecordType.DEAL: DealSchema(),
    RecordType.COMPANY: CompanySchema(),
    RecordType.CONTACT: ContactSchema(),
    RecordType.LINK: LinkSchema(),
    RecordType.MEETING: MeetingSchema(),
    RecordType.SUMMARY: SummarySchema(),
    RecordType.NEXT_STEP: NextStepSchema(),
    RecordType.SPEAKER: SpeakerSchema(),
    RecordType.INBOX_ITEM: InboxItemSchema(),
    RecordType.ASSISTANT_DRAFT: AssistantDraftSchema(),
    RecordType.ACTIVITY: ActivitySchema(),
}


class AnyRecord(fields.Field[SyncedRecord]):
    """A record of any type, serialized by the schema of that type, or null."""

    def __init__(self) -> None:
        component_names = map(get_component_name, RECORD_SCHEMAS.values())
        super().__init__(metadata={"anyOf": [*component_names, {"type": "null"}]})

    def _serialize(
        self, value: SyncedRecord | None, attr: str | None, obj: Any, **kwargs: Any
    ) -> Any:
        return RECORD_SCHEMAS[value.record_type].dump(value) if value else None


class FeedQuerySchema(ApiSchema):
    cursor = fields.Integer(load_default=0, validate=require_range(0, MAX_SAFE_JSON_INTEGER))
    limit = fields.Integer(
        load_default=MAX_FEED_PAGE_SIZE, validate=require_range(1, MAX_FEED_PAGE_SIZE)
    )


class ChangeSchema(ResponseSchema):
    type = fields.Enum(RecordType, by_value=True)
    id = fields.UUID()
    version = fields.Integer()
    record = AnyRecord()

    def get_attribute(self, obj: Any, attr: str, default: Any) -> Any:
        # As in RecordSchema, this avoids the default's slow lookup.
        return getattr(obj, attr)


class FeedPageSchema(ResponseSchema):
    changes = fields.List(fields.Nested(ChangeSchema))
    cursor = fields.Integer()
    has_more = fields.Boolean()
