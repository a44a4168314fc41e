from minuta.config import get_settings
from minuta.extensions import limiter
from minuta.models.mailbox import Mailbox
from minuta.routes.authentication import create_private_blueprint, get_current_user_id
from minuta.routes.limits import get_user_key
from minuta.schemas.errors import ErrorResponseSchema
from minuta.schemas.mailbox import MailboxConnectSchema, MailboxSchema
from minuta.services import mailboxes
from minuta.services.records import Fields

blueprint = create_private_blueprint("mailbox", "/mailbox")
limit_connections = limiter.limit(lambda: get_settings().mailbox_rate_limit, key_func=get_user_key)


@blueprint.get("")
@blueprint.response(200, MailboxSchema)
@blueprint.alt_response(404, schema=ErrorResponseSchema, description="mailbox_not_connected")
def get_mailbox() -> Mailbox:
    return mailboxes.get_mailbox(get_current_user_id())


@blueprint.put("")
@blueprint.alt_response(
    422,
    schema=ErrorResponseSchema,
    description=(
        "validation_failed, or mailbox_check_failed, where fields.imap and fields.smtp each hold "
        "one value of the enum Mailbox.errorCode if that login failed."
    ),
)
@limit_connections
@blueprint.arguments(MailboxConnectSchema)
@blueprint.response(200, MailboxSchema)
def connect_mailbox(fields: Fields) -> Mailbox:
    return mailboxes.connect_mailbox(get_current_user_id(), fields)


@blueprint.delete("")
@blueprint.response(204)
def disconnect_mailbox() -> None:
    mailboxes.disconnect_mailbox(get_current_user_id())


@blueprint.post("/sync")
@limit_connections
@blueprint.response(202, MailboxSchema)
def request_mailbox_sync() -> Mailbox:
    return mailboxes.request_sync(get_current_user_id())
