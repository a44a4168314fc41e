from http import HTTPStatus
from uuid import UUID

from minuta.models.company import Company
from minuta.routes import record_views
from minuta.routes.authentication import create_private_blueprint
from minuta.schemas.base import PageQuerySchema
from minuta.schemas.companies import (
    CompanyCreateSchema,
    CompanyPageSchema,
    CompanySchema,
    CompanyUpdateSchema,
)
from minuta.services import companies
from minuta.services.lookup import Page
from minuta.services.records import Fields

blueprint = create_private_blueprint("companies", "/companies")


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, CompanyPageSchema)
def list_companies(query: Fields) -> Page[Company]:
    return record_views.handle_list(Company, query)


@blueprint.post("")
@blueprint.arguments(CompanyCreateSchema)
@blueprint.response(201, CompanySchema)
@blueprint.alt_response(200, schema=CompanySchema, success=True)
def create_company(fields: Fields) -> tuple[Company, HTTPStatus]:
    return record_views.handle_create(Company, fields, companies.create_company)


@blueprint.get("/<uuid:id>")
@blueprint.response(200, CompanySchema)
def get_company(id: UUID) -> Company:
    return record_views.handle_get(Company, id)


@blueprint.patch("/<uuid:id>")
@blueprint.arguments(CompanyUpdateSchema)
@blueprint.response(200, CompanySchema)
def update_company(fields: Fields, id: UUID) -> Company:
    return record_views.handle_update(Company, id, fields, companies.update_company)


@blueprint.delete("/<uuid:id>")
@blueprint.response(204)
def delete_company(id: UUID) -> None:
    record_views.handle_delete(Company, id)
