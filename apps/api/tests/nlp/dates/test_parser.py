import pytest
from hypothesis import given, settings
from hypothesis import strategies as st

from minuta.languages import Language
from tests.support.dates import find_matches

FRAGMENTS = [
    *["0", "1", "5", "12", "24", "31", "59", "999", "2027", "one", "dez", "veinte"],
    *[" ", "  ", "/", "-", ".", ":", ",", "h", "º", "pm", "\n"],
    *["at ", "in ", " to ", "last ", "half ", " years", " days before ", "friday", "feb"],
    *["às ", "dia ", " de ", " e meia", "daqui a ", "fim do ", "mês", "segunda", "amanhã"],
    *["a las ", "el ", " y cuarto", " menos ", "hace ", "cada ", "mañana", " semanas"],
]
TEXTS = st.one_of(st.text(), st.lists(st.sampled_from(FRAGMENTS), max_size=12).map("".join))


@pytest.mark.parametrize(
    ("language", "text"),
    [
        ("pt", "pedir a segunda via do contrato"),
        ("pt", "rever as duas propostas"),
        ("pt", "ligar a um cliente"),
        ("pt", "boa tarde, Marco"),
        ("pt", "reunião de 1h30"),
        ("pt", "ligar para +55 11 91234-5678"),
        ("pt", "fechar em R$ 12.10"),
        ("en", "we may need a sun shade"),
        ("en", "at first we may second that"),
        ("en", "look at 3 options"),
        ("en", "thus 1/2 of the budget"),
        ("en", "book a 1:1"),
        ("en", "upgrade to version 10.12.24"),
        ("en", "read https://example.com/2027/03/04/today"),
        ("en", "write to friday@example.com"),
        ("es", "escribir a las dos empresas"),
        ("es", "subir el 15 por ciento"),
        ("es", "hablar con Julio más tarde"),
        ("es", "llamar a Domingo"),
        ("en", "plan the Christmas party"),
        ("en", "send the EOM report"),
        ("en", "the memo written by April"),
        ("en", "on a scale from one to seven"),
        ("en", "rank the vendors from one to seven"),
        ("pt", "falar do preço na segunda reunião"),
        ("pt", "visitar o cliente em Natal"),
    ],
)
def test_text_that_resembles_a_date_has_no_match(language, text):
    assert find_matches(text, language) == []


def test_nonexistent_date_has_no_match_even_for_its_time():
    assert find_matches("February 30 at 3pm", "en") == []


def test_date_and_adjacent_time_are_one_match():
    text = "call on Friday at 3pm or on Monday"

    phrases = [text[match.start : match.end] for match in find_matches(text, "en")]

    assert phrases == ["on Friday at 3pm", "on Monday"]


def test_unpaired_surrogate_is_ignored():
    assert len(find_matches("\ud83d tomorrow", "en")) == 1


@settings(max_examples=500)
@given(TEXTS, st.sampled_from(Language))
def test_spans_are_ordered_and_inside_any_text(text, language):
    matches = find_matches(text, language)

    offsets = [0, *(offset for match in matches for offset in (match.start, match.end)), len(text)]
    assert offsets == sorted(offsets)
