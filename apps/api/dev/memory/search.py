"""Unranked substring search over titles, notes and transcripts."""

from flask_smorest import Blueprint

from dev.memory.auth import get_current_account
from dev.memory.store import Account
from minuta.models.base import SyncedRecord
from minuta.models.search import SEARCH_COLUMNS
from minuta.nlp.text import fold_text
from minuta.schemas.search import SearchQuerySchema, SearchResultSchema
from minuta.services.records import Fields
from minuta.services.search_snippets import build_snippet

blueprint = Blueprint("search", __name__)


@blueprint.get("/search")
@blueprint.arguments(SearchQuerySchema, location="query")
@blueprint.response(200, SearchResultSchema)
def search_records(query: Fields) -> Fields:
    account = get_current_account()
    terms = fold_text(query["q"]).split()
    groups = []
    for model in SEARCH_COLUMNS:
        records = account.list_records(model)
        hits = [hit for record in records if (hit := _match_record(account, record, terms))]
        if terms and hits:
            groups.append({"type": model.record_type, "items": hits, "has_more": False})
    return {"groups": groups}


def _match_record(account: Account, record: SyncedRecord, terms: list[str]) -> Fields | None:
    title = getattr(record, SEARCH_COLUMNS[type(record)].display_title.key)
    passages: list[tuple[str, int | None]] = [(getattr(record, "notes", ""), None)]
    if transcript := account.transcripts_by_meeting_id.get(record.id):
        passages += [(segment.text, segment.start_ms) for segment in transcript.segments]
    for text, start_ms in passages:
        if all(term in fold_text(f"{title} {text}") for term in terms):
            snippet = build_snippet(text, terms)
            return {"id": record.id, "title": title, "snippet": snippet, "start_ms": start_ms}
    return None
