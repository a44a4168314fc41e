import pytest

from minuta.nlp.notes.vocabulary import VOCABULARIES
from minuta.nlp.notes.vocabulary.base import VerbForm


@pytest.mark.parametrize(
    ("language", "word", "form", "expected"),
    [
        ("en", "preparing", VerbForm.GERUND, "prepare"),
        ("en", "shipping", VerbForm.GERUND, "ship"),
        ("en", "resent", VerbForm.PARTICIPLE, "resend"),
        ("en", "verified", VerbForm.PARTICIPLE, "verify"),
        ("pt", "refeitas", VerbForm.PARTICIPLE, "refazer"),
        ("pt", "faço", VerbForm.FIRST_PERSON, "fazer"),
        ("pt", "refarei", VerbForm.FIRST_PERSON, "refazer"),
        ("pt", "corrijo", VerbForm.FIRST_PERSON, "corrigir"),
        ("pt", "revejo", VerbForm.FIRST_PERSON, "rever"),
        ("pt", "dou", VerbForm.FIRST_PERSON, "dar"),
        ("pt", "escrevo-lhe", VerbForm.FIRST_PERSON, "escrever"),
        ("pt", "verifiques", VerbForm.SUBJUNCTIVE, "verificar"),
        ("pt", "pague", VerbForm.IMPERATIVE, "pagar"),
        ("pt", "fazê-lo", VerbForm.INFINITIVE, "fazer"),
        ("pt", "enviei", VerbForm.FIRST_PERSON, None),
        ("es", "compruebo", VerbForm.FIRST_PERSON, "comprobar"),
        ("es", "corrijo", VerbForm.FIRST_PERSON, "corregir"),
        ("es", "propondré", VerbForm.FIRST_PERSON, "proponer"),
        ("es", "mandás", VerbForm.SECOND_PERSON, "mandar"),
        ("es", "averigües", VerbForm.SUBJUNCTIVE, "averiguar"),
        ("es", "mándamelo", VerbForm.IMPERATIVE, "mandar"),
        ("es", "resueltos", VerbForm.PARTICIPLE, "resolver"),
        ("es", "hazlo", VerbForm.IMPERATIVE, "hacer"),
        ("es", "enviárselo", VerbForm.INFINITIVE, "enviar"),
        ("es", "envió", VerbForm.FIRST_PERSON, None),
    ],
)
def test_find_infinitive_reverses_the_conjugation(language, word, form, expected):
    assert VOCABULARIES[language].verbs.find_infinitive(word, form) == expected
