import pytest
from hypothesis import given
from hypothesis import strategies as st

from minuta.services.search_snippets import ELLIPSIS, MAX_SNIPPET_LENGTH, build_snippet

FILLER = "lorem ipsum " * 30


def test_short_text_is_returned_on_one_line():
    assert build_snippet("Call Rui\n\nabout  the SLA", ["sla"]) == "Call Rui about the SLA"


@pytest.mark.parametrize("word", ["reunião", "REUNIÃO", "reunia\u0303o"])
def test_snippet_surrounds_an_accented_match(word):
    assert "ipsum reunião lorem" in build_snippet(f"{FILLER}{word} {FILLER}", ["reuniao"]).lower()


def test_omitted_text_is_marked_at_both_ends():
    snippet = build_snippet(f"{FILLER}SLA {FILLER}", ["sla"])

    assert snippet[0] == snippet[-1] == ELLIPSIS


def test_snippet_holds_only_whole_words():
    snippet = build_snippet(f"{FILLER}an SLA {FILLER}", ["sla"])

    assert set(snippet.strip(ELLIPSIS).split()) == {"lorem", "ipsum", "an", "SLA"}


def test_text_without_a_match_is_shown_from_its_start():
    assert build_snippet(f"Agenda: {FILLER}", ["sla"]).startswith("Agenda: lorem")


@given(st.text(max_size=400), st.text(min_size=MAX_SNIPPET_LENGTH, max_size=400))
def test_snippet_contains_the_match(prefix, suffix):
    assert "renewal" in build_snippet(f"{prefix} renewal {suffix}", ["renewal"])


@given(st.text(min_size=MAX_SNIPPET_LENGTH, max_size=400), st.text(min_size=1))
def test_snippet_length_is_bounded(source, term):
    assert len(build_snippet(source, [term])) <= MAX_SNIPPET_LENGTH + 2 * len(ELLIPSIS)
