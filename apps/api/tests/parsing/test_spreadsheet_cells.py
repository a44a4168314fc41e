from hypothesis import given, strategies

from minuta.parsing.spreadsheet_cells import escape_cell, unescape_cell

CELL_TEXTS = strategies.text("'=+-@\t\r a1", max_size=5)


@given(CELL_TEXTS)
def test_escaped_cell_never_starts_a_formula(text):
    assert not escape_cell(text).startswith(("=", "+", "-", "@", "\t", "\r"))


@given(CELL_TEXTS)
def test_unescape_restores_the_text(text):
    assert unescape_cell(escape_cell(text)) == text
