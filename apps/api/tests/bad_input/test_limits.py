"""The 4-hour limit is known only after decoding. test_processing_stages.py covers it."""

from io import BytesIO

import pytest

from tests.support.audio import Upload, encode_samples, generate_silence, transcribe_clip

MIB = 2**20


def send_large_json(client):
    return client.post("/tasks", json={"title": "x" * MIB})


def send_long_notes(client):
    return client.post("/tasks", json={"title": "Call", "notes": "x" * 100_001})


def send_long_assistant_request(client):
    return client.post("/assistant/drafts", json={"text": "x" * 2001})


def send_large_chunk(client):
    return Upload(client, client.create_meeting(), bytes(8 * MIB + 1)).send_chunk()


def send_large_recording(client):
    return Upload(client, client.create_meeting()).send_chunk(totalBytes=1024 * MIB + 1)


def send_long_voice_clip(client):
    return transcribe_clip(client, encode_samples(generate_silence(62)))


def send_large_import(client):
    return client.post("/contacts/import", data={"file": (BytesIO(bytes(20 * MIB + 1)), "a.csv")})


@pytest.mark.parametrize(
    ("send_request", "expected_status", "expected_limit"),
    [
        (send_large_json, 413, "1 MiB"),
        (send_long_notes, 422, "100000 characters"),
        (send_long_assistant_request, 422, "2000 characters"),
        (send_large_chunk, 413, "8 MiB"),
        (send_large_recording, 422, "1 GiB"),
        (send_long_voice_clip, 422, "60 s"),
        (send_large_import, 413, "20 MiB"),
    ],
)
def test_refusal_names_the_limit(client, send_request, expected_status, expected_limit):
    response = send_request(client)

    assert response.status_code == expected_status
    assert expected_limit in response.json["error"]["message"]
