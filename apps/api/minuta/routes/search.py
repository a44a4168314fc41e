from minuta.routes.authentication import create_private_blueprint, get_current_user_id
from minuta.schemas.search import SearchQuerySchema, SearchResultSchema
from minuta.services import search
from minuta.services.records import Fields
from minuta.services.search import SearchGroup

blueprint = create_private_blueprint("search", "/search")


@blueprint.get("")
@blueprint.arguments(SearchQuerySchema, location="query")
@blueprint.response(200, SearchResultSchema)
def search_records(query: Fields) -> dict[str, list[SearchGroup]]:
    """Find the records that contain every term of q, ignoring case and accents."""
    return {"groups": search.search_records(get_current_user_id(), query["q"])}
