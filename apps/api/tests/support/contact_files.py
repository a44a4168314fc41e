from io import BytesIO

from minuta.contact_files.reader import read_contact_file
from minuta.languages import Language


def read_text(text, language=Language.EN, region="US"):
    return read_contact_file(text.encode(), language, region)


def read_only_contact(text, **options):
    [contact] = read_text(text, **options).contacts
    return contact


def build_vcard(*lines):
    return "\r\n".join(["BEGIN:VCARD", "VERSION:3.0", *lines, "END:VCARD", ""])


def post_import(client, content, **form):
    file = BytesIO(content.encode() if isinstance(content, str) else content)
    return client.post("/contacts/import", data={"file": (file, "contacts"), **form})
