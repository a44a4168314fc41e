from http import HTTPStatus
from uuid import UUID

from minuta.models.inbox_item import InboxItem
from minuta.routes import record_views
from minuta.routes.authentication import create_private_blueprint
from minuta.schemas.base import PageQuerySchema
from minuta.schemas.inbox import (
    InboxItemCreateSchema,
    InboxItemDetailSchema,
    InboxItemPageSchema,
    InboxItemSchema,
    InboxItemUpdateSchema,
)
from minuta.services import inbox
from minuta.services.lookup import Page
from minuta.services.records import Fields

blueprint = create_private_blueprint("inbox", "/inbox")


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, InboxItemPageSchema)
def list_inbox_items(query: Fields) -> Page[InboxItem]:
    return record_views.handle_list(InboxItem, query)


@blueprint.post("")
@blueprint.arguments(InboxItemCreateSchema)
@blueprint.response(201, InboxItemSchema)
@blueprint.alt_response(200, schema=InboxItemSchema, success=True)
def create_inbox_item(fields: Fields) -> tuple[InboxItem, HTTPStatus]:
    return record_views.handle_create(InboxItem, fields, inbox.create_item)


@blueprint.get("/<uuid:id>")
@blueprint.response(200, InboxItemDetailSchema)
def get_inbox_item(id: UUID) -> InboxItem:
    return record_views.handle_get(InboxItem, id)


@blueprint.patch("/<uuid:id>")
@blueprint.arguments(InboxItemUpdateSchema)
@blueprint.response(200, InboxItemSchema)
def update_inbox_item(fields: Fields, id: UUID) -> InboxItem:
    return record_views.handle_update(InboxItem, id, fields, inbox.update_item)


@blueprint.delete("/<uuid:id>")
@blueprint.response(204)
def delete_inbox_item(id: UUID) -> None:
    record_views.handle_delete(InboxItem, id)
