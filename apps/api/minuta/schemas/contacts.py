from marshmallow import fields

from minuta.models.base import MAX_NAME_LENGTH
from minuta.schemas.base import ApiSchema, CreateSchema, PageSchema, RecordSchema, UpdateSchema
from minuta.schemas.fields import EmailAddress, Notes, Text, Timestamp

MAX_PHONE_LENGTH = 50


class ContactFields(ApiSchema):
    full_name = Text(MAX_NAME_LENGTH, required=True)
    email = EmailAddress(allow_none=True)
    phone = Text(MAX_PHONE_LENGTH, allow_none=True)
    company_id = fields.UUID(allow_none=True)
    notes = Notes()


class ContactCreateSchema(ContactFields, CreateSchema):
    pass


class ContactUpdateSchema(ContactFields, UpdateSchema):
    pass


class ContactSchema(ContactFields, RecordSchema):
    created_at = Timestamp()


class ContactPageSchema(PageSchema):
    items = fields.List(fields.Nested(ContactSchema))
