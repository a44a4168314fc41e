from dataclasses import asdict

import torch
from whisper.model import ModelDimensions, Whisper
from whisper.tokenizer import get_tokenizer


def write_random_checkpoint(directory):
    """Save a tiny multilingual Whisper with random weights. It proves the calls, not accuracy."""
    dimensions = ModelDimensions(
        n_mels=80,
        n_audio_ctx=1500,
        n_audio_state=8,
        n_audio_head=1,
        n_audio_layer=1,
        n_vocab=51865,
        n_text_ctx=32,
        n_text_state=8,
        n_text_head=1,
        n_text_layer=1,
    )
    torch.manual_seed(1)
    model = Whisper(dimensions)
    # Whisper leaves this parameter uninitialized.
    torch.nn.init.normal_(model.decoder.positional_embedding)
    with torch.no_grad():
        # Special tokens and low probabilities would make Whisper decode a window many times.
        model.decoder.token_embedding.weight[get_tokenizer(multilingual=True).eot :] = 0
        model.decoder.ln.weight *= 100
    file = directory / "random.pt"
    torch.save({"dims": asdict(dimensions), "model_state_dict": model.state_dict()}, file)
    return file
