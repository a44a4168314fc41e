from evaluation.dates import evaluate_records


def create_record(text):
    return {
        "locale": "en",
        "text": text,
        "reference_time": "2027-01-06T10:00:00",
        "expected_date": "2027-01-07",
        "expected_time": "03:00",
        "alternative_time": "15:00",
    }


def test_scores_count_a_missing_date_as_neither_right_nor_wrong():
    texts = ["tomorrow at 3am", "tomorrow at 3pm", "Friday at 3pm", "some day"]

    result = evaluate_records([create_record(text) for text in texts])

    assert result.scores == {"en exactly right": 0.5, "en wrong date": 0.25}
