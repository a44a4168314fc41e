from evaluation.train_steps import fit_weights, label_meeting, label_sentence, predict_held_out
from minuta.nlp.notes.classifier import load_weights


def create_example(text: str, is_action: bool):
    return label_sentence({"text": text, "is_action": is_action})


def create_examples():
    return [
        create_example("Please sign the lease.", True),
        create_example("Please pay the rent.", True),
        *(create_example(f"We could change logo {number}.", False) for number in range(20)),
    ]


def test_shipped_weights_have_the_features_that_training_fits():
    assert fit_weights(create_examples()).keys() == load_weights().keys()


def test_meeting_candidate_is_positive_only_near_a_reference_action():
    texts = ["I'll send the proposal.", *["Yes."] * 5, "I'll call the bank."]
    record = {
        "meeting_id": "S1a",
        "segments": [{"speaker": "A", "text": text} for text in texts],
        "reference_actions": [{"segment_indices": [1]}],
    }

    assert label_meeting(record).labels == [True, False]


def test_held_out_prediction_ignores_the_labels_of_its_own_group():
    group = [create_example("We could change the slogan.", True)] * 50

    predictions = predict_held_out([*group, *create_examples()])

    assert predictions[0] == []
