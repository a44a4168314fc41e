import pytest

from minuta.contact_files.types import RowError, RowErrorCode
from minuta.languages import Language
from tests.support.contact_files import build_vcard, read_only_contact, read_text


@pytest.mark.parametrize(
    "line",
    [
        "FN:João Muñoz",
        "fn:João Mu\r\n ñoz",
        "N:Muñoz;João",
        "FN;CHARSET=UTF-8;ENCODING=QUOTED-PRINTABLE:Jo=C3=A3o Mu=C3=\r\n=B1oz",
        "FN;charset=iso-8859-1;encoding=quoted-printable:Jo=E3o Mu=F1oz",
        "FN;QUOTED-PRINTABLE:Jo=E3o Mu=F1oz",
        "FN;QUOTED-PRINTABLE:Jo=E3o Mu=  \r\n=F1oz",
    ],
)
def test_name_is_decoded(line):
    assert read_only_contact(build_vcard(line)).full_name == "João Muñoz"


@pytest.mark.parametrize("line_ending", ["\n", "\r", "\r\r\n"])
def test_folded_line_is_joined_with_any_line_ending(line_ending):
    text = build_vcard("FN:Ana R", " eis").replace("\r\n", line_ending)

    assert read_only_contact(text).full_name == "Ana Reis"


@pytest.mark.parametrize(
    "lines",
    [
        ["TEL;WORK:415-555-0199", "TEL;CELL:415-555-0100"],
        ["TEL;TYPE=CELL:415-555-0199", "TEL;type=HOME;type=pref:415-555-0100"],
        ["TEL;TYPE=fax,pref:415-555-0199", "TEL:415-555-0100"],
        ["TEL:415-555-0199", 'TEL;VALUE=uri;TYPE="work,voice";PREF=1:tel:+1-415-555-0100'],
        ["TEL;CELL:12", "TEL:415-555-0100"],
    ],
)
def test_best_usable_phone_is_chosen(lines):
    assert read_only_contact(build_vcard("FN:Ana", *lines)).phone == "+14155550100"


def test_phone_with_an_android_custom_label_is_read():
    line = "TEL;X-CUSTOM(CHARSET=UTF-8,ENCODING=QUOTED-PRINTABLE,=53=C3=A9):415-555-0100"

    assert read_only_contact(build_vcard("FN:Ana", line)).phone == "+14155550100"


@pytest.mark.parametrize(
    ("lines", "expected_notes"),
    [
        ([r"NOTE:One\, two; three\nFour"], "One, two; three\nFour"),
        (["NOTE:One", "not indented"], "One\nnot indented"),
        (["NOTE;CHARSET=UTF-8;QUOTED-PRINTABLE:=C3=91=C3"], "Ñ\ufffd"),
        (["ORG:Alder;Compras"], "Departamento: Compras"),
        (["ADR;TYPE=work:;;Rua A 1;Recife;;;"], "Endereço (work): Rua A 1, Recife"),
        (["BDAY:19800521"], "Aniversário: 1980-05-21"),
        (["item1.URL:alder.example", "item1.X-ABLabel:Blog"], "Site (Blog): alder.example"),
        (["X-SKYPE:ana.reis"], "Skype: ana.reis"),
        (["UID:1", "PHOTO;BASE64:", "bm90IGluZGVudGVk", "", "X-ABUID:2"], ""),
    ],
)
def test_notes_keep_the_remaining_user_data(lines, expected_notes):
    contact = read_only_contact(build_vcard("FN:Ana", *lines), language=Language.PT)

    assert contact.notes == expected_notes


@pytest.mark.parametrize(
    "damaged_card",
    [
        "BEGIN:VCARD\nFN:Rui\nTEL:415-5\n",
        build_vcard("FN:Rui", "NOTE;CHARSET=unknown;QUOTED-PRINTABLE:=E3"),
    ],
)
def test_damaged_card_does_not_affect_the_next_one(damaged_card):
    contact_file = read_text(damaged_card + build_vcard("FN:Ana"))

    assert [contact.full_name for contact in contact_file.contacts] == ["Ana"]
    assert contact_file.row_errors == [RowError(1, "Rui", RowErrorCode.DAMAGED_CARD)]


def test_mailing_group_is_not_a_contact():
    assert read_text(build_vcard("KIND:group", "FN:Suppliers")).contacts == []
