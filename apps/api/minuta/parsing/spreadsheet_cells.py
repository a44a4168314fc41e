"""Keeps a spreadsheet from evaluating a CSV cell as a formula, in a way that can be undone."""

import re

# Text that already has apostrophes before such a character gets one more, so no two texts share
# an escaped form.
FORMULA_PREFIX = re.compile(r"'*[=+\-@\t\r\n]")


def escape_cell(text: str) -> str:
    return f"'{text}" if FORMULA_PREFIX.match(text) else text


def unescape_cell(cell: str) -> str:
    return cell.removeprefix("'") if FORMULA_PREFIX.match(cell) else cell
