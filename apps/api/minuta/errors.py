"""Errors that the API reports to its clients. routes/error_handlers.py serializes them."""

from collections.abc import Mapping
from http import HTTPStatus
from uuid import UUID


class ApiError(Exception):
    """A refused request. Clients translate code and the codes in fields; message is for logs."""

    def __init__(
        self,
        status: HTTPStatus,
        code: str,
        message: str,
        fields: Mapping[str, list[str]] | None = None,
    ) -> None:
        super().__init__(message)
        self.status = status
        self.code = code
        self.message = message
        self.fields = fields


class UnauthorizedError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.UNAUTHORIZED, code, message)


class NotFoundError(ApiError):
    def __init__(self, resource: str, resource_id: UUID) -> None:
        super().__init__(
            HTTPStatus.NOT_FOUND, "not_found", f"{resource} id={resource_id} does not exist"
        )


class ConflictError(ApiError):
    def __init__(self, code: str, message: str) -> None:
        super().__init__(HTTPStatus.CONFLICT, code, message)


class RecordDeletedError(ApiError):
    def __init__(self, record_type: str, record_id: UUID) -> None:
        super().__init__(
            HTTPStatus.GONE, "record_deleted", f"{record_type} id={record_id} was deleted"
        )


class FieldError(ApiError):
    """One invalid field, named as in the JSON request (camelCase)."""

    def __init__(self, field_name: str, code: str, detail: str) -> None:
        super().__init__(
            HTTPStatus.UNPROCESSABLE_ENTITY,
            "validation_failed",
            f"{field_name}: {detail}",
            {field_name: [code]},
        )
