"""Writes to next steps. services/tasks.py converts them."""

from minuta.models.next_step import NextStep, NextStepState
from minuta.services.records import Fields, create_record, update_record
from minuta.services.transactions import WriteTransaction


def create_next_step(transaction: WriteTransaction, fields: Fields) -> NextStep:
    return create_record(transaction, NextStep, fields)


def update_next_step(transaction: WriteTransaction, step: NextStep, fields: Fields) -> NextStep:
    if step.state is NextStepState.CONVERTED:
        # A queued dismiss or restore must not make the step convertible again.
        fields = {name: value for name, value in fields.items() if name != "state"}
    return update_record(transaction, step, fields)
