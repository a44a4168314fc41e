import pytest
from sqlalchemy import func, select

from dev.processes import wait_until
from minuta.extensions import db
from minuta.models.base import Base
from minuta.services.account_deletion import delete_orphaned_audio
from tests.support.accounts import submit_sign_in_form
from tests.support.api_client import PASSWORD, create_signed_in_client, get_field_errors
from tests.support.mail import connect_mailbox
from tests.support.reviews import create_ready_meeting
from tests.support.sockets import connect_socket

LINES = [(1, "I will send the proposal on Friday.")]


@pytest.fixture
def audio_directory(app, client):
    create_ready_meeting(app, client, LINES)
    return app.config["SETTINGS"].audio_directory / str(client.user_id)


def delete_account(client, password=PASSWORD):
    return client.delete("/account", json={"password": password})


def count_rows_by_table(app):
    with app.app_context():
        return {
            name: db.session.scalar(select(func.count()).select_from(table))
            for name, table in Base.metadata.tables.items()
        }


def is_deleted_with_user(table):
    return table.name == "users" or any(
        is_deleted_with_user(key.column.table)
        for key in table.foreign_keys
        if key.ondelete == "CASCADE" and not key.parent.nullable
    )


@pytest.mark.usefixtures("app")
def test_every_table_cascades_from_users():
    tables = Base.metadata.tables.values()

    assert [table.name for table in tables if not is_deleted_with_user(table)] == []


@pytest.mark.usefixtures("other_client")
def test_deletion_removes_exactly_the_rows_of_the_account(app, mail_servers):
    expected_counts = count_rows_by_table(app)
    client = create_signed_in_client(app)
    client.create_link("project", client.create_project(), "deal", client.create_deal())
    client.create_link("company", client.create_company(), "contact", client.create_contact())
    client.post("/assistant/drafts", json={"text": "create a task to call Rui"})
    create_ready_meeting(app, client, LINES)
    connect_mailbox(client, mail_servers)
    submit_sign_in_form(client, client.email)

    delete_account(client)

    assert count_rows_by_table(app) == expected_counts


def test_deletion_removes_the_audio_directory(client, audio_directory):
    delete_account(client)

    assert not audio_directory.exists()


def test_deletion_keeps_the_audio_of_other_accounts(other_client, audio_directory):
    delete_account(other_client)

    assert audio_directory.exists()


def test_maintenance_removes_audio_written_after_the_deletion(app, client, audio_directory):
    delete_account(client)
    audio_directory.mkdir()

    with app.app_context():
        delete_orphaned_audio()

    assert not audio_directory.exists()


def test_deletion_ends_the_login(client):
    delete_account(client)

    assert client.get("/account").status_code == 401


def test_deletion_disconnects_the_socket(api_url, client):
    with connect_socket(api_url, client.access_token) as socket:
        delete_account(client)

        assert wait_until(lambda: not socket.client.connected)


def test_wrong_password_deletes_nothing(client):
    response = delete_account(client, "wrong")

    assert get_field_errors(response) == {"password": ["wrong_password"]}
    assert client.get("/account").status_code == 200
