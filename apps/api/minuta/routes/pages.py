"""Renders the HTML pages of the hosted login and the password reset."""

from http import HTTPStatus
from typing import Any

from flask import Response, render_template, request
from marshmallow import EXCLUDE, Schema, ValidationError

from minuta.languages import Language
from minuta.schemas.errors import build_validation_error
from minuta.services.records import Fields
from minuta.translations import load_translations

PAGE_HEADERS = {
    # form-action is left out because browsers also apply it to the redirect back to the app.
    "Content-Security-Policy": (
        "default-src 'none'; style-src 'self'; base-uri 'none'; frame-ancestors 'none'"
    ),
    "X-Frame-Options": "DENY",
    # The URL of the reset page is a secret.
    "Referrer-Policy": "no-referrer",
}

HTML_RESPONSE = {"description": "An HTML page", "content": {"text/html": {}}}
# The OpenAPI operation fields that all pages share.
PAGE_OPERATION = {"security": [], "responses": {"200": HTML_RESPONSE, "4XX": HTML_RESPONSE}}


def render_page(template_name: str, status: int = HTTPStatus.OK, **context: Any) -> Response:
    language = _select_language()
    translations = load_translations(language)
    html = render_template(
        template_name,
        language=language,
        texts=translations["pages"],
        error_texts=translations["form_errors"],
        **context,
    )
    return Response(html, status, PAGE_HEADERS)


def render_notice(notice: str, status: int = HTTPStatus.OK) -> Response:
    """Render the texts "<notice>_title" and "<notice>_hint" as a page without a form."""
    return render_page("page.html", status, page_name=notice)


def load_form(schema: Schema) -> Fields:
    """Return the posted form, or raise an ApiError whose fields hold the error codes."""
    try:
        form: Fields = schema.load(request.form.to_dict(), unknown=EXCLUDE)
    except ValidationError as error:
        raise build_validation_error(error.messages_dict) from error
    return form


def _select_language() -> Language:
    """Return the first supported language in ui_locales, and then in Accept-Language."""
    tags = [*request.args.get("ui_locales", "").split(), *request.accept_languages.values()]
    codes = (tag.partition("-")[0].lower() for tag in tags)
    return next((Language(code) for code in codes if code in list(Language)), Language.EN)
