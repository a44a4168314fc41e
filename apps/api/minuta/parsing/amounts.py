"""Amounts of money, typed with either decimal separator."""

import re
from decimal import Decimal

from babel.numbers import get_group_symbol

from minuta.languages import Language
from minuta.parsing.errors import ParseError

AMOUNT_PATTERN = re.compile(
    r"""
    (?P<integer>
        -? (?: [0-9]+ | [1-9][0-9]{0,2} (?P<group>[.,'\s]) [0-9]{3} (?: (?P=group) [0-9]{3} )* )
    )
    (?: (?!(?P=group)) [.,] (?P<fraction>[0-9]{1,2}) )?
    """,
    re.VERBOSE,
)


def parse_amount(text: str, language: Language) -> Decimal:
    """Return the value of text, such as "1.234,56", "1,234.56" or "1 234".

    A single point or comma before three digits ("50.000") separates thousands only when it is
    the group separator of language. Otherwise the amount is ambiguous.
    """
    match = AMOUNT_PATTERN.fullmatch(text.strip())
    if match is None:
        raise ParseError("invalid_amount", "expected digits with at most 2 decimal places")

    separators = re.findall(r"[.,]", match[0])
    is_single_group = len(separators) == 1 and match["fraction"] is None
    if is_single_group and separators[0] != get_group_symbol(language):
        raise ParseError(
            "ambiguous_amount",
            f"{separators[0]!r} is not the thousands separator of language={language}",
        )
    integer_digits = re.sub(r"[^-0-9]", "", match["integer"])
    return Decimal(f"{integer_digits}.{match['fraction'] or '':0<2}")
