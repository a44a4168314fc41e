from minuta.routes.authentication import create_private_blueprint, get_current_user
from minuta.routes.limits import limit_body_size
from minuta.routes.multipart import parse_multipart
from minuta.schemas.contact_import import ImportRequestSchema, ImportResultSchema
from minuta.services import contact_import
from minuta.services.contact_import import ImportPlan
from minuta.services.records import Fields

MAX_IMPORT_BYTES = 20 * 1024 * 1024

blueprint = create_private_blueprint("contact_import", "/contacts")


@blueprint.post("/import")
@limit_body_size(MAX_IMPORT_BYTES)
@parse_multipart(blueprint, ImportRequestSchema)
@blueprint.response(200, ImportResultSchema)
def import_contacts(fields: Fields) -> ImportPlan:
    """Add the contacts of a vCard or CSV file that the account does not have yet.

    An unusable file is a 422 whose `file` field has the code `unsupported_file`, `malformed_csv`
    or `too_many_contacts`.
    """
    return contact_import.import_contacts(
        get_current_user(), fields["file"], is_dry_run=fields["dry_run"]
    )
