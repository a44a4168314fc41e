"""The production entry points, run from an installed wheel with the commands of compose.yaml."""

import json
from uuid import uuid4
from zipfile import ZipFile

import pytest

from dev.environment import API_DIRECTORY
from dev.processes import wait_until
from tests.support.accounts import NEW_PASSWORD, build_authorization_path, get_reset_url
from tests.support.api_client import PASSWORD
from tests.support.operations import PRIVATE_WORD
from tests.support.release import get_service_arguments
from tests.support.reviews import PROPOSAL_AAC
from tests.support.sockets import connect_socket, receive_event

pytestmark = pytest.mark.system


def request_reset_path(deployment, client):
    client.post("/auth/password-reset", json={"email": client.email})
    [message] = wait_until(
        lambda: [message for message in deployment.sent_messages if message["To"] == client.email]
    )
    return get_reset_url(message).removeprefix(deployment.api_url).partition("?")[0]


def list_logged_secrets(deployment, client, *other_secrets):
    secrets = [
        deployment.variables["SECRET_KEY"],
        deployment.variables["MAILBOX_ENCRYPTION_KEY"],
        client.credentials["accessToken"],
        client.credentials["refreshToken"],
        client.email,
        PASSWORD,
        PRIVATE_WORD,
        "Failing row contains",
        *other_secrets,
    ]
    logs = deployment.installation.read_logs()
    return [secret for secret in secrets if secret in logs]


def format_request_id(response):
    return f"request_id={response.headers['X-Request-Id']}"


def test_wheel_holds_exactly_the_files_of_the_package(installation):
    files = [file for file in API_DIRECTORY.glob("minuta/**/*.*") if file.suffix != ".pyc"]
    [wheel] = installation.directory.glob("*.whl")

    with ZipFile(wheel) as archive:
        names = {name for name in archive.namelist() if ".dist-info/" not in name}

    assert names == {file.relative_to(API_DIRECTORY).as_posix() for file in files}


def test_dev_package_cannot_be_imported(installation):
    assert "ModuleNotFoundError" in installation.run_python(["-c", "import dev"], {}).stderr


@pytest.mark.parametrize("service_name", ["migrate", "api", "mail-worker", "scheduler"])
def test_service_refuses_to_start_without_settings(installation, service_name):
    variables = {"GUNICORN_CMD_ARGS": "--bind 127.0.0.1:0"}

    result = installation.run_python(get_service_arguments(service_name), variables)

    assert result.returncode != 0
    assert "SECRET_KEY" in result.stderr


def test_api_renders_the_translated_sign_in_page(client):
    assert "Contraseña" in client.get(build_authorization_path(ui_locales="es")).text


def test_api_refuses_the_hosted_login_over_plain_http(client):
    response = client.get(build_authorization_path(), headers={"Host": "api.minuta.example"})

    assert response.status_code == 400


def test_api_sends_a_write_to_the_socket(deployment, client):
    with connect_socket(deployment.api_url, client.credentials["accessToken"]) as socket:
        task = client.create_record("/tasks", title=PRIVATE_WORD)

        _, event = receive_event(socket)

    assert event["id"] == task["id"]


def test_voice_worker_transcribes_a_clip(client):
    # A busy machine can miss the API's reply timeout, and a 503 response is falsy.
    response = wait_until(
        lambda: client.post("/assistant/transcribe", files={"audio": PROPOSAL_AAC})
    )

    assert response.json()["text"] != ""


def test_mail_worker_sends_a_valid_reset_link(deployment, client):
    assert client.get(request_reset_path(deployment, client)).status_code == 200


def test_maintenance_worker_runs_a_job_of_the_scheduler(deployment):
    assert deployment.wait_for_log_line("maintenance.dispatch_bots", "succeeded")


def test_bot_worker_runs_a_job(deployment):
    # The ids name no bot request, so the job ends before it starts a browser.
    job_arguments = json.dumps([str(uuid4()), str(uuid4())])
    command = ["-m", "celery", "--app=minuta.worker:celery", "call", "bots.run_bot"]

    deployment.installation.run_python([*command, f"--args={job_arguments}"], deployment.variables)

    assert deployment.wait_for_log_line("bots.run_bot", "succeeded")


def test_meetings_worker_runs_the_pipeline_up_to_the_missing_speaker_model(deployment, client):
    response = client.upload_audio(client.create_meeting(PRIVATE_WORD))

    deployment.wait_for_log_line(format_request_id(response), "stage=transcribe failed")

    assert "MissingModelError" in deployment.installation.read_logs()


def test_end_logins_command_signs_a_client_out(deployment, client):
    command = ["-m", "flask", "--app=minuta.wsgi:app", "auth", "end-logins"]

    deployment.installation.run_python(command, deployment.variables)

    assert client.get("/account").status_code == 401


def test_request_is_logged_without_its_query(deployment, client):
    response = client.get("/search", params={"q": PRIVATE_WORD})

    deployment.wait_for_log_line(format_request_id(response), "GET /search status=200")
    assert list_logged_secrets(deployment, client) == []


def test_database_error_is_logged_without_the_row(deployment, client):
    with deployment.reject_writes("tasks"):
        response = client.post("/tasks", json={"title": PRIVATE_WORD})

    deployment.wait_for_log_line(format_request_id(response), "ERROR")
    assert list_logged_secrets(deployment, client) == []


def test_failed_request_is_logged_without_the_token_in_its_path(deployment, client):
    path = request_reset_path(deployment, client)

    with deployment.reject_writes("users"):
        response = client.post(path, data={"password": NEW_PASSWORD, "confirmation": NEW_PASSWORD})

    deployment.wait_for_log_line(format_request_id(response), "ERROR")
    assert list_logged_secrets(deployment, client, path) == []


def test_failed_job_is_logged_with_its_request_id_and_without_the_row(deployment, client):
    with deployment.reject_writes("password_reset_tokens"):
        response = client.post("/auth/password-reset", json={"email": client.email})
        line = deployment.wait_for_log_line("mail.send_password_reset", "raised unexpected")

    assert format_request_id(response) in line
    assert list_logged_secrets(deployment, client) == []
