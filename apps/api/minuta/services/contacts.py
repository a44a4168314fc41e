"""Writes to contacts."""

from minuta.errors import FieldError
from minuta.models.contact import Contact
from minuta.parsing.errors import ParseError
from minuta.parsing.phones import parse_phone
from minuta.services.records import Fields, create_record, update_record
from minuta.services.transactions import WriteTransaction


def create_contact(transaction: WriteTransaction, fields: Fields) -> Contact:
    return create_record(transaction, Contact, normalize_phone(fields, transaction.owner.region))


def update_contact(transaction: WriteTransaction, contact: Contact, fields: Fields) -> Contact:
    return update_record(transaction, contact, normalize_phone(fields, transaction.owner.region))


def normalize_phone(fields: Fields, region: str | None) -> Fields:
    if fields.get("phone") is None:
        return fields
    try:
        return {**fields, "phone": parse_phone(fields["phone"], region)}
    except ParseError as error:
        raise FieldError("phone", error.code, error.detail) from error
