from http import HTTPStatus
from uuid import UUID

from minuta.models.task import Task
from minuta.routes import record_views
from minuta.routes.authentication import create_private_blueprint
from minuta.schemas.base import PageQuerySchema
from minuta.schemas.tasks import TaskCreateSchema, TaskPageSchema, TaskSchema, TaskUpdateSchema
from minuta.services import tasks
from minuta.services.lookup import Page
from minuta.services.records import Fields

blueprint = create_private_blueprint("tasks", "/tasks")


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, TaskPageSchema)
def list_tasks(query: Fields) -> Page[Task]:
    return record_views.handle_list(Task, query)


@blueprint.post("")
@blueprint.arguments(TaskCreateSchema)
@blueprint.response(201, TaskSchema)
@blueprint.alt_response(200, schema=TaskSchema, success=True)
def create_task(fields: Fields) -> tuple[Task, HTTPStatus]:
    return record_views.handle_create(Task, fields, tasks.create_task)


@blueprint.get("/<uuid:id>")
@blueprint.response(200, TaskSchema)
def get_task(id: UUID) -> Task:
    return record_views.handle_get(Task, id)


@blueprint.patch("/<uuid:id>")
@blueprint.arguments(TaskUpdateSchema)
@blueprint.response(200, TaskSchema)
def update_task(fields: Fields, id: UUID) -> Task:
    return record_views.handle_update(Task, id, fields, tasks.update_task)


@blueprint.delete("/<uuid:id>")
@blueprint.response(204)
def delete_task(id: UUID) -> None:
    record_views.handle_delete(Task, id)
