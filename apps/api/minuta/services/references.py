"""Foreign keys between synchronized records, read from the models' metadata."""

from collections.abc import Mapping
from dataclasses import dataclass
from functools import cache
from typing import Any
from uuid import UUID

from minuta.casing import convert_to_camel_case
from minuta.errors import FieldError, NotFoundError, RecordDeletedError
from minuta.models.base import SyncedRecord
from minuta.services.lookup import RecordT, get_record_for_write, get_synced_models


@dataclass(frozen=True)
class Reference:
    source: type[SyncedRecord]
    field_name: str
    target: type[SyncedRecord]
    is_optional: bool


@cache
def list_references() -> list[Reference]:
    model_by_table = {model.__table__: model for model in get_synced_models().values()}
    return [
        Reference(model, key.parent.name, target, bool(key.parent.nullable))
        for table, model in model_by_table.items()
        for key in table.foreign_keys
        if (target := model_by_table.get(key.column.table))
    ]


def get_referenced_record(
    owner_id: UUID, model: type[RecordT], record_id: UUID, field_name: str
) -> RecordT:
    """Return the record that field_name refers to. An unknown or foreign id is a FieldError."""
    try:
        return get_record_for_write(owner_id, model, record_id)
    except NotFoundError as error:
        raise FieldError(convert_to_camel_case(field_name), "not_found", error.message) from error


def resolve_references(
    owner_id: UUID, model: type[SyncedRecord], values: Mapping[str, Any]
) -> dict[str, Any]:
    """Check the foreign keys in values, and clear optional ones whose target was deleted.

    A client can queue a record offline while another client deletes its project. That record is
    stored without the project rather than refused.
    """
    resolved_values = dict(values)
    for reference in list_references():
        target_id = values.get(reference.field_name)
        if reference.source is not model or target_id is None:
            continue
        try:
            get_referenced_record(owner_id, reference.target, target_id, reference.field_name)
        except RecordDeletedError:
            if not reference.is_optional:
                raise
            resolved_values[reference.field_name] = None
    return resolved_values
