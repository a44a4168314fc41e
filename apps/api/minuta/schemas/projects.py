from marshmallow import fields

from minuta.models.base import MAX_NAME_LENGTH
from minuta.models.project import ProjectStatus
from minuta.schemas.base import ApiSchema, CreateSchema, PageSchema, RecordSchema, UpdateSchema
from minuta.schemas.fields import CalendarDate, Notes, Text, Timestamp


class ProjectFields(ApiSchema):
    name = Text(MAX_NAME_LENGTH, required=True)
    status = fields.Enum(ProjectStatus, by_value=True)
    company_id = fields.UUID(allow_none=True)
    due_date = CalendarDate(allow_none=True)
    notes = Notes()


class ProjectCreateSchema(ProjectFields, CreateSchema):
    pass


class ProjectUpdateSchema(ProjectFields, UpdateSchema):
    pass


class ProjectSchema(ProjectFields, RecordSchema):
    created_at = Timestamp()


class ProjectPageSchema(PageSchema):
    items = fields.List(fields.Nested(ProjectSchema))
