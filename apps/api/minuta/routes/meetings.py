from http import HTTPStatus
from uuid import UUID

from minuta.models.meeting import Meeting
from minuta.routes import record_views
from minuta.routes.authentication import create_private_blueprint
from minuta.schemas.base import PageQuerySchema
from minuta.schemas.meetings import (
    MeetingCreateSchema,
    MeetingPageSchema,
    MeetingSchema,
    MeetingUpdateSchema,
)
from minuta.services import meetings
from minuta.services.lookup import Page
from minuta.services.records import Fields

blueprint = create_private_blueprint("meetings", "/meetings")


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, MeetingPageSchema)
def list_meetings(query: Fields) -> Page[Meeting]:
    return record_views.handle_list(Meeting, query)


@blueprint.post("")
@blueprint.arguments(MeetingCreateSchema)
@blueprint.response(201, MeetingSchema)
@blueprint.alt_response(200, schema=MeetingSchema, success=True)
def create_meeting(fields: Fields) -> tuple[Meeting, HTTPStatus]:
    return record_views.handle_create(Meeting, fields, meetings.create_meeting)


@blueprint.get("/<uuid:id>")
@blueprint.response(200, MeetingSchema)
def get_meeting(id: UUID) -> Meeting:
    return record_views.handle_get(Meeting, id)


@blueprint.patch("/<uuid:id>")
@blueprint.arguments(MeetingUpdateSchema)
@blueprint.response(200, MeetingSchema)
def update_meeting(fields: Fields, id: UUID) -> Meeting:
    return record_views.handle_update(Meeting, id, fields, meetings.update_meeting)


@blueprint.delete("/<uuid:id>")
@blueprint.response(204)
def delete_meeting(id: UUID) -> None:
    record_views.handle_delete(Meeting, id, meetings.delete_meeting)
