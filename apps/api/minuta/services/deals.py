"""Writes to deals."""

from decimal import Decimal

from babel.numbers import get_territory_currencies

from minuta.errors import FieldError
from minuta.languages import Language
from minuta.models.deal import MAX_DEAL_VALUE, Deal
from minuta.parsing.amounts import parse_amount
from minuta.parsing.errors import ParseError
from minuta.services.records import Fields, create_record, update_record
from minuta.services.transactions import WriteTransaction

FALLBACK_CURRENCY = "USD"


def create_deal(transaction: WriteTransaction, fields: Fields) -> Deal:
    owner = transaction.owner
    fields = {"currency": get_default_currency(owner.region), **fields}
    return create_record(transaction, Deal, normalize_deal_value(fields, owner.locale))


def update_deal(transaction: WriteTransaction, deal: Deal, fields: Fields) -> Deal:
    return update_record(transaction, deal, normalize_deal_value(fields, transaction.owner.locale))


def get_default_currency(region: str | None) -> str:
    currencies = get_territory_currencies(region) if region else []
    return currencies[0] if currencies else FALLBACK_CURRENCY


def parse_deal_value(text: str, language: Language) -> Decimal:
    """Return the amount in text, or raise a FieldError for the field "value"."""
    try:
        value = parse_amount(text, language)
    except ParseError as error:
        raise FieldError("value", error.code, error.detail) from error
    if value.is_signed():
        raise FieldError("value", "negative_amount", "must be at least 0")
    if value > MAX_DEAL_VALUE:
        raise FieldError("value", "out_of_range", f"must be at most {MAX_DEAL_VALUE}")
    return value


def normalize_deal_value(fields: Fields, language: Language) -> Fields:
    if "value" not in fields:
        return fields
    return {**fields, "value": parse_deal_value(fields["value"], language)}
