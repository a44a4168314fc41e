from marshmallow import fields

from minuta.models.base import MAX_TITLE_LENGTH
from minuta.models.task import TaskPriority, TaskStatus
from minuta.schemas.base import ApiSchema, CreateSchema, PageSchema, RecordSchema, UpdateSchema
from minuta.schemas.fields import CalendarDate, Notes, Text, Timestamp


class TaskFields(ApiSchema):
    title = Text(MAX_TITLE_LENGTH, required=True)
    status = fields.Enum(TaskStatus, by_value=True)
    priority = fields.Enum(TaskPriority, by_value=True)
    due_date = CalendarDate(allow_none=True)
    due_at = Timestamp(allow_none=True)
    project_id = fields.UUID(allow_none=True)
    deal_id = fields.UUID(allow_none=True)
    contact_id = fields.UUID(allow_none=True)
    assignee_contact_id = fields.UUID(allow_none=True)
    notes = Notes()


class TaskCreateSchema(TaskFields, CreateSchema):
    source_step_id = fields.UUID(allow_none=True)


class TaskUpdateSchema(TaskFields, UpdateSchema):
    pass


class TaskSchema(TaskFields, RecordSchema):
    created_at = Timestamp()
    source_step_id = fields.UUID(allow_none=True)
    completed_at = Timestamp(allow_none=True)


class TaskPageSchema(PageSchema):
    items = fields.List(fields.Nested(TaskSchema))
