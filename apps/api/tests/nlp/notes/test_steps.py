import pytest

from tests.support.notes import FRIDAY, create_discussion, create_notes, list_titles


def test_commitment_said_twice_gives_one_step():
    notes = create_notes(
        "I'll send the proposal.", *create_discussion(5), "I'll send the proposal."
    )

    assert list_titles(notes) == ["Send the proposal"]


def test_repetition_adds_its_details_to_the_step():
    notes = create_notes("I'll send the quote.", "So I'll send the quote to Acme by Friday.")

    assert [(step.title, step.due_date) for step in notes.steps] == [
        ("Send the quote to Acme", FRIDAY)
    ]


@pytest.mark.parametrize(
    "lines",
    [
        ["I'll send the quote to Acme.", "I'll send the quote to Halden."],
        ["I'll pay invoice 1.", "I'll pay invoice 2."],
        [("Ana", "I'll review the contract."), ("Rui", "I'll review the contract.")],
    ],
)
def test_steps_with_different_objects_or_assignees_stay_separate(lines):
    assert len(create_notes(*lines).steps) == 2


def test_only_commitment_in_the_last_line_of_90_minutes_is_found():
    notes = create_notes(*create_discussion(900), "I'll call the supplier.")

    assert [(step.title, step.segment_index) for step in notes.steps] == [
        ("Call the supplier", 900)
    ]


@pytest.mark.parametrize("segment_index", [0, 50])
@pytest.mark.parametrize("cue", ["I'll", "Could you", "Rui will", "We need to"])
def test_explicit_action_before_the_closing_phase_is_found(cue, segment_index):
    lines = create_discussion(150)
    lines.insert(segment_index, ("Dan", f"{cue} call the supplier."))

    assert list_titles(create_notes(*lines)) == ["Call the supplier"]


def test_suggestion_in_mid_discussion_is_not_a_step():
    discussion = create_discussion(50)

    assert create_notes(*discussion, "We could test a lower price.", *discussion).steps == []


def test_suggestion_after_a_planning_marker_is_a_step():
    discussion = create_discussion(50)

    notes = create_notes(*discussion, "Next steps. We could test a lower price.", *discussion)

    assert list_titles(notes) == ["Test a lower price"]


def test_dated_commitment_ranks_above_an_earlier_suggestion():
    notes = create_notes("We should test the backup.", "I'll send the invoice on Friday.")

    assert list_titles(notes) == ["Send the invoice", "Test the backup"]


def test_quote_is_the_sentence_as_transcribed():
    [step] = create_notes("Prices rose. So, um, I'll call the bank. Anything else?").steps

    assert step.quote == "So, um, I'll call the bank."
