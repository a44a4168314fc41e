from minuta.models.user import User
from minuta.routes.authentication import (
    create_private_blueprint,
    get_current_login_id,
    get_current_user,
    get_current_user_id,
)
from minuta.routes.limits import limit_password_attempts
from minuta.schemas.auth import AccountDeletionSchema, PasswordChangeSchema
from minuta.schemas.users import ProfileUpdateSchema, UserSchema
from minuta.services import account_deletion, accounts
from minuta.services.records import Fields
from minuta.services.transactions import begin_write

blueprint = create_private_blueprint("account", "/account")


@blueprint.get("")
@blueprint.response(200, UserSchema)
def get_account() -> User:
    return get_current_user()


@blueprint.patch("")
@blueprint.arguments(ProfileUpdateSchema)
@blueprint.response(200, UserSchema)
def update_account(fields: Fields) -> User:
    with begin_write(get_current_user_id()) as transaction:
        return accounts.update_profile(transaction, fields)


@blueprint.delete("")
@blueprint.arguments(AccountDeletionSchema)
@blueprint.response(204)
def delete_account(fields: Fields) -> None:
    """Delete every record and audio file, and end every login."""
    user = get_current_user()
    with limit_password_attempts(user.email):
        account_deletion.delete_account(user, fields["password"])


@blueprint.post("/password")
@blueprint.arguments(PasswordChangeSchema)
@blueprint.response(204)
def change_password(fields: Fields) -> None:
    """Change the password and end the other logins. The caller's tokens stay valid."""
    user = get_current_user()
    with limit_password_attempts(user.email):
        accounts.change_password(
            user, get_current_login_id(), fields["current_password"], fields["new_password"]
        )
