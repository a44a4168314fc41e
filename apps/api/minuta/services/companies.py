"""Writes to companies."""

from minuta.models.company import Company
from minuta.services.records import Fields, create_record, update_record
from minuta.services.transactions import WriteTransaction


def create_company(transaction: WriteTransaction, fields: Fields) -> Company:
    return create_record(transaction, Company, fields)


def update_company(transaction: WriteTransaction, company: Company, fields: Fields) -> Company:
    return update_record(transaction, company, fields)
