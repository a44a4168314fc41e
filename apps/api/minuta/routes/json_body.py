"""Loads JSON request bodies.

The loader of webargs treats a body with another Content-Type as empty, so a PATCH would answer
200 and drop the edit. It also lets the decoder's nesting and integer limits escape as a 500.
"""

from typing import Any

from flask import Request
from flask_smorest import Blueprint
from marshmallow import Schema, missing
from werkzeug.exceptions import BadRequest


def register_json_loader() -> None:
    Blueprint.ARGUMENTS_PARSER.location_loader("json")(_load_json)


def _load_json(request: Request, _schema: Schema) -> Any:
    if not request.get_data():
        return missing
    try:
        return request.get_json()
    except RecursionError as error:
        raise BadRequest("the JSON body is nested too deeply") from error
