import pytest

from tests.support.contact_files import read_only_contact

FILES_BY_SOURCE = {
    "google": (
        "First Name,Last Name,Organization Name,E-mail 1 - Label,E-mail 1 - Value,"
        "Phone 1 - Label,Phone 1 - Value\n"
        "Ana,Reis,Alder,* Work,ana@alder.example,Mobile,415-555-0100"
    ),
    "old_google": (
        "Name,Given Name,Family Name,E-mail 1 - Type,E-mail 1 - Value,Phone 1 - Type,"
        "Phone 1 - Value,Organization 1 - Name\n"
        "Ana Reis,Ana,Reis,* Work,ana@alder.example,Mobile,415-555-0100,Alder"
    ),
    "outlook": (
        "First Name,Last Name,Company,Business Phone,Birthday,E-mail Address,E-mail Type,"
        "E-mail Display Name,Gender,Private\n"
        "Ana,Reis,Alder,(415) 555-0100,0/0/00,ana@alder.example,SMTP,Ana Reis,Unspecified,False"
    ),
    "outlook_exchange": (
        "First Name,Last Name,Company,Business Phone,E-mail Address,E-mail Display Name\n"
        "Ana,Reis,Alder,415-555-0100,/o=Alder/ou=Staff/cn=ana,Ana Reis (ana@alder.example)"
    ),
    "client_list": "Cliente;Contato;Tel.;E-Mail\nAlder;Ana Reis;4155550100;ana@alder.example",
    "hubspot": (
        "Record ID,First Name,Last Name,Email,Phone Number,Associated Company\n"
        "51,Ana,Reis,ana@alder.example,+14155550100,Alder"
    ),
    "hubspot_properties": (
        "firstname,lastname,email,mobilephone,company\nAna,Reis,ana@alder.example,4155550100,Alder"
    ),
    "portuguese": (
        "Nome,Sobrenome,Endereço de e-mail,Telefone/WhatsApp,Nome da empresa\n"
        "Ana,Reis,ANA@alder.example,415 555 0100,Alder"
    ),
    "spanish": (
        "Nombre y apellidos,Correo electrónico,Teléfono móvil,Compañía\n"
        "Ana Reis,mailto:ana@alder.example,415.555.0100,Alder"
    ),
}


@pytest.mark.parametrize("source", FILES_BY_SOURCE)
def test_headers_of_each_source_are_recognized(source):
    contact = read_only_contact(FILES_BY_SOURCE[source])

    fields = (contact.full_name, contact.email, contact.phone, contact.company_name, contact.notes)
    assert fields == ("Ana Reis", "ana@alder.example", "+14155550100", "Alder", "")


@pytest.mark.parametrize(
    ("text", "region", "expected_name"),
    [
        ("Nombre,Primer apellido,Segundo apellido\nAna,Reis,Gil", "ES", "Ana Reis Gil"),
        ("Nombre,Apellido\nMartín,Martín", "ES", "Martín Martín"),
        ("Name,Surname\nAna Reis,Reis", "US", "Ana Reis"),
        ("Last Name,Suffix,First Name,Middle Name\nCosta,Jr.,Rui,P.", "US", "Rui P. Costa Jr."),
        ("Nome,Apelido\nAna,Reis", "PT", "Ana Reis"),
        ("Nome,Apelido\nAna,Aninha", "BR", "Ana"),
        ("Empresa,Contato\nAlder,Ana", "BR", "Ana"),
        ("First Name,Last Name,Name\nAna,Reis,Alder renewal", "US", "Ana Reis"),
    ],
)
def test_name_is_built_from_its_columns(text, region, expected_name):
    assert read_only_contact(text, region=region).full_name == expected_name


@pytest.mark.parametrize(
    ("text", "expected_notes"),
    [
        ("Name,Job Title,Notes\nAna,Buyer,Met in May", "Met in May\nJob Title: Buyer"),
        ("Name,Assistant's Phone\nAna,415-555-0100", "Assistant's Phone: 415-555-0100"),
        ("Name,Email\nAna,a@alder.example ::: b@alder.example", "Email: b@alder.example"),
        ("Name,Phone 1 - Label,Phone 1 - Value\nAna,Fax,4155550100", "Phone 1 (Fax): 4155550100"),
        ("Name,Email\nAna,N/A,without a header", "without a header"),
        ("Name,Labels\nAna,* myContacts", ""),
    ],
)
def test_values_without_a_field_go_into_the_notes(text, expected_notes):
    assert read_only_contact(text).notes == expected_notes


@pytest.mark.parametrize(
    ("cell", "region", "expected_phone"),
    [
        ("1131234567.0", "BR", "+551131234567"),
        ("912345678,00", "PT", "+351912345678"),
        ("5511912345678", "BR", "+5511912345678"),
        ("5511912345678", "US", "+5511912345678"),
        ("34612345678", "BR", "+34612345678"),
        ("51991234567", "BR", "+5551991234567"),
        ("5,51191E+12", "BR", None),
    ],
)
def test_phone_stored_as_a_number_is_restored(cell, region, expected_phone):
    assert read_only_contact(f"Name;Phone\nAna;{cell}", region=region).phone == expected_phone
