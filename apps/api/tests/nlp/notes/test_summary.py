import pytest

from minuta.nlp.notes.types import SummaryLine, SummaryLineKind
from tests.support.notes import create_discussion, create_notes


@pytest.mark.parametrize(
    ("language", "text", "expected_kind"),
    [
        ("en", "The lease ends in June.", "key_point"),
        ("en", "We decided to keep the annual price.", "decision"),
        ("en", "If we decided to move, the rent would double.", "key_point"),
        ("en", "We haven't decided whether to hire.", "open_question"),
        ("pt", "Ficou decidido que a campanha começa em maio.", "decision"),
        ("pt", "Ainda não decidimos o preço.", "open_question"),
        ("es", "Hemos decidido mantener el lanzamiento.", "decision"),
        ("es", "Todavía no sabemos si el cliente firma.", "open_question"),
    ],
)
def test_line_has_the_kind_of_its_sentence(language, text, expected_kind):
    notes = create_notes(text, language=language)

    assert notes.summary_lines == [SummaryLine(SummaryLineKind(expected_kind), text, 0)]


@pytest.mark.parametrize(
    ("reply", "expected_is_open"), [("No idea.", True), ("Karen does.", False)]
)
def test_question_is_open_only_without_an_answer(reply, expected_is_open):
    notes = create_notes("Who signs the contract?", ("Rui", reply))

    kinds = {line.kind for line in notes.summary_lines}
    assert (SummaryLineKind.OPEN_QUESTION in kinds) == expected_is_open


def test_summary_omits_small_talk_and_disfluencies():
    notes = create_notes(
        "Good morning, lovely sunny weather today.", "So, um, the lease ends in June."
    )

    assert notes.summary_lines == [
        SummaryLine(SummaryLineKind.KEY_POINT, "The lease ends in June.", 1)
    ]


def test_repeated_sentence_appears_once():
    notes = create_notes(*["The lease ends in June."] * 10)

    assert notes.summary_text == "The lease ends in June."


def test_decision_is_kept_in_a_long_meeting():
    decision = "We decided to close the Lisbon warehouse."
    discussion = create_discussion(100)

    assert decision in create_notes(*discussion, decision, *discussion).summary_text


@pytest.mark.parametrize(("line_count", "min_words", "max_words"), [(10, 50, 80), (400, 230, 270)])
def test_length_grows_with_the_meeting(line_count, min_words, max_words):
    notes = create_notes(*create_discussion(line_count))

    assert min_words <= len(notes.summary_text.split()) <= max_words


def test_meeting_of_only_small_talk_still_has_a_summary():
    assert create_notes("hello").summary_text == "Hello."
