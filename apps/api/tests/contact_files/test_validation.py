import pytest

from tests.support.contact_files import read_only_contact, read_text

HEADER = "Name,Email,Phone,Company,Notes\n"


@pytest.mark.parametrize(
    ("row", "expected_name"),
    [
        (",ana@alder.example,4155550100,Alder", "ana@alder.example"),
        (",,4155550100,Alder", "Alder"),
        (",,4155550100", "+14155550100"),
    ],
)
def test_contact_without_a_name_is_named_after_another_field(row, expected_name):
    assert read_only_contact(HEADER + row).full_name == expected_name


@pytest.mark.parametrize("phone", ["555-0100", "ask Rui", "4.1555501E+09"])
def test_unusable_phone_goes_into_the_notes(phone):
    contact = read_only_contact(f"{HEADER}Ana,,{phone}")

    assert (contact.phone, contact.has_unusable_phone) == (None, True)
    assert contact.notes == f"Phone: {phone}"


def test_phone_extension_is_kept_in_the_notes():
    contact = read_only_contact(f"{HEADER}Ana,,415-555-0100 x12")

    assert (contact.phone, contact.notes) == ("+14155550100", "Phone: 415-555-0100 x12")


@pytest.mark.parametrize(
    ("row", "expected_code"),
    [
        ("Ana,ana@", "invalid_email"),
        (",,,,Only a note", "missing_name"),
        ("n" * 121, "name_too_long"),
        ("Ana,,," + "c" * 121, "company_too_long"),
        ("Ana,,,," + "n" * 100_001, "notes_too_long"),
    ],
    ids=lambda value: value[:20],
)
def test_faulty_row_is_reported(row, expected_code):
    assert [error.code for error in read_text(HEADER + row).row_errors] == [expected_code]
