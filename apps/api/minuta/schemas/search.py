from typing import Any

from marshmallow import fields, post_dump

from minuta.models.search import SEARCH_COLUMNS
from minuta.schemas.base import ApiSchema, ResponseSchema
from minuta.schemas.fields import ExactText

MAX_QUERY_LENGTH = 200


class SearchQuerySchema(ApiSchema):
    q = ExactText(MAX_QUERY_LENGTH, required=True)


class SearchHitSchema(ApiSchema):
    id = fields.UUID(required=True)
    title = fields.String(required=True)
    snippet = fields.String(required=True, metadata={"description": "Plain text, possibly empty."})
    start_ms = fields.Integer(metadata={"description": "Present for a hit in a transcript."})

    @post_dump
    def omit_absent_fields(self, data: dict[str, Any], **kwargs: Any) -> dict[str, Any]:
        return {key: value for key, value in data.items() if value is not None}


class SearchGroupSchema(ResponseSchema):
    type = fields.String(metadata={"enum": [model.record_type.value for model in SEARCH_COLUMNS]})
    items = fields.List(fields.Nested(SearchHitSchema))
    has_more = fields.Boolean(metadata={"description": "More records match than items holds."})


class SearchResultSchema(ResponseSchema):
    groups = fields.List(fields.Nested(SearchGroupSchema))
