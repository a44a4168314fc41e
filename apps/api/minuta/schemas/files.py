from collections.abc import Mapping
from typing import Any

from marshmallow import ValidationError, fields
from werkzeug.datastructures import FileStorage

BINARY_SCHEMA = {"type": "string", "format": "binary"}


class FileContent(fields.Field[bytes]):
    """The bytes of a file part of a multipart request."""

    def __init__(self, **kwargs: Any) -> None:
        super().__init__(metadata=BINARY_SCHEMA, **kwargs)

    def _deserialize(
        self, value: Any, attr: str | None, data: Mapping[str, Any] | None, **kwargs: Any
    ) -> bytes:
        if not isinstance(value, FileStorage):
            raise ValidationError("invalid: must be a part with a file name")
        return value.stream.read()
