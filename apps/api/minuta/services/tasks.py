"""Writes to tasks, including the conversion of a meeting's next step."""

from datetime import datetime, time
from zoneinfo import ZoneInfo

from minuta.errors import ConflictError
from minuta.models.activity import ActivityVerb
from minuta.models.meeting import Meeting
from minuta.models.next_step import NextStep, NextStepState
from minuta.models.task import Task, TaskStatus
from minuta.services.links import copy_links
from minuta.services.lookup import find_record, get_record
from minuta.services.records import Fields, create_record, get_edit_time, update_record
from minuta.services.transactions import WriteTransaction

END_OF_DAY = time(23, 59)


def create_task(transaction: WriteTransaction, fields: Fields) -> Task:
    """Create a task. With "source_step_id", convert that next step in the same transaction."""
    step_id = fields.get("source_step_id")
    step = find_record(transaction.owner.id, NextStep, step_id) if step_id else None
    if step:
        return _convert_next_step(transaction, step, fields)
    return create_record(transaction, Task, add_derived_fields(transaction, fields))


def update_task(transaction: WriteTransaction, task: Task, fields: Fields) -> Task:
    is_completion = task.status is TaskStatus.OPEN and fields.get("status") is TaskStatus.DONE
    verb = ActivityVerb.COMPLETED if is_completion else ActivityVerb.UPDATED
    return update_record(transaction, task, add_derived_fields(transaction, fields), verb)


def inherit_step_fields(step: NextStep, meeting: Meeting, fields: Fields) -> Fields:
    """Complete a new task's fields from step. Raise a ConflictError if step already has a task."""
    if step.state is NextStepState.CONVERTED:
        raise ConflictError("step_already_converted", f"next_step id={step.id} already has a task")
    return {
        "project_id": meeting.project_id,
        "deal_id": meeting.deal_id,
        "contact_id": step.assignee_contact_id,
        "assignee_contact_id": step.assignee_contact_id,
        "due_date": None if "due_at" in fields else step.suggested_due,
        **fields,
    }


def _convert_next_step(transaction: WriteTransaction, step: NextStep, fields: Fields) -> Task:
    meeting = get_record(transaction.owner.id, Meeting, step.meeting_id)
    task_fields = add_derived_fields(transaction, inherit_step_fields(step, meeting, fields))
    task = create_record(transaction, Task, task_fields)
    copy_links(transaction, meeting, task)
    step.state = NextStepState.CONVERTED
    transaction.record_change(step)
    return task


def add_derived_fields(transaction: WriteTransaction, fields: Fields) -> Fields:
    """Complete the pairs (due_date, due_at) and (status, completed_at).

    Both halves of a pair are always written together, so the per-field merge cannot combine
    the due_date of one edit with the due_at of another.
    """
    values = dict(fields)
    if fields.get("due_date"):
        time_zone = ZoneInfo(transaction.owner.time_zone)
        values["due_at"] = datetime.combine(fields["due_date"], END_OF_DAY, time_zone)
    elif "due_date" in fields or "due_at" in fields:
        values |= {"due_date": None, "due_at": fields.get("due_at")}

    if "status" in fields:
        is_done = fields["status"] is TaskStatus.DONE
        values["completed_at"] = get_edit_time(transaction, fields) if is_done else None
    return values
