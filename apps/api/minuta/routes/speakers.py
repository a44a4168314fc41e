from uuid import UUID

from minuta.models.speaker import Speaker
from minuta.routes import record_views
from minuta.routes.authentication import create_private_blueprint
from minuta.schemas.speakers import SpeakerSchema, SpeakerUpdateSchema
from minuta.services import speakers
from minuta.services.records import Fields

blueprint = create_private_blueprint("speakers", "/speakers")


@blueprint.patch("/<uuid:id>")
@blueprint.arguments(SpeakerUpdateSchema)
@blueprint.response(200, SpeakerSchema)
def update_speaker(fields: Fields, id: UUID) -> Speaker:
    """Name or merge a speaker. Each of contactId and isOwner resets the other."""
    return record_views.handle_update(Speaker, id, fields, speakers.update_speaker)
