import pytest

from minuta.parsing.errors import ParseError
from tests.support.contact_files import read_only_contact, read_text


@pytest.mark.parametrize(
    ("text", "expected_row_number"),
    [
        ('Name,Company\r\nAna,"Alder, Inc."\r\n', 2),
        ("Name;Company\rAna;Alder, Inc.", 2),
        ("NAME\tCOMPANY\nAna\tAlder, Inc.", 2),
        ("name | company \n Ana | Alder, Inc. ", 2),
        ("sep=;\nName;Company\nAna;Alder, Inc.", 2),
        ("Contacts, by company\n\nName;Company\nAna;Alder, Inc.", 4),
        ("Company;\nName;Company\n;\n\nAna;Alder, Inc.\n---;---\nName;Company", 5),
        ('"Two\nlines"\nName;Company\nAna;Alder, Inc.', 3),
    ],
)
def test_row_is_read_with_its_spreadsheet_number(text, expected_row_number):
    contact = read_only_contact(text)

    assert (contact.full_name, contact.company_name) == ("Ana", "Alder, Inc.")
    assert contact.row_number == expected_row_number


def test_unclosed_quote_is_refused_with_its_row():
    with pytest.raises(ParseError, match="row 3"):
        read_text('Name,Company\nAna,Alder\nRui,"Birch\nEva,Cedar\n')
