from marshmallow import fields

from minuta.schemas.base import ApiSchema, ResponseSchema
from minuta.schemas.fields import EmailAddress, ExactText, require_min_length
from minuta.schemas.users import ProfileFields, UserSchema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256


class NewPassword(ExactText):
    def __init__(self) -> None:
        super().__init__(
            MAX_PASSWORD_LENGTH, required=True, validate=require_min_length(MIN_PASSWORD_LENGTH)
        )


class RegistrationSchema(ProfileFields):
    email = EmailAddress(required=True)
    password = NewPassword()


class LoginSchema(ApiSchema):
    email = EmailAddress(required=True)
    password = ExactText(MAX_PASSWORD_LENGTH, required=True)


class CredentialsSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()
    user = fields.Nested(UserSchema)
