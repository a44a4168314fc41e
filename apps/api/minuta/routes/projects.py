from http import HTTPStatus
from uuid import UUID

from minuta.models.project import Project
from minuta.routes import record_views
from minuta.routes.authentication import create_private_blueprint
from minuta.schemas.base import PageQuerySchema
from minuta.schemas.projects import (
    ProjectCreateSchema,
    ProjectPageSchema,
    ProjectSchema,
    ProjectUpdateSchema,
)
from minuta.services import projects
from minuta.services.lookup import Page
from minuta.services.records import Fields

blueprint = create_private_blueprint("projects", "/projects")


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, ProjectPageSchema)
def list_projects(query: Fields) -> Page[Project]:
    return record_views.handle_list(Project, query)


@blueprint.post("")
@blueprint.arguments(ProjectCreateSchema)
@blueprint.response(201, ProjectSchema)
@blueprint.alt_response(200, schema=ProjectSchema, success=True)
def create_project(fields: Fields) -> tuple[Project, HTTPStatus]:
    return record_views.handle_create(Project, fields, projects.create_project)


@blueprint.get("/<uuid:id>")
@blueprint.response(200, ProjectSchema)
def get_project(id: UUID) -> Project:
    return record_views.handle_get(Project, id)


@blueprint.patch("/<uuid:id>")
@blueprint.arguments(ProjectUpdateSchema)
@blueprint.response(200, ProjectSchema)
def update_project(fields: Fields, id: UUID) -> Project:
    return record_views.handle_update(Project, id, fields, projects.update_project)


@blueprint.delete("/<uuid:id>")
@blueprint.response(204)
def delete_project(id: UUID) -> None:
    record_views.handle_delete(Project, id)
