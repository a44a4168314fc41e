from http import HTTPStatus
from uuid import UUID, uuid4

from minuta.config import get_settings
from minuta.extensions import limiter
from minuta.models.assistant_draft import AssistantDraft
from minuta.routes import record_views
from minuta.routes.authentication import (
    create_private_blueprint,
    get_current_user,
    get_current_user_id,
)
from minuta.routes.limits import get_user_key
from minuta.schemas.base import PageQuerySchema
from minuta.schemas.drafts import (
    AssistantDraftPageSchema,
    AssistantDraftSchema,
    AssistantReplySchema,
    AssistantRequestSchema,
    DraftConfirmationSchema,
    DraftUpdateSchema,
    EmailDraftCreateSchema,
)
from minuta.services import draft_confirmation, draft_creation, drafts
from minuta.services.lookup import Page
from minuta.services.records import Fields

blueprint = create_private_blueprint("drafts", "/assistant/drafts")

limit_draft_creation = limiter.shared_limit(
    lambda: get_settings().assistant_rate_limit, scope="draft_creation", key_func=get_user_key
)


@blueprint.get("")
@blueprint.arguments(PageQuerySchema, location="query")
@blueprint.response(200, AssistantDraftPageSchema)
def list_drafts(query: Fields) -> Page[AssistantDraft]:
    return record_views.handle_list(AssistantDraft, query)


@blueprint.post("")
@limit_draft_creation
@blueprint.arguments(AssistantRequestSchema)
@blueprint.response(200, AssistantReplySchema)
def create_drafts(fields: Fields) -> Fields:
    request_id = fields.get("request_id") or uuid4()
    return {"drafts": draft_creation.create_drafts(get_current_user(), fields["text"], request_id)}


@blueprint.post("/email")
@limit_draft_creation
@blueprint.arguments(EmailDraftCreateSchema)
@blueprint.response(201, AssistantDraftSchema)
@blueprint.alt_response(200, schema=AssistantDraftSchema, success=True)
def create_email_draft(fields: Fields) -> tuple[AssistantDraft, HTTPStatus]:
    return record_views.handle_create(AssistantDraft, fields, draft_creation.create_email_draft)


@blueprint.get("/<uuid:id>")
@blueprint.response(200, AssistantDraftSchema)
def get_draft(id: UUID) -> AssistantDraft:
    return record_views.handle_get(AssistantDraft, id)


@blueprint.patch("/<uuid:id>")
@blueprint.arguments(DraftUpdateSchema)
@blueprint.response(200, AssistantDraftSchema)
def update_draft(fields: Fields, id: UUID) -> AssistantDraft:
    return record_views.handle_update(AssistantDraft, id, fields, drafts.update_draft)


@blueprint.post("/<uuid:id>/confirm")
@blueprint.arguments(DraftConfirmationSchema, required=False)
@blueprint.response(200, AssistantDraftSchema)
def confirm_draft(fields: Fields, id: UUID) -> AssistantDraft:
    return draft_confirmation.confirm_draft(get_current_user_id(), id, fields.get("version"))


@blueprint.post("/<uuid:id>/discard")
@blueprint.response(200, AssistantDraftSchema)
def discard_draft(id: UUID) -> AssistantDraft:
    return drafts.discard_draft(get_current_user_id(), id)
