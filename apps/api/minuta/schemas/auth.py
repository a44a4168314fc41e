from collections.abc import Mapping

from marshmallow import Schema, ValidationError, fields, validates_schema

from minuta.schemas.base import ApiSchema, ResponseSchema
from minuta.schemas.fields import EmailAddress, ExactText, require_min_length
from minuta.schemas.users import ProfileFields, UserSchema

MIN_PASSWORD_LENGTH = 8
MAX_PASSWORD_LENGTH = 256


class CurrentPassword(ExactText):
    def __init__(self) -> None:
        super().__init__(MAX_PASSWORD_LENGTH, required=True)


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
    password = CurrentPassword()


class PasswordChangeSchema(ApiSchema):
    current_password = CurrentPassword()
    new_password = NewPassword()


class PasswordResetRequestSchema(ApiSchema):
    email = EmailAddress(required=True)


class PasswordResetFormSchema(ApiSchema):
    password = NewPassword()
    confirmation = fields.String(required=True)

    @validates_schema
    def validate_confirmation(self, form: Mapping[str, str], **_options: object) -> None:
        if form["confirmation"] != form["password"]:
            raise ValidationError("mismatch: differs from password", "confirmation")


class AccountDeletionSchema(ApiSchema):
    password = CurrentPassword()


class CredentialsSchema(ResponseSchema):
    access_token = fields.String()
    refresh_token = fields.String()
    user = fields.Nested(UserSchema)


class OAuthTokenSchema(Schema):
    """The token response of RFC 6749, whose keys are snake_case."""

    access_token = fields.String(required=True)
    refresh_token = fields.String(required=True)
    token_type = fields.String(required=True)
    expires_in = fields.Integer(required=True)
