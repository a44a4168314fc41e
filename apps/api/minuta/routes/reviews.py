from uuid import UUID

from minuta.models.meeting import Meeting
from minuta.routes import record_views
from minuta.routes.authentication import create_private_blueprint, get_current_user_id
from minuta.schemas.meetings import MeetingSchema
from minuta.schemas.reviews import RetrySchema, ReviewSchema, SegmentUpdateSchema
from minuta.services import corrections, reviews
from minuta.services.records import Fields

blueprint = create_private_blueprint("reviews", "/meetings")


@blueprint.get("/<uuid:id>/review")
@blueprint.response(200, ReviewSchema)
def get_review(id: UUID) -> reviews.Review:
    return reviews.get_review(get_current_user_id(), id)


@blueprint.patch("/<uuid:id>/segments/<int(max=1000000):index>")
@blueprint.arguments(SegmentUpdateSchema)
@blueprint.response(200, MeetingSchema)
def correct_segment(fields: Fields, id: UUID, index: int) -> Meeting:
    """Correct a transcript line. 409: meeting_processing, transcript_replaced."""
    segment_fields = {**fields, "segment_index": index}
    return record_views.handle_update(Meeting, id, segment_fields, corrections.correct_segment)


@blueprint.post("/<uuid:id>/retry")
@blueprint.arguments(RetrySchema, required=False)
@blueprint.response(200, MeetingSchema)
def retry_processing(fields: Fields, id: UUID) -> Meeting:
    """Process the audio again. 409: has_corrections, meeting_processing, no_audio."""
    return record_views.handle_update(Meeting, id, fields, corrections.retry_processing)
