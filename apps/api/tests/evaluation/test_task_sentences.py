from evaluation.task_sentences import evaluate_records


def test_sentence_is_predicted_as_an_action_when_it_gives_a_step():
    records = [
        {"text": "Please sign the contract.", "is_action": True},
        {"text": "The contract was signed.", "is_action": True},
    ]

    assert evaluate_records(records).predictions == [{"is_action": True}, {"is_action": False}]
