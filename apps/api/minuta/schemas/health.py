from marshmallow import fields

from minuta.schemas.base import ResponseSchema


class HealthSchema(ResponseSchema):
    status = fields.String()
