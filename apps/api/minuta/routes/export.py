from tempfile import TemporaryFile

from flask import Response, send_file

from minuta.clock import get_current_time
from minuta.export.archive import write_archive
from minuta.routes.authentication import create_private_blueprint, get_current_user
from minuta.schemas.files import BINARY_SCHEMA

blueprint = create_private_blueprint("export", "/account")


@blueprint.get("/export")
@blueprint.response(200, BINARY_SCHEMA, content_type="application/zip")
def export_account() -> Response:
    """Download every record as JSON and CSV, and every meeting as Markdown."""
    file = TemporaryFile()  # noqa: SIM115 (closing the response closes and deletes the file)
    write_archive(file, get_current_user())
    byte_count = file.tell()
    file.seek(0)
    file_name = f"minuta-{get_current_time().date()}.zip"
    response = send_file(file, "application/zip", as_attachment=True, download_name=file_name)
    response.content_length = byte_count
    return response
