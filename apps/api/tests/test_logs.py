from minuta.logs import format_redacted_traceback


def test_traceback_names_each_cause_without_its_message():
    error = RuntimeError("Alder renewal")
    error.__cause__ = OSError(28, "No space left on device", "/audio/recording.aac")

    text = format_redacted_traceback(error)

    assert text == "builtins.RuntimeError\nCaused by builtins.OSError errno=28"


def test_traceback_ends_at_a_cycle_of_causes():
    error = RuntimeError()
    error.__cause__ = error

    assert format_redacted_traceback(error) == "builtins.RuntimeError"
