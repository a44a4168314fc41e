from minuta.routes.authentication import create_private_blueprint, get_current_user_id
from minuta.schemas.sync import FeedPageSchema, FeedQuerySchema
from minuta.services import change_feed
from minuta.services.change_feed import FeedPage
from minuta.services.records import Fields

blueprint = create_private_blueprint("sync", "/sync")


@blueprint.get("")
@blueprint.arguments(FeedQuerySchema, location="query")
@blueprint.response(200, FeedPageSchema)
def list_changes(query: Fields) -> FeedPage:
    """Return the records that changed after cursor. The first cursor is 0."""
    return change_feed.list_changes(get_current_user_id(), query["cursor"], query["limit"])
