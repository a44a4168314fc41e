"""Parses a multipart request, text fields and files together, with one schema."""

from typing import Any

from flask import Request
from flask_smorest import Blueprint
from marshmallow import Schema
from webargs.multidictproxy import MultiDictProxy
from werkzeug.datastructures import CombinedMultiDict


def parse_multipart(blueprint: Blueprint, schema: type[Schema]) -> Any:
    """Return the decorator that validates and documents a multipart body."""
    return blueprint.arguments(schema, location="files")


@Blueprint.ARGUMENTS_PARSER.location_loader("files")
def _load_parts(request: Request, schema: Schema) -> MultiDictProxy:
    # With separate "form" and "files" schemas, openapi.json would describe only one of them.
    parts: list[Any] = [request.files, request.form]
    return MultiDictProxy(CombinedMultiDict(parts), schema)
