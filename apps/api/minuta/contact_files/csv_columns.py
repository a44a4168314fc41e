"""Recognizes CSV headers in English, Portuguese and Spanish."""

import re
from collections.abc import Sequence
from enum import Enum, auto

from minuta.nlp.text import fold_text

MAX_HEADER_LENGTH = 60


class ColumnKind(Enum):
    # "Name" is the full name, or the first name when a last name stands beside it.
    NAME = auto()
    FIRST_NAME = auto()
    MIDDLE_NAME = auto()
    LAST_NAME = auto()
    NAME_SUFFIX = auto()
    EMAIL = auto()
    EMAIL_DISPLAY_NAME = auto()
    PHONE = auto()
    COMPANY = auto()
    NOTES = auto()
    # The exporting program's internal data.
    IGNORED = auto()
    DETAIL = auto()


# Words that leave the meaning of "e-mail" or "phone" unchanged. Any other word makes the column
# a detail: "Assistant's Phone", "Email Domain".
QUALIFIERS = """(?:
    address(?:es)?|endereco|direccion|electronico|eletronico|numbers?|numero|no?|value|de|del|do
    |contact|contato|contacto|client|cliente|customer|primary|main|principal|secondary|secundario
    |work|business|office|direct|comercial|corporativo|profissional|trabalho|trabajo|oficina
    |home|personal|pessoal|residencial|particular|casa|fixo|fijo|other|outro|otro|additional
    |adicional|alternate|alternativo|com|ddd
)*"""

# Each pattern matches a whole header that is reduced to its lower-case letters.
PATTERN_SOURCES = {
    ColumnKind.NAME: """
        (?:full|display|contact|client|customer|person)?name|person|pessoa|persona
        |(?:nome|nombres?)(?:completo|(?:de|del|do)(?:contato|contacto|cliente))?
        |nomeesobrenome|nombres?yapellidos?|apellidos?ynombres?|nomedeexibicao|nombreparamostrar
    """,
    ColumnKind.FIRST_NAME: """
        (?:contact)?(?:first|given|fore)name|first|primeironome|nomeproprio|primernombre
        |nombredepila
    """,
    ColumnKind.MIDDLE_NAME: """
        (?:middle|additional)name|nomedomeio|segundonome|outrosnomes|segundonombre
    """,
    ColumnKind.LAST_NAME: """
        (?:contact)?(?:last|family|sur)name|last|sobrenomes?|ultimonome
        |(?:primer|segundo)?apellidos?(?:paterno|materno)?
    """,
    ColumnKind.NAME_SUFFIX: "(?:name)?suffix|sufixo|sufijo",
    ColumnKind.EMAIL: f"{QUALIFIERS}(?:e?mails?|correos?|correio|enderecoeletronico){QUALIFIERS}",
    ColumnKind.EMAIL_DISPLAY_NAME: """
        emaildisplayname|nomeparaexibicaodoemail|nombre(?:depantalla|paramostrar)del?correo.*
    """,
    ColumnKind.PHONE: f"""
        {QUALIFIERS}
        (?:(?:tele)?(?:phone|fone|fono)s?|tel|telf|tlf|mobile|cell?|celular|movil|telemovel
        |whatsapp)+
        {QUALIFIERS}
    """,
    ColumnKind.COMPANY: """
        (?:primary|associated)*(?:company|organi[sz]ation|employer)(?:name|primary)?
        |(?:account|business)name|razaosocial|razonsocial
        |(?:nomeda|nombredela|nombrede)?(?:empresa|organizacao|organizacion|companhia|compania)
        (?:associada|asociada)?(?:principal)?
    """,
    ColumnKind.NOTES: """
        notes?|comments?|notas?|anotacoes|obs|observacao|observacoes|observacion(?:es)?
        |comentarios?|remarks?
    """,
    ColumnKind.IGNORED: """
        (?:record|owner|contact|(?:primary|associated)*company)?ids?|id(?:de|do)registro|version
        |createdat|updatedat|photo|fileas|initials|iniciais|iniciales|private|sensitivity
        |sensibilidade|confidencialidad|tipode(?:email|correo).*
        |(?:email|phone|website|relation|event|customfield|im)(?:type|label)
    """,
}
PATTERNS = {kind: re.compile(source, re.VERBOSE) for kind, source in PATTERN_SOURCES.items()}
CONTACT_KEYS = {"contact", "contato", "contacto"}
CLIENT_KEYS = {"client", "cliente", "customer"}


def classify_columns(headers: Sequence[str], region: str | None) -> list[ColumnKind]:
    keys = [re.sub("[^a-z]", "", fold_text(header[:MAX_HEADER_LENGTH])) for header in headers]
    kinds = [_classify_key(key) for key in keys]
    overrides = _resolve_ambiguous_keys(keys, kinds, region)
    return [overrides.get(key, kind) for key, kind in zip(keys, kinds, strict=True)]


def _classify_key(key: str) -> ColumnKind:
    matches = (kind for kind, pattern in PATTERNS.items() if pattern.fullmatch(key))
    return next(matches, ColumnKind.DETAIL)


def _resolve_ambiguous_keys(
    keys: list[str], kinds: list[ColumnKind], region: str | None
) -> dict[str, ColumnKind]:
    """Return the kinds of the headers whose meaning depends on the other columns."""
    overrides: dict[str, ColumnKind] = {}
    # "Apelido" is a last name in Portugal and a nickname in Brazil.
    if ColumnKind.LAST_NAME not in kinds and region != "BR":
        overrides["apelido"] = ColumnKind.LAST_NAME
    if ColumnKind.NAME not in kinds and ColumnKind.FIRST_NAME not in kinds:
        overrides |= dict.fromkeys(CONTACT_KEYS | CLIENT_KEYS, ColumnKind.NAME)
        # Beside a phone column, "Contato" is a person, and "Cliente" is their company.
        if ColumnKind.PHONE in kinds and CONTACT_KEYS.intersection(keys):
            overrides |= dict.fromkeys(CLIENT_KEYS, ColumnKind.COMPANY)
    elif ColumnKind.PHONE not in kinds:
        overrides |= dict.fromkeys(["contato", "contacto", "contactnumber"], ColumnKind.PHONE)
    return overrides
