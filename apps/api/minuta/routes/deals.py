from http import HTTPStatus
from uuid import UUID

from minuta.models.deal import Deal
from minuta.routes import record_views
from minuta.routes.authentication import create_private_blueprint
from minuta.schemas.base import PageQuerySchema
from minuta.schemas.deals import DealCreateSchema, DealPageSchema, DealSchema, DealUpdateSchema
from minuta.services import deals
from minuta.services.lookup import Page
from minuta.services.records import Fields

blueprint = create_private_blueprint("deals", "/deals")


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, DealPageSchema)
def list_deals(query: Fields) -> Page[Deal]:
    return record_views.handle_list(Deal, query)


@blueprint.post("")
@blueprint.arguments(DealCreateSchema)
@blueprint.response(201, DealSchema)
@blueprint.alt_response(200, schema=DealSchema, success=True)
def create_deal(fields: Fields) -> tuple[Deal, HTTPStatus]:
    return record_views.handle_create(Deal, fields, deals.create_deal)


@blueprint.get("/<uuid:id>")
@blueprint.response(200, DealSchema)
def get_deal(id: UUID) -> Deal:
    return record_views.handle_get(Deal, id)


@blueprint.patch("/<uuid:id>")
@blueprint.arguments(DealUpdateSchema)
@blueprint.response(200, DealSchema)
def update_deal(fields: Fields, id: UUID) -> Deal:
    return record_views.handle_update(Deal, id, fields, deals.update_deal)


@blueprint.delete("/<uuid:id>")
@blueprint.response(204)
def delete_deal(id: UUID) -> None:
    record_views.handle_delete(Deal, id)
