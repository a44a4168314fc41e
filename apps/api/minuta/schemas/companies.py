from marshmallow import fields

from minuta.models.base import MAX_NAME_LENGTH, MAX_URL_LENGTH
from minuta.parsing.addresses import parse_domain
from minuta.schemas.base import ApiSchema, CreateSchema, PageSchema, RecordSchema, UpdateSchema
from minuta.schemas.fields import Notes, Text, Timestamp


class CompanyFields(ApiSchema):
    name = Text(MAX_NAME_LENGTH, required=True)
    domain = Text(MAX_URL_LENGTH, parse_domain, allow_none=True)
    notes = Notes()


class CompanyCreateSchema(CompanyFields, CreateSchema):
    pass


class CompanyUpdateSchema(CompanyFields, UpdateSchema):
    pass


class CompanySchema(CompanyFields, RecordSchema):
    created_at = Timestamp()


class CompanyPageSchema(PageSchema):
    items = fields.List(fields.Nested(CompanySchema))
