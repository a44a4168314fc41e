from marshmallow import fields

from minuta.contact_files.duplicates import MatchedField
from minuta.contact_files.types import RowErrorCode
from minuta.schemas.base import ApiSchema, ResponseSchema
from minuta.schemas.files import FileContent


class ImportRequestSchema(ApiSchema):
    file = FileContent(required=True)
    dry_run = fields.Boolean(
        load_default=False, metadata={"description": "Return the result without saving it."}
    )


class ImportRowSchema(ResponseSchema):
    row_number = fields.Integer(
        metadata={"description": "The row as a spreadsheet numbers it, or the vCard's position."}
    )


class ImportedContactSchema(ImportRowSchema):
    full_name = fields.String()
    email = fields.String(allow_none=True)
    phone = fields.String(allow_none=True)
    company_name = fields.String(allow_none=True)
    notes = fields.String()
    has_unusable_phone = fields.Boolean(
        metadata={"description": "No phone of the row has an E.164 form; notes holds them."}
    )


class ImportDuplicateSchema(ImportRowSchema):
    name = fields.String()
    matched_field = fields.Enum(MatchedField, by_value=True)
    matched_name = fields.String()
    matched_row_number = fields.Integer(
        allow_none=True, metadata={"description": "Null when the match is in the account."}
    )


class ImportRowErrorSchema(ImportRowSchema):
    name = fields.String()
    code = fields.Enum(RowErrorCode, by_value=True)


class ImportResultSchema(ResponseSchema):
    contacts = fields.List(fields.Nested(ImportedContactSchema))
    new_company_names = fields.List(fields.String())
    duplicates = fields.List(fields.Nested(ImportDuplicateSchema))
    duplicate_count = fields.Integer()
    row_errors = fields.List(fields.Nested(ImportRowErrorSchema))
