from concurrent.futures import ThreadPoolExecutor
from datetime import timedelta
from unittest.mock import patch
from uuid import uuid4

import pytest
import time_machine
from sqlalchemy import func, select

from minuta.clock import get_current_time
from minuta.extensions import db
from minuta.models.audio_upload import MAX_CHUNK_BYTES, MAX_RECORDING_BYTES
from minuta.models.processing import ProcessingJob
from minuta.services.audio_uploads import delete_abandoned_uploads
from tests.support.api_client import get_error, get_field_errors
from tests.support.audio import Upload, download_audio, list_stored_files
from tests.support.reviews import get_meeting


@pytest.fixture
def meeting(client):
    return client.create_meeting()


@pytest.fixture
def upload(client, meeting):
    return Upload(client, meeting)


def count_jobs(app, client):
    with app.app_context():
        query = select(func.count()).where(ProcessingJob.owner_id == client.user_id)
        return db.session.scalar(query)


def run_cleanup_after(app, delay):
    with app.app_context(), time_machine.travel(get_current_time() + delay):
        delete_abandoned_uploads()


def test_chunk_reply_gives_the_next_offset(upload, meeting):
    response = upload.send_chunk(0, 1000)

    assert response.json == {"meetingId": meeting["id"], "receivedBytes": 1000, "isComplete": False}


def test_last_chunk_starts_processing(client, upload, meeting):
    upload.send_chunk(0, 1000)

    response = upload.send_chunk(1000)

    assert response.json["isComplete"]
    assert get_meeting(client, meeting)["status"] == "processing"


@pytest.mark.parametrize("offset", [0, 500, 2000])
def test_chunk_at_the_wrong_offset_is_ignored(upload, offset):
    upload.send_chunk(0, 1000)

    response = upload.send_chunk(offset, offset + 1000)

    assert (response.status_code, response.json["receivedBytes"]) == (200, 1000)


def test_upload_resumed_after_a_failed_write_has_identical_bytes(client, upload, meeting):
    upload.send_chunk(0, 1000)
    with patch("os.fsync", side_effect=OSError):
        upload.send_chunk(1000, 2000)

    upload.send_chunk(1000)

    assert download_audio(client, meeting["id"]).data == upload.content


def test_last_chunk_is_not_acknowledged_unless_it_is_on_disk(upload):
    with patch("os.fsync", side_effect=OSError):
        response = upload.send_chunk()

    assert response.status_code == 500


def test_repeated_last_chunk_gets_the_same_reply(upload):
    expected_reply = upload.send_chunk().json

    assert upload.send_chunk().json == expected_reply


def test_concurrent_last_chunks_start_one_job(app, client, upload):
    with ThreadPoolExecutor() as executor:
        responses = list(executor.map(upload.send_chunk, [0] * 4))

    assert all(response.json["isComplete"] for response in responses)
    assert count_jobs(app, client) == 1


def test_last_chunk_repeated_after_the_meeting_is_deleted_creates_nothing(client, upload, meeting):
    upload.send_chunk()
    client.delete(f"/meetings/{meeting['id']}")

    response = upload.send_chunk()

    assert response.json["isComplete"]
    assert (client.get("/meetings").json["items"], list_stored_files(client)) == ([], [])


def test_upload_restarts_when_its_file_was_lost(client, upload):
    upload.send_chunk(0, 1000)
    [file] = list_stored_files(client)
    file.unlink()

    assert upload.send_chunk(1000).json["receivedBytes"] == 0


@pytest.mark.parametrize(
    ("overrides", "expected_errors"),
    [
        ({"chunkSha256": "0" * 64}, {"chunkSha256": ["checksum_mismatch"]}),
        ({"totalBytes": MAX_RECORDING_BYTES + 1}, {"totalBytes": ["out_of_range"]}),
        ({"totalBytes": 10}, {"chunk": ["size_mismatch"]}),
        ({"recordedAt": "2027-01-11T10:00:00"}, {"recordedAt": ["invalid"]}),
        ({"uploadId": "recording.aac"}, {"uploadId": ["invalid"]}),
        ({"chunk": "text"}, {"chunk": ["invalid"]}),
    ],
)
def test_invalid_chunk_is_refused(upload, overrides, expected_errors):
    assert get_field_errors(upload.send_chunk(**overrides)) == expected_errors


def test_total_bytes_cannot_change(upload):
    upload.send_chunk(0, 1000)

    response = upload.send_chunk(1000, 2000, totalBytes=2000)

    assert get_field_errors(response) == {"totalBytes": ["size_mismatch"]}


@pytest.mark.parametrize(
    ("byte_count", "expected_status"), [(MAX_CHUNK_BYTES, 200), (MAX_CHUNK_BYTES + 1, 413)]
)
def test_chunk_size_is_limited(client, meeting, byte_count, expected_status):
    upload = Upload(client, meeting, bytes(byte_count + 1))

    assert upload.send_chunk(0, byte_count).status_code == expected_status


def test_upload_to_an_unknown_meeting_is_404(client):
    response = Upload(client, {"id": uuid4()}).send_chunk()

    assert get_error(response) == (404, "not_found")


def test_two_users_can_have_the_same_upload_id(upload, other_client):
    upload.send_chunk(0, 1000)
    other_upload = Upload(other_client, other_client.create_meeting())

    response = other_upload.send_chunk(0, 300, uploadId=upload.id)

    assert response.json["receivedBytes"] == 300


def test_deleting_a_meeting_deletes_its_incomplete_upload(client, upload, meeting):
    upload.send_chunk(0, 1000)

    client.delete(f"/meetings/{meeting['id']}")

    assert list_stored_files(client) == []


@pytest.mark.parametrize(
    ("end", "age_days", "expected_file_count"), [(1000, 8, 0), (1000, 6, 1), (None, 8, 1)]
)
def test_cleanup_deletes_only_old_incomplete_uploads(
    app, client, upload, end, age_days, expected_file_count
):
    upload.send_chunk(0, end)

    run_cleanup_after(app, timedelta(days=age_days))

    assert len(list_stored_files(client)) == expected_file_count


def test_client_is_told_to_restart_an_upload_that_was_cleaned_up(app, upload):
    upload.send_chunk(0, 1000)
    run_cleanup_after(app, timedelta(days=8))

    reply = upload.send_chunk(1000).json

    assert (reply["receivedBytes"], reply["isComplete"]) == (0, False)
