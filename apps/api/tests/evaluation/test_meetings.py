from evaluation.meetings import evaluate_records


def create_record(*action_indices: list[int]):
    texts = ["I'll send the proposal.", *["Yes."] * 5, "I'll call the bank."]
    return {
        "segments": [{"speaker": "A", "text": text} for text in texts],
        "reference_summary": "A proposal will be sent.",
        "reference_actions": [{"segment_indices": indices} for indices in action_indices],
    }


def test_step_is_a_hit_only_within_two_segments_of_an_action():
    scores = evaluate_records([create_record([2], [3])]).scores

    assert (scores["step_recall"], scores["step_precision"]) == (0.5, 0.5)


def test_meeting_without_linked_actions_does_not_lower_precision():
    scores = evaluate_records([create_record([0], [6]), create_record([])]).scores

    assert scores["step_precision"] == 1
