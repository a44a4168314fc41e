from flask_smorest import Blueprint

from minuta.schemas.health import HealthSchema
from minuta.services.health import check_dependencies

blueprint = Blueprint("health", __name__, url_prefix="/health")


@blueprint.get("")
@blueprint.doc(security=[])
@blueprint.response(200, HealthSchema)
def get_health() -> dict[str, str]:
    """Answer 200 when PostgreSQL and Redis answer, and 503 otherwise."""
    check_dependencies()
    return {"status": "ok"}
