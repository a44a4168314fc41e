"""Runs the jobs of the pipeline. Only speech workers import this module.

Each stage reads its input, closes the session so that no transaction is open during the slow
work, and saves its result in finish_attempt.
"""

import logging
from datetime import datetime

from sqlalchemy import select
from sqlalchemy.exc import NoResultFound, OperationalError

from minuta.adapters import get_adapters
from minuta.extensions import db
from minuta.models.meeting import FailureReason, Meeting
from minuta.models.processing import (
    ProcessingJob,
    ProcessingStage,
    ProcessingState,
    Recording,
    RecordingPart,
)
from minuta.models.user import User
from minuta.services import audio_files, processing_jobs
from minuta.services.processing_jobs import Attempt, StaleAttemptError, add_job, finish_attempt
from minuta.services.review_results import build_review_result, save_review_result
from minuta.services.transactions import WriteTransaction
from minuta.services.vocabulary import list_meeting_names
from minuta.speech.errors import SpeechError
from minuta.speech.splitting import load_samples, split_recording
from minuta.speech.types import AudioPart, PartTranscript

SPLIT_PERCENT = 5
TRANSCRIBE_PERCENT = 90

logger = logging.getLogger(__name__)


def run_next_job() -> bool:
    """Claim and run one job. Return False when none was pending."""
    attempt = processing_jobs.claim_next_job()
    if attempt is None:
        return False
    try:
        with processing_jobs.hold_lease(attempt):
            _run_stage(attempt)
    except (StaleAttemptError, NoResultFound):
        logger.info("job_id=%s was reassigned or deleted; its result is dropped", attempt.job_id)
    except OperationalError:
        # The lease expires during a database outage, and the job is then attempted again.
        raise
    except SpeechError as error:
        processing_jobs.fail_attempt(attempt, FailureReason(error.code))
    except Exception:
        logger.exception("stage=%s failed for meeting_id=%s", attempt.stage, attempt.meeting_id)
        processing_jobs.fail_attempt(attempt, FailureReason.PROCESSING_ERROR)
    return True


def _run_stage(attempt: Attempt) -> None:
    match attempt.stage:
        case ProcessingStage.SPLIT:
            _split_audio(attempt)
        case ProcessingStage.TRANSCRIBE:
            _transcribe_part(attempt)
        case ProcessingStage.SUMMARIZE:
            _summarize_meeting(attempt)


def _split_audio(attempt: Attempt) -> None:
    meeting = db.session.get_one(Meeting, attempt.meeting_id)
    db.session.close()
    assert meeting.audio_path, "a meeting without audio cannot be processing"

    with audio_files.create_parts_directory(meeting) as directory:
        split = split_recording(audio_files.resolve_audio_path(meeting.audio_path), directory)
        parts = map(load_samples, split.part_files.values())
        language = meeting.language or get_adapters().speech_engine.detect_language(parts)

        with finish_attempt(attempt) as (transaction, meeting):
            for start_ms, file in split.part_files.items():
                job = add_job(transaction, meeting, ProcessingStage.TRANSCRIBE, start_ms)
                part = RecordingPart(job_id=job.id, start_ms=start_ms, language=language)
                part.samples_path = audio_files.get_audio_path(file)
                db.session.add(part)
            # Renamed under the owner's lock, so that a concurrent deletion cannot miss the file.
            split.playback_file.replace(audio_files.get_playback_file(meeting))
            meeting.audio_duration_ms = split.duration_ms
            _save_progress(transaction, meeting, SPLIT_PERCENT)


def _transcribe_part(attempt: Attempt) -> None:
    part = db.session.get_one(RecordingPart, attempt.job_id)
    vocabulary = list_meeting_names(db.session.get_one(Meeting, attempt.meeting_id))
    db.session.close()

    samples = load_samples(audio_files.resolve_audio_path(part.samples_path))
    transcript = get_adapters().speech_engine.transcribe_part(
        AudioPart(part.start_ms, samples), part.language, vocabulary
    )

    with finish_attempt(attempt) as (transaction, meeting):
        db.session.get_one(RecordingPart, attempt.job_id).result = transcript.to_bytes()
        query = select(ProcessingJob.state).filter_by(meeting_id=meeting.id, stage=attempt.stage)
        states = db.session.scalars(query).all()
        done_count = states.count(ProcessingState.DONE)
        percent = SPLIT_PERCENT + TRANSCRIBE_PERCENT * done_count // len(states)
        _save_progress(transaction, meeting, percent)
        if done_count == len(states):
            add_job(transaction, meeting, ProcessingStage.SUMMARIZE)


def _summarize_meeting(attempt: Attempt) -> None:
    parts = db.session.scalars(
        select(RecordingPart)
        .join(ProcessingJob)
        .filter_by(meeting_id=attempt.meeting_id)
        .order_by(RecordingPart.start_ms)
    ).all()
    recording = db.session.get_one(Recording, attempt.meeting_id)
    owner = db.session.get_one(User, attempt.owner_id)
    db.session.close()

    transcripts = [PartTranscript.from_bytes(part.result) for part in parts if part.result]
    segments = get_adapters().speech_engine.build_segments(transcripts)
    if not segments:
        raise SpeechError("no_speech", "no word was recognized")
    recorded_at = datetime.fromisoformat(recording.recorded_at)
    result = build_review_result(segments, parts[0].language, recorded_at, owner.region)

    with finish_attempt(attempt) as (transaction, meeting):
        save_review_result(transaction, meeting, result)


def _save_progress(transaction: WriteTransaction, meeting: Meeting, percent: int) -> None:
    meeting.processing_percent = percent
    transaction.record_change(meeting)
