from unittest.mock import patch

import pytest
import torch
from whisper.model import Whisper
from whisper.tokenizer import get_tokenizer

from minuta.languages import Language
from minuta.speech.whisper_recognizer import WhisperRecognizer
from tests.support.audio import decode_bytes
from tests.support.reviews import PROPOSAL_AAC

SPEECH = decode_bytes(PROPOSAL_AAC)


@pytest.fixture
def recognizer(whisper_checkpoint, tmp_path):
    # Whisper samples its tokens when their probability is low.
    torch.manual_seed(0)
    return WhisperRecognizer(str(whisper_checkpoint), tmp_path)


def capture_decoding_options(recognizer, language, vocabulary):
    with patch.object(Whisper, "decode", autospec=True, side_effect=Whisper.decode) as decode:
        recognizer.recognize_words(SPEECH, language, vocabulary)
    _model, _spectrogram, options = decode.call_args_list[0].args
    return options


def test_detected_language_is_a_supported_one(recognizer):
    assert recognizer.detect_language(SPEECH) in Language


def test_words_have_times_within_the_window(recognizer):
    words = recognizer.recognize_words(SPEECH, Language.EN, vocabulary=[])

    assert words
    assert all(0 <= word.span.start_ms <= word.span.end_ms <= 30_000 for word in words)


def test_language_reaches_the_decoder(recognizer):
    assert capture_decoding_options(recognizer, Language.PT, vocabulary=[]).language == "pt"


def test_vocabulary_is_the_prompt_with_the_most_likely_name_last(recognizer):
    options = capture_decoding_options(recognizer, Language.EN, ["Inês Araújo", "Alder Foods"])

    assert get_tokenizer(multilingual=True).decode(options.prompt) == " Alder Foods, Inês Araújo."
