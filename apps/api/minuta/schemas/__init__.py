"""Marshmallow schemas: request validation, serialization and the source of openapi.json."""
