"""The sync against Dovecot, which many providers run."""

import os
import pwd
import shutil
import subprocess
import time
from dataclasses import dataclass, replace
from grp import getgrgid
from pathlib import Path
from tempfile import TemporaryDirectory

import pytest

from dev.mail.messages import build_mail
from dev.mail.servers import MAILBOX_PASSWORD
from dev.mail.tls import issue_certificate
from dev.processes import find_free_port, kill_process_tree, wait_until
from tests.support.mail import build_mail_after_large_attachment, connect_mailbox, put_mailbox

pytestmark = pytest.mark.system

CONFIGURATION = """
base_dir = {directory}/run
state_dir = {directory}/state
log_path = {directory}/dovecot.log
protocols = imap
listen = 127.0.0.1
ssl = required
ssl_cert = <{directory}/server.pem
ssl_key = <{directory}/server.pem
mail_location = maildir:{directory}/mail/%u
first_valid_uid = 1
default_login_user = {user}
default_internal_user = {user}
default_internal_group = {group}
passdb {{
  driver = static
  args = password={password}
}}
userdb {{
  driver = static
  args = uid={user} gid={group}
}}
service anvil {{
  chroot =
}}
service imap-login {{
  chroot =
  inet_listener imap {{
    port = {starttls_port}
  }}
  inet_listener imaps {{
    port = {tls_port}
  }}
}}
"""


@dataclass(frozen=True)
class Dovecot:
    directory: Path
    tls_port: int
    starttls_port: int


def write_configuration(dovecot):
    # Dovecot refuses to read mail as root.
    user = pwd.getpwuid(os.getuid()) if os.getuid() else pwd.getpwnam("nobody")
    os.chown(dovecot.directory, user.pw_uid, user.pw_gid)
    pem = issue_certificate().private_key_and_cert_chain_pem
    pem.write_to_path(dovecot.directory / "server.pem")
    group = getgrgid(user.pw_gid).gr_name
    values = {"user": user.pw_name, "group": group, "password": MAILBOX_PASSWORD}
    configuration_file = dovecot.directory / "dovecot.conf"
    configuration_file.write_text(CONFIGURATION.format(**vars(dovecot), **values))
    return configuration_file


@pytest.fixture(scope="module")
def dovecot():
    # pytest's temporary directories are closed to other users.
    with TemporaryDirectory() as directory:
        server = Dovecot(Path(directory), find_free_port(), find_free_port())
        process = subprocess.Popen(["dovecot", "-F", "-c", write_configuration(server)])
        try:
            wait_until((server.directory / "run" / "master.pid").exists, timeout_seconds=30)
            yield server
        finally:
            kill_process_tree(process)


@pytest.fixture
def mailbox(client, mail_servers, dovecot):
    return connect_mailbox(client, replace(mail_servers, imap_port=dovecot.tls_port))


def test_starttls_login_succeeds(client, mail_servers, dovecot):
    settings = {"imapPort": dovecot.starttls_port, "imapSecurity": "starttls"}

    assert put_mailbox(client, mail_servers, **settings).status_code == 200


def test_sync_marks_nothing_as_read(mailbox):
    mailbox.receive_item(build_mail())

    assert mailbox.count_unread_messages() == 1


def test_text_after_a_large_attachment_arrives(mailbox):
    assert mailbox.receive_item(build_mail_after_large_attachment("Signed"))["snippet"] == "Signed"


def test_new_uid_validity_brings_uid_1_and_doubles_nothing(mailbox, dovecot):
    old_message = build_mail(subject="Old")
    mailbox.receive_item(old_message)
    shutil.rmtree(dovecot.directory / "mail" / mailbox.client.email)
    # Dovecot derives UIDVALIDITY from the clock's seconds.
    deleted_at = int(time.time())
    wait_until(lambda: int(time.time()) > deleted_at)
    mailbox.deliver_mail(build_mail(subject="New"), old_message)

    assert mailbox.sync_subjects() == ["Old", "New"]


def test_message_that_the_server_cannot_read_blocks_no_other(mailbox, dovecot):
    mailbox.deliver_mail(*[build_mail(subject=subject) for subject in ["One", "Damaged", "Three"]])
    for file in (dovecot.directory / "mail" / mailbox.client.email).glob("*/*"):
        if b"Damaged" in file.read_bytes():
            file.chmod(0)

    assert mailbox.sync_subjects() == ["One", "Three"]
