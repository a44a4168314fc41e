from typing import Any
from uuid import UUID

from celery import shared_task
from celery.signals import celeryd_after_setup

from minuta.adapters import get_adapters
from minuta.services.voice_clips import TRANSCRIBE_CLIP_TASK


@shared_task(name=TRANSCRIBE_CLIP_TASK)
def transcribe_clip(owner_id: str, clip_id: str) -> None:
    # Every worker imports this module, but only speech workers have the speech packages.
    from minuta.services.voice_recognition import reply_to_clip

    reply_to_clip(UUID(owner_id), clip_id)


@shared_task(name="voice.load_model")
def load_voice_model() -> None:
    get_adapters().speech_engine.load_voice_model()


@celeryd_after_setup.connect
def preload_voice_model(instance: Any, **_signal_arguments: Any) -> None:
    """Load the model before a worker of the voice queue accepts its first clip."""
    if "voice" in instance.app.amqp.queues.consume_from:
        # Calling a task runs it in this process, inside an application context.
        load_voice_model()
