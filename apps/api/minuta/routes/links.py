from http import HTTPStatus
from uuid import UUID

from minuta.models.link import Link
from minuta.routes import record_views
from minuta.routes.authentication import create_private_blueprint
from minuta.schemas.base import PageQuerySchema
from minuta.schemas.links import LinkCreateSchema, LinkPageSchema, LinkSchema
from minuta.services import links
from minuta.services.lookup import Page
from minuta.services.records import Fields

blueprint = create_private_blueprint("links", "/links")


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, LinkPageSchema)
def list_links(query: Fields) -> Page[Link]:
    return record_views.handle_list(Link, query)


@blueprint.post("")
@blueprint.arguments(LinkCreateSchema)
@blueprint.response(201, LinkSchema)
@blueprint.alt_response(200, schema=LinkSchema, success=True)
def create_link(fields: Fields) -> tuple[Link, HTTPStatus]:
    return record_views.handle_create(Link, fields, links.create_link)


@blueprint.get("/<uuid:id>")
@blueprint.response(200, LinkSchema)
def get_link(id: UUID) -> Link:
    return record_views.handle_get(Link, id)


@blueprint.delete("/<uuid:id>")
@blueprint.response(204)
def delete_link(id: UUID) -> None:
    record_views.handle_delete(Link, id)
