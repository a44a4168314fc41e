from hypothesis import given
from hypothesis import strategies as st

from minuta.nlp.text import fold_text


def test_fold_text_removes_case_and_accents():
    assert fold_text("Reunião com MUÑOZ, 1º d’água") == "reuniao com munoz, 1o d'agua"


@given(st.text())
def test_fold_text_preserves_length(text):
    assert len(fold_text(text)) == len(text)
