"""The rules of each record type that need no database."""

from dev.memory.store import Account
from minuta.models.base import SyncedRecord
from minuta.models.contact import Contact
from minuta.models.deal import Deal
from minuta.models.inbox_item import InboxItem, LinkedType
from minuta.models.link import Link
from minuta.models.meeting import Meeting
from minuta.models.next_step import NextStep, NextStepState
from minuta.models.task import Task
from minuta.services.contacts import normalize_phone
from minuta.services.deals import get_default_currency, normalize_deal_value
from minuta.services.lookup import RecordT
from minuta.services.meeting_status import is_transition_allowed
from minuta.services.records import Fields
from minuta.services.tasks import add_derived_fields, inherit_step_fields


def create_record(account: Account, model: type[RecordT], fields: Fields) -> RecordT:
    if model is Deal:
        fields = {"currency": get_default_currency(account.user.region), **fields}
    if model is Link and (link := _find_link(account, fields)):
        return account.get_record(model, link.id)
    if step_id := fields.get("source_step_id"):
        step = account.get_record(NextStep, step_id)
        fields = inherit_step_fields(step, account.get_record(Meeting, step.meeting_id), fields)
        account.update_record(step, {"state": NextStepState.CONVERTED})
    return account.create_record(model, _convert_to_columns(account, model, fields))


def update_record(account: Account, record: RecordT, fields: Fields) -> RecordT:
    values = dict(_convert_to_columns(account, type(record), fields))
    status = values.get("status")
    if isinstance(record, Meeting) and status and not is_transition_allowed(record, status):
        del values["status"]
    return account.update_record(record, values)


def _find_link(account: Account, fields: Fields) -> Link | None:
    record_ids = {fields["from_id"], fields["to_id"]}
    links = account.list_records(Link)
    return next((link for link in links if {link.from_id, link.to_id} == record_ids), None)


def _convert_to_columns(account: Account, model: type[SyncedRecord], fields: Fields) -> Fields:
    if model is Task:
        return add_derived_fields(account.build_transaction(), fields)
    if model is Deal:
        return normalize_deal_value(fields, account.user.locale)
    if model is Contact:
        return normalize_phone(fields, account.user.region)
    if model is InboxItem and fields.keys() & {"linked_type", "linked_id"}:
        return _convert_inbox_link(fields)
    return fields


def _convert_inbox_link(fields: Fields) -> Fields:
    values = {"is_link_confirmed": True, **fields}
    linked_type, linked_id = values.pop("linked_type", None), values.pop("linked_id", None)
    # The foreign keys come first, because clearing one resets the other link columns.
    return {
        "project_id": linked_id if linked_type is LinkedType.PROJECT else None,
        "deal_id": linked_id if linked_type is LinkedType.DEAL else None,
        **values,
    }
