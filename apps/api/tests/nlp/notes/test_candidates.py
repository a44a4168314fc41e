import pytest

from tests.support.notes import create_discussion, create_notes, list_titles


@pytest.mark.parametrize("text", ["Let's review the budget.", "I'll go over the budget."])
def test_announced_topic_is_not_a_step(text):
    assert create_notes(text, *create_discussion(5)).steps == []


def test_commitment_to_review_a_document_is_not_an_announced_topic():
    notes = create_notes("I'll review the budget.", *create_discussion(5))

    assert list_titles(notes) == ["Review the budget"]


@pytest.mark.parametrize("text", ["I'll do it.", "We'll use.", "You'll put it there."])
def test_title_that_names_no_work_is_not_a_step(text):
    assert create_notes("Next steps.", text).steps == []


@pytest.mark.parametrize(
    ("language", "text", "expected_title"),
    [
        ("en", "Priya will draft the checklist, and Rui, the rota.", "Handle the rota"),
        ("pt", "A Inês vai preparar a lista, e o Rui, a escala.", "Assumir a escala"),
        ("es", "Inés va a preparar la lista, y Rui, los turnos.", "Asumir los turnos"),
    ],
)
def test_item_without_a_verb_continues_a_list_of_assignments(language, text, expected_title):
    steps = create_notes(text, language=language).steps

    assert [step.title for step in steps if step.assignee_name == "Rui"] == [expected_title]


@pytest.mark.parametrize(
    ("introduction", "expected_titles"),
    [("Next steps.", ["Test the backup"]), ("Here is the status.", [])],
)
def test_present_activity_is_a_step_only_after_a_planning_marker(introduction, expected_titles):
    notes = create_notes(introduction, "Rui is testing the backup.")

    assert list_titles(notes) == expected_titles
