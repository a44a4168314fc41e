from http import HTTPStatus
from uuid import UUID

from minuta.models.contact import Contact
from minuta.routes import record_views
from minuta.routes.authentication import create_private_blueprint
from minuta.schemas.base import PageQuerySchema
from minuta.schemas.contacts import (
    ContactCreateSchema,
    ContactPageSchema,
    ContactSchema,
    ContactUpdateSchema,
)
from minuta.services import contacts
from minuta.services.lookup import Page
from minuta.services.records import Fields

blueprint = create_private_blueprint("contacts", "/contacts")


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ContactPageSchema)
def list_contacts(query: Fields) -> Page[Contact]:
    return record_views.handle_list(Contact, query)


@blueprint.post("")
@blueprint.arguments(ContactCreateSchema)
@blueprint.response(201, ContactSchema)
@blueprint.alt_response(200, schema=ContactSchema, success=True)
def create_contact(fields: Fields) -> tuple[Contact, HTTPStatus]:
    return record_views.handle_create(Contact, fields, contacts.create_contact)


@blueprint.get("/<uuid:id>")
@blueprint.response(200, ContactSchema)
def get_contact(id: UUID) -> Contact:
    return record_views.handle_get(Contact, id)


@blueprint.patch("/<uuid:id>")
@blueprint.arguments(ContactUpdateSchema)
@blueprint.response(200, ContactSchema)
def update_contact(fields: Fields, id: UUID) -> Contact:
    return record_views.handle_update(Contact, id, fields, contacts.update_contact)


@blueprint.delete("/<uuid:id>")
@blueprint.response(204)
def delete_contact(id: UUID) -> None:
    record_views.handle_delete(Contact, id)
