from contextlib import suppress

import pytest
from hypothesis import given, strategies

from minuta.contact_files.reader import read_contact_file
from minuta.languages import Language
from minuta.parsing.errors import ParseError
from minuta.schemas.contacts import ContactCreateSchema
from tests.support.contact_files import build_vcard

FRAGMENTS = [
    *(b"FN:", b"N:", b"ORG:", b"TEL:", b"EMAIL:", b"NOTE;QUOTED-PRINTABLE:", b"END:VCARD"),
    *(b"Ana", b"ana@alder.example", b"4155550100", b"=00", b"\x00", b"\xff"),
    *(b"\n", b"\r", b" ", b",", b";", b'"', b"\\", b"="),
]


@pytest.mark.parametrize("encoding", ["utf-8", "utf-8-sig", "utf-16", "windows-1252"])
@pytest.mark.parametrize("text", ["Nome;Empresa\nJoão Muñoz;Alder", build_vcard("FN:João Muñoz")])
def test_every_encoding_gives_the_same_contact(text, encoding):
    contact_file = read_contact_file(text.encode(encoding), Language.PT, "BR")

    assert [contact.full_name for contact in contact_file.contacts] == ["João Muñoz"]


@pytest.mark.parametrize("template", [b"Name,Email,Phone\n%s", b"BEGIN:VCARD\n%s\nEND:VCARD"])
@given(fragments=strategies.lists(strategies.sampled_from(FRAGMENTS), max_size=30))
def test_any_content_gives_valid_contacts_or_a_parse_error(template, fragments):
    content = template % b"".join(fragments)

    with suppress(ParseError):
        for contact in read_contact_file(content, Language.EN, "US").contacts:
            fields = {"fullName": contact.full_name, "email": contact.email, "notes": contact.notes}
            assert ContactCreateSchema().validate(fields) == {}
