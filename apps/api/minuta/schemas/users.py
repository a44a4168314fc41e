from functools import cache
from zoneinfo import available_timezones

from marshmallow import ValidationError, fields, validate

from minuta.languages import Language
from minuta.models.base import MAX_NAME_LENGTH
from minuta.schemas.base import ApiSchema, PartialSchema, ResponseSchema
from minuta.schemas.fields import Text, Timestamp

# available_timezones reads every zone file on each call.
list_time_zones = cache(available_timezones)


def _validate_time_zone(time_zone: str) -> None:
    if time_zone not in list_time_zones():
        raise ValidationError("invalid: not an IANA time zone")


class ProfileFields(ApiSchema):
    display_name = Text(MAX_NAME_LENGTH, required=True)
    locale = fields.Enum(Language, by_value=True, required=True)
    time_zone = fields.String(required=True, validate=_validate_time_zone)
    region = fields.String(
        allow_none=True,
        validate=[
            validate.Length(equal=2, error="invalid: expected 2 letters"),
            validate.Regexp("^[A-Z]{2}$", error="invalid: not an ISO 3166 alpha-2 code"),
        ],
    )


class ProfileUpdateSchema(ProfileFields, PartialSchema):
    pass


class UserSchema(ProfileFields, ResponseSchema):
    id = fields.UUID()
    email = fields.String()
    created_at = Timestamp()
