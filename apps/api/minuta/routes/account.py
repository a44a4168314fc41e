from minuta.models.user import User
from minuta.routes.authentication import (
    create_private_blueprint,
    get_current_user,
    get_current_user_id,
)
from minuta.schemas.users import ProfileUpdateSchema, UserSchema
from minuta.services import accounts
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
