from http import HTTPStatus
from uuid import UUID

from minuta.models.next_step import NextStep
from minuta.routes import record_views
from minuta.routes.authentication import create_private_blueprint
from minuta.schemas.next_steps import NextStepCreateSchema, NextStepSchema, NextStepUpdateSchema
from minuta.services import next_steps
from minuta.services.records import Fields

blueprint = create_private_blueprint("next_steps", "/next-steps")


@blueprint.post("")
@blueprint.arguments(NextStepCreateSchema)
@blueprint.response(201, NextStepSchema)
@blueprint.alt_response(200, schema=NextStepSchema, success=True)
def create_next_step(fields: Fields) -> tuple[NextStep, HTTPStatus]:
    """Add a next step to a meeting manually."""
    return record_views.handle_create(NextStep, fields, next_steps.create_next_step)


@blueprint.patch("/<uuid:id>")
@blueprint.arguments(NextStepUpdateSchema)
@blueprint.response(200, NextStepSchema)
def update_next_step(fields: Fields, id: UUID) -> NextStep:
    """Edit, dismiss or restore a next step."""
    return record_views.handle_update(NextStep, id, fields, next_steps.update_next_step)
